import { loadKinds, type LoadKind } from '../domain/loadComponents';
import { getTotalFloorAreaFt2 } from '../domain/room';
import { sumValues } from '../units/rounding';
import { estimateDuctLoads } from './ductEstimate';
import { allocateLoad, getRoomSums, type RoomLedger } from './ledger';
import { createFactor, type Factor } from './lineItem';
import type { LoadInput } from './loadInput';

/** The input that set a duct load, in order of precedence. */
export type DuctLossSource = 'entered' | 'estimated' | 'ductLossPct' | 'notEntered';

export interface DuctLoss {
  source: DuctLossSource;
  /** `percent` is of the load before ducts and blower heat; `heatFlow` is in Btuh. */
  kind: 'percent' | 'heatFlow';
  value: number;
}

export type DuctLosses = Record<LoadKind, DuctLoss>;

export function selectDuctLosses({ project: house, city, rooms }: LoadInput): DuctLosses {
  const estimate = house.ducts && estimateDuctLoads(house.ducts, city, getTotalFloorAreaFt2(rooms));

  function selectLoss(kind: DuctLoss['kind'], entered?: number, estimated?: number): DuctLoss {
    if (entered !== undefined) return { source: 'entered', kind, value: entered };
    if (estimated !== undefined) return { source: 'estimated', kind, value: estimated };
    if (house.ductLossPct === undefined) return { source: 'notEntered', kind: 'percent', value: 0 };
    return { source: 'ductLossPct', kind: 'percent', value: house.ductLossPct };
  }

  return {
    heating: selectLoss('percent', house.ductHeatingPct, estimate?.heatingPct),
    sensible: selectLoss('percent', house.ductSensiblePct, estimate?.sensiblePct),
    latent: selectLoss('heatFlow', house.ductLatentBtuh, estimate?.latentBtuh),
  };
}

function getDuctFactors({ kind, value }: DuctLoss, subtotalBtuh: number): Factor[] {
  if (kind === 'heatFlow') return [createFactor('heatFlow', value)];
  return [
    createFactor('heatFlow', Math.max(0, subtotalBtuh)),
    createFactor('ductFraction', value / 100),
  ];
}

export function addDuctLoads(ledgers: readonly RoomLedger[], losses: DuctLosses): void {
  for (const load of loadKinds) {
    const subtotalsBtuh = getRoomSums(ledgers, load);
    const weights = subtotalsBtuh.map((subtotalBtuh) => Math.max(0, subtotalBtuh));
    allocateLoad(ledgers, weights, {
      component: 'ducts',
      load,
      term: 'ductLoss',
      factors: getDuctFactors(losses[load], sumValues(subtotalsBtuh)),
    });
  }
}
