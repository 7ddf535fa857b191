import {
  getRoomToleranceBtuh,
  getToleranceBtuh,
  publishedHouses,
} from '../../test/fixtures/houses/publishedHouses';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { getCltdGroup } from '../catalog/cltdAssignment';
import { loadKinds } from '../domain/loadComponents';
import { findProjectViolation } from '../domain/projectValidation';
import { sumValues } from '../units/rounding';
import { sumComponents } from './totals';

const {
  bell,
  long,
  vatilo,
  vatiloImprovedDucts,
  walker,
  walkerCeilingOption1,
  walkerCeilingOption2,
} = publishedHouses;

describe.each(Object.values(publishedHouses))('the fixture of $project.name', ({ project }) => {
  test('is a valid project that is not a draft', () => {
    expect(findProjectViolation(project)).toBeUndefined();
    expect(calculateValidProject(project).draftReasons).toEqual([]);
  });

  test('has the cooling groups that the app assigns to its families', () => {
    const assignedGroups = project.envelopeTypes.map((type) =>
      getCltdGroup({ ...type, family: type.family! }),
    );
    expect(assignedGroups).toEqual(project.envelopeTypes.map((type) => type.cltdGroup));
  });
});

describe.each([bell, long, vatilo, vatiloImprovedDucts, walker])(
  '$project.name',
  ({ project, publishedBtuh }) => {
    test.each(loadKinds)('matches the published %s total', (load) => {
      const expectedBtuh = publishedBtuh[load]!.total!;
      const actualBtuh = calculateValidProject(project).loads.totals[`${load}Btuh`];
      expect(Math.abs(actualBtuh - expectedBtuh)).toBeLessThanOrEqual(
        getToleranceBtuh(load, expectedBtuh),
      );
    });
  },
);

// Published room loads exclude ventilation, and Walker's also exclude the radiant slab.
describe.each([
  { ...bell, excluded: ['ventilation'] as const },
  { ...walker, excluded: ['ventilation', 'floors'] as const },
])('the rooms of $project.name', ({ project, publishedBtuh, excluded }) => {
  test.each(publishedBtuh.rooms!)(
    'match the published heating of $roomIds',
    ({ roomIds, heating }) => {
      const rooms = calculateValidProject(project).loads.rooms.filter((room) =>
        roomIds.includes(room.id),
      );
      const actualBtuh = sumValues(
        rooms.map(
          (room) =>
            room.totals.heatingBtuh -
            sumValues(excluded.map((name) => sumComponents(room.lineItems).heating[name])),
        ),
      );
      expect(rooms).toHaveLength(roomIds.length);
      expect(Math.abs(actualBtuh - heating!.total!)).toBeLessThanOrEqual(
        getRoomToleranceBtuh(heating!.total!),
      );
    },
  );
});

describe.each([walkerCeilingOption1, walkerCeilingOption2])(
  '$project.name',
  ({ project, publishedBtuh }) => {
    test.each(['heating', 'sensible'] as const)('matches the published ceiling %s load', (load) => {
      const expectedBtuh = publishedBtuh[load]!.ceilings!;
      const actualBtuh = calculateValidProject(project).loads.components[load].ceilings;
      expect(Math.abs(actualBtuh - expectedBtuh)).toBeLessThanOrEqual(
        getToleranceBtuh(load, expectedBtuh),
      );
    });
  },
);
