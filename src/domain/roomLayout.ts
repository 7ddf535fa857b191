import { z } from 'zod';

import { compassOrientations } from './orientation';
import { createQuantitySchema, quantityRules } from './quantityRules';

/** Sides of the room diagram, clockwise. `top` and `bottom` are `lengthFt` long. */
export const roomSides = ['top', 'right', 'bottom', 'left'] as const;
export type RoomSide = (typeof roomSides)[number];

export const layoutParts = [...roomSides, 'above', 'below'] as const;
export type LayoutPart = (typeof layoutParts)[number];

export const sideExposures = ['inside', 'outside', 'garage'] as const;
export const spacesAbove = ['conditioned', 'attic', 'roof'] as const;
export const spacesBelow = [
  'conditioned',
  'slab',
  'basementFloor',
  'ventedCrawlspace',
  'sealedCrawlspace',
  'garage',
  'outdoors',
] as const;

const sideSchema = z.object({
  exposure: z.enum(sideExposures),
  /** Absent when the whole side is exposed. */
  exposedLengthFt: createQuantitySchema(quantityRules.length).optional(),
});

/** The rectangle of the room diagram. Surfaces with a `layoutPart` are generated from it. */
export const roomLayoutSchema = z.object({
  lengthFt: createQuantitySchema(quantityRules.length),
  widthFt: createQuantitySchema(quantityRules.length),
  topOrientation: z.enum(compassOrientations),
  sides: z.record(z.enum(roomSides), sideSchema),
  above: z.enum(spacesAbove),
  below: z.enum(spacesBelow),
});
export type RoomLayout = z.infer<typeof roomLayoutSchema>;
