import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Opening, Room } from '../../domain/room';
import { useServices } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { changeBoundary, removesSurface, type BoundaryChange } from '../../templates/layoutEdits';
import { findPartSurface } from '../../templates/layoutSurfaces';
import { describeOpeningLoss } from './surfaceText';

interface BoundaryChanger {
  requestChange: (change: BoundaryChange) => void;
  /** Render this in the component. */
  dialog: ReactNode;
}

/** Changes what a part of the room borders, and asks first when that would drop openings. */
export function useBoundaryChange(room: Room): BoundaryChanger {
  const { createId } = useServices();
  const { editProject } = useProjectActions();
  const [pending, setPending] = useState<{ change: BoundaryChange; openings: Opening[] }>();

  function applyChange(change: BoundaryChange): void {
    editProject((project) => changeBoundary(project, room.id, change, createId));
  }

  return {
    requestChange: (change) => {
      const openings = findPartSurface(room, change.part)?.openings ?? [];
      if (removesSurface(change) && openings.length > 0) setPending({ change, openings });
      else applyChange(change);
    },
    dialog: pending && (
      <ConfirmDialog
        title={'exposure' in pending.change ? 'Make this an inside wall?' : 'Remove this surface?'}
        message={describeOpeningLoss(pending.openings)}
        actions={[
          { label: 'Remove', isDestructive: true, onPress: () => applyChange(pending.change) },
        ]}
        onDismiss={() => setPending(undefined)}
      />
    ),
  };
}
