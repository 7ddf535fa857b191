import { loadKinds } from '../domain/loadComponents';
import type { DesignBasis } from './designBasis';
import { allocateLoad, getFloorAreas, getRoomSums, type RoomLedger } from './ledger';
import { createFactor } from './lineItem';
import type { HouseInput } from './loadInput';
import { getOutdoorAirFactors } from './outdoorAir';

const REQUIRED_CFM_PER_FT2 = 0.03;
const REQUIRED_CFM_PER_PERSON = 7.5;

/** Returns the total rate of ASHRAE 62.2, without its credit for measured leakage. */
export function getSuggestedVentCfm(floorAreaFt2: number, bedrooms: number): number {
  const occupantCount = Math.max(1, bedrooms) + 1;
  return REQUIRED_CFM_PER_FT2 * floorAreaFt2 + REQUIRED_CFM_PER_PERSON * occupantCount;
}

/** Heating and sensible follow each room's load so far, so that its share of airflow holds. */
export function addVentilationLoads(
  ledgers: readonly RoomLedger[],
  house: HouseInput,
  basis: DesignBasis,
): void {
  for (const load of loadKinds) {
    const isLatent = load === 'latent';
    const recoveryPct = isLatent ? house.ventLatentRecoveryPct : house.ventSensibleRecoveryPct;
    allocateLoad(ledgers, isLatent ? getFloorAreas(ledgers) : getRoomSums(ledgers, load), {
      component: 'ventilation',
      load,
      term: 'outdoorAir',
      factors: [
        ...getOutdoorAirFactors(load, house.ventCfm, basis),
        createFactor('unrecoveredFraction', 1 - (recoveryPct ?? 0) / 100),
      ],
    });
  }
}
