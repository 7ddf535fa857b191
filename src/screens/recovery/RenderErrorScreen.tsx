import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { ToastHost } from '../../components/ToastHost';
import { BackupSheet } from '../backup/BackupSheet';

/** Offers a backup as well, because an error that recurs at each restart hides Settings. */
export function RenderErrorScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const [isBackingUp, setIsBackingUp] = useState(false);
  return (
    <>
      <Portal.Host>
        <SafeAreaView edges={['top', 'bottom']} style={styles.page}>
          <EmptyState
            drawing="warning"
            title="Something went wrong"
            message="This screen could not be shown. Your saved work is safe on this device."
          >
            <Button
              label="Restart Loadstead"
              icon="refresh"
              variant="primary"
              onPress={onRestart}
            />
            <Button label="Back up" icon="archive-arrow-up" onPress={() => setIsBackingUp(true)} />
          </EmptyState>
        </SafeAreaView>
        {isBackingUp && <BackupSheet onDismiss={() => setIsBackingUp(false)} />}
      </Portal.Host>
      <SaveFailureBanner />
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
