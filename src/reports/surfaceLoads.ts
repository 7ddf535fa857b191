import type { RoomLoads } from '../calculation/calculateLoads';
import type { LoadKind } from '../domain/loadComponents';
import type { UnitSystem } from '../units/quantityKinds';
import { sumValues } from '../units/rounding';
import { getDisplayTotals, type DisplayTotals } from './displayTotals';

/** Returns the loads of one surface together with its openings. */
export function getSurfaceLoads(
  room: RoomLoads,
  surfaceId: string,
  unitSystem: UnitSystem,
): DisplayTotals {
  const lineItems = room.lineItems.filter((item) => item.surfaceId === surfaceId);
  const sumLoad = (load: LoadKind): number =>
    sumValues(lineItems.filter((item) => item.load === load).map((item) => item.btuh));
  return getDisplayTotals(
    { heatingBtuh: sumLoad('heating'), sensibleBtuh: sumLoad('sensible'), latentBtuh: 0 },
    unitSystem,
  );
}
