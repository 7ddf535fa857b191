import { z } from 'zod';

import { idSchema, nameSchema, shortTextSchema } from './commonSchemas';
import { createQuantitySchema, quantityRules } from './quantityRules';

export const glazingKinds = ['window', 'skylight'] as const;
export type GlazingKind = (typeof glazingKinds)[number];

export const internalShades = ['none', 'blinds', 'drapes', 'shades'] as const;
export type InternalShade = (typeof internalShades)[number];

export const externalShades = ['none', 'screen', 'trees'] as const;
export type ExternalShade = (typeof externalShades)[number];

export const shadeColors = ['dark', 'medium', 'light'] as const;
export type ShadeColor = (typeof shadeColors)[number];

export const screenTypes = ['insectOutdoor', 'insectOutdoorHalf', 'insectIndoor', 'solar'] as const;
export type ScreenType = (typeof screenTypes)[number];

export const glassClasses = [
  'singleClear',
  'singleTinted',
  'singleReflective',
  'doubleClear',
  'doubleLowEHighGain',
  'doubleLowEMediumGain',
  'doubleLowELowGain',
  'doubleTinted',
  'doubleReflective',
  'tripleClear',
  'tripleTinted',
  'tripleReflective',
] as const;
export type GlassClass = (typeof glassClasses)[number];

export const glazingTypeSchema = z.object({
  id: idSchema,
  kind: z.enum(glazingKinds),
  name: nameSchema,
  /** Absent for a custom type. */
  constructionNo: shortTextSchema.optional(),
  uFactor: createQuantitySchema(quantityRules.uFactor),
  shgc: createQuantitySchema(quantityRules.shgc),
  intShade: z.enum(internalShades),
  extShade: z.enum(externalShades),
  overhangDepthFt: createQuantitySchema(quantityRules.distance).optional(),
  /** From the top of the glass up to the overhang. */
  overhangHeightFt: createQuantitySchema(quantityRules.distance).optional(),
  /** When absent, the calculation estimates it from `uFactor` and `shgc`. */
  glassClass: z.enum(glassClasses).optional(),
  windowHeightFt: createQuantitySchema(quantityRules.height).optional(),
  intShadeColor: z.enum(shadeColors).optional(),
  screenType: z.enum(screenTypes).optional(),
  /** True from when a template chooses the type until the user confirms or changes it. */
  isAssumed: z.boolean().optional(),
});
export type GlazingType = z.infer<typeof glazingTypeSchema>;

/** A type as its form holds it, which may lack a name, U-factor and SHGC until it is saved. */
export type GlazingTypeDraft = Partial<GlazingType> &
  Pick<GlazingType, 'id' | 'kind' | 'intShade' | 'extShade'>;
