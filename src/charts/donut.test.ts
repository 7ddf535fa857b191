import fc from 'fast-check';

import { calculableProjectArbitrary } from '../../test/support/calculableProjectArbitrary';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { calculateCheckHouse } from '../../test/support/createCheckHouse';
import { sumValues } from '../units/rounding';
import { createDonutArcs, createDonutSlices, type DonutSlice } from './donut';

const slice: DonutSlice = {
  key: 'floors',
  label: 'Floors',
  btuh: 1,
  percent: 100,
  percentText: '100%',
};

test('slices are the components that have a load', () => {
  const slices = createDonutSlices(calculateCheckHouse().components, 'heating');
  expect(slices.map(({ label, percentText }) => `${label} ${percentText}`)).toEqual([
    'Walls & doors 12%',
    'Windows 15%',
    'Infiltration 16%',
    'Ventilation 48%',
    'Ducts 9%',
  ]);
});

test('a negative latent load is left out of its slice', () => {
  const { components } = calculateCheckHouse({ conditions: { grainsDiff: -60 } });
  expect(createDonutSlices(components, 'cooling')).toContainEqual(
    expect.objectContaining({ key: 'ventilation', btuh: expect.closeTo(660) }),
  );
});

test('a slice names the blower heat that it includes', () => {
  const { components } = calculateCheckHouse({ project: { blowerHeatBtuh: 1000 } });
  expect(createDonutSlices(components, 'cooling')).toContainEqual(
    expect.objectContaining({ label: 'Internal & blower', btuh: 1660 + 400 + 1000 }),
  );
});

test('no load gives no slices', () => {
  const { components } = calculateCheckHouse({ conditions: { heatDesignF: 75 } });
  expect(createDonutSlices(components, 'heating')).toEqual([]);
});

test('slices are positive and add up to 100%', () => {
  fc.assert(
    fc.property(calculableProjectArbitrary, (project) => {
      const slices = createDonutSlices(calculateValidProject(project).loads.components, 'cooling');
      fc.pre(slices.length > 0);
      expect(Math.min(...slices.map(({ btuh }) => btuh))).toBeGreaterThan(0);
      expect(sumValues(slices.map(({ percent }) => percent))).toBe(100);
    }),
  );
});

test('a single slice is a closed ring of half arcs, without a gap', () => {
  expect(createDonutArcs([slice], { size: 100, thickness: 20, gap: 4 })[0]!.path).toBe(
    'M50 0 A50 50 0 0 1 50 100 A50 50 0 0 1 50 0 L50 20 A30 30 0 0 0 50 80 A30 30 0 0 0 50 20 Z',
  );
});

test('the second of two equal slices fills the left half', () => {
  expect(createDonutArcs([slice, slice], { size: 100, thickness: 20, gap: 0 })[1]!.path).toBe(
    'M50 100 A50 50 0 0 1 0 50 A50 50 0 0 1 50 0 L50 20 A30 30 0 0 0 20 50 A30 30 0 0 0 50 80 Z',
  );
});
