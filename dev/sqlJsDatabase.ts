import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlRow, SqlValue } from '../src/services/SqlDatabase';

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the database file. An open transaction is rolled back. */
  exportBytes(): Uint8Array;
}

export interface SqlJsOptions {
  /** The database file to start from. Absent for a new database. */
  bytes?: Uint8Array;
  /** Receives the database file after each `COMMIT`, which resolves when this has. */
  onCommit?: (bytes: Uint8Array) => Promise<void>;
}

/** Opens SQLite, compiled to WebAssembly, over an in-memory copy of `bytes`. */
export async function openSqlJsDatabase({
  bytes,
  onCommit,
}: SqlJsOptions = {}): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes && new Uint8Array(bytes));

  function selectRows(sql: string, parameters: readonly SqlValue[] = []): SqlRow[] {
    const statement = database.prepare(sql, [...parameters]);
    try {
      const rows: SqlRow[] = [];
      // The schema has no BLOB column, so every value is a `SqlValue`.
      while (statement.step()) rows.push(statement.getAsObject() as SqlRow);
      return rows;
    } finally {
      statement.free();
    }
  }

  function exportBytes(): Uint8Array {
    // `export` reopens the connection, which resets the foreign-key pragma.
    const [pragma] = selectRows('PRAGMA foreign_keys');
    const exportedBytes = database.export();
    database.run(`PRAGMA foreign_keys = ${pragma?.foreign_keys}`);
    return exportedBytes;
  }

  return {
    exportBytes,
    async execute(sql) {
      database.run(sql);
      if (sql === 'COMMIT') await onCommit?.(exportBytes());
    },
    async run(sql, parameters) {
      database.run(sql, [...parameters]);
    },
    query: async (sql, parameters) => selectRows(sql, parameters),
    close: async () => database.close(),
  };
}
