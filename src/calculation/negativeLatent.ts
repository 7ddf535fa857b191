import { sumValues } from '../units/rounding';
import { addLineItem, getRoomSums, type RoomLedger } from './ledger';
import { createFactor } from './lineItem';

/**
 * Dry outdoor air can make a room's latent sum negative; no other load can be. Such a room is
 * raised to 0, and its dry air offsets the other rooms in proportion, down to a block total of 0.
 * Returns the amount by which the block total was raised.
 */
export function adjustNegativeLatent(ledgers: readonly RoomLedger[]): number {
  const sumsBtuh = getRoomSums(ledgers, 'latent');
  const deficitBtuh = sumValues(sumsBtuh.map((sumBtuh) => Math.max(0, -sumBtuh)));
  if (deficitBtuh === 0) return 0;

  const surplusBtuh = sumValues(sumsBtuh.map((sumBtuh) => Math.max(0, sumBtuh)));
  const offsetFraction = Math.min(1, deficitBtuh / surplusBtuh);
  for (const ledger of ledgers) {
    const sumBtuh = ledger.sumsBtuh.latent;
    const isNegative = sumBtuh < 0;
    addLineItem(
      ledger,
      { component: 'adjustment' },
      'latent',
      isNegative ? 'raisedToZero' : 'dryAirOffset',
      [createFactor('heatFlow', isNegative ? -sumBtuh : -sumBtuh * offsetFraction)],
    );
  }
  return Math.max(0, deficitBtuh - surplusBtuh);
}
