import { calculateValidProject } from '../../../test/support/calculateValidProject';
import { createHouse } from '../../../test/support/createHouse';
import { createSizedHouse, heatPumpOption } from '../../../test/support/sizingFixtures';
import type { EquipmentOption } from '../../domain/sizingPlan';
import { evaluateOption, type FitSubject } from './evaluateOption';
import { evaluateProjectOption } from './evaluateProjectOption';

const defaultSite = {
  heatingBtuh: 40_000,
  sensibleBtuh: 16_000,
  latentBtuh: 4000,
  isColdWinter: false,
};

function getStatus(
  subject: FitSubject,
  option: Omit<EquipmentOption, 'id'>,
  site: Partial<typeof defaultSite> = {},
) {
  const { isColdWinter, ...loads } = { ...defaultSite, ...site };
  const totalCoolingBtuh = loads.sensibleBtuh + loads.latentBtuh;
  const { fits } = evaluateOption(
    { id: 'option', ...option },
    { loads: { ...loads, totalCoolingBtuh, excludedBlowerBtuh: 0 }, heatDesignF: 17, isColdWinter },
  );
  return fits.find((fit) => fit.subject === subject)?.status;
}

/** One Btuh under the range, both of its ends, and one Btuh over it. */
function listEdges(minBtuh: number, maxBtuh: number) {
  return [
    [minBtuh - 1, 'below'],
    [minBtuh, 'within'],
    [maxBtuh, 'within'],
    [maxBtuh + 1, 'above'],
  ] as const;
}

describe.each(['airConditioner', 'heatPump'] as const)('%s on 20,000 Btuh', (coolingKind) => {
  describe.each([
    [undefined, 23_000],
    ['singleSpeed', 23_000],
    ['twoSpeed', 24_000],
    ['variableSpeed', 26_000],
  ] as const)('with compressor %s', (compressor, maxBtuh) => {
    it.each(listEdges(18_000, maxBtuh))('rates %i Btuh as %s', (totalCoolingBtuh, expected) => {
      expect(getStatus('totalCooling', { coolingKind, compressor, totalCoolingBtuh })).toBe(
        expected,
      );
    });
  });

  it.each([
    [14_399, 'below'],
    [14_400, 'within'],
  ])('rates %i Btuh sensible on 16,000 as %s', (sensibleCoolingBtuh, expected) => {
    expect(getStatus('sensibleCooling', { coolingKind, sensibleCoolingBtuh })).toBe(expected);
  });

  it.each([
    [3999, 'below'],
    [4000, 'within'],
  ])('rates %i Btuh latent on 4,000 as %s', (latentBtuh, expected) => {
    const option = {
      coolingKind,
      sensibleCoolingBtuh: 16_000,
      totalCoolingBtuh: 16_000 + latentBtuh,
    };
    expect(getStatus('latentCooling', option)).toBe(expected);
  });
});

describe.each(['furnace', 'boiler'] as const)('%s on 40,000 Btuh', (heatingKind) => {
  it.each(listEdges(40_000, 56_000))('rates %i Btuh as %s', (heatingOutputBtuh, expected) => {
    expect(getStatus('heatingOutput', { heatingKind, heatingOutputBtuh })).toBe(expected);
  });

  it('rates the output, not the input', () => {
    const option = { heatingKind, heatingInputBtuh: 70_000, efficiencyPct: 80 };
    expect(getStatus('heatingOutput', option)).toBe('within');
  });

  it('gives no verdict on an input without an efficiency', () => {
    expect(getStatus('heatingOutput', { heatingKind, heatingInputBtuh: 50_000 })).toBe(
      'notEntered',
    );
  });
});

describe('in a cold, dry climate', () => {
  const site = { sensibleBtuh: 19_000, latentBtuh: 1000, isColdWinter: true };
  const largeHeatPump = { coolingKind: 'heatPump', totalCoolingBtuh: 30_000 } as const;

  it.each(listEdges(18_000, 35_000))('rates a heat pump of %i Btuh as %s', (btuh, expected) => {
    const option = { ...largeHeatPump, totalCoolingBtuh: btuh };
    expect(getStatus('totalCooling', option, site)).toBe(expected);
  });

  it('keeps the ordinary limit just under 95% sensible', () => {
    const humidSite = { ...site, sensibleBtuh: 18_999, latentBtuh: 1001 };
    expect(getStatus('totalCooling', largeHeatPump, humidSite)).toBe('above');
  });

  it('keeps the ordinary limit until the user says that winters are cold', () => {
    expect(getStatus('totalCooling', largeHeatPump, { ...site, isColdWinter: false })).toBe(
      'above',
    );
  });

  it('keeps the ordinary limit for an air conditioner', () => {
    const option = { ...largeHeatPump, coolingKind: 'airConditioner' } as const;
    expect(getStatus('totalCooling', option, site)).toBe('above');
  });

  it('keeps an ordinary limit that is the larger one', () => {
    const option = {
      ...largeHeatPump,
      compressor: 'variableSpeed',
      totalCoolingBtuh: 78_000,
    } as const;
    const largeSite = { ...site, sensibleBtuh: 60_000, latentBtuh: 0 };
    expect(getStatus('totalCooling', option, largeSite)).toBe('within');
  });
});

it('judges heat pump heating by the heating load, however large the cooling load is', () => {
  const option = {
    coolingKind: 'heatPump',
    capacity47Btuh: 36_000,
    capacity17Btuh: 30_000,
  } as const;
  const site = { heatingBtuh: 12_000, sensibleBtuh: 30_000, latentBtuh: 6000 };
  expect(getStatus('heatPumpHeating', option, site)).toBe('within');
});

it.each([
  ['heatingOutput', { heatingBtuh: 0 }],
  ['heatPumpHeating', { heatingBtuh: 0 }],
  ['latentCooling', { latentBtuh: 0 }],
  ['totalCooling', { sensibleBtuh: 0, latentBtuh: 0 }],
] as const)('gives %s no ratio without a load', (subject, site) => {
  const option = { ...heatPumpOption, heatingKind: 'furnace', heatingOutputBtuh: 40_000 } as const;
  expect(getStatus(subject, option, site)).toBe('noLoad');
});

describe('in a project with blower heat', () => {
  const result = calculateValidProject({ ...createHouse(), blowerHeatBtuh: 1707 });

  it.each([
    [undefined, 1707],
    [true, 1707],
    [false, 0],
  ])('with isCapacityNetOfBlower %s, subtracts %i Btuh', (isCapacityNetOfBlower, expectedBtuh) => {
    const { loads } = evaluateProjectOption({ ...heatPumpOption, isCapacityNetOfBlower }, result);
    expect(result.loads.totals.sensibleBtuh - loads.sensibleBtuh).toBeCloseTo(expectedBtuh);
    expect(result.loads.totals.coolingTotalBtuh - loads.totalCoolingBtuh).toBeCloseTo(expectedBtuh);
  });
});

it('leaves the loads as they are, whatever the plan holds', () => {
  const project = createSizedHouse({
    options: [heatPumpOption],
    isColdWinter: true,
    improvements: { atticInsulation: { isSelected: true }, airSealing: { isSelected: true } },
  });
  expect(calculateValidProject(project).loads).toEqual(calculateValidProject(createHouse()).loads);
});
