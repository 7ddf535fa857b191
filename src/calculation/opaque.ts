import { getDefaultCltdGroup, getLoadTables } from '../catalog/loadTables';
import type { CltdGroup, EnvelopeCategory, EnvelopeType } from '../domain/envelopeType';
import type { LoadComponent } from '../domain/loadComponents';
import { getNetAreaFt2 } from '../domain/room';
import type { DesignBasis } from './designBasis';
import { addLineItem, type RoomLedger } from './ledger';
import { createFactor, type Factor, type LineItemSource } from './lineItem';
import type { OpeningInput, RoomInput, SurfaceInput } from './loadInput';
import { clamp, interpolate } from './numeric';

const MIN_TABLE_DELTA_F = 10;
const MAX_TABLE_DELTA_F = 35;
/** Bare concrete block. */
export const DEFAULT_CRAWLSPACE_WALL_U_FACTOR = 0.584;
const CRAWLSPACE_VENT_U_FACTOR = 0.11;
const CRAWLSPACE_FLOOR_TO_WALL_AREA_RATIO = 4;
const MIN_BELOW_GRADE_DEPTH_FT = 2;
/** Heavy moist soil, in Btuh/ft·°F. */
const SOIL_CONDUCTIVITY = 0.8;
/** Soil is warmer than the design air temperature (Manual J Section A12-4). */
const SOIL_TEMPERATURE_FACTOR = 0.85;
/** A heated floor runs this much above room temperature (Manual J Table 4A). */
export const RADIANT_FLOOR_EXCESS_F = 25;

const componentsByCategory: Record<EnvelopeCategory, LoadComponent> = {
  wall: 'walls',
  roof: 'roofs',
  ceiling: 'ceilings',
  floor: 'floors',
  door: 'doors',
};

/** Returns the cooling load temperature difference, which moves 1 °F per °F outside the table. */
export function calculateCltd(group: CltdGroup, basis: DesignBasis): number {
  if (group === 'ground') return 0;
  const { deltasF, byGroup } = getLoadTables().cltd;
  const tableDeltaF = clamp(basis.rawCoolDeltaF, MIN_TABLE_DELTA_F, MAX_TABLE_DELTA_F);
  const tableCltd = interpolate(deltasF, byGroup[group][basis.dailyRange], tableDeltaF);
  return Math.max(0, tableCltd + (basis.rawCoolDeltaF - tableDeltaF));
}

/** Returns the mean U-factor of a wall and its soil, from grade down to `depthFt` (≥ 2). */
export function calculateBelowGradeUFactor(wallUFactor: number, depthFt: number): number {
  const soilResistance = (Math.PI * depthFt) / (2 * SOIL_CONDUCTIVITY);
  return (SOIL_TEMPERATURE_FACTOR * Math.log(1 + soilResistance * wallUFactor)) / soilResistance;
}

export function facesOutdoors(surface: Pick<SurfaceInput, 'adjacentSpace'>): boolean {
  return (surface.adjacentSpace ?? 'outdoors') === 'outdoors';
}

function getCltdGroup(type: EnvelopeType, surface: SurfaceInput): CltdGroup {
  if (facesOutdoors(surface)) return type.cltdGroup ?? getDefaultCltdGroup(type.category);
  if (surface.adjacentSpace !== 'garage') return 'shaded';
  return type.category === 'floor' ? 'garageBelow' : 'garage';
}

/** A crawlspace's own walls are in series with the surface (Manual J Figures A12-6, A12-17). */
function getEffectiveUFactor({ uFactor }: EnvelopeType, surface: SurfaceInput): number {
  const isVented = surface.adjacentSpace === 'ventedCrawlspace';
  if (!isVented && surface.adjacentSpace !== 'sealedCrawlspace') return uFactor;
  const wallUFactor =
    (surface.crawlspaceWallUFactor ?? DEFAULT_CRAWLSPACE_WALL_U_FACTOR) +
    (isVented ? CRAWLSPACE_VENT_U_FACTOR : 0);
  return (uFactor * wallUFactor) / (wallUFactor + CRAWLSPACE_FLOOR_TO_WALL_AREA_RATIO * uFactor);
}

