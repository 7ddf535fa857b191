import { calculateValidProject } from '../../../test/support/calculateValidProject';
import { createHouse } from '../../../test/support/createHouse';
import { createSizedHouse } from '../../../test/support/sizingFixtures';
import { getConstruction } from '../../catalog/constructions';
import { createEnvelopeType, createGlazingType } from '../../catalog/typeFactories';
import type { Project } from '../../domain/project';
import { findProjectViolation } from '../../domain/projectValidation';
import { updateRecord } from '../../domain/records';
import { improvementKinds, type ImprovementKind } from '../../domain/sizingPlan';
import { createImprovedCopy } from './createImprovedCopy';
import { createImprovementEvaluator, evaluateSelectedImprovements } from './evaluateImprovements';

interface HouseParts extends Partial<Project> {
  wall?: string;
  ceiling?: string;
  window?: string;
}

/** Builds a house from library numbers, as a user would by hand. */
function buildHouse(parts: HouseParts = {}): Project {
  const { wall = 'W12A-0-B', ceiling = 'C16A-11-16', window = 'G1A-2C-V', ...fields } = parts;
  const house = createHouse();
  const numbersById: Record<string, string> = { wall, ceiling };
  return {
    ...house,
    envelopeTypes: house.envelopeTypes.map((type) => {
      const number = numbersById[type.id];
      return number ? createEnvelopeType(type.id, getConstruction(number)) : type;
    }),
    glazingTypes: [
      {
        ...createGlazingType('window', getConstruction(window)),
        intShade: 'blinds',
        extShade: 'screen',
        overhangDepthFt: 2,
      },
    ],
    tightness: 'leaky',
    ducts: { location: 'attic130Trunk', rValue: 6, sealing: 'unsealed' },
    ...fields,
  };
}

function evaluateOne(project: Project, kind: ImprovementKind, targetId?: string) {
  const sizing = { options: [], improvements: { [kind]: { isSelected: true, targetId } } };
  return evaluateSelectedImprovements(calculateValidProject({ ...project, sizing }), 'IP');
}

function expectSameLoads(actual: object | undefined, expectedProject: Project) {
  const { heatingBtuh, sensibleBtuh, latentBtuh } =
    calculateValidProject(expectedProject).loads.totals;
  expect(actual).toMatchObject({
    totals: {
      heatingBtuh: expect.closeTo(heatingBtuh, 6),
      sensibleBtuh: expect.closeTo(sensibleBtuh, 6),
      latentBtuh: expect.closeTo(latentBtuh, 6),
    },
  });
}

const sealedDucts = { location: 'attic130Trunk', rValue: 6, sealing: 'sealed' } as const;
const noClass = { tightness: undefined };
const noDucts = { ducts: undefined };

it.each<[ImprovementKind, string | undefined, HouseParts, HouseParts]>([
  ['atticInsulation', undefined, {}, { ceiling: 'C16A-49-16' }],
  ['atticInsulation', 'r30', { ceiling: 'C16B-7' }, { ceiling: 'C16B-30' }],
  ['atticInsulation', 'r30', { ceiling: 'C16A-38-24' }, { ceiling: 'C16A-49-24' }],
  ['wallInsulation', undefined, {}, { wall: 'W12A-13-B' }],
  ['wallInsulation', 'r19', { wall: 'W13A-0-HS' }, { wall: 'W13A-19-HS' }],
  ['windows', undefined, {}, { window: 'G1A-2ELA-V' }],
  ['windows', 'triple', {}, { window: 'G1A-3ELA-I' }],
  ['windows', 'double', { window: 'G2A-2EH-B' }, { window: 'G2C-2ELA-V' }],
  ['airSealing', undefined, {}, { tightness: 'average' }],
  ['airSealing', 'veryTight', {}, { tightness: 'veryTight' }],
  ['airSealing', undefined, { ...noClass, infiltrationAch: 0.8 }, { infiltrationAch: 0.6 }],
  ['airSealing', 'less50', { blowerDoorCfm50: 3000 }, { blowerDoorCfm50: 1500 }],
  ['airSealing', 'less25', { blowerDoorAch50: 12 }, { blowerDoorAch50: 9 }],
  [
    'airSealing',
    'less50',
    { heatingAch: 1, coolingAch: 0.5 },
    { heatingAch: 0.5, coolingAch: 0.25 },
  ],
  // A leaky one-story house of this size has 0.25 summer air changes.
  ['airSealing', 'less50', { heatingAch: 1 }, { heatingAch: 0.5, coolingAch: 0.125 }],
  ['ductSealing', undefined, {}, { ducts: sealedDucts }],
  ['ductSealing', undefined, { ductHeatingPct: 30 }, { ducts: sealedDucts }],
  ['ductSealing', undefined, { ...noDucts, ductLossPct: 20 }, { ductLossPct: 15 }],
  [
    'ductSealing',
    'less50',
    { ductHeatingPct: 20, ductSensiblePct: 30, ductLatentBtuh: 800 },
    { ductHeatingPct: 10, ductSensiblePct: 15, ductLatentBtuh: 400 },
  ],
])('%s to %s on %j equals the hand edit %j', (kind, targetId, surveyed, handEdit) => {
  const { offered } = evaluateOne(buildHouse(surveyed), kind, targetId);
  expectSameLoads(offered[0]?.loads, buildHouse({ ...surveyed, ...handEdit }));
});

