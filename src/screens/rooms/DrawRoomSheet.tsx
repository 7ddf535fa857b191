import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import type { RoomDimensions } from '../../templates/newRoom';
import { RoomDimensionsForm } from './RoomDimensionsForm';

interface DrawRoomSheetProps {
  onDraw: (dimensions: RoomDimensions) => void;
  onDismiss: () => void;
}

export function DrawRoomSheet({ onDraw, onDismiss }: DrawRoomSheetProps): ReactElement {
  return (
    <Sheet title="Draw the room" onDismiss={onDismiss}>
      <AppText variant="secondary">
        The floor area follows. Surfaces that you added stay as they are.
      </AppText>
      <RoomDimensionsForm onSubmit={onDraw} />
    </Sheet>
  );
}
