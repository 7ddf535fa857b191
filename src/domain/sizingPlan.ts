import { z } from 'zod';

import { idSchema, shortTextSchema } from './commonSchemas';
import { createQuantitySchema, quantityRules } from './quantityRules';

export const coolingKinds = ['airConditioner', 'heatPump'] as const;
export type CoolingKind = (typeof coolingKinds)[number];

export const heatingKinds = ['furnace', 'boiler'] as const;
export type HeatingKind = (typeof heatingKinds)[number];

export const compressorTypes = ['singleSpeed', 'twoSpeed', 'variableSpeed'] as const;
export type CompressorType = (typeof compressorTypes)[number];
export const DEFAULT_COMPRESSOR: CompressorType = 'singleSpeed';

export const improvementKinds = [
  'atticInsulation',
  'wallInsulation',
  'windows',
  'airSealing',
  'ductSealing',
] as const;
export type ImprovementKind = (typeof improvementKinds)[number];

const capacitySchema = createQuantitySchema(quantityRules.capacity).optional();

/** The design conditions on which a manufacturer's capacities depend. */
const capacityConditionsSchema = z.object({
  coolDesignF: createQuantitySchema(quantityRules.temperature),
  indoorCoolF: createQuantitySchema(quantityRules.temperature),
  elevationFt: createQuantitySchema(quantityRules.elevation),
});
export type CapacityConditions = z.infer<typeof capacityConditionsSchema>;

export function isAtMost(value: number | undefined, limit: number | undefined): boolean {
  return value === undefined || limit === undefined || value <= limit;
}

/** One unit, or a cooling unit paired with a furnace or boiler. Capacities may be incomplete. */
export const equipmentOptionSchema = z
  .object({
    id: idSchema,
    /** When absent or blank, the option is named after its equipment. */
    name: shortTextSchema.optional(),
    coolingKind: z.enum(coolingKinds).optional(),
    heatingKind: z.enum(heatingKinds).optional(),
    compressor: z.enum(compressorTypes).optional(),
    /** Whether the cooling capacities already allow for blower heat. Defaults to true. */
    isCapacityNetOfBlower: z.boolean().optional(),
    totalCoolingBtuh: capacitySchema,
    sensibleCoolingBtuh: capacitySchema,
    /** Heat pump output at outdoor temperatures of 47, 17 and 5 °F. */
    capacity47Btuh: capacitySchema,
    capacity17Btuh: capacitySchema,
    capacity5Btuh: capacitySchema,
    heatingInputBtuh: capacitySchema,
    efficiencyPct: createQuantitySchema(quantityRules.efficiency).optional(),
    /** Takes precedence over `heatingInputBtuh` × `efficiencyPct`. */
    heatingOutputBtuh: capacitySchema,
    /** Those of the project that the option was copied from, until the user confirms it here. */
    sourceConditions: capacityConditionsSchema.optional(),
  })
  .refine((option) => option.coolingKind !== undefined || option.heatingKind !== undefined, {
    message: 'Pick cooling, heating or both',
    path: ['coolingKind'],
  })
  .refine((option) => isAtMost(option.sensibleCoolingBtuh, option.totalCoolingBtuh), {
    message: 'Sensible cooling cannot be more than total cooling',
    path: ['sensibleCoolingBtuh'],
  })
  .refine((option) => isAtMost(option.capacity17Btuh, option.capacity47Btuh), {
    message: 'Heating in cold weather cannot be more than in mild weather',
    path: ['capacity17Btuh'],
  })
  .refine((option) => isAtMost(option.capacity5Btuh, option.capacity47Btuh), {
    message: 'Heating in cold weather cannot be more than in mild weather',
    path: ['capacity5Btuh'],
  });
export type EquipmentOption = z.infer<typeof equipmentOptionSchema>;

const improvementChoiceSchema = z.object({
  isSelected: z.boolean().optional(),
  /** An id that the house no longer offers falls back to the suggested target. */
  targetId: idSchema.optional(),
});
export type ImprovementChoice = z.infer<typeof improvementChoiceSchema>;

/** Equipment options and improvements under consideration. None of it changes the load. */
export const sizingPlanSchema = z.object({
  options: z.array(equipmentOptionSchema),
  /** The option that the report shows. */
  chosenOptionId: idSchema.optional(),
  /** Heating degree days (base 65 °F) are at least twice cooling degree days (base 50 °F). */
  isColdWinter: z.boolean().optional(),
  improvements: z.partialRecord(z.enum(improvementKinds), improvementChoiceSchema).optional(),
});
export type SizingPlan = z.infer<typeof sizingPlanSchema>;
