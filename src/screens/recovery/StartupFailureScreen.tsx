import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { FailureState } from '../../components/FailureState';
import { createExportFileName } from '../../reports/exportFileName';
import type { OutgoingFile } from '../../services/Sharer';
import { exportDatabaseFiles } from '../../storage/archive/databaseArchive';
import { NewerDatabaseError } from '../../storage/storageErrors';
import { useServices } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { DeliveryButtons } from '../backup/DeliveryButtons';
import { deleteExpiredExports, mimeTypes } from '../export/exportFiles';

const newerDatabaseText = {
  title: 'Update Loadstead to open your work',
  message:
    'It was saved by a newer version of the app. Nothing was changed or erased. Install the update without deleting the app.',
};

const cannotOpenText = {
  title: 'Your work could not be opened',
  message:
    'Nothing was erased. Free some space or restart the device, then retry. Deleting the app would delete your work.',
};

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Renders without the stores, the portal host and navigation. It never resets the database. */
export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactElement {
  const services = useServices();
  const text = error instanceof NewerDatabaseError ? newerDatabaseText : cannotOpenText;

  async function createDatabaseZip(): Promise<OutgoingFile> {
    await deleteExpiredExports(services);
    const fileName = createExportFileName('', 'Loadstead database', 'zip', new Date());
    return { uri: await exportDatabaseFiles(services, fileName), mimeType: mimeTypes.zip };
  }

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.page}>
      <FailureState {...text} onRetry={onRetry}>
        <Card style={styles.card}>
          <Column gap="xs">
            <AppText variant="rowTitle">Keep a copy of the database</AppText>
            <AppText variant="secondary">
              It holds your projects and equipment, without photos, for whoever helps you recover
              them.
            </AppText>
          </Column>
          <DeliveryButtons title="Loadstead database" getFile={createDatabaseZip} isSecondary />
        </Card>
      </FailureState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  card: { width: 400, maxWidth: '100%', marginTop: spacing.sm },
});
