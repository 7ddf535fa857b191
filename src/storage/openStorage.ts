import type { Services } from '../services/Services';
import { createArchiveService, type ArchiveService } from './archive/archiveService';
import { settlePendingImport } from './archive/pendingImport';
import { createChangeNotifier, type ChangeNotifier } from './changeNotifier';
import { migrations } from './database/migrations';
import { openConnection } from './database/openConnection';
import {
  createEquipmentRepository,
  type EquipmentRepository,
} from './equipment/equipmentRepository';
import { deleteUnreferencedImages } from './imageCleanup';
import { createPreferenceRepository, type PreferenceRepository } from './preferenceRepository';
import { createProjectRepository, type ProjectRepository } from './projects/projectRepository';
import type { StorageContext } from './storageContext';

export type StorageServices = Pick<Services, 'databaseFile' | 'keyValueStore' | 'fileStore'>;

export interface Storage {
  projects: ProjectRepository;
  equipment: EquipmentRepository;
  preferences: PreferenceRepository;
  archives: ArchiveService;
  subscribe: ChangeNotifier['subscribe'];
  /** Closes the database after every queued write. */
  close(): Promise<void>;
}

/**
 * Opens and migrates the database, and cleans up after a killed app. Rejects with
 * `NewerDatabaseError` or the driver's error, and never resets a database.
 */
export async function openStorage(services: StorageServices): Promise<Storage> {
  const connection = await openConnection(services.databaseFile, migrations);
  const notifier = createChangeNotifier();
  const preferences = createPreferenceRepository(services.keyValueStore, notifier);
  const { fileStore } = services;
  const context: StorageContext = { connection, fileStore, notifier, preferences };

  // A full disk must not lock the user out. `hasUnfinishedImport` reports what is left.
  await settlePendingImport(context).catch(() => undefined);
  // No editor is open yet, so no image is waiting for its record to be saved.
  await deleteUnreferencedImages(context);

  return {
    projects: createProjectRepository(context),
    equipment: createEquipmentRepository(context),
    preferences,
    archives: createArchiveService(context),
    subscribe: notifier.subscribe,
    close: connection.close,
  };
}
