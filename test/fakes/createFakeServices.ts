import type { ErrorReporter } from '../../src/services/ErrorReporter';
import type { Haptics } from '../../src/services/Haptics';
import type { Services } from '../../src/services/Services';
import { createMemoryDatabaseFile, type MemoryDatabaseFile } from './databaseFile';
import {
  createFakeFileSaver,
  createFakeMailer,
  createFakePrinter,
  createFakeSharer,
  type FakeFileSaver,
  type FakeMailer,
  type FakePrinter,
  type FakeSharer,
} from './exportServices';
import { createMemoryFileStore, type MemoryFileStore } from './fileStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './keyValueStore';
import {
  createFakeBarcodeScanner,
  createFakeDatePicker,
  type FakeBarcodeScanner,
  type FakeDatePicker,
} from './nativeViews';
import { createFakePermissions, type FakePermissions } from './permissions';
import {
  createFakeDocumentPicker,
  createFakeImagePicker,
  type FakeDocumentPicker,
  type FakeImagePicker,
} from './pickers';

export interface FakeServices extends Services {
  barcodeScanner: FakeBarcodeScanner;
  databaseFile: MemoryDatabaseFile;
  datePicker: FakeDatePicker;
  documentPicker: FakeDocumentPicker;
  errorReporter: ErrorReporter & { errors: unknown[]; screens: string[] };
  fileSaver: FakeFileSaver;
  fileStore: MemoryFileStore;
  haptics: Haptics & { impactCount: number };
  imagePicker: FakeImagePicker;
  keyValueStore: MemoryKeyValueStore;
  mailer: FakeMailer;
  permissions: FakePermissions;
  printer: FakePrinter;
  sharer: FakeSharer;
}

/** Returns a generator of valid UUIDs that count from 1. */
function createIdGenerator(): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

function createFakeErrorReporter(): FakeServices['errorReporter'] {
  const errors: unknown[] = [];
  const screens: string[] = [];
  return {
    errors,
    screens,
    captureException: (error) => void errors.push(error),
    recordScreen: (routeName) => void screens.push(routeName),
  };
}

function createFakeHaptics(): FakeServices['haptics'] {
  const haptics = {
    impactCount: 0,
    playImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

/** A fresh install, in memory. Rendering the app again with the same services is a relaunch. */
export function createFakeServices(): FakeServices {
  const databaseFile = createMemoryDatabaseFile();
  const fileStore = createMemoryFileStore();
  const permissions = createFakePermissions();
  return {
    appVersion: '1.0.0',
    barcodeScanner: createFakeBarcodeScanner(permissions),
    createId: createIdGenerator(),
    databaseFile: {
      ...databaseFile,
      // The sharer reads from `fileStore`, so the database needs a copy there.
      getUris: async () => [
        fileStore.addExternalFile('loadstead.db', databaseFile.getBytes() ?? ''),
      ],
    },
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(fileStore),
    errorReporter: createFakeErrorReporter(),
    fileSaver: createFakeFileSaver(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    hideSplashScreen: () => undefined,
    imagePicker: createFakeImagePicker(fileStore, permissions),
    keyValueStore: createMemoryKeyValueStore(),
    mailer: createFakeMailer(fileStore),
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
    permissions,
    printer: createFakePrinter(fileStore),
    regionCode: 'US',
    sharer: createFakeSharer(fileStore),
  };
}
