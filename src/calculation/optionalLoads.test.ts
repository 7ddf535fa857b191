import { publishedHouses } from '../../test/fixtures/houses/publishedHouses';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { calculateGlassPeakEffect } from './optionalLoads';

const { bell, long, vatilo, walker } = publishedHouses;

test.each([bell, long, vatilo, walker])(
  'the glass peak effect of $project.name equals the change in its cooling load',
  ({ project }) => {
    // Facing west, the glass of each house has a peak.
    const rooms = project.rooms.map((room) => ({
      ...room,
      surfaces: room.surfaces.map((surface) => ({ ...surface, orientation: 'W' as const })),
    }));
    const calculate = (includeAedExcursion: boolean) =>
      calculateValidProject({ ...project, rooms, includeAedExcursion }).loads;
    const [included, excluded] = [calculate(true), calculate(false)];

    expect(calculateGlassPeakEffect(excluded).coolingBtuh).toBeCloseTo(
      included.totals.coolingTotalBtuh - excluded.totals.coolingTotalBtuh,
    );
  },
);
