import { calculateValidProject } from '../../test/support/calculateValidProject';
import {
  calculateCheckHouse,
  createCheckHouse,
  type CheckHouseChanges,
} from '../../test/support/createCheckHouse';
import { systemInputsSchema, type Ducts } from '../domain/systemInputs';
import { sumComponents } from './totals';

/** How heating, sensible and latent move: `+` rises, `-` falls and `=` stays. */
type Directions = `${'+' | '-' | '='}${'+' | '-' | '='}${'+' | '-' | '='}`;
type Part = keyof CheckHouseChanges;
type EffectCase = {
  [P in Part]: [
    part: P,
    edit: NonNullable<CheckHouseChanges[P]>,
    expected: Directions,
    base?: CheckHouseChanges,
  ];
}[Part];

const ducts: Ducts = { location: 'attic130Trunk', rValue: 6, sealing: 'sealed' };
const withDucts = { project: { ducts } };
const withBlinds: CheckHouseChanges = { glazingType: { intShade: 'blinds' } };
const withTightness: CheckHouseChanges = { project: { tightness: 'average' } };
const withFloor: CheckHouseChanges = {
  envelopeType: { category: 'floor' },
  surface: { openings: [] },
};
const withSlab: CheckHouseChanges = {
  envelopeType: { category: 'floor', cltdGroup: 'ground', fFactor: 0.5 },
  surface: { exposedPerimeterFt: 20, openings: [] },
};
const withSkylight: CheckHouseChanges = {
  glazingType: { kind: 'skylight' },
  opening: { curbAreaFt2: 5, curbUFactor: 0.3, shaftAreaFt2: 20, shaftUFactor: 0.1 },
};

const cases: EffectCase[] = [
  ['conditions', { heatDesignF: 0 }, '+=='],
  ['conditions', { coolDesignF: 100 }, '=+='],
  ['conditions', { dailyRangeF: 30 }, '=-='],
  ['conditions', { grainsDiff: 40 }, '==+'],
  ['conditions', { lat: 55 }, '=-='],
  ['conditions', { elevationFt: 5000 }, '---'],
  ['project', { includeAltitude: true }, '---'],
  ['project', { indoorHeatF: 72 }, '+=='],
  ['project', { indoorCoolF: 78 }, '=-='],
  ['project', { people: 3 }, '=++'],
  ['project', { bedrooms: 4 }, '=++', { project: { people: undefined } }],
  ['project', { infiltrationAch: 1 }, '+++'],
  ['project', { heatingAch: 1 }, '+=='],
  ['project', { coolingAch: 1 }, '=++'],
  ['project', { tightness: 'veryTight' }, '---'],
  ['project', { blowerDoorCfm50: 1000 }, '+++'],
  ['project', { blowerDoorAch50: 3 }, '---'],
  ['project', { storyCount: 2 }, '+++', withTightness],
  ['project', { isAttached: true }, '+++', withTightness],
  ['project', { shieldingClass: 1 }, '+++', { project: { blowerDoorCfm50: 1000 } }],
  ['project', { fireplaceCount: 1 }, '+=='],
  ['project', { ventCfm: 60 }, '+++'],
  ['project', { exhaustCfm: 60 }, '+++'],
  ['project', { ventSensibleRecoveryPct: 70 }, '--='],
  ['project', { ventLatentRecoveryPct: 50 }, '==-'],
  ['project', { applianceBtuh: 2400 }, '=+='],
  ['project', { applianceLatentBtuh: 200 }, '==+'],
  ['project', { blowerHeatBtuh: 1707 }, '=+='],
  ['project', { includeAedExcursion: true }, '=+='],
  ['project', { ductLossPct: 20 }, '+++'],
  ['project', { ductHeatingPct: 0 }, '-=='],
  ['project', { ductSensiblePct: 20 }, '=+='],
  ['project', { ductLatentBtuh: 500 }, '==+'],
  ['project', { ducts }, '+++'],
  ['project', { ducts: { ...ducts, location: 'underSlab' } }, '---', withDucts],
  ['project', { ducts: { ...ducts, rValue: 8 } }, '--=', withDucts],
  ['project', { ducts: { ...ducts, sealing: 'unsealed' } }, '+++', withDucts],
  ['project', { ducts: { ...ducts, servedFloorAreaFt2: 2500 } }, '+++', withDucts],
  ['project', { ducts: { ...ducts, exposedFraction: 0.5 } }, '---', withDucts],
  ['project', { ducts: { ...ducts, supplyAreaFt2: 400, returnAreaFt2: 20 } }, '++-', withDucts],
  ['project', { heatingSupplyDeltaF: 35 }, '==='],
  ['envelopeType', { uFactor: 0.2 }, '++='],
  ['envelopeType', { cltdGroup: 'wallK' }, '=-='],
  ['envelopeType', { fFactor: 1 }, '+==', withSlab],
  ['glazingType', { uFactor: 0.3 }, '--='],
  ['glazingType', { shgc: 0.3 }, '=-='],
  ['glazingType', { intShade: 'drapes' }, '=-='],
  ['glazingType', { intShadeColor: 'dark' }, '=+=', withBlinds],
  ['glazingType', { glassClass: 'doubleLowELowGain' }, '=+=', withBlinds],
  ['glazingType', { extShade: 'trees' }, '=-='],
  ['glazingType', { screenType: 'solar' }, '=-=', { glazingType: { extShade: 'screen' } }],
  ['glazingType', { overhangDepthFt: 4 }, '=-='],
  ['glazingType', { overhangHeightFt: 0 }, '=-='],
  ['glazingType', { windowHeightFt: 6 }, '=+='],
  ['room', { floorAreaFt2: 200 }, '+++'],
  ['room', { ceilingHeightFt: 10 }, '+++'],
  ['room', { floorDepthBelowGradeFt: 4 }, '---'],
  ['surface', { grossAreaFt2: 120 }, '++='],
  ['surface', { orientation: 'N' }, '=-='],
  ['surface', { adjacentSpace: 'garage' }, '=-='],
  [
    'surface',
    { crawlspaceWallUFactor: 0.1 },
    '--=',
    { surface: { adjacentSpace: 'sealedCrawlspace' } },
  ],
  ['surface', { exposedPerimeterFt: 40 }, '+==', withSlab],
  ['surface', { depthBelowGradeFt: 4 }, '--='],
  ['surface', { wallHeightFt: 12 }, '++=', { surface: { depthBelowGradeFt: 4 } }],
  ['surface', { isRadiantFloor: true }, '+==', withFloor],
  ['opening', { typeId: 'door' }, '--='],
  ['opening', { areaFt2: 30 }, '++='],
  ['opening', { count: 2 }, '++='],
  ['opening', { heightFt: 6 }, '=+='],
  ['opening', { curbAreaFt2: 10 }, '++=', withSkylight],
  ['opening', { curbUFactor: 0.6 }, '++=', withSkylight],
  ['opening', { shaftAreaFt2: 40 }, '++=', withSkylight],
  ['opening', { shaftUFactor: 0.2 }, '++=', withSkylight],
];

