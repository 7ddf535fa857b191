import type { EnvelopeCategory } from '../../domain/envelopeType';
import type { Project } from '../../domain/project';
import { findRecord, updateRecord } from '../../domain/records';
import { getTotalFloorAreaFt2, type Room, type Surface } from '../../domain/room';
import { sumValues } from '../../units/rounding';
import type { CheckContext, CheckFix, InputCheck } from './inputCheck';

const MIN_FOOTPRINT_COVERAGE = 0.75;
/** The area of a 12-in-12 roof over its plan area. */
const MAX_ROOF_SLOPE_FACTOR = Math.SQRT2;
const MAX_STORY_COUNT = 3;
/** A ceiling of at least this fraction of the floor leaves no room for a roof beside it. */
const FULL_CEILING_COVERAGE = 0.9;

function selectSurfaces(
  project: Project,
  rooms: readonly Room[],
  category: EnvelopeCategory,
): Surface[] {
  return rooms
    .flatMap((room) => room.surfaces)
    .filter(
      (surface) => findRecord(project.envelopeTypes, surface.envelopeTypeId)?.category === category,
    );
}

function sumGrossAreas(surfaces: readonly Surface[]): number {
  return sumValues(surfaces.map((surface) => surface.grossAreaFt2));
}

export function getAboveGradeFloorAreaFt2(rooms: readonly Room[]): number {
  return getTotalFloorAreaFt2(rooms.filter((room) => !room.floorDepthBelowGradeFt));
}

/** A missing top or bottom is a draft reason. This finds one that is present but too small. */
export function checkFootprintCoverage({ project, format }: CheckContext): InputCheck[] {
  const { rooms, storyCount = MAX_STORY_COUNT } = project;
  const ceilingAreaFt2 = sumGrossAreas(selectSurfaces(project, rooms, 'ceiling'));
  const roofAreaFt2 = sumGrossAreas(selectSurfaces(project, rooms, 'roof'));
  const floorAreaFt2 = sumGrossAreas(selectSurfaces(project, rooms, 'floor'));
  // Each term is a lower bound. A roof may be counted over a ceiling, so the two are not added.
  const footprintFt2 = Math.max(
    getAboveGradeFloorAreaFt2(rooms) / storyCount,
    floorAreaFt2,
    ceilingAreaFt2,
    roofAreaFt2 / MAX_ROOF_SLOPE_FACTOR,
  );

  const parts = [
    { part: 'ceilingOrRoof', name: 'Ceilings and roofs', areaFt2: ceilingAreaFt2 + roofAreaFt2 },
    { part: 'floor', name: 'Floors', areaFt2: floorAreaFt2 },
  ] as const;
  return parts
    .filter(({ part }) => !project.absentEnvelopeParts.includes(part))
    .filter(({ areaFt2 }) => areaFt2 > 0 && areaFt2 < MIN_FOOTPRINT_COVERAGE * footprintFt2)
    .map(({ part, name, areaFt2 }) => ({
      id: `shortOfFootprint:${part}`,
      severity: 'warning',
      title: `${name} cover only part of the house`,
      message: `They add up to ${format(areaFt2, 'area')}, and the house covers about ${format(footprintFt2, 'area')}. Look for rooms that are missing theirs.`,
      target: { kind: 'section', section: 'rooms' },
    }));
}

/** The insulated layer bounds the conditioned space, so the fix removes the other one. */
function createOverlapFix(
  project: Project,
  room: Room,
  ceilings: readonly Surface[],
  roofs: readonly Surface[],
): CheckFix | undefined {
  const getLowestUFactor = (surfaces: readonly Surface[]): number =>
    Math.min(
      ...surfaces.map(
        (surface) => findRecord(project.envelopeTypes, surface.envelopeTypeId)?.uFactor ?? Infinity,
      ),
    );
  const isRoofInsulated = getLowestUFactor(roofs) < getLowestUFactor(ceilings);
  const extraSurfaces = isRoofInsulated ? ceilings : roofs;
  // Skylights would be lost, and the room's layout would generate its surface again.
  if (extraSurfaces.some((surface) => surface.openings.length > 0 || surface.layoutPart))
    return undefined;

  const extraIds = extraSurfaces.map((surface) => surface.id);
  return {
    label: isRoofInsulated ? 'Remove the ceiling' : 'Remove the roof',
    apply: (current) => ({
      ...current,
      rooms: updateRecord(current.rooms, room.id, (currentRoom) => ({
        ...currentRoom,
        surfaces: currentRoom.surfaces.filter((surface) => !extraIds.includes(surface.id)),
      })),
    }),
  };
}

export function checkRoofOverCeiling({ project }: CheckContext): InputCheck[] {
  // One room that stands for the whole house has a ceiling over its top story only.
  const storyCount = project.rooms.length === 1 ? (project.storyCount ?? 1) : 1;
  return project.rooms.flatMap((room): InputCheck[] => {
    const ceilings = selectSurfaces(project, [room], 'ceiling');
    const roofs = selectSurfaces(project, [room], 'roof');
    const fullCeilingFt2 = (FULL_CEILING_COVERAGE * room.floorAreaFt2) / storyCount;
    if (Math.min(sumGrossAreas(ceilings), sumGrossAreas(roofs)) < fullCeilingFt2) return [];
    return [
      {
        id: `roofOverCeiling:${room.id}`,
        severity: 'warning',
        title: `${room.name} has both a roof and a ceiling`,
        message:
          'A ceiling already includes the attic and roof above it. Keep only the one that has the insulation.',
        target: { kind: 'room', roomId: room.id },
        fix: createOverlapFix(project, room, ceilings, roofs),
      },
    ];
  });
}
