import { createCopyName } from './copyName';
import type { ExternalShade, GlazingType, GlazingTypeDraft, InternalShade } from './glazingType';
import type { Project } from './project';
import { removeRecord, upsertRecord } from './records';
import type { Room } from './room';

/** Maps a type id to the rooms whose surfaces or openings use it. An unused type has no entry. */
export function groupRoomsByTypeId(rooms: readonly Room[]): Map<string, Room[]> {
  const roomsByTypeId = new Map<string, Room[]>();
  for (const room of rooms) {
    const typeIds = room.surfaces.flatMap((surface) => [
      surface.envelopeTypeId,
      ...surface.openings.map((opening) => opening.typeId),
    ]);
    for (const typeId of new Set(typeIds)) {
      const typeRooms = roomsByTypeId.get(typeId) ?? [];
      typeRooms.push(room);
      roomsByTypeId.set(typeId, typeRooms);
    }
  }
  return roomsByTypeId;
}

export function findRoomsUsingType(rooms: readonly Room[], typeId: string): Room[] {
  return groupRoomsByTypeId(rooms).get(typeId) ?? [];
}

export function storeGlazingType(project: Project, type: GlazingType): Project {
  return { ...project, glazingTypes: upsertRecord(project.glazingTypes, type) };
}

/** Removes an envelope or glazing type. The result is invalid while a room uses the type. */
export function removeType(project: Project, typeId: string): Project {
  return {
    ...project,
    envelopeTypes: removeRecord(project.envelopeTypes, typeId),
    glazingTypes: removeRecord(project.glazingTypes, typeId),
  };
}

export function confirmType<T extends { isAssumed?: boolean }>(type: T): T {
  return type.isAssumed ? { ...type, isAssumed: undefined } : type;
}

export function confirmTypes(project: Project, typeIds: readonly string[]): Project {
  const confirmListed = <T extends { id: string; isAssumed?: boolean }>(type: T): T =>
    typeIds.includes(type.id) ? confirmType(type) : type;
  return {
    ...project,
    envelopeTypes: project.envelopeTypes.map(confirmListed),
    glazingTypes: project.glazingTypes.map(confirmListed),
  };
}

export function copyType<T extends { id: string; name: string; isAssumed?: boolean }>(
  type: T,
  id: string,
): T {
  return { ...confirmType(type), id, name: createCopyName(type.name) };
}

/** Without a shade, its color goes too. */
export function setInternalShade(
  type: GlazingTypeDraft,
  intShade: InternalShade,
): GlazingTypeDraft {
  return { ...type, intShade, intShadeColor: intShade === 'none' ? undefined : type.intShadeColor };
}

/** Without a screen, the screen type goes too. */
export function setExternalShade(
  type: GlazingTypeDraft,
  extShade: ExternalShade,
): GlazingTypeDraft {
  return { ...type, extShade, screenType: extShade === 'screen' ? type.screenType : undefined };
}
