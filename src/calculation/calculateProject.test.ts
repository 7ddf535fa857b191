import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createCheckHouse } from '../../test/support/createCheckHouse';
import { COLUMBUS_CITY_ID, createHouse, DENVER_CITY_ID } from '../../test/support/createHouse';
import { createBlankProject, type Project } from '../domain/project';
import { defaultSettings } from '../domain/settings';
import { calculateProject } from './calculateProject';
import { describeDraftReason, describeLoadEffect } from './draftReasonText';

/** 5,430 ft. */

const { envelopeTypes, rooms } = createCheckHouse({ surface: { openings: [] } });
const oneWallProject: Project = {
  ...createBlankProject('blank', defaultSettings, new Date(0)),
  cityId: COLUMBUS_CITY_ID,
  envelopeTypes,
  rooms,
};

function getReasonIds(project: Project): string[] {
  return calculateValidProject(project).draftReasons.map((reason) => reason.id);
}

test.each([undefined, 'unknown'])('a city id of %s has no result', (cityId) => {
  expect(calculateProject({ ...createHouse(), cityId }, 20)).toEqual({ status: 'missingCity' });
});

test('a project without rooms has no result', () => {
  expect(calculateProject(createHouse(0), 20)).toEqual({ status: 'noRooms' });
});

test('a blank project with one 100 ft² wall of U 0.1 at 10 °F loses exactly 600 Btuh', () => {
  expect(calculateValidProject(oneWallProject).loads.totals.heatingBtuh).toBe(600);
});

test('a local condition of 0 replaces the city’s value and is marked', () => {
  const { conditions } = calculateValidProject({
    ...oneWallProject,
    localConditions: { heatDesignF: 0 },
  });
  expect(conditions).toMatchObject({
    heatDesignF: 0,
    coolDesignF: 89,
    isUserEntered: { heatDesignF: true, coolDesignF: false },
  });
});

test.each([
  [undefined, undefined, 1],
  [true, undefined, 1 - 0.0000308 * 5430],
  [false, undefined, 1],
  [undefined, 1000, 0.9692],
  [false, 1000, 1],
])(
  'includeAltitude %s with a local elevation of %s gives a factor of %d',
  (includeAltitude, elevationFt, expectedFactor) => {
    const project = {
      ...oneWallProject,
      cityId: DENVER_CITY_ID,
      includeAltitude,
      localConditions: { elevationFt },
    };
    expect(calculateValidProject(project).loads.basis.altitudeFactor).toBeCloseTo(
      expectedFactor,
      9,
    );
  },
);

describe('draft reasons', () => {
  test('a project with one wall lacks everything else', () => {
    expect(getReasonIds(oneWallProject)).toEqual([
      'ceilingOrRoof',
      'floor',
      'airLeakage',
      'ducts',
      'appliances',
    ]);
  });

  test('zeros and confirmed absent parts are answers', () => {
    expect(
      getReasonIds({
        ...oneWallProject,
        infiltrationAch: 0,
        ductLossPct: 0,
        applianceBtuh: 0,
        absentEnvelopeParts: ['ceilingOrRoof', 'floor'],
      }),
    ).toEqual([]);
  });

  test.each<[Partial<Project>, string[]]>([
    [{}, []],
    [{ storyCount: undefined }, ['storyCount']],
    [{ storyCount: undefined, tightness: undefined, blowerDoorAch50: 5 }, ['storyCount']],
    [{ storyCount: undefined, heatingAch: 0.4, coolingAch: 0.2 }, []],
    [{ tightness: undefined, heatingAch: 0.4 }, ['airLeakage']],
    [{ ducts: undefined, ductHeatingPct: 10 }, ['ducts']],
    [{ cityId: DENVER_CITY_ID }, ['altitude']],
    [{ cityId: DENVER_CITY_ID, includeAltitude: false }, []],
    [{ includeAedExcursion: undefined }, []],
  ])('a complete house with %p has %j', (changes, expectedIds) => {
    expect(getReasonIds({ ...createHouse(), ...changes })).toEqual(expectedIds);
  });

  test('the altitude question has the effect of answering yes', () => {
    const project = { ...createHouse(), cityId: DENVER_CITY_ID };
    const { loads, draftReasons } = calculateValidProject(project);
    const { totals } = calculateValidProject({ ...project, includeAltitude: true }).loads;
    expect(draftReasons[0]).toMatchObject({
      effect: { heatingBtuh: totals.heatingBtuh - loads.totals.heatingBtuh },
    });
  });

  test('a large glass peak is asked about with its effect, including duct loss', () => {
    const reason = calculateValidProject(createCheckHouse()).draftReasons.at(-1)!;
    expect(describeDraftReason(reason, 'IP').message).toMatch(/raises cooling by 81[78] Btuh/);
  });

  test('declining the glass peak answers it', () => {
    expect(
      getReasonIds(createCheckHouse({ project: { includeAedExcursion: false } })),
    ).not.toContain('glassPeak');
  });
});

test('an effect names each direction in the display unit', () => {
  expect(describeLoadEffect({ heatingBtuh: -3412.14, coolingBtuh: 341.2 }, 'SI')).toBe(
    'lowers heating by 1,000 W and raises cooling by 100 W',
  );
});
