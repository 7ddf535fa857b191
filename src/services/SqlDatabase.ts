export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. `src/storage` sets its pragmas and serializes its transactions. */
export interface SqlDatabase {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  query(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlDatabase>;
  /** The URIs of the database file and of its write-ahead log, where they exist. */
  getUris(): Promise<string[]>;
}
