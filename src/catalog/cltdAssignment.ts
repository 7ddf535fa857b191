import {
  type CltdGroup,
  type EnvelopeFamily,
  type RoofFinish,
  roofRValues,
  type roofShades,
} from '../domain/envelopeType';

interface WallGroupRow {
  family: EnvelopeFamily;
  /** Absent in the last row of a family. */
  maxUFactor?: number;
  group: CltdGroup;
}

interface RoofFinishRow extends Pick<RoofFinish, 'material' | 'color'> {
  vented: CltdGroup;
  ventedWithBarrier: CltdGroup;
  unvented: CltdGroup;
  unventedWithBarrier: CltdGroup;
  roofShade: (typeof roofShades)[number];
}

export interface CltdAssignmentAsset {
  /** By family, then by increasing `maxUFactor`. */
  wallGroups: WallGroupRow[];
  roofFinishes: RoofFinishRow[];
}

export interface CltdGroupInputs {
  family: EnvelopeFamily;
  uFactor: number;
  roofFinish?: RoofFinish;
}

export const defaultRoofFinish: RoofFinish = {
  material: 'asphaltShingle',
  color: 'dark',
  isAtticVented: true,
  hasRadiantBarrier: false,
};

function loadAssignmentAsset(): CltdAssignmentAsset {
  return require('../../assets/data/cltd-assignment.json');
}

function getWallGroup(family: EnvelopeFamily, uFactor: number): CltdGroup {
  const row = loadAssignmentAsset().wallGroups.find(
    (each) =>
      each.family === family && (each.maxUFactor === undefined || uFactor <= each.maxUFactor),
  );
  if (!row) throw new RangeError(`family must have wall groups, received ${family}`);
  return row.group;
}

function getRoofFinishRow({ material, color }: RoofFinish): RoofFinishRow {
  const row = loadAssignmentAsset().roofFinishes.find(
    (each) => each.material === material && each.color === color,
  );
  if (!row) throw new RangeError(`No roof finish has material ${material} and color ${color}`);
  return row;
}

function getAtticGroup(finish: RoofFinish): CltdGroup {
  const row = getRoofFinishRow(finish);
  if (finish.isAtticVented) return finish.hasRadiantBarrier ? row.ventedWithBarrier : row.vented;
  return finish.hasRadiantBarrier ? row.unventedWithBarrier : row.unvented;
}

function getRoofGroup(uFactor: number, finish: RoofFinish): CltdGroup {
  const groupRValue = roofRValues.find((maxRValue) => 1 / uFactor <= maxRValue) ?? 31;
  return `roofR${groupRValue}${getRoofFinishRow(finish).roofShade}`;
}

/** Returns the cooling group of a type. A surface's adjacent space can still replace it. */
export function getCltdGroup({
  family,
  uFactor,
  roofFinish = defaultRoofFinish,
}: CltdGroupInputs): CltdGroup {
  switch (family) {
    case 'atticCeiling':
    case 'kneeWall':
      return getAtticGroup(roofFinish);
    case 'roof':
      return getRoofGroup(uFactor, roofFinish);
    case 'door':
      return 'door';
    case 'slab':
    case 'basementFloor':
      return 'ground';
    case 'floorOverVentedCrawlspace':
    case 'floorOverSealedCrawlspace':
    case 'floorOverGarage':
    case 'floorOverOutdoors':
      return 'floorExposed';
    case 'garageWall':
      return getWallGroup('woodFrame', uFactor);
    default:
      return getWallGroup(family, uFactor);
  }
}
