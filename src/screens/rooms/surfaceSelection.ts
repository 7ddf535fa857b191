import type { Room, Surface } from '../../domain/room';

export interface SurfaceSelection {
  /** The `layoutPart` of a generated surface, which is known before it exists, or else the id. */
  key: string;
  /** A single column shows the card of such a selection under the diagram. */
  isFromDiagram: boolean;
}

export function getSurfaceKey(surface: Surface): string {
  return surface.layoutPart ?? surface.id;
}

export function findSelectedSurface(room: Room, selection?: SurfaceSelection): Surface | undefined {
  return room.surfaces.find((surface) => getSurfaceKey(surface) === selection?.key);
}
