import { createGlassCurve } from '../calculation/glassCurve';
import { createGlassCurveChart, hasGlassGain } from './glassCurveChart';

const plot = { left: 0, top: 0, right: 110, bottom: 100 };
const afternoonCurve = createGlassCurve([
  [100, 100, 100, 100, 100, 100, 100, 100, 1000, 400, 100, 100],
]);

describe('a curve with an afternoon peak', () => {
  const chart = createGlassCurveChart(afternoonCurve, plot, 'IP');

  test('places the peak, mean and limit on an axis to 1,000 Btuh', () => {
    expect(chart).toMatchObject({ peak: { x: 80, y: 0 }, meanY: 80, limitY: 74 });
  });

  test('labels every second hour', () => {
    expect(chart.xTicks.map((tick) => tick.label)).toEqual([
      '8 am',
      '10 am',
      'Noon',
      '2 pm',
      '4 pm',
      '6 pm',
    ]);
  });

  test('is summarized with its excursion', () => {
    expect(chart.summary).toBe(
      'At 4 pm, gain through the glass peaks at 1,000 Btuh, 740 Btuh more than its daily average + 30%.',
    );
  });
});

test('SI ticks are round numbers of watts', () => {
  const { yTicks } = createGlassCurveChart(afternoonCurve, plot, 'SI');
  expect(yTicks.map((tick) => tick.label)).toEqual(['0', '100', '200', '300']);
});

test('a house without glass has no curve to draw', () => {
  expect(hasGlassGain(createGlassCurve([]))).toBe(false);
});
