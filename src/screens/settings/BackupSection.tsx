import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Storage } from '../../storage/openStorage';
import { useStorageQuery, type StorageQuery } from '../../store/useStorageQuery';
import { formatTimestamp } from '../backup/archiveText';
import { BackupSheet } from '../backup/BackupSheet';
import { UNFINISHED_IMPORT_TEXT, useFinishImport } from '../backup/useFinishImport';
import { useOpenFile } from '../backup/useOpenFile';

function loadLastBackupAt({ preferences }: Storage): Promise<string | undefined> {
  return preferences.loadLastBackupAt();
}

function hasUnfinishedImport({ archives }: Storage): Promise<boolean> {
  return archives.hasUnfinishedImport();
}

function describeLastBackup({ status, data }: StorageQuery<string | undefined>): string {
  if (status !== 'loaded') return 'Save all your work to one file';
  return data ? `Last backup ${formatTimestamp(data)}` : 'Never backed up';
}

export function BackupSection(): ReactElement {
  const lastBackup = useStorageQuery('preferences', loadLastBackupAt);
  const unfinishedImport = useStorageQuery('equipment', hasUnfinishedImport);
  const openFile = useOpenFile();
  const finishImport = useFinishImport();
  const [isBackingUp, setIsBackingUp] = useState(false);
  return (
    <Section title="Your data">
      {unfinishedImport.data && (
        <Notice tone="warning" {...UNFINISHED_IMPORT_TEXT}>
          <Chip label="Finish import" icon="refresh" onPress={finishImport} />
        </Notice>
      )}
      <RowGroup>
        <ListRow
          icon="archive-arrow-up"
          title="Back up"
          subtitle={describeLastBackup(lastBackup)}
          onPress={() => setIsBackingUp(true)}
        />
        <ListRow
          icon="backup-restore"
          title="Restore"
          subtitle="From a backup or project file"
          onPress={openFile}
        />
      </RowGroup>
      {isBackingUp && <BackupSheet onDismiss={() => setIsBackingUp(false)} />}
    </Section>
  );
}
