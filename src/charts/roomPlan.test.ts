import type { RoomLayout } from '../domain/roomLayout';
import { createRoomPlan, createSidePaths, getSideTouchArea } from './roomPlan';

const inside = { exposure: 'inside' } as const;

/** At 284 × 284 its scale is 10 a foot, and its floor runs from (42, 92) to (242, 192). */
const layout: RoomLayout = {
  lengthFt: 20,
  widthFt: 10,
  topOrientation: 'N',
  sides: { top: { exposure: 'outside' }, right: inside, bottom: inside, left: inside },
  above: 'attic',
  below: 'slab',
};
const plan = createRoomPlan(layout, 284, 284);

it('centers the room to scale', () => {
  expect(plan.floor).toEqual({ left: 42, top: 92, right: 242, bottom: 192 });
});

it('points the north arrow left when the top faces east', () => {
  expect(createRoomPlan({ ...layout, topOrientation: 'E' }, 284, 284).northAngleDegrees).toBe(270);
});

it('draws a window to scale in the middle of its wall', () => {
  const { windows } = createSidePaths(plan, layout, 'top', [
    { kind: 'window', widthFt: 4, count: 1 },
  ]);
  expect(windows).toBe('M122 86 L162 86 L162 98 L122 98Z');
});

it('swings a door into the room', () => {
  const { doorSwings } = createSidePaths(plan, layout, 'top', [
    { kind: 'door', widthFt: 3, count: 1 },
  ]);
  expect(doorSwings).toBe('M127 92 L127 122Q157 122 157 92');
});

it('narrows openings that are wider than their wall', () => {
  const { doorGaps } = createSidePaths(plan, layout, 'top', [
    { kind: 'door', widthFt: 40, count: 1 },
  ]);
  expect(doorGaps).toBe('M52 92 L232 92');
});

it('splits a partly exposed side', () => {
  const sides = { ...layout.sides, top: { exposure: 'outside', exposedLengthFt: 5 } } as const;
  expect(createSidePaths(plan, { ...layout, sides }, 'top', [])).toMatchObject({
    exposedWall: 'M42 92 L92 92',
    insideWall: 'M92 92 L242 92',
  });
});

it('gives the short side of a narrow hall a touch target of at least 48 × 48', () => {
  const hall = createRoomPlan({ ...layout, lengthFt: 100, widthFt: 2 }, 284, 284);
  const { left, top, right, bottom } = getSideTouchArea(hall, 'left');
  expect(Math.min(right - left, bottom - top)).toBeGreaterThanOrEqual(48);
});
