import {
  createDrawnHouse,
  createDrawnHouseWithWindow,
  createTestId,
  DEN_ID,
  exposeDenSide,
  getDen,
  getDenPath,
  getDenSurface,
} from '../../test/support/drawnHouse';
import { getConstruction } from '../catalog/constructions';
import { createEnvelopeType } from '../catalog/typeFactories';
import type { Project } from '../domain/project';
import { findProjectViolation } from '../domain/projectValidation';
import { findRecord } from '../domain/records';
import type { Room, Surface } from '../domain/room';
import { saveSurface, updateRoom, updateSurface } from '../domain/roomEdits';
import type { LayoutPart, SpaceBelow } from '../domain/roomLayout';
import {
  changeBoundary,
  removeLayout,
  removeSurface,
  setCeilingHeight,
  setExposedLength,
  setGeneratedSurfaceType,
  setLayoutGeometry,
} from './layoutEdits';

const manualWall: Surface = {
  id: 'manual',
  envelopeTypeId: 'wall',
  orientation: 'W',
  grossAreaFt2: 40,
  openings: [],
};

function editDen(project: Project, update: (room: Room) => Room) {
  return updateRoom(project, DEN_ID, update);
}

function setDenLength(project: Project, lengthFt: number) {
  return editDen(project, (room) => setLayoutGeometry(room, { lengthFt }));
}

function setBelow(project: Project, space: SpaceBelow) {
  return changeBoundary(project, DEN_ID, { part: 'below', space }, createTestId);
}

function getFamily(project: Project, part: LayoutPart) {
  return findRecord(project.envelopeTypes, getDenSurface(project, part).envelopeTypeId)?.family;
}

describe('sides', () => {
  it.each([
    ['top', 'N', 144],
    ['right', 'E', 96],
    ['bottom', 'S', 144],
    ['left', 'W', 96],
  ] as const)('makes the %s side a wall facing %s of %d ft²', (side, orientation, grossAreaFt2) => {
    const project = exposeDenSide(createDrawnHouse(), side, 'outside');
    expect(getDenSurface(project, side)).toMatchObject({ orientation, grossAreaFt2 });
  });

  it('turns the walls with the room', () => {
    const project = editDen(createDrawnHouseWithWindow(), (room) =>
      setLayoutGeometry(room, { topOrientation: 'SE' }),
    );
    expect(getDenSurface(project, 'bottom').orientation).toBe('NW');
  });

  it('keeps the id and openings of a wall that comes to face the garage', () => {
    const before = createDrawnHouseWithWindow();
    const { id, openings } = getDenSurface(before, 'bottom');
    const after = exposeDenSide(before, 'bottom', 'garage');
    expect(getDenSurface(after, 'bottom')).toMatchObject({ id, openings, adjacentSpace: 'garage' });
    expect(getFamily(after, 'bottom')).toBe('garageWall');
  });

  it('removes the wall of a side that becomes inside', () => {
    const project = exposeDenSide(createDrawnHouseWithWindow(), 'bottom', 'inside');
    expect(getDen(project).surfaces.map((surface) => surface.layoutPart)).toEqual([
      'above',
      'below',
    ]);
  });

  it('counts only the exposed length of a partly exposed side', () => {
    const project = editDen(createDrawnHouseWithWindow(), (room) =>
      setExposedLength(room, 'bottom', 10),
    );
    expect(getDenSurface(project, 'bottom').grossAreaFt2).toBe(80);
    expect(getDenSurface(project, 'below').exposedPerimeterFt).toBe(10);
  });

  it('limits the exposed length to a side that shrinks below it', () => {
    const project = editDen(createDrawnHouseWithWindow(), (room) =>
      setExposedLength(room, 'bottom', 10),
    );
    expect(getDenSurface(setDenLength(project, 6), 'bottom').grossAreaFt2).toBe(48);
  });

  it('takes the slab edge from the outside and garage sides alone', () => {
    const withGarage = exposeDenSide(createDrawnHouseWithWindow(), 'right', 'garage');
    const project = exposeDenSide(withGarage, 'top', 'belowGrade');
    expect(getDenSurface(project, 'below').exposedPerimeterFt).toBe(18 + 12);
  });
});

