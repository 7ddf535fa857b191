import { z } from 'zod';

import type { QuantityKind } from '../units/quantityKinds';

/** The kind and valid range of one numeric input, in IP. Fields and schemas both read it. */
export interface QuantityRule {
  kind: QuantityKind;
  /** The input as a message names it: "Enter {noun} greater than 0". */
  noun: string;
  min: number;
  max: number;
  isMinExclusive?: boolean;
  /** A bare number above this is also offered in another unit: `96` as `96″`. Defaults to `max`. */
  typicalMax?: number;
  /** A bare heat flow below this is also offered in larger units: `3` as `3 tons`. */
  typicalMin?: number;
  /** Appended to the message for a value above `max`. */
  aboveMaxAdvice?: string;
}

function definePositive(kind: QuantityKind, noun: string, max: number): QuantityRule {
  return { kind, noun, min: 0, max, isMinExclusive: true };
}

function defineRange(kind: QuantityKind, noun: string, min: number, max: number): QuantityRule {
  return { kind, noun, min, max };
}

export const quantityRules = {
  length: definePositive('length', 'a length', 1000),
  height: { ...definePositive('length', 'a height', 200), typicalMax: 30 },
  distance: { ...defineRange('length', 'a distance', 0, 200), typicalMax: 16 },
  perimeter: defineRange('length', 'a length', 0, 4000),
  area: definePositive('area', 'an area', 1_000_000),
  areaOrZero: defineRange('area', 'an area', 0, 1_000_000),
  temperature: defineRange('temperature', 'a temperature', -60, 130),
  dailyRange: defineRange('temperatureDifference', 'a daily range', 0, 60),
  supplyDelta: defineRange('temperatureDifference', 'a difference', 5, 40),
  heatingSupplyDelta: defineRange('temperatureDifference', 'a difference', 15, 80),
  grains: defineRange('humidityDifference', 'a moisture difference', -150, 150),
  latitude: defineRange('latitude', 'a latitude', -90, 90),
  elevation: defineRange('elevation', 'an elevation', -1500, 16_000),
  uFactor: { ...definePositive('uFactor', 'a U-factor', 2.5), typicalMax: 1.3 },
  uFactorOrZero: { ...defineRange('uFactor', 'a U-factor', 0, 2.5), typicalMax: 1.3 },
  fFactor: definePositive('fFactor', 'an F-factor', 3),
  shgc: defineRange('ratio', 'an SHGC', 0, 1),
  fraction: defineRange('ratio', 'a fraction', 0, 1),
  airChanges: {
    ...defineRange('airChanges', 'air changes', 0, 5),
    aboveMaxAdvice: 'A blower-door reading (ACH50) goes in the blower-door field',
  },
  blowerDoorAch50: definePositive('airChanges', 'a reading', 100),
  blowerDoorCfm50: definePositive('airflow', 'a reading', 100_000),
  airflow: defineRange('airflow', 'an airflow', 0, 20_000),
  heatGain: defineRange('heatFlow', 'a heat gain', 0, 1_000_000),
  capacity: { ...definePositive('heatFlow', 'a capacity', 5_000_000), typicalMin: 1000 },
  ductLoss: defineRange('percent', 'a percentage', 0, 300),
  ductRValue: defineRange('rValue', 'an R-value', 0, 12),
  recovery: defineRange('percent', 'a percentage', 0, 100),
  efficiency: defineRange('percent', 'an efficiency', 40, 100),
  people: defineRange('count', 'a number of people', 0, 200),
  bedrooms: defineRange('count', 'a number of bedrooms', 0, 99),
  stories: defineRange('count', 'a number of stories', 1, 3),
  shieldingClass: defineRange('count', 'a shielding class', 1, 5),
  fireplaces: defineRange('count', 'a number of fireplaces', 0, 5),
  openingCount: defineRange('count', 'a count', 1, 999),
  yearBuilt: defineRange('year', 'a year', 1600, 2100),
} satisfies Record<string, QuantityRule>;

export function requiresInteger(rule: QuantityRule): boolean {
  return rule.kind === 'count' || rule.kind === 'year';
}

export function createQuantitySchema(rule: QuantityRule): z.ZodNumber {
  const schema = z.number(`Enter ${rule.noun}`);
  const bounded = (rule.isMinExclusive ? schema.gt(rule.min) : schema.gte(rule.min)).lte(rule.max);
  return requiresInteger(rule) ? bounded.int() : bounded;
}