describe('with every improvement selected', () => {
  const improvements = Object.fromEntries(
    improvementKinds.map((kind) => [kind, { isSelected: true }]),
  );
  const createResult = () =>
    calculateValidProject(buildHouse({ sizing: { options: [], improvements } }));
  const handEdited = buildHouse({
    wall: 'W12A-13-B',
    ceiling: 'C16A-49-16',
    window: 'G1A-2ELA-V',
    tightness: 'average',
    ducts: sealedDucts,
  });

  it('gives the loads of all the hand edits together', () => {
    expectSameLoads(evaluateSelectedImprovements(createResult(), 'IP').improvedLoads, handEdited);
  });

  it('does not change the surveyed project', () => {
    const result = createResult();
    const serialized = JSON.stringify(result.project);
    evaluateSelectedImprovements(result, 'IP');
    expect(JSON.stringify(result.project)).toBe(serialized);
  });

  it('creates a copy with those loads and nothing left to apply', () => {
    const copy = createImprovedCopy(createResult(), 'copy', new Date());
    expect(copy).toMatchObject({ id: 'copy', name: '14 Alder Street with improvements' });
    expect(copy.sizing.improvements).toBeUndefined();
    expectSameLoads(calculateValidProject(copy).loads, handEdited);
  });
});

it('creates a valid copy from names of the greatest length', () => {
  const name = 'x'.repeat(200);
  const project = createSizedHouse(
    { improvements: { wallInsulation: { isSelected: true } } },
    { name, envelopeTypes: createHouse().envelopeTypes.map((type) => ({ ...type, name })) },
  );
  const copy = createImprovedCopy(calculateValidProject(project), 'copy', new Date());
  expect(findProjectViolation(copy)).toBeUndefined();
});

it.each<[ImprovementKind, HouseParts, string]>([
  ['atticInsulation', { ceiling: 'C16A-60-24' }, 'The attic is already well insulated.'],
  ['atticInsulation', { ceiling: 'R18A-0-A' }, 'This home has no ceiling under an attic.'],
  ['wallInsulation', { wall: 'W12F-45-V' }, 'The walls are already well insulated.'],
  [
    'windows',
    { window: 'G1A-3ELA-I' },
    'New windows would not beat these in both winter and summer.',
  ],
  ['airSealing', { tightness: 'veryTight' }, 'The house is already very tight.'],
  ['airSealing', { ...noClass, infiltrationAch: 0 }, 'The house has no air leakage to seal.'],
  [
    'ductSealing',
    { ...noDucts, ductLossPct: 0 },
    'This home has no ducts outside the living space.',
  ],
  [
    'ductSealing',
    { ducts: { ...sealedDucts, exposedFraction: 0 } },
    'It would not lower this home’s loads.',
  ],
])('does not offer %s for %j', (kind, parts, reason) => {
  expect(evaluateOne(buildHouse(parts), kind)).toMatchObject({
    offered: [],
    unavailable: [{ kind, reason }],
  });
});

it('keeps windows whose replacement would admit more sun', () => {
  const house = buildHouse();
  const glazingTypes = updateRecord(house.glazingTypes, 'window', (type) => ({
    ...type,
    shgc: 0.15,
  }));
  expect(evaluateOne({ ...house, glazingTypes }, 'windows').offered).toEqual([]);
});

it('reuses the loads of a target when its improvement is switched on', () => {
  const evaluate = createImprovementEvaluator(calculateValidProject(buildHouse()), 'IP');
  const [attic] = evaluate(undefined).offered;
  expect(evaluate({ atticInsulation: { isSelected: true } }).improvedLoads).toBe(attic!.loads);
});

it.each([
  ['airSealing', ['ducts']],
  ['ductSealing', ['airLeakage']],
] as const)('no longer assumes the input that %s changes', (kind, expectedInputs) => {
  const house = buildHouse({ assumedInputs: ['airLeakage', 'ducts'] });
  expect(evaluateOne(house, kind).improvedProject.assumedInputs).toEqual(expectedInputs);
});
