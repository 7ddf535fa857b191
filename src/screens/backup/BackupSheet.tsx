import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAppStores, useShowToast } from '../../store/AppContext';
import { useTaskRunner } from '../../store/useTaskRunner';
import { ArchiveExportStatus } from './ArchiveExportStatus';
import { DeliveryButtons } from './DeliveryButtons';
import { useArchiveExport, type ExportedArchive } from './useArchiveExport';

export function BackupSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { storage } = useAppStores();
  const showToast = useShowToast();
  const runTask = useTaskRunner();
  const task = useArchiveExport();
  // The share sheet resolves alike when it is cancelled, so only the user knows the outcome.
  const [isConfirmingShare, setIsConfirmingShare] = useState(false);

  function recordBackup({ createdAt }: ExportedArchive): void {
    onDismiss();
    runTask('The backup is done, but its date could not be saved.', async () => {
      await storage.preferences.saveLastBackupAt(createdAt);
      showToast({ message: 'Backup complete' });
    });
  }

  function renderActions(backup: ExportedArchive): ReactElement {
    if (isConfirmingShare) {
      return (
        <Grid minItemWidth={150}>
          <Button label="Not yet" onPress={() => setIsConfirmingShare(false)} />
          <Button label="Yes, it’s sent" variant="primary" onPress={() => recordBackup(backup)} />
        </Grid>
      );
    }
    return (
      <DeliveryButtons
        title="Loadstead backup"
        getFile={() => backup.file}
        onDelivered={(destination) =>
          destination === 'share' ? setIsConfirmingShare(true) : recordBackup(backup)
        }
      />
    );
  }

  return (
    <Sheet
      title="Back up"
      subtitle="All your work and settings in one file"
      onDismiss={onDismiss}
      footer={task.status === 'done' && renderActions(task.value)}
    >
      {isConfirmingShare ? (
        <Notice
          tone="info"
          title="Did you send the backup?"
          message="Loadstead can’t see what the other app did, so it asks before it records the date."
        />
      ) : (
        <>
          <ArchiveExportStatus task={task} />
          <AppText variant="secondary">
            Keep the file somewhere other than this device, such as a cloud drive or the office
            computer.
          </AppText>
        </>
      )}
    </Sheet>
  );
}
