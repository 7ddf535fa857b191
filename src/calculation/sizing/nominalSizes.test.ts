import { matchCoolingSizes, matchFurnaceInputs } from './nominalSizes';

it.each([
  [22_500, 32_500, 'within', [24_000, 30_000]],
  [18_450, 23_575, 'nearest', [18_000, 24_000]],
  [2000, 3000, 'nearest', [6000]],
  [63_000, 80_500, 'exceedsLargest', [60_000]],
])('matches %i to %i Btuh of cooling as %s %j', (minBtuh, maxBtuh, status, sizesBtuh) => {
  expect(matchCoolingSizes({ minBtuh, maxBtuh })).toEqual({ status, sizesBtuh });
});

it.each([
  [96, [60_000]],
  [80, [80_000]],
])('matches furnace inputs by their output at %i%% efficiency', (efficiencyPct, sizesBtuh) => {
  const match = matchFurnaceInputs({ minBtuh: 50_000, maxBtuh: 70_000 }, efficiencyPct);
  expect(match).toEqual({ status: 'within', sizesBtuh });
});
