import { allocateLoad, getRoomSums, type RoomLedger } from './ledger';
import { createFactor } from './lineItem';
import type { HouseInput } from './loadInput';

/**
 * Splits blower heat in proportion to sensible load. Ventilation and duct loss scale every room
 * alike, so the proportions are those from before ventilation.
 */
export function addBlowerHeat(ledgers: readonly RoomLedger[], house: HouseInput): void {
  allocateLoad(ledgers, getRoomSums(ledgers, 'sensible'), {
    component: 'blower',
    load: 'sensible',
    term: 'blowerHeat',
    factors: [createFactor('heatFlow', house.blowerHeatBtuh ?? 0)],
  });
}
