import type { FileStore } from '../services/FileStore';
import type { ChangeNotifier } from './changeNotifier';
import type { Connection } from './database/openConnection';
import type { PreferenceRepository } from './preferenceRepository';

/** What the repositories and the archive functions share. */
export interface StorageContext {
  connection: Connection;
  fileStore: FileStore;
  notifier: ChangeNotifier;
  preferences: PreferenceRepository;
}
