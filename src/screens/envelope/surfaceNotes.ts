import { isBasementWallFamily, type EnvelopeTypeDraft } from '../../domain/envelopeType';
import type { Room, Surface } from '../../domain/room';
import { formatRoomNames } from './typeText';

type SurfacePredicate = (surface: Surface) => boolean;

const isBelowGrade: SurfacePredicate = (surface) => (surface.depthBelowGradeFt ?? 0) > 0;
const facesGarage: SurfacePredicate = (surface) => surface.adjacentSpace === 'garage';

function describeRooms(
  type: EnvelopeTypeDraft,
  rooms: readonly Room[],
  predicate: SurfacePredicate,
): string | undefined {
  const matches = rooms.filter((room) =>
    room.surfaces.some((surface) => surface.envelopeTypeId === type.id && predicate(surface)),
  );
  return matches.length > 0 ? formatRoomNames(matches) : undefined;
}

/** Names the rooms whose surfaces lack a detail that the family of `type` calls for. */
export function describeMissingDetail(
  type: EnvelopeTypeDraft,
  rooms: readonly Room[],
): string | undefined {
  if (isBasementWallFamily(type.family)) {
    const names = describeRooms(type, rooms, (wall) => wall.depthBelowGradeFt === undefined);
    return names && `It counts as above ground until you enter its depth below grade in ${names}.`;
  }
  if (type.family === 'garageWall') {
    const names = describeRooms(type, rooms, (wall) => !facesGarage(wall));
    return names && `It is not marked as next to a garage in ${names}. Check the wall there.`;
  }
  if (type.family === 'slab') {
    const names = describeRooms(type, rooms, (floor) => floor.exposedPerimeterFt === undefined);
    return names && `Its loss is a rough figure until you enter the exposed edge in ${names}.`;
  }
  return undefined;
}

/** States what the surfaces of `type` keep, or take on, when its construction changes. */
export function describeSurfaceDetails(
  type: EnvelopeTypeDraft,
  rooms: readonly Room[],
): string | undefined {
  if (type.category === 'floor' && rooms.length > 0) {
    return 'Another kind of floor changes what is below these rooms. A new slab takes its edge from each room’s walls.';
  }
  const garageNames = describeRooms(type, rooms, facesGarage);
  const belowGradeNames = describeRooms(type, rooms, isBelowGrade);
  return [
    garageNames && `Next to a garage in ${garageNames}.`,
    belowGradeNames && `Below grade in ${belowGradeNames}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
