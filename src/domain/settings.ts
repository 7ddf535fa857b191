import { z } from 'zod';

import { unitSystems } from '../units/quantityKinds';
import { shortTextSchema, storedFileNameSchema } from './commonSchemas';
import { createQuantitySchema, quantityRules } from './quantityRules';

export const settingsSchema = z.object({
  units: z.enum(unitSystems),
  defaultHeatF: createQuantitySchema(quantityRules.temperature),
  defaultCoolF: createQuantitySchema(quantityRules.temperature),
  supplyDeltaF: createQuantitySchema(quantityRules.supplyDelta),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  units: 'IP',
  defaultHeatF: 70,
  defaultCoolF: 75,
  supplyDeltaF: 20,
};

export const MAX_CONTACT_LINE_COUNT = 6;

export const companySchema = z.object({
  name: shortTextSchema,
  lines: z
    .array(shortTextSchema)
    .max(MAX_CONTACT_LINE_COUNT, `Use at most ${MAX_CONTACT_LINE_COUNT} lines`),
  licenseNumber: shortTextSchema.optional(),
  logoFileName: storedFileNameSchema.optional(),
});
export type Company = z.infer<typeof companySchema>;

export const emptyCompany: Company = { name: '', lines: [] };
