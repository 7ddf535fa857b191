import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { FailureState } from '../../components/FailureState';
import { useStackNavigation } from '../../components/useStackNavigation';
import { ArchiveError } from '../../storage/archive/archiveError';
import { useAppStores, useShowToast } from '../../store/AppContext';
import { describeArchiveFailure } from './archiveText';
import type { ImportChoices } from './ImportReview';
import { ImportSummary } from './ImportSummary';
import { ProgressState } from './ProgressState';
import { useArchiveTask } from './useArchiveTask';
import { useFinishImport } from './useFinishImport';

const titlesByKind = {
  backup: { running: 'Restoring', failed: 'The restore did not finish', done: 'Backup restored' },
  project: { running: 'Importing', failed: 'The import did not finish', done: 'Import complete' },
};

interface ImportRunProps {
  uri: string;
  isBackup: boolean;
  choices: ImportChoices;
}

/** Imports on mount, blocks navigation meanwhile, and then shows the outcome. */
export function ImportRun({ uri, isBackup, choices }: ImportRunProps): ReactElement {
  const { storage, saveQueue, preferencesStore } = useAppStores();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const finishImport = useFinishImport();
  const task = useArchiveTask(async (onProgress) => {
    // A queued write would later be applied on top of the record that the import replaces.
    if (!(await saveQueue.getState().flush())) {
      throw new ArchiveError('unsavedEdits', 'saveQueue holds a failed write');
    }
    // An unfinished import may have stored the preferences too.
    return storage.archives
      .importFile(uri, { ...choices, onProgress })
      .finally(preferencesStore.getState().load);
  });

  usePreventRemove(task.status === 'running', () => {
    showToast({ message: 'Wait for the import to finish.' });
  });

  function retryImport(error: unknown): void {
    const hasCommitted = error instanceof ArchiveError && error.code === 'importUnfinished';
    if (!hasCommitted) return task.retry();
    navigation.goBack();
    finishImport();
  }

  const title = titlesByKind[isBackup ? 'backup' : 'project'][task.status];
  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.page}>
      {task.status === 'running' && (
        <ProgressState
          title={title}
          message="Keep Loadstead open until this finishes."
          fraction={task.fraction}
        />
      )}
      {task.status === 'failed' && (
        <FailureState
          title={title}
          message={describeArchiveFailure(task.error)}
          onRetry={() => retryImport(task.error)}
        >
          <Button label="Close" onPress={navigation.goBack} />
        </FailureState>
      )}
      {task.status === 'done' && (
        <ImportSummary
          title={title}
          result={task.value}
          arePreferencesRestored={choices.shouldRestorePreferences}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
