import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Opening } from '../../domain/room';
import { useServices, useShowToast } from '../../store/AppContext';
import { useOpenProjectStore, useProjectActions } from '../../store/OpenProjectContext';
import { changeBoundary, removesSurface, type BoundaryChange } from '../../templates/layoutEdits';
import { findPartSurface, type DrawnRoom } from '../../templates/layoutSurfaces';
import {
  findOverlappingSurfaces,
  replaceOverlappingSurfaces,
} from '../../templates/manualSurfaces';
import { describeOpeningLoss } from './surfaceText';

interface BoundaryChanger {
  requestChange: (change: BoundaryChange) => void;
  /** Render this in the component. */
  dialog: ReactNode;
}

/**
 * Changes what a part of the room borders. It asks first when that would drop openings, or when
 * a surface added by hand may already cover that part.
 */
export function useBoundaryChange(room: DrawnRoom): BoundaryChanger {
  const { createId } = useServices();
  const { editProject } = useProjectActions();
  const store = useOpenProjectStore();
  const showToast = useShowToast();
  const [removal, setRemoval] = useState<{ change: BoundaryChange; openings: Opening[] }>();
  const [overlappingChange, setOverlappingChange] = useState<BoundaryChange>();

  function applyChange(change: BoundaryChange, edit: typeof changeBoundary): void {
    const message = editProject((project) => edit(project, room.id, change, createId));
    if (message !== undefined) showToast({ message });
  }

  function requestChange(change: BoundaryChange): void {
    const surface = findPartSurface(room, change.part);
    const overlapping = findOverlappingSurfaces(store.getState().project, room, change.part);
    if (removesSurface(change) && surface && surface.openings.length > 0) {
      setRemoval({ change, openings: surface.openings });
    } else if (!removesSurface(change) && !surface && overlapping.length > 0) {
      setOverlappingChange(change);
    } else {
      applyChange(change, changeBoundary);
    }
  }

  const removalDialog = removal && (
    <ConfirmDialog
      title={'exposure' in removal.change ? 'Make this an inside wall?' : 'Remove this surface?'}
      message={describeOpeningLoss(removal.openings)}
      actions={[
        {
          label: 'Remove',
          isDestructive: true,
          onPress: () => applyChange(removal.change, changeBoundary),
        },
      ]}
      onDismiss={() => setRemoval(undefined)}
    />
  );
  const overlapDialog = overlappingChange && (
    <ConfirmDialog
      title="This room already has a surface there"
      message="Replacing it keeps its openings, and its size then follows the diagram. Keeping both counts both."
      actions={[
        { label: 'Keep both', onPress: () => applyChange(overlappingChange, changeBoundary) },
        {
          label: 'Replace it',
          onPress: () => applyChange(overlappingChange, replaceOverlappingSurfaces),
        },
      ]}
      onDismiss={() => setOverlappingChange(undefined)}
    />
  );
  return { requestChange, dialog: removalDialog ?? overlapDialog };
}
