import { getPeopleCount } from '../domain/project';
import { getTotalFloorAreaFt2 } from '../domain/room';
import { sumValues } from '../units/rounding';
import { allocateLoad, getFloorAreas, type RoomLedger } from './ledger';
import { createFactor } from './lineItem';
import type { HouseInput, RoomInput } from './loadInput';

const gainsPerPersonBtuh = { sensible: 230, latent: 200 };

type RoomGainField = 'people' | 'applianceBtuh';

/** Returns the sum of the values that rooms have of their own. */
export function sumRoomValues(rooms: readonly RoomInput[], field: RoomGainField): number {
  return sumValues(rooms.map((room) => room[field] ?? 0));
}

/**
 * Rooms keep their own value. The rest of `houseValue` goes by floor area to the rooms without
 * one, or to all rooms when each has one. As weights, values above `houseValue` scale down to it.
 */
function getRoomWeights(
  rooms: readonly RoomInput[],
  field: RoomGainField,
  houseValue: number,
): number[] {
  const remainder = Math.max(0, houseValue - sumRoomValues(rooms, field));
  const hasEveryValue = rooms.every((room) => room[field] !== undefined);
  const sharesRemainder = (room: RoomInput): boolean => hasEveryValue || room[field] === undefined;
  const remainderPerFt2 = remainder / getTotalFloorAreaFt2(rooms.filter(sharesRemainder));
  return rooms.map(
    (room) =>
      (room[field] ?? 0) + (sharesRemainder(room) ? remainderPerFt2 * room.floorAreaFt2 : 0),
  );
}

export function addInternalGains(ledgers: readonly RoomLedger[], house: HouseInput): void {
  const rooms = ledgers.map((ledger) => ledger.room);
  const peopleCount = getPeopleCount(house);
  const peopleWeights = getRoomWeights(rooms, 'people', peopleCount);
  for (const load of ['sensible', 'latent'] as const) {
    allocateLoad(ledgers, peopleWeights, {
      component: 'internal',
      load,
      term: 'people',
      factors: [
        createFactor('heatFlow', gainsPerPersonBtuh[load]),
        createFactor('people', peopleCount),
      ],
    });
  }

  const { applianceBtuh = 0, applianceLatentBtuh = 0 } = house;
  allocateLoad(ledgers, getRoomWeights(rooms, 'applianceBtuh', applianceBtuh), {
    component: 'internal',
    load: 'sensible',
    term: 'appliances',
    factors: [createFactor('heatFlow', applianceBtuh)],
  });
  allocateLoad(ledgers, getFloorAreas(ledgers), {
    component: 'internal',
    load: 'latent',
    term: 'appliances',
    factors: [createFactor('heatFlow', applianceLatentBtuh)],
  });
}
