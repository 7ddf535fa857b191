import { rotateOrientation } from '../domain/orientation';
import type { Project } from '../domain/project';
import type { Room, Surface } from '../domain/room';

function rotateSurface(surface: Surface, stepCount: number): Surface {
  if (surface.orientation === 'horizontal') return surface;
  return { ...surface, orientation: rotateOrientation(surface.orientation, stepCount) };
}

function rotateRoom(room: Room, stepCount: number): Room {
  const surfaces = room.surfaces.map((surface) => rotateSurface(surface, stepCount));
  if (!room.layout) return { ...room, surfaces };
  const topOrientation = rotateOrientation(room.layout.topOrientation, stepCount);
  return { ...room, surfaces, layout: { ...room.layout, topOrientation } };
}

/** Turns the house clockwise by `stepCount` × 45°; a negative count turns it counterclockwise. */
export function rotateHouse(project: Project, stepCount: number): Project {
  const rooms = project.rooms.map((room) => rotateRoom(room, stepCount));
  if (!project.frontOrientation) return { ...project, rooms };
  const frontOrientation = rotateOrientation(project.frontOrientation, stepCount);
  return { ...project, rooms, frontOrientation };
}
