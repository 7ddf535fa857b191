import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlRow, SqlValue } from '../src/services/SqlDatabase';

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the database file. Throws inside a write transaction. */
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

  return {
    exportBytes: () => database.export(),
    async execute(sql) {
      database.run(sql);
      if (sql === 'COMMIT') await onCommit?.(database.export());
    },
    async run(sql, parameters) {
      database.run(sql, [...parameters]);
    },
    query: async (sql, parameters) => selectRows(sql, parameters),
    close: async () => database.close(),
  };
}
