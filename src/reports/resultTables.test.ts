import fc from 'fast-check';

import { calculableProjectArbitrary } from '../../test/support/calculableProjectArbitrary';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { calculateCheckHouse, createCheckHouse } from '../../test/support/createCheckHouse';
import type { CalculatedProject } from '../calculation/calculateProject';
import { unitSystems, type UnitSystem } from '../units/quantityKinds';
import { sumValues } from '../units/rounding';
import { createBreakdownTable } from './breakdownTable';
import { createChecksumRows } from './checksumRows';
import { createDesignConditionRows, createHouseFigureRows } from './designConditionRows';
import { getDisplayTotals, type DisplayLoads } from './displayTotals';
import { explainBreakdownFigure, explainRoomFigure } from './lineItemText';
import { createRoomsTable } from './roomsTable';

const columns = ['heating', 'sensible', 'latent', 'cooling'] as const;

function assertForAllResults(
  assertResult: (result: CalculatedProject, unitSystem: UnitSystem) => void,
): void {
  fc.assert(
    fc.property(
      calculableProjectArbitrary,
      fc.constantFrom(...unitSystems),
      (project, unitSystem) => {
        assertResult(calculateValidProject(project), unitSystem);
      },
    ),
  );
}

function expectRowsToAddUp(rows: readonly DisplayLoads[], total: DisplayLoads): void {
  for (const column of columns) {
    expect(sumValues(rows.map((row) => row[column]))).toBe(total[column]);
  }
}

describe('getDisplayTotals', () => {
  test('adds the displayed sensible and latent loads', () => {
    const totals = { heatingBtuh: 600.4, sensibleBtuh: 100.5, latentBtuh: 20.5 };
    expect(getDisplayTotals(totals, 'IP')).toEqual({
      heating: 600,
      sensible: 101,
      latent: 21,
      cooling: 122,
      unit: 'Btuh',
    });
  });

  test('converts to watts', () => {
    const totals = { heatingBtuh: 34_121, sensibleBtuh: 0, latentBtuh: 0 };
    expect(getDisplayTotals(totals, 'SI')).toMatchObject({ heating: 10_000, unit: 'W' });
  });
});

describe('createBreakdownTable', () => {
  test('lists the standard groups', () => {
    const { rows } = createBreakdownTable(calculateCheckHouse(), 'IP');
    expect(rows.map(({ label, heating }) => [label, heating])).toEqual([
      ['Opaque', 480],
      ['Windows', 600],
      ['Skylights', 0],
      ['Infiltration', 660],
      ['Ventilation', 1980],
      ['Internal', 0],
      ['Ducts', 372],
    ]);
  });

  test('adds the glass peak, blower heat and the raise to zero when they have a load', () => {
    const loads = calculateCheckHouse({
      conditions: { grainsDiff: -30 },
      project: { includeAedExcursion: true, blowerHeatBtuh: 1707 },
    });
    const labels = createBreakdownTable(loads, 'IP').rows.map((row) => row.label);
    expect(labels.slice(-3)).toEqual(['Glass peak', 'Blower heat', 'Raised to zero']);
  });

  test('rows add up to the totals, and parts to the opaque row', () => {
    assertForAllResults(({ loads }, unitSystem) => {
      const { rows, totals } = createBreakdownTable(loads, unitSystem);
      expectRowsToAddUp(rows, totals);
      expectRowsToAddUp(rows[0]!.parts, rows[0]!);
    });
  });

  test('the line items of each figure add up to it', () => {
    assertForAllResults((result, unitSystem) => {
      const { rows } = createBreakdownTable(result.loads, unitSystem);
      for (const row of [...rows, ...rows[0]!.parts]) {
        for (const column of columns) {
          const lines = explainBreakdownFigure(result, [row], column, unitSystem);
          expect(sumValues(lines.map((line) => line.value))).toBe(row[column]);
        }
      }
    });
  });
});

describe('createRoomsTable', () => {
  test('gives two equal rooms 400 CFM each of an 800 CFM system', () => {
    const room = { name: 'Room', floorAreaFt2: 100, ceilingHeightFt: 8, surfaces: [] };
    const rooms = [
      { ...room, id: 'first' },
      { ...room, id: 'second' },
    ];
    const loads = calculateCheckHouse({
      project: {
        rooms,
        applianceBtuh: 17_280,
        people: 0,
        ventCfm: 0,
        infiltrationAch: 0,
        ductLossPct: 0,
      },
    });
    const { rows, totals } = createRoomsTable(loads, 'IP');
    expect([...rows, totals].map((row) => row.coolingAirflow)).toEqual([400, 400, 800]);
  });

  test('shows a room’s own glass peak although the load excludes it', () => {
    expect(createRoomsTable(calculateCheckHouse(), 'IP').rows[0]).toMatchObject({
      glassPeak: 743,
      sensible: 4303,
    });
  });

  test('rows add up to the totals', () => {
    assertForAllResults(({ loads }, unitSystem) => {
      expectRowsToAddUp(
        createRoomsTable(loads, unitSystem).rows,
        getDisplayTotals(loads.totals, unitSystem),
      );
    });
  });

  test('the line items of each figure add up to it', () => {
    assertForAllResults((result, unitSystem) => {
      for (const row of createRoomsTable(result.loads, unitSystem).rows) {
        for (const column of columns) {
          const lines = explainRoomFigure(result, row, column, unitSystem);
          expect(sumValues(lines.map((line) => line.value))).toBe(row[column]);
        }
      }
    });
  });
});

describe('summary rows', () => {
  const result = calculateValidProject(createCheckHouse({ conditions: { dailyRangeF: 18 } }));

  test('a daily range converts as a difference, and is marked as entered', () => {
    expect(createDesignConditionRows(result, 'SI')).toContainEqual({
      label: 'Summer daily range',
      value: '10.0°C',
      note: 'Entered by user; the city has 10.3°C',
      isUserEntered: true,
    });
  });

  test('an elevation that is not applied says so', () => {
    expect(createDesignConditionRows(result, 'IP')).toContainEqual({
      label: 'Altitude factor',
      value: 'Not applied',
    });
  });

  test('air leakage names its source', () => {
    expect(createHouseFigureRows(result, 'IP')).toContainEqual({
      label: 'Winter air leakage',
      value: '10 CFM',
      note: 'Entered: 0.50 ACH',
    });
  });

  test('a duct percentage keeps its tenth', () => {
    const ductResult = calculateValidProject(
      createCheckHouse({ project: { ductHeatingPct: 21.512 } }),
    );
    expect(createHouseFigureRows(ductResult, 'IP')).toContainEqual(
      expect.objectContaining({ label: 'Duct loss, heating', value: '21.5%' }),
    );
  });

  test('checksums are per floor area and per ton', () => {
    expect(createChecksumRows(result.loads, 'IP').map((row) => row.value)).toEqual([
      '150 ft²',
      '27.3 Btuh/ft²',
      '37.6 Btuh/ft²',
      '319 ft²/ton',
    ]);
  });
});
