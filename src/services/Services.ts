import type { BarcodeScanner } from './BarcodeScanner';
import type { DatePicker } from './DatePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { ErrorReporter } from './ErrorReporter';
import type { FileSaver } from './FileSaver';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImagePicker } from './ImagePicker';
import type { KeyValueStore } from './KeyValueStore';
import type { Mailer } from './Mailer';
import type { Printer } from './Printer';
import type { Sharer } from './Sharer';
import type { DatabaseFile } from './SqlDatabase';

/** Everything that the app needs from its device. The entry point hands it to `App`. */
export interface Services {
  appVersion: string;
  barcodeScanner: BarcodeScanner;
  createId: () => string;
  databaseFile: DatabaseFile;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  errorReporter: ErrorReporter;
  fileSaver: FileSaver;
  fileStore: FileStore;
  haptics: Haptics;
  /** Reveals the app. The splash screen covers it from launch until the first call. */
  hideSplashScreen: () => void;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  mailer: Mailer;
  /** Opens this app's page in the system settings, where permissions are changed. */
  openSystemSettings: () => Promise<void>;
  printer: Printer;
  /** The device's region as an ISO 3166-1 alpha-2 code, or null when it has none. */
  regionCode: string | null;
  sharer: Sharer;
}
