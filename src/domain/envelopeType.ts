import { z } from 'zod';

import { idSchema, nameSchema, shortTextSchema } from './commonSchemas';
import { createQuantitySchema, quantityRules } from './quantityRules';

export const envelopeCategories = ['wall', 'roof', 'ceiling', 'floor', 'door'] as const;
export type EnvelopeCategory = (typeof envelopeCategories)[number];

const basementWallFamilies = [
  'basementBlockOpenCore',
  'basementBlockFilledCore',
  'basementConcrete',
] as const;

/** A family selects the cooling group, and the details that a new surface starts with. */
export const familiesByCategory = {
  wall: [
    'woodFrame',
    'woodFrameBrickVeneer',
    'steelFrame',
    'steelFrameBrickVeneer',
    'structuralPanel',
    'structuralPanelBrickVeneer',
    'concreteBlock',
    'solidMasonry',
    'log',
    'insulatedConcreteForm',
    ...basementWallFamilies,
    'kneeWall',
    'garageWall',
  ],
  roof: ['roof'],
  ceiling: ['atticCeiling'],
  floor: [
    'slab',
    'basementFloor',
    'floorOverVentedCrawlspace',
    'floorOverSealedCrawlspace',
    'floorOverGarage',
    'floorOverOutdoors',
  ],
  door: ['door'],
} as const;
export type EnvelopeFamily = (typeof familiesByCategory)[EnvelopeCategory][number];
export const envelopeFamilies: EnvelopeFamily[] = Object.values(familiesByCategory).flat();

const wallGroupLetters = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K'] as const;
const atticTemperaturesF = [150, 130, 120, 110, 105, 100, 95] as const;
/** The highest assembly R-value of each roof group. The last group has no upper limit. */
export const roofRValues = [6, 13, 15, 21, 30, 31] as const;
export const roofShades = ['Dark', 'Medium', 'Light'] as const;

/** Rows of the cooling load temperature difference (CLTD) table. */
export const cltdGroups = [
  ...wallGroupLetters.map((letter) => `wall${letter}` as const),
  ...atticTemperaturesF.map((temperatureF) => `attic${temperatureF}` as const),
  ...roofRValues.flatMap((rValue) => roofShades.map((shade) => `roofR${rValue}${shade}` as const)),
  'door',
  'floorExposed',
  'garage',
  'garageBelow',
  'shaded',
  'ground',
] as const;
export type CltdGroup = (typeof cltdGroups)[number];

export const roofMaterials = [
  'asphaltShingle',
  'woodShake',
  'metalOrMembrane',
  'tileOrConcrete',
] as const;
export const roofColors = ['dark', 'light', 'white'] as const;

const roofFinishSchema = z.object({
  material: z.enum(roofMaterials),
  color: z.enum(roofColors),
  isAtticVented: z.boolean(),
  hasRadiantBarrier: z.boolean(),
});
export type RoofFinish = z.infer<typeof roofFinishSchema>;

export function isBasementWallFamily(family: EnvelopeFamily | undefined): boolean {
  return basementWallFamilies.some((basementFamily) => basementFamily === family);
}

/** Whether the cooling group of `family` depends on the roof finish. */
export function usesRoofFinish(family: EnvelopeFamily | undefined): boolean {
  return family === 'roof' || family === 'atticCeiling' || family === 'kneeWall';
}

export const envelopeTypeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(envelopeCategories),
  /** Absent for a custom type. */
  constructionNo: shortTextSchema.optional(),
  uFactor: createQuantitySchema(quantityRules.uFactor),
  family: z.enum(envelopeFamilies).optional(),
  /** Follows `family`, `uFactor` and `roofFinish` unless `isCltdGroupOverridden`. */
  cltdGroup: z.enum(cltdGroups).optional(),
  isCltdGroupOverridden: z.boolean().optional(),
  fFactor: createQuantitySchema(quantityRules.fFactor).optional(),
  roofFinish: roofFinishSchema.optional(),
  /** True from when a template chooses the type until the user confirms or changes it. */
  isAssumed: z.boolean().optional(),
});
export type EnvelopeType = z.infer<typeof envelopeTypeSchema>;

/** A type as its form holds it, which may lack a name and a U-factor until it is saved. */
export type EnvelopeTypeDraft = Partial<EnvelopeType> & Pick<EnvelopeType, 'id' | 'category'>;
