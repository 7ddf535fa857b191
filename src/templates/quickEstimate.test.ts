import fc from 'fast-check';

import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createTypicalHouse } from '../../test/support/createTypicalHouse';
import { findInputChecks } from '../calculation/checks/findInputChecks';
import type { Project } from '../domain/project';
import { findProjectViolation } from '../domain/projectValidation';
import { confirmSurface, updateRoom } from '../domain/roomEdits';
import { foundations } from '../domain/typicalHouse';
import { canApplyQuickEstimate, estimateFloorAreaRule } from './quickEstimate';
import type { TypicalHouseAnswers } from './typicalHouse';

function createEstimate(answers: Partial<TypicalHouseAnswers> = {}): Project {
  return createTypicalHouse(
    { floorAreaFt2: 2400, ...answers },
    { mode: 'block', frontOrientation: 'E' },
  );
}

describe('a quick estimate', () => {
  it('has the walls of a 60 × 40 ft rectangle for 2,400 ft², long side to the front', () => {
    const walls = createEstimate().rooms[0]!.surfaces.slice(0, 4);
    expect(walls.map((wall) => [wall.orientation, wall.grossAreaFt2])).toEqual([
      ['E', 480],
      ['S', 320],
      ['W', 480],
      ['N', 320],
    ]);
  });

  it('has glass of 15% of the floor area, and two doors', () => {
    const openings = createEstimate().rooms[0]!.surfaces.flatMap((surface) => surface.openings);
    const totalAreaFt2 = openings.reduce((sum, { areaFt2, count }) => sum + areaFt2 * count, 0);
    expect(totalAreaFt2).toBeCloseTo(360 + 2 * 20);
  });

  it('gives two stories a ceiling and slab of half the floor area, and walls of twice the height', () => {
    expect(createEstimate({ floorAreaFt2: 4800, storyCount: 2 }).rooms[0]!.surfaces).toMatchObject([
      { grossAreaFt2: 960 },
      { grossAreaFt2: 640 },
      { grossAreaFt2: 960 },
      { grossAreaFt2: 640 },
      { grossAreaFt2: 2400 },
      { grossAreaFt2: 2400, exposedPerimeterFt: 200 },
    ]);
  });

  it.each([
    ['ventedCrawlspace', 'ventedCrawlspace'],
    ['unheatedBasement', 'sealedCrawlspace'],
  ] as const)('puts the floor over a %s next to a %s', (foundation, expectedSpace) => {
    const floor = createEstimate({ foundation }).rooms[0]!.surfaces.at(-1);
    expect(floor?.adjacentSpace).toBe(expectedSpace);
  });

  it('counts only the top foot of a heated basement in the leaking volume', () => {
    const { loads } = calculateValidProject(createEstimate({ foundation: 'heatedBasement' }));
    expect(loads.infiltration.volumeFt3).toBe(2400 * (8 + 1));
  });

  it('is valid and complete for every size, foundation and story count', () => {
    const answersArbitrary = fc.record({
      floorAreaFt2: fc.integer({ min: estimateFloorAreaRule.min, max: estimateFloorAreaRule.max }),
      foundation: fc.constantFrom(...foundations),
      storyCount: fc.integer({ min: 1, max: 3 }),
      yearBuilt: fc.integer({ min: 1600, max: 2100 }),
    });
    fc.assert(
      fc.property(answersArbitrary, (answers) => {
        const project = createEstimate(answers);
        expect(findProjectViolation(project)).toBeUndefined();
        expect(calculateValidProject(project).draftReasons).toEqual([]);
      }),
    );
  });

  describe.each(foundations)('on the foundation %s', (foundation) => {
    it.each([1, 2, 3])('raises no input warning with a story count of %i', (storyCount) => {
      const project = createEstimate({ floorAreaFt2: 1400, foundation, storyCount });
      const { active } = findInputChecks(calculateValidProject(project), 'IP');
      expect(active.filter((check) => check.severity === 'warning')).toEqual([]);
    });
  });

  it('is not generated in room-by-room mode', () => {
    expect(createTypicalHouse({ floorAreaFt2: 2400 }).rooms).toEqual([]);
  });
});

describe('canApplyQuickEstimate', () => {
  const estimate = createEstimate();
  const room = estimate.rooms[0]!;

  it('is true while every surface is assumed', () => {
    expect(canApplyQuickEstimate(estimate)).toBe(true);
  });

  it('is false once a surface is confirmed', () => {
    const path = { roomId: room.id, surfaceId: room.surfaces[0]!.id };
    expect(canApplyQuickEstimate(confirmSurface(estimate, path))).toBe(false);
  });

  it('is false once the ceiling height is changed', () => {
    const project = updateRoom(estimate, room.id, () => ({ ...room, ceilingHeightFt: 9 }));
    expect(canApplyQuickEstimate(project)).toBe(false);
  });
});
