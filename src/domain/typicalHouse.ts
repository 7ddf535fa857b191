import { z } from 'zod';

import { createQuantitySchema, quantityRules } from './quantityRules';

export const foundations = [
  'slab',
  'ventedCrawlspace',
  'unheatedBasement',
  'heatedBasement',
] as const;
export type Foundation = (typeof foundations)[number];

export const foundationLabels: Record<Foundation, string> = {
  slab: 'Slab',
  ventedCrawlspace: 'Vented crawlspace',
  unheatedBasement: 'Unheated basement',
  heatedBasement: 'Heated basement',
};

/** The answers that a project started from. Types created later follow the same era. */
export const typicalHouseSchema = z.object({
  yearBuilt: createQuantitySchema(quantityRules.yearBuilt),
  foundation: z.enum(foundations),
});
export type TypicalHouse = z.infer<typeof typicalHouseSchema>;