function getDirection(before: number, after: number): string {
  if (Math.abs(after - before) < 1e-6) return '=';
  return after > before ? '+' : '-';
}

test.each(cases.map(([part, edit, expected, base = {}]) => ({ part, edit, expected, base })))(
  '$part $edit moves heating, sensible and latent as $expected',
  ({ part, edit, expected, base }) => {
    const before = calculateCheckHouse(base).totals;
    const after = calculateCheckHouse({ ...base, [part]: { ...base[part], ...edit } }).totals;
    const fields = ['heatingBtuh', 'sensibleBtuh', 'latentBtuh'] as const;
    expect(fields.map((field) => getDirection(before[field], after[field])).join('')).toBe(
      expected,
    );
  },
);

test('the table has a case for every whole-house input', () => {
  const editedFields = cases
    .filter(([part]) => part === 'project')
    .flatMap(([, edit]) => Object.keys(edit));
  expect(editedFields).toEqual(expect.arrayContaining(Object.keys(systemInputsSchema.shape)));
});

test('a smaller heating supply difference raises heating airflow', () => {
  const { totals } = calculateCheckHouse({ project: { heatingSupplyDeltaF: 35 } });
  expect(totals.heatingCfm).toBeCloseTo(4092 / (1.08 * 35));
});

test('a larger cooling supply difference lowers cooling airflow', () => {
  expect(calculateValidProject(createCheckHouse(), 25).loads.totals.coolingCfm).toBeCloseTo(
    4303 / (1.08 * 25),
  );
});

test('a room’s own appliances move that gain to it', () => {
  const [den] = createCheckHouse().rooms;
  const kitchen = { ...den!, id: 'kitchen', surfaces: [], applianceBtuh: 1000 };
  const { rooms } = calculateCheckHouse({ project: { people: 0, rooms: [den!, kitchen] } });
  expect(rooms.map((room) => Math.round(sumComponents(room.lineItems).sensible.internal))).toEqual([
    200, 1000,
  ]);
});
