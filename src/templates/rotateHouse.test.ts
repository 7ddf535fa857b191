import fc from 'fast-check';

import { createSampleProjects } from '../../dev/samples/sampleProjects';
import { projectArbitrary } from '../../test/support/projectArbitrary';
import { rotateHouse } from './rotateHouse';

it('turns the front, the walls and the diagram, and leaves flat surfaces flat', () => {
  const rotated = rotateHouse(createSampleProjects(new Date())[0]!, 1);
  const livingRoom = rotated.rooms[0]!;
  expect(rotated.frontOrientation).toBe('SW');
  expect(livingRoom.layout?.topOrientation).toBe('NE');
  expect(livingRoom.surfaces.map(({ orientation }) => orientation).sort()).toEqual([
    'NW',
    'SW',
    'horizontal',
    'horizontal',
  ]);
});

it.each([1, -1])('changes nothing in eight rotations of %i step', (stepCount) => {
  fc.assert(
    fc.property(projectArbitrary, (project) => {
      let rotated = project;
      for (let turnIndex = 0; turnIndex < 8; turnIndex += 1) {
        rotated = rotateHouse(rotated, stepCount);
      }
      expect(rotated).toEqual(project);
    }),
  );
});
