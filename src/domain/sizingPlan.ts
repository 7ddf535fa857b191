import { z } from 'zod';

import { idSchema, nameSchema } from './commonSchemas';
import { createQuantitySchema, quantityRules } from './quantityRules';

export const compressorTypes = ['singleSpeed', 'twoSpeed', 'variableSpeed'] as const;

const capacitySchema = createQuantitySchema(quantityRules.capacity);

export const equipmentOptionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  coolingKind: z.enum(['airConditioner', 'heatPump']).optional(),
  heatingKind: z.enum(['furnace', 'boiler']).optional(),
  compressor: z.enum(compressorTypes).optional(),
  totalCoolingBtuh: capacitySchema.optional(),
  sensibleCoolingBtuh: capacitySchema.optional(),
  heatingOutputBtuh: capacitySchema.optional(),
});
export type EquipmentOption = z.infer<typeof equipmentOptionSchema>;

/** Equipment options and improvements under consideration. None of it changes the load. */
export const sizingPlanSchema = z.object({
  options: z.array(equipmentOptionSchema),
  chosenOptionId: idSchema.optional(),
  isColdWinter: z.boolean().optional(),
});
export type SizingPlan = z.infer<typeof sizingPlanSchema>;
