import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { SurfaceChange } from './surfaceChanges';

interface OverlapDialogProps {
  /** What replacing would change. */
  changes: readonly SurfaceChange[];
  onKeepBoth: () => void;
  onReplace: () => void;
  onDismiss: () => void;
}

export function OverlapDialog({
  changes,
  onKeepBoth,
  onReplace,
  onDismiss,
}: OverlapDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Replace the surface there?"
      message={`Keeping both counts both. Replacing keeps its openings${changes.length > 0 ? ', but changes this:' : '.'}`}
      actions={[
        { label: 'Keep both', onPress: onKeepBoth },
        { label: 'Replace it', onPress: onReplace },
      ]}
      onDismiss={onDismiss}
    >
      {changes.length > 0 && (
        <Card variant="inset">
          <Column gap="sm">
            {changes.map(({ label, before, after }) => (
              <Column key={label} accessible aria-label={`${label}: from ${before} to ${after}`}>
                <AppText variant="secondary">{label}</AppText>
                <AppText variant="rowTitle">{`${before} → ${after}`}</AppText>
              </Column>
            ))}
          </Column>
        </Card>
      )}
    </ConfirmDialog>
  );
}
