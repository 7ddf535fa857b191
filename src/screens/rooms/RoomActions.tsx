import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Room } from '../../domain/room';
import { duplicateRoom, removeRoom, updateRoom } from '../../domain/roomEdits';
import { useServices, useShowToast } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { removeLayout } from '../../templates/layoutEdits';

interface RoomActionsProps {
  room: Room;
  /** Adds a button for Duplicate, where the header has space for it. */
  hasShortcut?: boolean;
  onRename: () => void;
}

export function RoomActions({
  room,
  hasShortcut = false,
  onRename,
}: RoomActionsProps): ReactElement {
  const navigation = useStackNavigation();
  const { createId } = useServices();
  const showToast = useShowToast();
  const { editProject } = useProjectActions();
  const canDuplicate = useProject((project) => project.mode === 'room');
  const [overlay, setOverlay] = useState<'menu' | 'deletion'>();

  function duplicate(): void {
    const copyId = createId();
    const message = editProject((project) => duplicateRoom(project, room.id, copyId, createId));
    if (message === undefined) navigation.replace('Room', { roomId: copyId });
    else showToast({ message });
  }

  const actions: SheetAction[] = [{ label: 'Rename', icon: 'pencil', onPress: onRename }];
  if (canDuplicate) actions.push({ label: 'Duplicate', icon: 'content-copy', onPress: duplicate });
  if (room.layout) {
    actions.push({
      label: 'Use floor area instead',
      help: 'For a room that is not a rectangle. Its surfaces stay, and you size them by hand.',
      icon: 'vector-polygon',
      onPress: () => editProject((project) => updateRoom(project, room.id, removeLayout)),
    });
  }
  actions.push({
    label: 'Delete room',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => setOverlay('deletion'),
  });

  return (
    <>
      {hasShortcut && canDuplicate && (
        <IconButton icon="content-copy" label="Duplicate room" onPress={duplicate} />
      )}
      <IconButton icon="dots-vertical" label="Room actions" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <ActionSheet title={room.name} actions={actions} onDismiss={() => setOverlay(undefined)} />
      )}
      {overlay === 'deletion' && (
        <ConfirmDialog
          title={`Delete ${room.name}?`}
          message="Its surfaces and openings are deleted with it."
          actions={[
            {
              label: 'Delete',
              isDestructive: true,
              onPress: () => editProject((project) => removeRoom(project, room.id)),
            },
          ]}
          onDismiss={() => setOverlay(undefined)}
        />
      )}
    </>
  );
}
