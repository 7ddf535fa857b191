import { useState, type ReactElement } from 'react';

import { findCity } from '../../catalog/cities';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageFooter } from '../../components/PageFooter';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useProject } from '../../store/OpenProjectContext';
import { useLayout } from '../../theme/useLayout';
import { TYPICAL_HOUSE_LABEL } from '../projects/typicalHouseText';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { addFirstRoomLabels } from './addFirstRoomLabels';
import { RoomList } from './RoomList';

const emptyTexts = {
  room: {
    title: 'No rooms yet',
    message: 'Pick a name, type the length and width, and tap the outside walls.',
  },
  block: {
    title: 'No house yet',
    message: 'A block load treats the whole house as one room. Start with its floor area.',
  },
};

export function RoomsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { isSplit } = useLayout();
  const rooms = useProject((project) => project.rooms);
  const mode = useProject((project) => project.mode);
  const hasCity = useProject((project) => findCity(project.cityId) !== undefined);
  const hasTypicalHouse = useProject((project) => project.typicalHouse !== undefined);
  const [isReordering, setIsReordering] = useState(false);
  const addRoom = (): void => navigation.push('NewRoom', {});

  if (rooms.length === 0) {
    const { title, message } = emptyTexts[mode];
    return (
      <WorkspacePage title="Rooms" hasSplitHeading={false}>
        <EmptyState drawing="room" {...{ title, message }}>
          <Button
            label={addFirstRoomLabels[mode]}
            icon="plus"
            variant="primary"
            onPress={addRoom}
          />
          {hasCity && (mode === 'block' || !hasTypicalHouse) && (
            <Button
              label={mode === 'block' ? 'Quick estimate' : TYPICAL_HOUSE_LABEL}
              icon="flash"
              onPress={() => navigation.push('TypicalHouse')}
            />
          )}
        </EmptyState>
      </WorkspacePage>
    );
  }

  const reorderButton = (rooms.length > 1 || isReordering) && (
    <Button
      label={isReordering ? 'Done' : 'Reorder'}
      icon={isReordering ? 'check' : 'swap-vertical'}
      variant={isReordering ? 'navy' : 'outline'}
      onPress={() => setIsReordering(!isReordering)}
    />
  );
  const addButton = mode === 'room' && !isReordering && (
    <Button label="Add room" icon="plus" variant={isSplit ? 'navy' : 'primary'} onPress={addRoom} />
  );
  return (
    <WorkspacePage
      title="Rooms"
      actions={
        isSplit && (
          <>
            {reorderButton}
            {addButton}
          </>
        )
      }
    >
      <RoomList {...{ rooms, isReordering }} isBlock={mode === 'block'} />
      {!isSplit && (
        <PageFooter>
          {reorderButton}
          {addButton}
        </PageFooter>
      )}
    </WorkspacePage>
  );
}
