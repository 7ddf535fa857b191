import { z } from 'zod';

import { idSchema, nameSchema } from './commonSchemas';
import { orientations } from './orientation';
import { createQuantitySchema, quantityRules } from './quantityRules';
import { layoutParts, roomLayoutSchema } from './roomLayout';

export const OPENINGS_EXCEED_WALL_MESSAGE = 'Openings exceed wall area';

/** Net areas below this are floating-point residue of equal gross and opening areas. */
const MIN_NET_AREA_FT2 = 1e-6;

export const adjacentSpaces = [
  'outdoors',
  'garage',
  'unconditioned',
  'sealedCrawlspace',
  'ventedCrawlspace',
] as const;
export type AdjacentSpace = (typeof adjacentSpaces)[number];

export function isCrawlspace(space: AdjacentSpace | undefined): boolean {
  return space === 'sealedCrawlspace' || space === 'ventedCrawlspace';
}

export const openingSchema = z.object({
  id: idSchema,
  /** A glazing type, or an envelope type of category `door`. */
  typeId: z.string('Pick a type').pipe(idSchema),
  /** The area of one opening. */
  areaFt2: createQuantitySchema(quantityRules.area),
  count: createQuantitySchema(quantityRules.openingCount),
  widthFt: createQuantitySchema(quantityRules.length).optional(),
  heightFt: createQuantitySchema(quantityRules.height).optional(),
  curbAreaFt2: createQuantitySchema(quantityRules.areaOrZero).optional(),
  curbUFactor: createQuantitySchema(quantityRules.uFactorOrZero).optional(),
  shaftAreaFt2: createQuantitySchema(quantityRules.areaOrZero).optional(),
  shaftUFactor: createQuantitySchema(quantityRules.uFactorOrZero).optional(),
});
export type Opening = z.infer<typeof openingSchema>;

export interface SurfaceAreas {
  grossAreaFt2: number;
  openings: readonly Pick<Opening, 'areaFt2' | 'count'>[];
}

export function getNetAreaFt2({ grossAreaFt2, openings }: SurfaceAreas): number {
  return openings.reduce((net, opening) => net - opening.areaFt2 * opening.count, grossAreaFt2);
}

export function hasNetArea(surface: SurfaceAreas): boolean {
  return surface.openings.length === 0 || getNetAreaFt2(surface) > MIN_NET_AREA_FT2;
}

export const surfaceSchema = z
  .object({
    id: idSchema,
    envelopeTypeId: z.string('Pick a type').pipe(idSchema),
    orientation: z.enum(orientations, 'Pick a direction'),
    grossAreaFt2: createQuantitySchema(quantityRules.area),
    /** Present when the area was entered as length × height (length × width when horizontal). */
    lengthFt: createQuantitySchema(quantityRules.length).optional(),
    heightFt: createQuantitySchema(quantityRules.length).optional(),
    adjacentSpace: z.enum(adjacentSpaces).optional(),
    crawlspaceWallUFactor: createQuantitySchema(quantityRules.uFactor).optional(),
    exposedPerimeterFt: createQuantitySchema(quantityRules.perimeter).optional(),
    depthBelowGradeFt: createQuantitySchema(quantityRules.distance).optional(),
    wallHeightFt: createQuantitySchema(quantityRules.height).optional(),
    isRadiantFloor: z.boolean().optional(),
    /** The part of the room's layout that generates this surface; absent when added by hand. */
    layoutPart: z.enum(layoutParts).optional(),
    /**
     * True until the user confirms or changes what the app estimated: the depth below grade of a
     * surface with a `layoutPart`, or the size of any other.
     */
    isAssumed: z.boolean().optional(),
    openings: z.array(openingSchema),
  })
  .refine(hasNetArea, {
    message: OPENINGS_EXCEED_WALL_MESSAGE,
    path: ['grossAreaFt2'],
  });
export type Surface = z.infer<typeof surfaceSchema>;

export const roomSchema = z.object({
  id: idSchema,
  name: nameSchema,
  floorAreaFt2: createQuantitySchema(quantityRules.area),
  ceilingHeightFt: createQuantitySchema(quantityRules.height),
  people: createQuantitySchema(quantityRules.people).optional(),
  applianceBtuh: createQuantitySchema(quantityRules.heatGain).optional(),
  floorDepthBelowGradeFt: createQuantitySchema(quantityRules.distance).optional(),
  /** Absent for a room entered by floor area alone. */
  layout: roomLayoutSchema.optional(),
  surfaces: z.array(surfaceSchema),
});
export type Room = z.infer<typeof roomSchema>;

export function getTotalFloorAreaFt2(rooms: readonly Pick<Room, 'floorAreaFt2'>[]): number {
  return rooms.reduce((total, room) => total + room.floorAreaFt2, 0);
}

export function countOpenings(openings: readonly Pick<Opening, 'count'>[]): number {
  return openings.reduce((total, opening) => total + opening.count, 0);
}
