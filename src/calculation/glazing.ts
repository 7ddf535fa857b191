import { getLoadTables } from '../catalog/loadTables';
import type { GlazingType } from '../domain/glazingType';
import type { DesignBasis } from './designBasis';
import { addLineItem, type RoomLedger } from './ledger';
import { createFactor, type LineItemSource } from './lineItem';
import type { OpeningInput, SurfaceInput } from './loadInput';
import { facesOutdoors } from './opaque';
import type { GetSolarMultipliers } from './solar';

/** Sun on a skylight's curb, and the attic around its shaft, add this to the summer difference. */
export const LIGHT_WELL_EXCESS_F = 15;

/** A part of a window or skylight that conducts heat. */
interface ConductionPath {
  term: 'conduction' | 'curb' | 'shaft';
  uFactor: number;
  areaFt2: number;
  coolDeltaF: number;
}

function getConductionPaths(
  opening: OpeningInput,
  type: GlazingType,
  coolDeltaF: number,
): ConductionPath[] {
  const { count, curbAreaFt2 = 0, curbUFactor = 0, shaftAreaFt2 = 0, shaftUFactor = 0 } = opening;
  const areaFt2 = opening.areaFt2 * count;
  const glass: ConductionPath = { term: 'conduction', uFactor: type.uFactor, areaFt2, coolDeltaF };
  if (type.kind === 'window') return [glass];

  const wellDeltaF = coolDeltaF + LIGHT_WELL_EXCESS_F;
  return [
    glass,
    { term: 'curb', uFactor: curbUFactor, areaFt2: curbAreaFt2 * count, coolDeltaF: wellDeltaF },
    { term: 'shaft', uFactor: shaftUFactor, areaFt2: shaftAreaFt2 * count, coolDeltaF: wellDeltaF },
  ];
}

/** Adds the loads of a window or skylight, and returns its sensible gain for each hour in Btuh. */
export function addGlazingLoads(
  ledger: RoomLedger,
  surface: SurfaceInput,
  opening: OpeningInput,
  type: GlazingType,
  basis: DesignBasis,
  getSolarMultipliers: GetSolarMultipliers,
): number[] {
  const isSkylight = type.kind === 'skylight';
  const source: LineItemSource = {
    component: isSkylight ? 'skylights' : 'windows',
    typeId: type.id,
    surfaceId: surface.id,
    openingId: opening.id,
  };

  const areaFt2 = opening.areaFt2 * opening.count;
  const orientation = isSkylight ? 'horizontal' : surface.orientation;
  const solar = facesOutdoors(surface)
    ? getSolarMultipliers(type, orientation, opening.heightFt)
    : undefined;
  addLineItem(ledger, source, 'sensible', 'solar', [
    createFactor('heatFlowPerArea', solar?.average ?? 0),
    createFactor('area', areaFt2),
  ]);

  let conductanceBtuhPerF = 0;
  let designConductionBtuh = 0;
  for (const path of getConductionPaths(opening, type, basis.coolDeltaF)) {
    const uFactor = createFactor('uFactor', path.uFactor);
    const area = createFactor('area', path.areaFt2);
    const heatingDelta = createFactor('temperatureDifference', basis.heatDeltaF);
    const coolingDelta = createFactor('temperatureDifference', path.coolDeltaF);
    addLineItem(ledger, source, 'heating', path.term, [uFactor, area, heatingDelta]);
    addLineItem(ledger, source, 'sensible', path.term, [uFactor, area, coolingDelta]);
    conductanceBtuhPerF += path.uFactor * path.areaFt2;
    designConductionBtuh += path.uFactor * path.areaFt2 * path.coolDeltaF;
  }

  return getLoadTables().hourlyOffsetsF[basis.dailyRange].map(
    (offsetF, index) =>
      areaFt2 * (solar?.hourly[index] ?? 0) + designConductionBtuh + conductanceBtuhPerF * offsetF,
  );
}
