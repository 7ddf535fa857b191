import { evaluateOption } from '../../calculation/sizing/evaluateOption';
import type { EquipmentOption } from '../../domain/sizingPlan';
import { joinQuantityParts } from '../../units/formatQuantity';
import { describeBalance } from './balanceText';
import { formatCapacityRange } from './capacityText';
import { describeFits } from './fitText';
import { describeSourceConditions, formatOptionName } from './optionText';
import { createTargetRows } from './targetText';

const loads = {
  heatingBtuh: 40_000,
  sensibleBtuh: 20_000,
  latentBtuh: 5000,
  totalCoolingBtuh: 25_000,
  excludedBlowerBtuh: 0,
};
const heatPump: EquipmentOption = {
  id: 'option',
  coolingKind: 'heatPump',
  totalCoolingBtuh: 28_751,
  capacity47Btuh: 36_000,
  capacity17Btuh: 22_000,
};

function evaluate(option: EquipmentOption, changedLoads = {}, heatDesignF = 10) {
  const basis = { loads: { ...loads, ...changedLoads }, heatDesignF, isColdWinter: false };
  return evaluateOption(option, basis);
}

it('shows a range whose ends are both acceptable', () => {
  expect(formatCapacityRange({ minBtuh: 900.2, maxBtuh: 1150.8 }, 'IP')).toBe('901–1,150 Btuh');
});

it('does not round a capacity just past its limit to the limit', () => {
  expect(describeFits(evaluate(heatPump), 'IP')[0]).toMatchObject({
    verdict: { label: 'Too large' },
    sentence: '28,751 Btuh is 116% of the load',
  });
});

it('rounds a capacity far past its limit to the nearest percent', () => {
  const [fit] = describeFits(evaluate({ ...heatPump, totalCoolingBtuh: 48_010 }), 'IP');
  expect(fit?.sentence).toBe('48,010 Btuh is 192% of the load');
});

it('states the balance point and the backup heat in Btuh and kW', () => {
  const { summary, tiles } = describeBalance(evaluate(heatPump).balance!, heatPump, 'IP');
  expect(summary).toBe(
    'The heat pump heats this house alone down to 28°F. On the design night, backup heat supplies the other 21,267 Btuh.',
  );
  expect(tiles.map(joinQuantityParts)).toEqual(['18,733 Btuh', '6.2 kW', '28°F']);
});

it('reports no backup heat for 12,000 heating, 36,000 cooling and 30,000 of output', () => {
  const option = { ...heatPump, capacity17Btuh: 30_000 };
  const changedLoads = { heatingBtuh: 12_000, sensibleBtuh: 31_000, totalCoolingBtuh: 36_000 };
  const { summary, tiles } = describeBalance(
    evaluate(option, changedLoads, 17).balance!,
    option,
    'IP',
  );
  expect(summary).toContain('with no backup heat');
  expect(tiles.map(joinQuantityParts)).toEqual(['30,000 Btuh', 'None', 'Below 17°F']);
});

it('names the furnace as the backup of a paired heat pump', () => {
  const fits = describeFits(evaluate({ ...heatPump, heatingKind: 'furnace' }), 'IP');
  expect(fits[3]?.verdict.label).toBe('Furnace backs it up');
});

it('lists the ranges and nominal sizes to look for', () => {
  const { cooling, heating } = createTargetRows(loads, false, 'IP');
  expect([...cooling, ...heating].map(({ value }) => value)).toEqual([
    '22,500–28,750 Btuh',
    '22,500–30,000 Btuh',
    '22,500–32,500 Btuh',
    '18,000 Btuh or more',
    '5,000 Btuh or more',
    '40,000–56,000 Btuh',
    '40,000 or 60,000 Btuh',
    '60,000 Btuh',
  ]);
  expect(cooling[1]?.note).toBe('Start with 2 or 2.5 tons');
});

it('names an option after its units until the user names it', () => {
  expect(formatOptionName({ ...heatPump, name: ' ' }, 'SI')).toBe(
    'Single speed heat pump, 8,426 W',
  );
});

describe('a copied option', () => {
  const site = { coolDesignF: 89, indoorCoolF: 75, elevationFt: 800 };
  const sourceConditions = { ...site, coolDesignF: 108, elevationFt: 1100 };

  it('names the conditions that differ enough to matter', () => {
    expect(describeSourceConditions({ ...heatPump, sourceConditions }, site, 'IP')).toMatch(
      /^They are for 108°F outdoors \(89°F here\)\./,
    );
  });

  it('gets no warning about summer temperatures when it is a furnace', () => {
    const furnace = { heatingKind: 'furnace', sourceConditions } as const;
    expect(describeSourceConditions(furnace, site, 'IP')).toBeUndefined();
  });
});

it('says that a 5 °F capacity above the 17 °F one is not used', () => {
  const option = { ...heatPump, capacity5Btuh: 30_000 };
  const { note } = describeBalance(evaluate(option).balance!, option, 'IP');
  expect(note).toContain('The 5°F capacity is above the 17°F one, so the lower is used');
});
