import {
  cltdGroups,
  familiesByCategory,
  usesRoofFinish,
  type CltdGroup,
  type EnvelopeCategory,
  type EnvelopeFamily,
  type EnvelopeTypeDraft,
} from '../domain/envelopeType';
import type { GlazingTypeDraft } from '../domain/glazingType';
import { defaultRoofFinish } from './cltdAssignment';
import { listConstructions } from './constructions';
import {
  applyEnvelopeConstruction,
  getSlabNominalUFactor,
  refreshCltdGroup,
  selectName,
} from './typeFactories';

/** The U-factors of these families include soil, so they mean nothing in another family. */
const groundFamilies: readonly (EnvelopeFamily | undefined)[] = ['slab', 'basementFloor'];

function getFactorsForFamily(
  type: EnvelopeTypeDraft,
  family: EnvelopeFamily,
): Pick<EnvelopeTypeDraft, 'uFactor' | 'fFactor'> {
  const isConvertible = !groundFamilies.includes(type.family) && !groundFamilies.includes(family);
  if (isConvertible || type.uFactor === undefined) {
    return { uFactor: type.uFactor, fFactor: undefined };
  }
  const commonest = listConstructions().find((construction) => construction.family === family);
  return { uFactor: commonest?.uFactor, fFactor: commonest?.fFactor };
}

/**
 * Changes the family of a custom type, and drops an overridden cooling group. A change to or from
 * a floor on the ground replaces the factors with those of the family's commonest construction.
 */
export function setEnvelopeFamily(
  type: EnvelopeTypeDraft,
  family: EnvelopeFamily,
): EnvelopeTypeDraft {
  if (family === type.family) return type;
  const next: EnvelopeTypeDraft = {
    ...type,
    ...getFactorsForFamily(type, family),
    family,
    roofFinish: usesRoofFinish(family) ? (type.roofFinish ?? defaultRoofFinish) : undefined,
    cltdGroup: undefined,
    isCltdGroupOverridden: undefined,
  };
  return refreshCltdGroup({ ...next, name: selectName(type, next) });
}

/** Detaches `type` from the library. Its values stay as a starting point. */
export function convertToCustomEnvelopeType(type: EnvelopeTypeDraft): EnvelopeTypeDraft {
  const detached = { ...type, constructionNo: undefined };
  const next = setEnvelopeFamily(detached, type.family ?? familiesByCategory[type.category][0]);
  return { ...next, name: selectName(type, next) };
}

/** Detaches `type` from the library. Its glass class then follows the U-factor and SHGC. */
export function convertToCustomGlazingType(type: GlazingTypeDraft): GlazingTypeDraft {
  const next = { ...type, constructionNo: undefined, glassClass: undefined };
  return { ...next, name: selectName(type, next) };
}

/**
 * Moves an unused `type` to `category`. A library type gets the commonest construction of that
 * category and a custom type its first family, so that a stored type stays valid.
 */
export function setEnvelopeCategory(
  type: EnvelopeTypeDraft,
  category: EnvelopeCategory,
): EnvelopeTypeDraft {
  if (category === type.category) return type;
  if (type.constructionNo === undefined) {
    if (type.family === undefined && type.uFactor === undefined) return { ...type, category };
    return setEnvelopeFamily({ ...type, category }, familiesByCategory[category][0]);
  }
  const commonest = listConstructions().find((construction) => construction.category === category);
  if (!commonest) throw new RangeError(`category must have constructions, received ${category}`);
  return applyEnvelopeConstruction(type, commonest);
}

export function setSlabFFactor(type: EnvelopeTypeDraft, fFactor: number): EnvelopeTypeDraft {
  return refreshCltdGroup({ ...type, fFactor, uFactor: getSlabNominalUFactor(fFactor) });
}

/** An undefined `cltdGroup` returns to the group that follows from the construction. */
export function overrideCltdGroup(
  type: EnvelopeTypeDraft,
  cltdGroup: CltdGroup | undefined,
): EnvelopeTypeDraft {
  return refreshCltdGroup({ ...type, cltdGroup, isCltdGroupOverridden: cltdGroup && true });
}

const cltdGroupPrefixes: Record<EnvelopeCategory, readonly string[]> = {
  wall: ['wall', 'attic', 'shaded'],
  roof: ['roof'],
  ceiling: ['attic', 'shaded'],
  floor: ['floorExposed', 'shaded', 'ground'],
  door: ['door', 'shaded'],
};

/** Returns the groups that a type of `category` can be given. A garage is set on the surface. */
export function listCltdGroups(category: EnvelopeCategory): CltdGroup[] {
  return cltdGroups.filter((group) =>
    cltdGroupPrefixes[category].some((prefix) => group.startsWith(prefix)),
  );
}
