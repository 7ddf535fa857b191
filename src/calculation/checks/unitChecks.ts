import { refreshCltdGroup } from '../../catalog/typeFactories';
import type { Project } from '../../domain/project';
import { updateRecord } from '../../domain/records';
import type { Room, Surface } from '../../domain/room';
import { INCHES_PER_FOOT } from '../../units/conversions';
import type { CheckContext, CheckTarget, InputCheck } from './inputCheck';

/** Above these, a dimension is more likely to be in inches. One room may stand for three stories. */
const MAX_CEILING_HEIGHT_FT = 40;
const MAX_WALL_HEIGHT_FT = 50;
const glazingDimensions = [
  { field: 'overhangDepthFt', name: 'overhang depth', maxFt: 15 },
  { field: 'overhangHeightFt', name: 'overhang height', maxFt: 17 },
  { field: 'windowHeightFt', name: 'window height', maxFt: 20 },
] as const;
const MAX_OPENING_SIDE_FT = 23;

/** No ordinary product has a U-factor above these, but many have such an R-value. */
const MAX_OPAQUE_U_FACTOR = 1.3;
const maxGlazingUFactors = { window: 1.4, skylight: 2 };

interface LargeDimension {
  id: string;
  /** The record that has the dimension. */
  ownerName: string;
  dimensionName: string;
  valueFt: number;
  target: CheckTarget;
  convert: (project: Project) => Project;
}

function updateRoom(project: Project, roomId: string, update: (room: Room) => Room): Project {
  return { ...project, rooms: updateRecord(project.rooms, roomId, update) };
}

function convertWallHeight(surface: Surface): Surface {
  if (surface.heightFt === undefined) return surface;
  return {
    ...surface,
    heightFt: surface.heightFt / INCHES_PER_FOOT,
    grossAreaFt2: surface.grossAreaFt2 / INCHES_PER_FOOT,
  };
}

function isFullHeightWall(surface: Surface, room: Room): boolean {
  return surface.orientation !== 'horizontal' && surface.heightFt === room.ceilingHeightFt;
}

function findLargeCeilingHeight(room: Room): LargeDimension[] {
  if (room.ceilingHeightFt <= MAX_CEILING_HEIGHT_FT) return [];
  return [
    {
      id: `${room.id}:ceilingHeightFt`,
      ownerName: room.name,
      dimensionName: 'ceiling height',
      valueFt: room.ceilingHeightFt,
      target: { kind: 'room', roomId: room.id },
      convert: (project) =>
        updateRoom(project, room.id, (current) => ({
          ...current,
          ceilingHeightFt: room.ceilingHeightFt / INCHES_PER_FOOT,
          surfaces: current.surfaces.map((surface) =>
            isFullHeightWall(surface, room) ? convertWallHeight(surface) : surface,
          ),
        })),
    },
  ];
}

function findLargeSurfaceDimensions(room: Room, surface: Surface): LargeDimension[] {
  const path = { roomId: room.id, surfaceId: surface.id };
  const updateSurface = (project: Project, update: (current: Surface) => Surface): Project =>
    updateRoom(project, room.id, (current) => ({
      ...current,
      surfaces: updateRecord(current.surfaces, surface.id, update),
    }));

  const dimensions: LargeDimension[] = [];
  const { heightFt: wallHeightFt = 0 } = surface;
  const hasOwnHeight = surface.orientation !== 'horizontal' && !isFullHeightWall(surface, room);
  if (hasOwnHeight && wallHeightFt > MAX_WALL_HEIGHT_FT) {
    dimensions.push({
      id: `${surface.id}:heightFt`,
      ownerName: room.name,
      dimensionName: 'wall height',
      valueFt: wallHeightFt,
      target: { kind: 'surface', ...path },
      convert: (project) => updateSurface(project, convertWallHeight),
    });
  }
  for (const { id, widthFt, heightFt } of surface.openings) {
    if (widthFt === undefined || heightFt === undefined || heightFt <= MAX_OPENING_SIDE_FT)
      continue;
    const size = { widthFt: widthFt / INCHES_PER_FOOT, heightFt: heightFt / INCHES_PER_FOOT };
    dimensions.push({
      id: `${id}:openingSize`,
      ownerName: room.name,
      dimensionName: 'opening height',
      valueFt: heightFt,
      target: { kind: 'opening', ...path, openingId: id },
      convert: (project) =>
        updateSurface(project, (current) => ({
          ...current,
          openings: updateRecord(current.openings, id, (opening) => ({
            ...opening,
            ...size,
            areaFt2: size.widthFt * size.heightFt,
          })),
        })),
    });
  }
  return dimensions;
}

