import type { LocalConditions } from '../../domain/project';
import { quantityRules, type QuantityRule } from '../../domain/quantityRules';

interface LocalConditionInput {
  key: keyof LocalConditions;
  rule: QuantityRule;
  help: string;
}

export const localConditionInputs: readonly LocalConditionInput[] = [
  { key: 'heatDesignF', rule: quantityRules.temperature, help: 'The 99% outdoor dry bulb.' },
  { key: 'coolDesignF', rule: quantityRules.temperature, help: 'The 1% outdoor dry bulb.' },
  { key: 'dailyRangeF', rule: quantityRules.dailyRange, help: 'Day high minus night low.' },
  { key: 'grainsDiff', rule: quantityRules.grains, help: 'Outdoors minus indoors.' },
  { key: 'lat', rule: quantityRules.latitude, help: 'Negative south of the equator.' },
  { key: 'elevationFt', rule: quantityRules.elevation, help: 'Of the house, above sea level.' },
];
