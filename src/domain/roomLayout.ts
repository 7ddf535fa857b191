import { z } from 'zod';

import { removeFloatError } from '../units/rounding';
import { compassOrientations, rotateOrientation, type CompassOrientation } from './orientation';
import { createQuantitySchema, quantityRules } from './quantityRules';

/** Sides of the room diagram, clockwise. `top` and `bottom` are `lengthFt` long. */
export const roomSides = ['top', 'right', 'bottom', 'left'] as const;
export type RoomSide = (typeof roomSides)[number];

export const layoutParts = [...roomSides, 'above', 'below'] as const;
export type LayoutPart = (typeof layoutParts)[number];

export const sideExposures = ['outside', 'garage', 'belowGrade', 'inside'] as const;
export type SideExposure = (typeof sideExposures)[number];

export const spacesAbove = ['conditioned', 'attic', 'roof'] as const;
export type SpaceAbove = (typeof spacesAbove)[number];

export const spacesBelow = [
  'conditioned',
  'slab',
  'basementFloor',
  'ventedCrawlspace',
  'sealedCrawlspace',
  'garage',
  'outdoors',
] as const;
export type SpaceBelow = (typeof spacesBelow)[number];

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

const COMPASS_STEPS_PER_SIDE = 2;

export function isRoomSide(part: LayoutPart | undefined): part is RoomSide {
  return roomSides.some((side) => side === part);
}

export function getLayoutAreaFt2({ lengthFt, widthFt }: RoomLayout): number {
  return removeFloatError(lengthFt * widthFt);
}

export function getSideLengthFt(layout: RoomLayout, side: RoomSide): number {
  return side === 'top' || side === 'bottom' ? layout.lengthFt : layout.widthFt;
}

/** 0 for an inside wall. An entered length is limited to the side, which may have shrunk since. */
export function getExposedLengthFt(layout: RoomLayout, side: RoomSide): number {
  const { exposure, exposedLengthFt = Infinity } = layout.sides[side];
  return exposure === 'inside' ? 0 : Math.min(exposedLengthFt, getSideLengthFt(layout, side));
}

export function getSideOrientation(layout: RoomLayout, side: RoomSide): CompassOrientation {
  return rotateOrientation(layout.topOrientation, COMPASS_STEPS_PER_SIDE * roomSides.indexOf(side));
}

/** A slab loses heat along the sides that face outdoors or a garage. */
export function getSlabEdgeFt(layout: RoomLayout): number {
  return roomSides
    .filter((side) => layout.sides[side].exposure !== 'belowGrade')
    .reduce((edgeFt, side) => edgeFt + getExposedLengthFt(layout, side), 0);
}
