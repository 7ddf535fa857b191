import {
  addDenOpening,
  createDrawnHouse,
  createDrawnHouseWithWindow,
  DEN_ID,
  exposeDenSide,
  getDenSurface,
} from '../../test/support/drawnHouse';
import type { Project } from '../domain/project';
import { listOpeningPresets, mergePresets, type OpeningPreset } from './openingPresets';

function createWindow(widthFt: number, heightFt: number): OpeningPreset {
  return { kind: 'window', widthFt, heightFt, areaFt2: widthFt * heightFt };
}

function listWindows(project: Project) {
  return listOpeningPresets(project, DEN_ID, ['window'], 'IP');
}

function formatSizes(presets: OpeningPreset[]) {
  return presets.map(({ widthFt, heightFt }) => `${widthFt}×${heightFt}`);
}

it('offers common sizes in a project without openings', () => {
  expect(formatSizes(listWindows(createDrawnHouse()))).toEqual(['3×5', '3×4', '2×3']);
});

it('offers metric sizes in SI', () => {
  const [door] = listOpeningPresets(createDrawnHouse(), DEN_ID, ['door'], 'SI');
  expect(door?.widthFt).toBeCloseTo(0.9 / 0.3048);
});

it('lists each size once, newest first', () => {
  const project = addDenOpening(createDrawnHouseWithWindow(), 'bottom', createWindow(6, 4));
  expect(formatSizes(listWindows(project))).toEqual(['6×4', '3×5', '3×4', '2×3']);
});

it('does not move a shown size when it is used', () => {
  const before = createDrawnHouseWithWindow();
  const after = addDenOpening(before, 'bottom', createWindow(2, 3));
  const presets = mergePresets(after, listWindows(before), listWindows(after));
  expect(formatSizes(presets)).toEqual(['3×5', '3×4', '2×3']);
});

it('raises the count for one more of the same size', () => {
  const project = addDenOpening(createDrawnHouseWithWindow(), 'bottom');
  expect(getDenSurface(project, 'bottom').openings).toMatchObject([{ areaFt2: 15, count: 2 }]);
});

it('adds an assumed window type to a project that has none', () => {
  const house = exposeDenSide({ ...createDrawnHouse(), glazingTypes: [] }, 'top', 'outside');
  expect(addDenOpening(house, 'top').glazingTypes).toMatchObject([
    { kind: 'window', isAssumed: true },
  ]);
});
