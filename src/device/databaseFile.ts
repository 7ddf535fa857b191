import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile, SqlRow } from '../services/SqlDatabase';

const DATABASE_NAME = 'loadstead.db';
/** expo-sqlite's default location on both platforms, relative to the document directory. */
const DATABASE_DIRECTORY = 'SQLite';

export const databaseFile: DatabaseFile = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      execute: (sql) => database.execAsync(sql),
      async run(sql, parameters) {
        await database.runAsync(sql, [...parameters]);
      },
      query: (sql, parameters = []) => database.getAllAsync<SqlRow>(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },

  async getUris() {
    return [DATABASE_NAME, `${DATABASE_NAME}-wal`]
      .map((name) => new File(Paths.document, DATABASE_DIRECTORY, name))
      .filter((file) => file.exists)
      .map((file) => file.uri);
  },
};
