import { MAX_NAME_LENGTH } from './commonSchemas';
import type { Room } from './room';

export const WHOLE_HOUSE_ROOM_NAME = 'Whole house';

export const commonRoomNames = [
  'Living room',
  'Kitchen',
  'Dining room',
  'Family room',
  'Main bedroom',
  'Bedroom',
  'Bathroom',
  'Office',
  'Laundry',
  'Entry',
  'Hall',
  'Basement',
] as const;

/** Returns `name`, or its stem with the lowest free number from 2: "Bedroom 2". */
export function createUniqueRoomName(rooms: readonly Pick<Room, 'name'>[], name: string): string {
  const usedNames = new Set(rooms.map((room) => room.name));
  const stem = name.replace(/ \d+$/, '');
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    const suffix = ` ${number}`;
    candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
