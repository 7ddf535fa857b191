import type { SqlDatabase } from '../../services/SqlDatabase';
import { queryTexts } from '../database/queries';
import type { StorageContext } from '../storageContext';
import { archivedPreferencesSchema, type ArchivedPreferences } from './archiveFormat';

/** Call inside the import's transaction, so that the staged files count only if it commits. */
export function recordPendingImport(
  database: SqlDatabase,
  preferences: ArchivedPreferences,
): Promise<void> {
  return database.run('INSERT INTO pendingImport (preferences) VALUES (?)', [
    JSON.stringify(preferences),
  ]);
}

async function applyPreferences(context: StorageContext, preferencesJson: string): Promise<void> {
  const { settings, company } = archivedPreferencesSchema.parse(JSON.parse(preferencesJson));
  if (settings) await context.preferences.saveSettings(settings);
  if (company) await context.preferences.saveCompany(company);
  // Were a move to fail now, the retry must not overwrite preferences edited in the meantime.
  await context.connection.transact((database) =>
    database.execute(`UPDATE pendingImport SET preferences = '{}'`),
  );
}

/**
 * Applies the preferences and staged files of a committed import, or deletes the staged files of
 * one that did not commit. Each step can be repeated, so it resumes after any interruption.
 */
export async function settlePendingImport(context: StorageContext): Promise<void> {
  const { connection, fileStore } = context;
  const [preferencesJson] = await connection.read((database) =>
    queryTexts(database, 'SELECT preferences FROM pendingImport'),
  );
  const stagedNames = await fileStore.listNames('staging');
  if (preferencesJson === undefined) {
    for (const name of stagedNames) await fileStore.deleteFile('staging', name);
    return;
  }
  await applyPreferences(context, preferencesJson);
  for (const name of stagedNames) {
    await fileStore.moveFile(fileStore.getUri('staging', name), 'images', name);
  }
  await connection.transact((database) => database.execute('DELETE FROM pendingImport'));
}

export async function hasPendingImport({ connection }: StorageContext): Promise<boolean> {
  const rows = await connection.read((database) => database.query('SELECT 1 FROM pendingImport'));
  return rows.length > 0;
}
