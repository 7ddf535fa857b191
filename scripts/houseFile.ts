import { z } from 'zod';

import type { LoadInput } from '../src/calculation/loadInput';
import { envelopeTypeSchema } from '../src/domain/envelopeType';
import { glazingTypeSchema } from '../src/domain/glazingType';
import { localConditionsSchema, projectFieldsSchema } from '../src/domain/project';
import { openingSchema, roomSchema, surfaceSchema } from '../src/domain/room';
import { settingsSchema } from '../src/domain/settings';
import { systemInputsSchema } from '../src/domain/systemInputs';

// A house file has the app's ranges, but any text as an id, no opening ids, and may share a
// person between rooms.
const id = z.string().min(1);
const people = z.number().nonnegative().optional();

const fileOpeningSchema = openingSchema.extend({ id: id.optional(), typeId: id });
const fileSurfaceSchema = z.object({
  ...surfaceSchema.shape,
  id,
  envelopeTypeId: id,
  openings: z.array(fileOpeningSchema),
});

const loadInputSchema = z.object({
  city: localConditionsSchema.omit({ elevationFt: true }).required(),
  settings: settingsSchema.pick({ supplyDeltaF: true }),
  project: projectFieldsSchema
    .pick({ indoorHeatF: true, indoorCoolF: true, bedrooms: true, includeAedExcursion: true })
    .extend({
      ...systemInputsSchema.shape,
      people,
      elevationFt: localConditionsSchema.shape.elevationFt,
    }),
  envelopeTypes: z.array(envelopeTypeSchema.extend({ id })),
  glazingTypes: z.array(glazingTypeSchema.extend({ id })),
  rooms: z.array(roomSchema.extend({ id, people, surfaces: z.array(fileSurfaceSchema) })),
}) satisfies z.ZodType<LoadInput>;

const houseFileSchema = z.object({ id, input: loadInputSchema });

/** Parses the JSON of a house file. The error message names the path of each invalid field. */
export function parseHouseFile(json: string): { id: string; input: LoadInput } {
  const result = houseFileSchema.safeParse(JSON.parse(json));
  if (!result.success) throw new TypeError(`invalid house file\n${z.prettifyError(result.error)}`);
  return result.data;
}
