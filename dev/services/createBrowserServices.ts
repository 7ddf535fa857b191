import appConfig from '../../app.json';
import type { PermissionStatus } from '../../src/services/PermissionStatus';
import type { Services } from '../../src/services/Services';
import { createBrowserDatabaseFile } from './browserDatabaseFile';
import { BrowserDateDialog } from './BrowserDateDialog';
import { createBrowserExportServices } from './browserExport';
import { loadBrowserFiles } from './browserFiles';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserDocumentPicker, createBrowserImagePicker } from './browserPickers';
import { BrowserScannerView } from './BrowserScannerView';
import { hasPreviewFlag, throwIfFailing } from './previewFlags';

async function getCameraPermission(): Promise<PermissionStatus> {
  return hasPreviewFlag('camera=denied') ? 'denied' : 'granted';
}

/** The preview's stand-ins for a device. `previewFlags.ts` lists the URL flags that they obey. */
export async function createBrowserServices(): Promise<Services> {
  const files = await loadBrowserFiles();
  return {
    ...createBrowserExportServices(files),
    appVersion: appConfig.expo.version,
    barcodeScanner: {
      requestPermission: getCameraPermission,
      ScannerView: BrowserScannerView,
    },
    createId: () => crypto.randomUUID(),
    databaseFile: createBrowserDatabaseFile(files),
    datePicker: { DateDialog: BrowserDateDialog },
    documentPicker: createBrowserDocumentPicker(files),
    errorReporter: {
      // `console.error` would cover the app's own failure state with Expo's error overlay.
      captureException: (error) => console.info('Reported error:', error),
      recordScreen: (routeName) => console.debug('Screen:', routeName),
    },
    fileStore: createBrowserFileStore(files),
    haptics: { playImpact: () => console.debug('Haptic impact') },
    // A browser has no splash screen.
    hideSplashScreen: () => undefined,
    imagePicker: createBrowserImagePicker(files),
    keyValueStore: {
      getItem: async (key) => localStorage.getItem(key),
      async setItem(key, value) {
        throwIfFailing('write');
        throwIfFailing('settings');
        localStorage.setItem(key, value);
      },
    },
    openSystemSettings: async () => window.alert('On a device, this opens the system settings.'),
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  };
}
