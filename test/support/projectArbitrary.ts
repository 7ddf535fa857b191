import fc from 'fast-check';
import { z } from 'zod';

import {
  envelopeCategories,
  envelopeTypeSchema,
  familiesByCategory,
  type EnvelopeCategory,
  type EnvelopeType,
} from '../../src/domain/envelopeType';
import { glazingKinds, glazingTypeSchema, type GlazingType } from '../../src/domain/glazingType';
import { compassOrientations } from '../../src/domain/orientation';
import { projectFieldsSchema, type Project } from '../../src/domain/project';
import { roomSchema, surfaceSchema, type Surface } from '../../src/domain/room';
import {
  createListArbitrary,
  createSchemaArbitrary,
  type ArbitraryOptions,
} from './schemaArbitrary';

function createEnvelopeTypeArbitrary(
  category: EnvelopeCategory,
  options: ArbitraryOptions,
): fc.Arbitrary<EnvelopeType> {
  const schema = z.object({
    ...envelopeTypeSchema.shape,
    category: z.literal(category),
    family: z.enum(familiesByCategory[category]).optional(),
  });
  return createSchemaArbitrary(schema, options);
}

/** Surfaces and openings whose type ids are not yet resolved, and whose openings may not fit. */
function createUnlinkedRoomsArbitrary(options: ArbitraryOptions): fc.Arbitrary<Project['rooms']> {
  const surface = z.object(surfaceSchema.shape);
  const room = z.object({ ...roomSchema.shape, surfaces: z.array(surface) });
  return createListArbitrary(createSchemaArbitrary(room, options), options);
}

/** Uses the random `id` as the source of the choice. */
function pickById<T>(candidates: readonly T[], id: string): T {
  return candidates[parseInt(id.slice(0, 8), 16) % candidates.length]!;
}

function linkSurface(
  surface: Surface,
  envelopeTypes: EnvelopeType[],
  glazingTypes: GlazingType[],
): Surface {
  const doorTypes = envelopeTypes.filter(({ category }) => category === 'door');
  const surfaceTypes = envelopeTypes.filter(({ category }) => category !== 'door');
  const type = pickById(surfaceTypes, surface.envelopeTypeId);
  const isWall = type.category === 'wall';
  const openingTypes = isWall
    ? [...doorTypes, ...glazingTypes.filter(({ kind }) => kind === 'window')]
    : glazingTypes.filter(({ kind }) => kind === 'skylight');
  const openings = type.category === 'floor' ? [] : surface.openings;
  return {
    ...surface,
    envelopeTypeId: type.id,
    orientation: isWall ? pickById(compassOrientations, surface.id) : 'horizontal',
    openings: openings.map((opening) => ({
      ...opening,
      typeId: pickById(openingTypes, opening.typeId).id,
      areaFt2: surface.grossAreaFt2 / (openings.length + 1) / opening.count,
    })),
  };
}

/**
 * Valid projects with one type of each category and kind, and up to three rooms. Values span the
 * whole range of their schemas. `cityId` is absent or arbitrary text.
 */
export function createProjectArbitrary(options: ArbitraryOptions = {}): fc.Arbitrary<Project> {
  const glazingType = createSchemaArbitrary(glazingTypeSchema, options);
  return fc
    .record({
      fields: createSchemaArbitrary(projectFieldsSchema, options),
      envelopeTypes: fc.tuple(
        ...envelopeCategories.map((category) => createEnvelopeTypeArbitrary(category, options)),
      ),
      glazingTypes: fc.tuple(
        ...glazingKinds.map((kind) => glazingType.map((type) => ({ ...type, kind }))),
      ),
      rooms: createUnlinkedRoomsArbitrary(options),
    })
    .map(({ fields, envelopeTypes, glazingTypes, rooms }) => ({
      ...fields,
      envelopeTypes,
      glazingTypes,
      rooms: rooms.map((room) => ({
        ...room,
        surfaces: room.surfaces.map((surface) => linkSurface(surface, envelopeTypes, glazingTypes)),
      })),
    }));
}

export const projectArbitrary = createProjectArbitrary();