function findLargeGlazingDimensions({ glazingTypes }: Project): LargeDimension[] {
  return glazingTypes.flatMap((type) =>
    glazingDimensions.flatMap(({ field, name, maxFt }): LargeDimension[] => {
      const valueFt = type[field] ?? 0;
      if (valueFt <= maxFt) return [];
      return [
        {
          id: `${type.id}:${field}`,
          ownerName: type.name,
          dimensionName: name,
          valueFt,
          target: { kind: 'glazingType', typeId: type.id },
          convert: (project) => ({
            ...project,
            glazingTypes: updateRecord(project.glazingTypes, type.id, (current) => ({
              ...current,
              [field]: valueFt / INCHES_PER_FOOT,
            })),
          }),
        },
      ];
    }),
  );
}

export function checkInchesAsFeet({ project, format }: CheckContext): InputCheck[] {
  const dimensions = [
    ...project.rooms.flatMap((room) => [
      ...findLargeCeilingHeight(room),
      ...room.surfaces.flatMap((surface) => findLargeSurfaceDimensions(room, surface)),
    ]),
    ...findLargeGlazingDimensions(project),
  ];
  return dimensions.map(({ id, ownerName, dimensionName, valueFt, target, convert }) => {
    const likelyText = format(valueFt / INCHES_PER_FOOT, 'length');
    return {
      id: `inchesAsFeet:${id}`,
      severity: 'warning',
      title: `Check the ${dimensionName} of ${ownerName}`,
      message: `It is ${format(valueFt, 'length')}. If inches were typed as feet, it should be ${likelyText}.`,
      target,
      fix: { label: `Use ${likelyText}`, apply: convert },
    };
  });
}

export function checkUFactors({ project, format }: CheckContext): InputCheck[] {
  const candidates = [
    ...project.envelopeTypes
      .filter((type) => type.uFactor > MAX_OPAQUE_U_FACTOR)
      .map((type) => ({ type, kind: 'envelopeType' as const })),
    ...project.glazingTypes
      .filter((type) => type.uFactor > maxGlazingUFactors[type.kind])
      .map((type) => ({ type, kind: 'glazingType' as const })),
  ];
  return candidates
    .filter(({ type }) => type.constructionNo === undefined)
    .map(({ type, kind }) => {
      const uFactor = 1 / type.uFactor;
      return {
        id: `rValueAsUFactor:${type.id}`,
        severity: 'warning',
        title: `The U-factor of ${type.name} looks like an R-value`,
        message: `U ${format(type.uFactor, 'uFactor')} is worse than single glass. As ${format(type.uFactor, 'rValue')} it would be U ${format(uFactor, 'uFactor')}.`,
        target: { kind, typeId: type.id },
        fix: {
          label: `Use U ${format(uFactor, 'uFactor')}`,
          apply: (current) =>
            kind === 'glazingType'
              ? {
                  ...current,
                  glazingTypes: updateRecord(current.glazingTypes, type.id, (record) => ({
                    ...record,
                    uFactor,
                  })),
                }
              : {
                  ...current,
                  envelopeTypes: updateRecord(current.envelopeTypes, type.id, (record) =>
                    refreshCltdGroup({ ...record, uFactor }),
                  ),
                },
        },
      };
    });
}
