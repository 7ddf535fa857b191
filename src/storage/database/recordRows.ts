import type { SqlDatabase, SqlRow } from '../../services/SqlDatabase';

/** How one kind of domain record maps to a table. */
export interface RecordTable {
  name: string;
  primaryKey: readonly string[];
  /** Fields that have a column of the same name. */
  columnFields: readonly string[];
  /** Lists that other tables store. Every remaining field goes into `otherFields`. */
  childFields: readonly string[];
}

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200;

/** NUL, a byte order mark or a lone surrogate, which drivers alter when they convert text. */
const ALTERED_TEXT_PATTERN = /[\0\ufeff\ud800-\udfff]/u;

export function encodeRow(table: RecordTable, record: object): SqlRow {
  const row: SqlRow = Object.fromEntries(table.columnFields.map((field) => [field, null]));
  const otherFields: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(record)) {
    if (value === undefined || table.childFields.includes(field)) continue;
    const hasColumn = table.columnFields.includes(field);
    if (hasColumn) row[field] = value;
    // JSON preserves text that a column would not, and `decodeRow` prefers it.
    if (!hasColumn || ALTERED_TEXT_PATTERN.test(value)) otherFields[field] = value;
  }
  row.otherFields = JSON.stringify(otherFields);
  return row;
}

/** Returns the fields of the record in `row`, not yet validated. Throws on malformed JSON. */
export function decodeRow(table: RecordTable, row: SqlRow): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const field of table.columnFields) {
    if (row[field] !== null) fields[field] = row[field];
  }
  return Object.assign(fields, JSON.parse(String(row.otherFields)));
}

/** Inserts or updates `rows`, which all have the same columns. An update triggers no cascade. */
export async function upsertRows(
  database: SqlDatabase,
  table: Pick<RecordTable, 'name' | 'primaryKey'>,
  rows: readonly SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns
    .filter((column) => !table.primaryKey.includes(column))
    .map((column) => `${column} = excluded.${column}`);

  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + MAX_ROWS_PER_STATEMENT);
    await database.run(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${table.primaryKey.join(', ')}) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