describe('resizing', () => {
  it('resizes the floor area, wall, ceiling, floor and slab edge', () => {
    const project = setDenLength(createDrawnHouseWithWindow(), 20);
    expect(getDen(project)).toMatchObject({
      floorAreaFt2: 240,
      surfaces: [
        { grossAreaFt2: 160 },
        { grossAreaFt2: 240 },
        { grossAreaFt2: 240, exposedPerimeterFt: 20 },
      ],
    });
  });

  it('raises the walls with the ceiling', () => {
    const project = editDen(createDrawnHouseWithWindow(), (room) => setCeilingHeight(room, 10));
    expect(getDenSurface(project, 'bottom').grossAreaFt2).toBe(180);
  });

  it('keeps the id, type, openings and details of a generated surface', () => {
    const house = createDrawnHouseWithWindow();
    const before = updateSurface(house, getDenPath(house, 'bottom'), (wall) => ({
      ...wall,
      depthBelowGradeFt: 3,
    }));
    expect(getDenSurface(setDenLength(before, 20), 'bottom')).toEqual({
      ...getDenSurface(before, 'bottom'),
      lengthFt: 20,
      grossAreaFt2: 160,
    });
  });

  it('leaves a surface added by hand alone', () => {
    const project = saveSurface(createDrawnHouse(), DEN_ID, manualWall);
    const edited = exposeDenSide(setDenLength(project, 30), 'left', 'outside');
    expect(getDen(edited).surfaces.at(-1)).toEqual(manualWall);
  });

  it('is refused when a wall shrinks below its openings', () => {
    const project = setDenLength(createDrawnHouseWithWindow(), 1.5);
    expect(findProjectViolation(project)).toBe('Openings exceed wall area');
  });
});

describe('above and below', () => {
  it.each([
    ['ventedCrawlspace', 'floorOverVentedCrawlspace', 'ventedCrawlspace'],
    ['sealedCrawlspace', 'floorOverSealedCrawlspace', 'sealedCrawlspace'],
    ['garage', 'floorOverGarage', 'garage'],
    ['outdoors', 'floorOverOutdoors', undefined],
    ['basementFloor', 'basementFloor', undefined],
  ] as const)('replaces a slab with the floor over %s', (space, family, expectedSpace) => {
    const project = setBelow(createDrawnHouseWithWindow(), space);
    const floor = getDenSurface(project, 'below');
    expect(getFamily(project, 'below')).toBe(family);
    expect([floor.adjacentSpace, floor.exposedPerimeterFt]).toEqual([expectedSpace, undefined]);
  });

  it('puts the outside walls and the floor of a basement room below grade', () => {
    const project = setBelow(createDrawnHouseWithWindow(), 'basementFloor');
    expect(getDenSurface(project, 'bottom').depthBelowGradeFt).toBe(7);
    expect(getDen(project).floorDepthBelowGradeFt).toBe(7);
  });

  it('leaves no depth behind when a room is no longer in the basement', () => {
    const before = createDrawnHouseWithWindow();
    const after = setBelow(setBelow(before, 'basementFloor'), 'slab');
    expect(getDen(after)).toEqual(getDen(before));
  });

  it('follows the type that the user gives the floor', () => {
    const house = createDrawnHouse();
    const type = createEnvelopeType('crawl', getConstruction('F19A-19-C'));
    const project = setGeneratedSurfaceType(
      { ...house, envelopeTypes: [...house.envelopeTypes, type] },
      getDenPath(house, 'below'),
      type,
      createTestId,
    );
    expect(getDen(project).layout?.below).toBe('ventedCrawlspace');
  });
});

it('makes a side inside when its wall is deleted', () => {
  const house = createDrawnHouseWithWindow();
  const project = removeSurface(house, getDenPath(house, 'bottom'));
  expect(getDen(project).layout?.sides.bottom.exposure).toBe('inside');
});

it('shortens the slab edge when a wall is deleted', () => {
  const house = createDrawnHouseWithWindow();
  const project = removeSurface(house, getDenPath(house, 'bottom'));
  expect(getDenSurface(project, 'below').exposedPerimeterFt).toBe(0);
});

it('leaves the walls below grade when a basement floor is deleted', () => {
  const house = setBelow(createDrawnHouseWithWindow(), 'basementFloor');
  const project = removeSurface(house, getDenPath(house, 'below'));
  expect(getDen(project).surfaces).toContainEqual(getDenSurface(house, 'bottom'));
});

it('clears the floor depth with the floor of a basement room that has no walls', () => {
  const house = createDrawnHouse({ below: 'basementFloor' });
  const project = removeSurface(house, getDenPath(house, 'below'));
  expect(getDen(project).floorDepthBelowGradeFt).toBeUndefined();
});

it('keeps every surface when the diagram is removed', () => {
  const room = removeLayout(getDen(createDrawnHouseWithWindow()));
  expect(room.surfaces.map(({ grossAreaFt2, layoutPart }) => [grossAreaFt2, layoutPart])).toEqual([
    [144, undefined],
    [216, undefined],
    [216, undefined],
  ]);
});
