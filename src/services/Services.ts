import type { ErrorReporter } from './ErrorReporter';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { DatabaseFile } from './SqlDatabase';

/** Everything that the app needs from its device. The entry point hands it to `App`. */
export interface Services {
  appVersion: string;
  createId: () => string;
  databaseFile: DatabaseFile;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
}
