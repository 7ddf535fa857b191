import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Portal } from 'react-native-paper';

import { KeypadHost } from '../components/keypad/KeypadHost';
import { SaveFailureBanner } from '../components/SaveFailureBanner';
import { ToastHost } from '../components/ToastHost';
import { UnfinishedImportDialog } from '../screens/backup/UnfinishedImportDialog';
import { deleteExpiredExports } from '../screens/export/exportFiles';
import { RenderErrorBoundary } from '../screens/recovery/RenderErrorBoundary';
import { AppStoresContext, useServices } from '../store/AppContext';
import type { AppStores } from '../store/startApp';
import { RootNavigator } from './RootNavigator';

export function StartedApp({ stores }: { stores: AppStores }): ReactElement {
  const services = useServices();

  // Exports hold client data, which must expire even if the user never exports again.
  useEffect(() => {
    void deleteExpiredExports(services);
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      void stores.saveQueue.getState().flush();
    });
    return () => subscription.remove();
  }, [stores]);

  return (
    <AppStoresContext value={stores}>
      {/* Inside the stores, so that unsaved edits outlive a rendering error. */}
      <RenderErrorBoundary>
        <KeypadHost>
          <Portal.Host>
            <RootNavigator />
            <UnfinishedImportDialog />
          </Portal.Host>
          <SaveFailureBanner />
          <ToastHost />
        </KeypadHost>
      </RenderErrorBoundary>
    </AppStoresContext>
  );
}