function getBelowGradePart(
  room: RoomInput,
  surface: SurfaceInput,
  type: EnvelopeType,
): { depthFt: number; areaFt2: number } | undefined {
  if (type.category !== 'wall' || getCltdGroup(type, surface) === 'ground') return undefined;
  const wallHeightFt = surface.wallHeightFt ?? room.ceilingHeightFt;
  const depthFt = Math.min(surface.depthBelowGradeFt ?? 0, wallHeightFt);
  if (depthFt < MIN_BELOW_GRADE_DEPTH_FT) return undefined;
  const buriedAreaFt2 = surface.grossAreaFt2 * (depthFt / wallHeightFt);
  return { depthFt, areaFt2: Math.min(getNetAreaFt2(surface), buriedAreaFt2) };
}

/** Returns the gross wall area in outdoor air, which weights a room's share of infiltration. */
export function getExposedWallAreaFt2(
  room: RoomInput,
  surface: SurfaceInput,
  type: EnvelopeType,
): number {
  if (type.category !== 'wall' || !getCltdGroup(type, surface).startsWith('wall')) return 0;
  return surface.grossAreaFt2 - (getBelowGradePart(room, surface, type)?.areaFt2 ?? 0);
}

/** The two factors whose product is heat flow per °F: U × area, or F × exposed edge. */
interface Conductance {
  term: 'conduction' | 'slabEdge';
  coefficient: Factor;
  extent: Factor;
}

function getAreaConductance(
  type: EnvelopeType,
  surface: SurfaceInput,
  areaFt2: number,
): Conductance {
  return {
    term: 'conduction',
    coefficient: createFactor('uFactor', getEffectiveUFactor(type, surface)),
    extent: createFactor('area', areaFt2),
  };
}

function getSlabConductance(type: EnvelopeType, surface: SurfaceInput): Conductance | undefined {
  if (type.fFactor === undefined || surface.exposedPerimeterFt === undefined) return undefined;
  if (!facesOutdoors(surface)) return undefined;
  return {
    term: 'slabEdge',
    coefficient: createFactor('fFactor', type.fFactor),
    extent: createFactor('length', surface.exposedPerimeterFt),
  };
}

function addConduction(
  ledger: RoomLedger,
  source: LineItemSource,
  { term, coefficient, extent }: Conductance,
  heatDeltaF: number,
  cltd: number,
): void {
  const heatingDelta = createFactor('temperatureDifference', heatDeltaF);
  const coolingDelta = createFactor('temperatureDifference', cltd);
  addLineItem(ledger, source, 'heating', term, [coefficient, extent, heatingDelta]);
  addLineItem(ledger, source, 'sensible', term, [coefficient, extent, coolingDelta]);
}

/** Adds the loads of the net area of `surface`, without its openings. */
export function addSurfaceLoads(
  ledger: RoomLedger,
  surface: SurfaceInput,
  type: EnvelopeType,
  basis: DesignBasis,
): void {
  const netAreaFt2 = getNetAreaFt2(surface);
  if (!(netAreaFt2 > 0)) {
    throw new RangeError(`netAreaFt2 of surface ${surface.id} must be > 0, received ${netAreaFt2}`);
  }
  const component = componentsByCategory[type.category];
  const source = { component, typeId: type.id, surfaceId: surface.id };
  const belowGrade = getBelowGradePart(ledger.room, surface, type);
  const conductance =
    getSlabConductance(type, surface) ??
    getAreaConductance(type, surface, netAreaFt2 - (belowGrade?.areaFt2 ?? 0));
  const isHeatedFloor = type.category === 'floor' && surface.isRadiantFloor && basis.heatDeltaF > 0;
  const heatDeltaF = basis.heatDeltaF + (isHeatedFloor ? RADIANT_FLOOR_EXCESS_F : 0);
  const cltd = calculateCltd(getCltdGroup(type, surface), basis);
  addConduction(ledger, source, conductance, heatDeltaF, cltd);

  if (belowGrade) {
    addLineItem(ledger, source, 'heating', 'belowGrade', [
      createFactor('uFactor', calculateBelowGradeUFactor(type.uFactor, belowGrade.depthFt)),
      createFactor('area', belowGrade.areaFt2),
      createFactor('temperatureDifference', basis.heatDeltaF),
    ]);
  }
}

export function addDoorLoads(
  ledger: RoomLedger,
  surface: SurfaceInput,
  opening: OpeningInput,
  type: EnvelopeType,
  basis: DesignBasis,
): void {
  addConduction(
    ledger,
    { component: 'doors', typeId: type.id, surfaceId: surface.id, openingId: opening.id },
    getAreaConductance(type, surface, opening.areaFt2 * opening.count),
    basis.heatDeltaF,
    calculateCltd(getCltdGroup(type, surface), basis),
  );
}
