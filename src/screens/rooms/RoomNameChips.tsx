import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { commonRoomNames, createUniqueRoomName } from '../../domain/roomNames';
import { useOpenProjectStore } from '../../store/OpenProjectContext';

/** `onPick` receives the name, numbered if a room already has it. */
export function RoomNameChips({ onPick }: { onPick: (name: string) => void }): ReactElement {
  const store = useOpenProjectStore();
  return (
    <>
      {commonRoomNames.map((name) => (
        <Chip
          key={name}
          label={name}
          spokenLabel={`New room: ${name}`}
          onPress={() => onPick(createUniqueRoomName(store.getState().project.rooms, name))}
        />
      ))}
    </>
  );
}
