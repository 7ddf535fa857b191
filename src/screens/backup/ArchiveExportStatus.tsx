import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../units/formatCount';
import { describeArchiveFailure, formatRecordNames } from './archiveText';
import { ContentsPanel } from './ContentsPanel';
import { ProgressMeter } from './ProgressMeter';
import type { ExportedArchive } from './useArchiveExport';
import type { ArchiveTaskStatus } from './useArchiveTask';

/** The progress of an export, then its failure, or what the file holds and lacks. */
export function ArchiveExportStatus({
  task,
}: {
  task: ArchiveTaskStatus<ExportedArchive>;
}): ReactElement {
  if (task.status === 'running') {
    return <ProgressMeter label="Preparing the file" fraction={task.fraction} />;
  }
  if (task.status === 'failed') {
    return (
      <Column gap="lg">
        <Notice tone="danger" message={describeArchiveFailure(task.error)} />
        <Button label="Retry" icon="refresh" variant="primary" onPress={task.retry} />
      </Column>
    );
  }
  const { fileName, projectCount, equipmentCount, photoCount } = task.value;
  const { hasUnsavedEdits, omittedRecords, missingImageCount } = task.value;
  return (
    <Column gap="md">
      <ContentsPanel caption={fileName} {...{ projectCount, equipmentCount, photoCount }} />
      {hasUnsavedEdits && (
        <Notice
          tone="warning"
          title="Your last change is not in this file"
          message="It could not be saved on this device. Free some space, then make a new file."
        />
      )}
      {omittedRecords.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(omittedRecords.length, 'item')} left out`}
          message={`Could not be read on this device: ${formatRecordNames(omittedRecords)}.`}
        />
      )}
      {missingImageCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(missingImageCount, 'photo')} left out`}
          message="No longer found on this device."
        />
      )}
    </Column>
  );
}
