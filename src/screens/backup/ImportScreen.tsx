import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAppStores, useServices } from '../../store/AppContext';
import { describeArchiveFailure } from './archiveText';
import { ImportReview, type ImportChoices } from './ImportReview';
import { ImportRun } from './ImportRun';
import { ProgressState } from './ProgressState';
import { useArchiveTask } from './useArchiveTask';
import { useOpenFile } from './useOpenFile';

type ImportScreenProps = StaticScreenProps<{ uri: string; fileName: string }>;

/** Opens a project file or restores a backup. It covers the tabs, so no project is open. */
export function ImportScreen({ route }: ImportScreenProps): ReactElement {
  const { uri, fileName } = route.params;
  const { storage, saveQueue } = useAppStores();
  const { documentPicker, errorReporter } = useServices();
  const navigation = useStackNavigation();
  const openFile = useOpenFile();
  const [choices, setChoices] = useState<ImportChoices>();
  const inspection = useArchiveTask(async (onProgress) => {
    // The comparison must see the latest edits. `ImportRun` refuses to start while one is unsaved.
    await saveQueue.getState().flush();
    return storage.archives.inspectFile(uri, onProgress);
  });

  // The copy is as large as the backup, and holds its client data.
  useEffect(
    () => () => void documentPicker.deleteCopy(uri).catch(errorReporter.captureException),
    [documentPicker, errorReporter, uri],
  );

  const isBackup = inspection.status === 'done' && inspection.value.kind === 'backup';
  if (choices) return <ImportRun uri={uri} isBackup={isBackup} choices={choices} />;
  return (
    <Column fills>
      <ScreenHeader
        title={isBackup ? 'Restore backup' : 'Open file'}
        subtitle={fileName}
        onBack={navigation.goBack}
      />
      {inspection.status === 'running' && (
        <ProgressState
          title="Checking the file"
          message="Nothing on this device changes until you confirm."
          fraction={inspection.fraction}
        />
      )}
      {inspection.status === 'failed' && (
        <EmptyState
          drawing="warning"
          title="Can’t open this file"
          message={describeArchiveFailure(inspection.error)}
        >
          <Button label="Choose another file" variant="primary" onPress={openFile} />
        </EmptyState>
      )}
      {inspection.status === 'done' && (
        <ImportReview preview={inspection.value} onConfirm={setChoices} />
      )}
    </Column>
  );
}
