import type { ReactElement } from 'react';

import { Sheet } from '../../components/Sheet';
import type { RoomDimensions } from '../../templates/newRoom';
import { RoomDimensionsForm } from './RoomDimensionsForm';

interface DrawRoomSheetProps {
  onDraw: (dimensions: RoomDimensions) => void;
  onDismiss: () => void;
}

export function DrawRoomSheet({ onDraw, onDismiss }: DrawRoomSheetProps): ReactElement {
  return (
    <Sheet
      title="Draw the room"
      subtitle="The floor area follows. Surfaces that you added stay as they are."
      onDismiss={onDismiss}
    >
      <RoomDimensionsForm onSubmit={onDraw} />
    </Sheet>
  );
}
