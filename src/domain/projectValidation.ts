import type { z } from 'zod';

import { envelopeTypeSchema } from './envelopeType';
import { glazingTypeSchema } from './glazingType';
import { projectFieldsSchema, projectSchema, type Project } from './project';
import { roomSchema, type Room } from './room';

export const MAX_ROOM_COUNT = 500;

function findSchemaViolation<T>(schema: z.ZodType, records: readonly T[]): string | undefined {
  for (const record of records) {
    const result = schema.safeParse(record);
    if (!result.success) return result.error.issues[0]?.message;
  }
  return undefined;
}

function getChangedRecords<T>(records: readonly T[], previous: readonly T[]): readonly T[] {
  const unchanged = new Set(previous);
  return records.filter((record) => !unchanged.has(record));
}

function findReferenceViolation(project: Project, rooms: readonly Room[]): string | undefined {
  const surfaceTypeIds = new Set<string>();
  const openingTypeIds = new Set(project.glazingTypes.map((type) => type.id));
  for (const type of project.envelopeTypes) {
    (type.category === 'door' ? openingTypeIds : surfaceTypeIds).add(type.id);
  }
  const brokenRoom = rooms.find((room) =>
    room.surfaces.some(
      (surface) =>
        !surfaceTypeIds.has(surface.envelopeTypeId) ||
        surface.openings.some((opening) => !openingTypeIds.has(opening.typeId)),
    ),
  );
  return brokenRoom && `${brokenRoom.name} uses a type that is not in this project`;
}

function hasRepeatedId(project: Project): boolean {
  const surfaces = project.rooms.flatMap((room) => room.surfaces);
  const recordLists = [
    [...project.envelopeTypes, ...project.glazingTypes],
    project.rooms,
    surfaces,
    surfaces.flatMap((surface) => surface.openings),
  ];
  return recordLists.some((records) => new Set(records.map(({ id }) => id)).size < records.length);
}

function findSizeViolation(project: Project): string | undefined {
  const isTooLarge = project.rooms.length > MAX_ROOM_COUNT;
  return isTooLarge ? `A project holds at most ${MAX_ROOM_COUNT} rooms` : undefined;
}

/** Checks what `projectSchema` cannot: the size, references and ids of the whole project. */
export function findIntegrityViolation(project: Project): string | undefined {
  return (
    findSizeViolation(project) ??
    findReferenceViolation(project, project.rooms) ??
    (hasRepeatedId(project) ? 'Two records in this project share an id' : undefined)
  );
}

/**
 * Returns the user's message for the first rule that `project` breaks, or undefined.
 *
 * `previous` is the valid project that an edit started from. Records that the two share are not
 * checked again, so the cost of a keystroke does not grow with the house.
 */
export function findProjectViolation(project: Project, previous?: Project): string | undefined {
  if (!previous) {
    return findSchemaViolation(projectSchema, [project]) ?? findIntegrityViolation(project);
  }
  const { envelopeTypes, glazingTypes, rooms } = project;
  const changedRooms = getChangedRecords(rooms, previous.rooms);
  const hasSameTypes =
    envelopeTypes === previous.envelopeTypes && glazingTypes === previous.glazingTypes;
  return (
    findSizeViolation(project) ??
    findSchemaViolation(projectFieldsSchema, [project]) ??
    findSchemaViolation(
      envelopeTypeSchema,
      getChangedRecords(envelopeTypes, previous.envelopeTypes),
    ) ??
    findSchemaViolation(
      glazingTypeSchema,
      getChangedRecords(glazingTypes, previous.glazingTypes),
    ) ??
    findSchemaViolation(roomSchema, changedRooms) ??
    findReferenceViolation(project, hasSameTypes ? changedRooms : rooms)
  );
}
