import { useMemo } from 'react';

import type { Room } from '../../domain/room';
import { findRoomsUsingType } from '../../domain/typeEdits';
import { useProject } from '../../store/OpenProjectContext';

export function useRoomsUsingType(typeId: string): Room[] {
  const rooms = useProject((project) => project.rooms);
  return useMemo(() => findRoomsUsingType(rooms, typeId), [rooms, typeId]);
}
