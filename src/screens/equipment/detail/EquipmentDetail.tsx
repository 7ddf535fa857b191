import { useCallback, useEffect, useEffectEvent, type ReactElement } from 'react';

import { Column } from '../../../components/Column';
import { FailureState } from '../../../components/FailureState';
import { LoadingState } from '../../../components/LoadingState';
import type { Storage } from '../../../storage/openStorage';
import { UnreadableRecordError } from '../../../storage/storageErrors';
import { useStorageQuery } from '../../../store/useStorageQuery';
import { DamagedRecordState } from './DamagedRecordState';
import { EquipmentRecord } from './EquipmentRecord';

interface EquipmentDetailProps {
  equipmentId: string;
  /** For the pane beside the list, rather than a screen of its own. */
  isPane?: boolean;
  /** The unit is no longer stored. */
  onGone: () => void;
}

/** Loads a unit, and keeps it current. */
export function EquipmentDetail({
  equipmentId,
  isPane = false,
  onGone,
}: EquipmentDetailProps): ReactElement {
  const query = useStorageQuery(
    'equipment',
    useCallback(
      async ({ equipment }: Storage) => {
        const unit = await equipment.load(equipmentId);
        const project = await equipment.loadLinkedProject(unit?.projectId);
        return unit && { unit, projectName: project?.name };
      },
      [equipmentId],
    ),
  );

  const isGone = query.status === 'loaded' && !query.data;
  const notifyGone = useEffectEvent(onGone);
  useEffect(() => {
    if (isGone) notifyGone();
  }, [isGone]);

  function renderContent(): ReactElement {
    if (query.data) return <EquipmentRecord {...query.data} isPane={isPane} />;
    if (query.status !== 'failed') return <LoadingState label="Loading the unit" />;
    if (!(query.error instanceof UnreadableRecordError)) {
      return <FailureState title="This unit could not be loaded" onRetry={query.retry} />;
    }
    return <DamagedRecordState equipmentId={equipmentId} />;
  }

  return <Column fills>{renderContent()}</Column>;
}
