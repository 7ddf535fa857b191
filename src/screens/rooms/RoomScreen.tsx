import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useStackNavigation } from '../../components/useStackNavigation';
import { findRecord } from '../../domain/records';
import type { RoomSide } from '../../domain/roomLayout';
import { useProject } from '../../store/OpenProjectContext';
import { RoomEditor } from './RoomEditor';

/** Closes by itself once the room is gone, as after its deletion or an undo. */
export function RoomScreen({
  route,
}: StaticScreenProps<{ roomId: string; selectedSide?: RoomSide }>): ReactElement | null {
  const { roomId, selectedSide } = route.params;
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const room = useProject((project) => findRecord(project.rooms, roomId));
  const isMissing = room === undefined;

  useEffect(() => {
    if (isMissing && isFocused) navigation.goBack();
  }, [isMissing, isFocused, navigation]);

  return room ? <RoomEditor key={room.id} room={room} initialSide={selectedSide} /> : null;
}
