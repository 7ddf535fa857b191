import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { findRecord } from '../../domain/records';
import type { Opening, Surface } from '../../domain/room';
import { sideExposureLabels } from '../../domain/roomLayoutLabels';
import { useServices, useShowToast, useUnitSystem } from '../../store/AppContext';
import { useOpenProjectStore, useProjectActions } from '../../store/OpenProjectContext';
import {
  changeBoundary,
  getDefaultExposure,
  listSidesFollowingFloor,
  removesSurface,
  type BoundaryChange,
} from '../../templates/layoutEdits';
import { findPartSurface, type DrawnRoom } from '../../templates/layoutSurfaces';
import {
  findOverlappingSurfaces,
  replaceOverlappingSurfaces,
} from '../../templates/manualSurfaces';
import { formatCount } from '../../units/formatCount';
import { OverlapDialog } from './OverlapDialog';
import { listSurfaceChanges, type SurfaceChange } from './surfaceChanges';
import { describeOpeningLoss } from './surfaceText';

interface BoundaryChanger {
  requestChange: (change: BoundaryChange) => void;
  /** Render this in the component. */
  dialog: ReactNode;
}

/** States which walls `change` takes into or out of the ground. Undefined when there are none. */
function describeWallChange(room: DrawnRoom, change: BoundaryChange): string | undefined {
  if (change.part !== 'below') return undefined;
  const wallCount = listSidesFollowingFloor(room.layout, change.space).length;
  if (wallCount === 0) return undefined;
  const exposure = sideExposureLabels[getDefaultExposure({ below: change.space })];
  return `${formatCount(wallCount, 'wall')} changed to ${exposure}`;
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
  const unitSystem = useUnitSystem();
  const [removal, setRemoval] = useState<{ change: BoundaryChange; openings: Opening[] }>();
  const [overlap, setOverlap] = useState<{ change: BoundaryChange; changes: SurfaceChange[] }>();

  function applyChange(change: BoundaryChange, edit: typeof changeBoundary): void {
    const refusal = editProject((project) => edit(project, room.id, change, createId));
    const message = refusal ?? describeWallChange(room, change);
    if (message !== undefined) showToast({ message });
  }

  function previewReplacement(change: BoundaryChange, overlapping: Surface[]): SurfaceChange[] {
    const preview = replaceOverlappingSurfaces(store.getState().project, room.id, change, createId);
    const replacement = findPartSurface(findRecord(preview.rooms, room.id) ?? room, change.part);
    if (!replacement) return [];
    return listSurfaceChanges(overlapping, replacement, preview.envelopeTypes, unitSystem);
  }

  function requestChange(change: BoundaryChange): void {
    const surface = findPartSurface(room, change.part);
    const overlapping = findOverlappingSurfaces(store.getState().project, room, change.part);
    if (removesSurface(change) && surface && surface.openings.length > 0) {
      setRemoval({ change, openings: surface.openings });
    } else if (!removesSurface(change) && !surface && overlapping.length > 0) {
      setOverlap({ change, changes: previewReplacement(change, overlapping) });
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
  const overlapDialog = overlap && (
    <OverlapDialog
      changes={overlap.changes}
      onKeepBoth={() => applyChange(overlap.change, changeBoundary)}
      onReplace={() => applyChange(overlap.change, replaceOverlappingSurfaces)}
      onDismiss={() => setOverlap(undefined)}
    />
  );
  return { requestChange, dialog: removalDialog ?? overlapDialog };
}
