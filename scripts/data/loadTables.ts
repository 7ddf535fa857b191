import { z } from 'zod';

import { loadTablesSchema, type LoadTables } from '../../src/catalog/loadTablesSchema';
import { readSourceTable } from './readSourceTable';

/** A CSV row. A cell holds a key, a number, or a series of numbers separated by spaces. */
type Row = Record<string, string | undefined>;

const HOURS = [8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19];
const HOURS_PER_SHADE_LINE_PERIOD = 3;
const DUCT_FLOOR_AREAS_FT2 = [1000, 1500, 2000, 2500, 3000];

function readRows(name: string): Row[] {
  return readSourceTable(`load-tables/${name}.csv`, z.record(z.string(), z.string()));
}

function parseSeries(cell: string | undefined): number[] {
  return cell?.split(' ').map(Number) ?? [];
}

function parseCells(row: Row, columns: readonly string[]): Record<string, number[]> {
  return Object.fromEntries(columns.map((column) => [column, parseSeries(row[column])]));
}

function indexRows(rows: Row[], keyColumn: string, parseRow: (row: Row) => unknown): unknown {
  return Object.fromEntries(rows.map((row) => [row[keyColumn], parseRow(row)]));
}

function parseShadeLines(row: Row): unknown {
  const periodColumns = ['from8', 'from11', 'from14', 'from17'];
  return {
    daily: parseSeries(row.daily),
    hourly: periodColumns.flatMap((column) =>
      Array.from({ length: HOURS_PER_SHADE_LINE_PERIOD }, () => parseSeries(row[column])),
    ),
  };
}

function parseShadeColors(cell: string | undefined): unknown {
  const [dark, medium, light] = parseSeries(cell);
  return { dark, medium, light };
}

function readAirChanges(): unknown {
  const rows = readRows('air-changes');
  return indexRows(rows, 'building', ({ building }) =>
    indexRows(
      rows.filter((row) => row.building === building),
      'tightness',
      (row) => parseCells(row, ['winter', 'summer']),
    ),
  );
}

function readDuctLocations(): unknown {
  const loadRows = readRows('duct-loads');
  const correctionRows = readRows('duct-corrections');
  const correctionColumns = [
    'heatingInsulation',
    'heatingLeakage',
    'sensibleInsulation',
    'sensibleLeakage',
    'latentLeakage',
    'supplyWeight',
    'returnWeight',
  ];
  return indexRows(readRows('duct-areas'), 'location', (areaRow) => {
    const hasSameLocation = (row: Row): boolean => row.location === areaRow.location;
    return {
      baseLoads: indexRows(loadRows.filter(hasSameLocation), 'load', (row) =>
        DUCT_FLOOR_AREAS_FT2.map((areaFt2) => {
          const series = parseSeries(row[`${areaFt2}ft2`]);
          // The added point at 0 grains gives a dry climate no latent duct load.
          return row.load === 'latent' ? [0, ...series] : series;
        }),
      ),
      supplyAreasFt2: parseSeries(areaRow.supply),
      returnAreasFt2: parseSeries(areaRow.return),
      corrections: indexRows(correctionRows.filter(hasSameLocation), 'sealing', (row) =>
        parseCells(row, correctionColumns),
      ),
    };
  });
}

/** Returns the content of `assets/data/load-tables.json`. Throws when a row is missing. */
export function generateLoadTables(): LoadTables {
  return loadTablesSchema.parse({
    cltd: {
      deltasF: [10, 15, 20, 25, 30, 35],
      byGroup: indexRows(readRows('cltd'), 'group', (row) =>
        parseCells(row, ['low', 'medium', 'high']),
      ),
    },
    peakSolarFactors: {
      latitudesDeg: [0, 4, 8, 12, 16, 20, 24, 28, 34, 40, 46, 52, 60],
      byExposure: indexRows(readRows('peak-solar'), 'exposure', (row) => parseSeries(row.factors)),
    },
    hours: HOURS,
    hourlyOffsetsF: indexRows(readRows('hourly-offsets'), 'dailyRange', (row) =>
      parseSeries(row.offsetsF),
    ),
    coolingLoadFactors: indexRows(readRows('cooling-load-factors'), 'orientation', (row) => ({
      bare: { average: Number(row.bareAverage), hourly: parseSeries(row.bareHourly) },
      shaded: { average: Number(row.shadedAverage), hourly: parseSeries(row.shadedHourly) },
    })),
    shadeLines: {
      dailyLatitudesDeg: [25, 30, 35, 40, 45, 50],
      hourlyLatitudesDeg: [28, 34, 40, 46, 52, 60],
      byOrientation: indexRows(readRows('shade-lines'), 'orientation', parseShadeLines),
    },
    closedShadeFactors: indexRows(readRows('internal-shades'), 'glassClass', (row) => ({
      blinds: parseShadeColors(row.blinds),
      drapes: parseShadeColors(row.drapes),
      shades: parseShadeColors(row.shades),
    })),
    externalShades: indexRows(readRows('external-shades'), 'shade', (row) => ({
      solarFactor: Number(row.solarFactor),
      sunlitFactor: Number(row.sunlitFactor),
    })),
    glassClasses: readRows('glass-classes').map((row) => ({
      glassClass: row.glassClass,
      minUFactor: Number(row.minUFactor),
      minShgc: Number(row.minShgc),
    })),
    airChanges: { maxFloorAreasFt2: [900, 1500, 2000, 3000], byBuilding: readAirChanges() },
    ducts: {
      floorAreasFt2: DUCT_FLOOR_AREAS_FT2,
      rValues: [2, 4, 6, 8],
      conditions: {
        heating: [-10, 0, 10, 20, 30, 40],
        sensible: [85, 90, 95, 100, 105],
        latent: [0, 10, 20, 30, 40, 50, 60, 70],
      },
      byLocation: readDuctLocations(),
    },
  });
}
