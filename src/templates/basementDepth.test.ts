import {
  addDenOpening,
  createDrawnHouse,
  DEN_ID,
  exposeDenSide,
  getDen,
  getDenSurface,
} from '../../test/support/drawnHouse';
import type { Project } from '../domain/project';
import { updateRoom } from '../domain/roomEdits';
import { confirmDepth, setFloorDepth, setWallDepth } from './basementDepth';
import { canApplyQuickEstimate } from './quickEstimate';

/** An 8 ft room with its top and left sides below grade. */
function createBasement() {
  const house = createDrawnHouse({ above: 'conditioned', below: 'basementFloor' });
  return exposeDenSide(exposeDenSide(house, 'top', 'belowGrade'), 'left', 'belowGrade');
}

function setTopDepth(project: Project, depthFt: number) {
  const wallId = getDenSurface(project, 'top').id;
  return updateRoom(project, DEN_ID, (room) => setWallDepth(room, wallId, depthFt));
}

function listAssumedParts(project: Project) {
  const assumedSurfaces = getDen(project).surfaces.filter((surface) => surface.isAssumed);
  return assumedSurfaces.map((surface) => surface.layoutPart);
}

function getDepths(project: Project) {
  return {
    top: getDenSurface(project, 'top').depthBelowGradeFt,
    left: getDenSurface(project, 'left').depthBelowGradeFt,
    floor: getDen(project).floorDepthBelowGradeFt,
  };
}

it('starts a basement 1 ft less deep than its ceiling is high', () => {
  expect(getDepths(createBasement())).toEqual({ top: 7, left: 7, floor: 7 });
});

it('marks the walls and floor as assumed until a depth is entered', () => {
  expect(listAssumedParts(createBasement())).toEqual(['top', 'left', 'below']);
});

it('marks a side below grade as assumed in a room on a slab', () => {
  expect(listAssumedParts(exposeDenSide(createDrawnHouse(), 'top', 'belowGrade'))).toEqual(['top']);
});

it('keeps the mark when the wall gets a window', () => {
  expect(listAssumedParts(addDenOpening(createBasement(), 'top'))).toContain('top');
});

it('confirms the depth of the whole room at once', () => {
  expect(listAssumedParts(updateRoom(createBasement(), DEN_ID, confirmDepth))).toEqual([]);
});

it('replaces the assumed depth throughout the room with the first wall depth', () => {
  expect(getDepths(setTopDepth(createBasement(), 5))).toEqual({ top: 5, left: 5, floor: 5 });
});

it('replaces the assumed depth throughout the room with a floor depth', () => {
  const project = updateRoom(createBasement(), DEN_ID, (room) => setFloorDepth(room, 6));
  expect(getDepths(project)).toEqual({ top: 6, left: 6, floor: 6 });
});

it('changes one wall alone once the depth is entered', () => {
  const project = setTopDepth(setTopDepth(createBasement(), 6), 3);
  expect(getDepths(project)).toEqual({ top: 3, left: 6, floor: 6 });
});

it('keeps the other depths assumed when one wall is not buried', () => {
  expect(listAssumedParts(setTopDepth(createBasement(), 0))).toEqual(['left', 'below']);
});

it('does not mark a wall that inherits an entered depth', () => {
  const project = exposeDenSide(setTopDepth(createBasement(), 5), 'right', 'belowGrade');
  expect(listAssumedParts(project)).toEqual([]);
});

it('does not let a quick estimate replace a drawn basement', () => {
  expect(canApplyQuickEstimate({ ...createBasement(), mode: 'block' })).toBe(false);
});
