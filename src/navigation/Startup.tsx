import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';

import { LoadingState } from '../components/LoadingState';
import { StartupFailureScreen } from '../screens/recovery/StartupFailureScreen';
import { useServices } from '../store/AppContext';
import { startApp, type AppStores } from '../store/startApp';
import { fontAssets } from '../theme/fontAssets';
import { StartedApp } from './StartedApp';

/**
 * Loads the fonts and opens storage behind the splash screen, then shows the app or why it cannot
 * start. The loading state is in view only during a retry.
 */
export function Startup(): ReactElement {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [stores, setStores] = useState<AppStores>();
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    if (failure) return;
    startApp(services).then(setStores, (error: unknown) => {
      services.errorReporter.captureException(error);
      setFailure({ error });
    });
  }, [services, failure]);

  const canShowText = areFontsLoaded || fontError !== null;
  const hasFirstScreen = canShowText && (stores !== undefined || failure !== undefined);
  useEffect(() => {
    if (hasFirstScreen) services.hideSplashScreen();
  }, [services, hasFirstScreen]);

  if (canShowText && failure) {
    return <StartupFailureScreen error={failure.error} onRetry={() => setFailure(undefined)} />;
  }
  if (canShowText && stores) return <StartedApp stores={stores} />;
  return <LoadingState label="Starting Loadstead" />;
}
