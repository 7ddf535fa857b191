import {
  ductLocationParts,
  formatDuctLocation,
  getDuctLocation,
  listDuctLayouts,
} from './ductLabels';
import { ductLocations } from './systemInputs';

test.each(ductLocations)('%s can be chosen by its space and layout', (location) => {
  const { space, layout } = ductLocationParts[location];
  expect(getDuctLocation(space, layout)).toBe(location);
});

test.each([
  ['attic120', 'radialAbridged', 'attic120Trunk'],
  ['attic120', undefined, 'attic120Trunk'],
  ['underSlab', 'radial', 'underSlab'],
] as const)('%s without a table for %s gives %s', (space, layout, expectedLocation) => {
  expect(getDuctLocation(space, layout)).toBe(expectedLocation);
});

test('a space with one table offers no layouts', () => {
  expect(listDuctLayouts('closedCrawlspace')).toEqual([]);
});

test('a location reads as its space and layout', () => {
  expect(formatDuctLocation('attic130Trunk')).toBe('Vented attic, dark shingles; trunk and branch');
});
