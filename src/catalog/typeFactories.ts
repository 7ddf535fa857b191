import { envelopeFamilyLabels } from '../domain/envelopeLabels';
import {
  type EnvelopeFamily,
  type EnvelopeType,
  type EnvelopeTypeDraft,
  isBasementWallFamily,
  type RoofFinish,
  usesRoofFinish,
} from '../domain/envelopeType';
import type { GlazingType, GlazingTypeDraft } from '../domain/glazingType';
import type { AdjacentSpace } from '../domain/room';
import { defaultRoofFinish, getCltdGroup } from './cltdAssignment';
import { type Construction, findConstruction } from './constructions';

export interface SurfaceDefaults {
  /** Absent for outdoors. */
  adjacentSpace?: AdjacentSpace;
  asksForExposedPerimeter: boolean;
  asksForDepthBelowGrade: boolean;
  isHorizontal: boolean;
}

/** The square slab on which a nominal U-factor is based. */
const NOMINAL_SLAB_AREA_FT2 = 1500;

const adjacentSpacesByFamily: Partial<Record<EnvelopeFamily, AdjacentSpace>> = {
  garageWall: 'garage',
  floorOverGarage: 'garage',
  floorOverVentedCrawlspace: 'ventedCrawlspace',
  floorOverSealedCrawlspace: 'sealedCrawlspace',
};

/** Returns the U-factor that applies to a slab surface whose exposed perimeter is not entered. */
export function getSlabNominalUFactor(fFactor: number): number {
  return (fFactor * 4) / Math.sqrt(NOMINAL_SLAB_AREA_FT2);
}

/** Call after a change to `family`, `uFactor` or `roofFinish`. */
export function refreshCltdGroup<T extends EnvelopeTypeDraft>(type: T): T {
  const { family, uFactor, roofFinish } = type;
  if (type.isCltdGroupOverridden || family === undefined || uFactor === undefined) return type;
  return { ...type, cltdGroup: getCltdGroup({ family, uFactor, roofFinish }) };
}

export function createEnvelopeType(id: string, construction: Construction): EnvelopeType {
  const { number, category, name, uFactor, family, fFactor, roofMaterial } = construction;
  if (category === 'window' || category === 'skylight') {
    throw new TypeError(`construction must be opaque, received ${category} ${number}`);
  }
  const type: EnvelopeType = { id, name, category, constructionNo: number, uFactor, family };
  if (fFactor !== undefined) type.fFactor = fFactor;
  if (usesRoofFinish(family)) {
    type.roofFinish = {
      ...defaultRoofFinish,
      material: roofMaterial ?? defaultRoofFinish.material,
    };
  }
  return refreshCltdGroup(type);
}

export function createGlazingType(id: string, construction: Construction): GlazingType {
  const { number, category, name, uFactor, shgc, glassClass } = construction;
  if ((category !== 'window' && category !== 'skylight') || shgc === undefined) {
    throw new TypeError(`construction must be glazing, received ${category} ${number}`);
  }
  return {
    id,
    kind: category,
    name,
    constructionNo: number,
    uFactor,
    shgc,
    intShade: 'none',
    extShade: 'none',
    ...(glassClass && { glassClass }),
  };
}

/** Returns the name of the construction, or a generic one for a custom type. */
function suggestName(type: EnvelopeTypeDraft | GlazingTypeDraft): string | undefined {
  const construction = findConstruction(type.constructionNo);
  if (construction) return construction.name;
  if ('kind' in type) return `Custom ${type.kind}`;
  return type.family && envelopeFamilyLabels[type.family];
}

/** A blank name, or the suggested name of `previous`, gives way to the suggested name of `next`. */
export function selectName<T extends EnvelopeTypeDraft | GlazingTypeDraft>(
  previous: T,
  next: T,
): string {
  const name = previous.name ?? '';
  const isOwnName = name.trim() !== '' && name !== suggestName(previous);
  return isOwnName ? name : (suggestName(next) ?? name);
}

/** A material that the user has not changed follows the covering of the new construction. */
function updateRoofMaterial(
  finish: RoofFinish,
  previous: Construction | undefined,
  next: Construction,
): RoofFinish {
  const isDefaultMaterial =
    finish.material === (previous?.roofMaterial ?? defaultRoofFinish.material);
  return isDefaultMaterial && next.roofMaterial
    ? { ...finish, material: next.roofMaterial }
    : finish;
}

/**
 * Changes the construction of `type`, which is then no longer assumed. The id, a changed name and
 * the roof finish are kept, and so is an overridden cooling group while the family stays the same.
 */
export function applyEnvelopeConstruction(
  type: EnvelopeTypeDraft,
  construction: Construction,
): EnvelopeType {
  const next = createEnvelopeType(type.id, construction);
  next.name = selectName(type, next);
  if (type.roofFinish && next.roofFinish) {
    const previous = findConstruction(type.constructionNo);
    next.roofFinish = updateRoofMaterial(type.roofFinish, previous, construction);
  }
  if (type.isCltdGroupOverridden && type.family === next.family) {
    return { ...next, cltdGroup: type.cltdGroup, isCltdGroupOverridden: true };
  }
  return refreshCltdGroup(next);
}

/**
 * Changes the construction of `type`, which is then no longer assumed. The id, a changed name and
 * all shading are kept.
 */
export function applyGlazingConstruction(
  type: GlazingTypeDraft,
  construction: Construction,
): GlazingType {
  const { glassClass, isAssumed, ...keptFields } = type;
  const next = createGlazingType(type.id, construction);
  return {
    ...keptFields,
    ...next,
    name: selectName(type, next),
    intShade: type.intShade,
    extShade: type.extShade,
  };
}

/** Returns what a new surface of `type` starts with, and which details its form asks for. */
export function getSurfaceDefaults(
  type: Pick<EnvelopeType, 'category' | 'family' | 'fFactor'>,
): SurfaceDefaults {
  return {
    adjacentSpace: type.family && adjacentSpacesByFamily[type.family],
    asksForExposedPerimeter: type.fFactor !== undefined,
    asksForDepthBelowGrade: isBasementWallFamily(type.family),
    isHorizontal: type.category !== 'wall' && type.category !== 'door',
  };
}
