import { openSqlJsDatabase, type SqlJsDatabase } from '../../dev/sqlJsDatabase';
import type { DatabaseFile } from '../../src/services/SqlDatabase';
import { createFaultInjector, type FaultInjector } from './faultInjector';

export interface MemoryDatabaseFile extends DatabaseFile {
  /** Operations are `open` and the text of each statement. */
  faults: FaultInjector;
  /** Returns the committed contents, or undefined before the first `open`. */
  getBytes(): Uint8Array | undefined;
  /** Runs `sql` on the stored data and bypasses `faults`, for example to corrupt a row. */
  executeSql(sql: string): Promise<void>;
}

/**
 * Real SQLite whose committed contents survive `close`. Opening it again without closing is a
 * relaunch after a kill: the earlier connection no longer affects the contents.
 */
export function createMemoryDatabaseFile({
  bytes,
  faults = createFaultInjector(),
}: { bytes?: Uint8Array; faults?: FaultInjector } = {}): MemoryDatabaseFile {
  let closedBytes = bytes;
  let current: SqlJsDatabase | undefined;

  const getBytes = (): Uint8Array | undefined => current?.exportBytes() ?? closedBytes;

  return {
    faults,
    getBytes,
    getUris: async () => ['memory:///database/loadstead.db'],
    async executeSql(sql) {
      current ??= await openSqlJsDatabase({ bytes: closedBytes });
      await current.execute(sql);
    },
    async open() {
      faults.checkOperation('open');
      // A kill discards an open transaction. ROLLBACK fails when there is none.
      await current?.execute('ROLLBACK').catch(() => undefined);
      const database = await openSqlJsDatabase({ bytes: getBytes() });
      current = database;
      return {
        async execute(sql) {
          faults.checkOperation(sql);
          await database.execute(sql);
        },
        async run(sql, parameters) {
          faults.checkOperation(sql);
          await database.run(sql, parameters);
        },
        async query(sql, parameters) {
          faults.checkOperation(sql);
          return database.query(sql, parameters);
        },
        async close() {
          if (current === database) {
            closedBytes = database.exportBytes();
            current = undefined;
          }
          await database.close();
        },
      };
    },
  };
}
