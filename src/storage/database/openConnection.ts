import type { DatabaseFile, SqlDatabase } from '../../services/SqlDatabase';
import { NewerDatabaseError } from '../storageErrors';
import { createTaskQueue } from '../taskQueue';
import { queryNumber } from './queries';

type DatabaseTask<T> = (database: SqlDatabase) => Promise<T>;

/** Reads and transactions share one queue, so a task must not wait for another task. */
export interface Connection {
  read<T>(task: DatabaseTask<T>): Promise<T>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  transact<T>(task: DatabaseTask<T>): Promise<T>;
  /** Closes after every queued task has finished. */
  close(): Promise<void>;
}

async function runTransaction<T>(database: SqlDatabase, task: DatabaseTask<T>): Promise<T> {
  try {
    await database.execute('BEGIN IMMEDIATE');
    const result = await task(database);
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK then fails.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepareDatabase(
  database: SqlDatabase,
  migrations: readonly string[],
): Promise<void> {
  const storedVersion = await queryNumber(database, 'PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  await database.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(database, async () => {
      await database.execute(migration);
      await database.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens the one connection and applies the `migrations` that the database lacks. */
export async function openConnection(
  databaseFile: DatabaseFile,
  migrations: readonly string[],
): Promise<Connection> {
  const database = await databaseFile.open();
  try {
    await prepareDatabase(database, migrations);
  } catch (error) {
    // The cause of the failure matters more than a second error from closing.
    await database.close().catch(() => undefined);
    throw error;
  }
  const enqueueTask = createTaskQueue();
  return {
    read: (task) => enqueueTask(() => task(database)),
    transact: (task) => enqueueTask(() => runTransaction(database, task)),
    close: () => enqueueTask(() => database.close()),
  };
}
