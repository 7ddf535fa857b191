import { get, set } from 'idb-keyval';

import type { DatabaseFile, SqlDatabase } from '../../src/services/SqlDatabase';
import { openSqlJsDatabase } from '../sqlJsDatabase';
import type { BrowserFiles } from './browserFiles';
import { hasPreviewFlag, throwIfFailing } from './previewFlags';

const DATABASE_NAME = 'loadstead.db';
const FUTURE_SCHEMA_VERSION = 9999;
const SLOW_READ_DELAY_MS = 2000;

/** Is not persisted, so the stored database is intact once the flag is removed. */
async function openNewerDatabase(): Promise<SqlDatabase> {
  const database = await openSqlJsDatabase();
  await database.execute(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`);
  return database;
}

/** SQLite in memory, copied to IndexedDB by every commit. */
export function createBrowserDatabaseFile(files: BrowserFiles): DatabaseFile {
  return {
    async open() {
      throwIfFailing('open');
      if (hasPreviewFlag('fail=newer')) return openNewerDatabase();
      const database = await openSqlJsDatabase({
        bytes: await get<Uint8Array>(DATABASE_NAME),
        onCommit: (bytes) => set(DATABASE_NAME, bytes),
      });
      return {
        ...database,
        async query(sql, parameters) {
          if (hasPreviewFlag('slow=read')) {
            await new Promise((resolve) => setTimeout(resolve, SLOW_READ_DELAY_MS));
          }
          throwIfFailing('read');
          return database.query(sql, parameters);
        },
        async run(sql, parameters) {
          throwIfFailing('write');
          await database.run(sql, parameters);
        },
      };
    },

    async getUris() {
      const bytes = await get<Uint8Array<ArrayBuffer>>(DATABASE_NAME);
      return bytes ? [files.putTemporaryFile(DATABASE_NAME, new Blob([bytes]))] : [];
    },
  };
}
