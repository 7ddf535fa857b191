interface RoomBarLoads {
  heating: number;
  sensible: number;
}

export interface RoomBar<Room> {
  room: Room;
  /** Bar lengths from 0 to 1, on one scale for both loads. */
  fractions: RoomBarLoads;
}

/** Returns the bars of at most `maxCount` rooms, largest load first. */
export function createRoomBars<Room extends RoomBarLoads>(
  rooms: readonly Room[],
  maxCount: number,
): RoomBar<Room>[] {
  const getLargerLoad = (room: Room): number => Math.max(room.heating, room.sensible);
  const maxLoad = Math.max(1, ...rooms.map(getLargerLoad));
  return [...rooms]
    .sort((first, second) => getLargerLoad(second) - getLargerLoad(first))
    .slice(0, maxCount)
    .map((room) => ({
      room,
      fractions: { heating: room.heating / maxLoad, sensible: room.sensible / maxLoad },
    }));
}
