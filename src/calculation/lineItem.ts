import type { LoadComponent, LoadKind } from '../domain/loadComponents';

/** What a factor measures. The first group are quantity kinds of `src/units`. */
export type FactorKind =
  | 'uFactor'
  | 'fFactor'
  | 'area'
  | 'length'
  | 'temperatureDifference'
  | 'humidityDifference'
  | 'airflow'
  | 'heatFlow'
  | 'heatFlowPerArea'
  | 'people'
  | 'sensibleAirFactor' // Btuh per CFM·°F
  | 'latentAirFactor' // Btuh per CFM·gr/lb
  | 'altitudeFactor'
  | 'unrecoveredFraction' // the part of a ventilation load that heat recovery leaves
  | 'ductFraction'
  | 'roomShare'; // a room's fraction of a whole-house load; always the last factor

export interface Factor {
  kind: FactorKind;
  /** In IP units. */
  value: number;
}

/** The term of a component's formula that a line item evaluates. */
export type LineItemTerm =
  | 'conduction'
  | 'slabEdge'
  | 'belowGrade'
  | 'solar'
  | 'curb'
  | 'shaft'
  | 'outdoorAir'
  | 'people'
  | 'appliances'
  | 'glassPeak'
  | 'ductLoss'
  | 'blowerHeat'
  | 'raisedToZero'
  | 'dryAirOffset';

/** What a line item belongs to. A whole-house load has only a component. */
export interface LineItemSource {
  component: LoadComponent;
  typeId?: string;
  surfaceId?: string;
  openingId?: string;
}

/** One product that contributes to one load of one room. Products of 0 are not listed. */
export interface LineItem extends LineItemSource {
  roomId: string;
  load: LoadKind;
  term: LineItemTerm;
  factors: readonly Factor[];
  /** The product of `factors`. */
  btuh: number;
}

export function createFactor(kind: FactorKind, value: number): Factor {
  return { kind, value };
}
