import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

export const numberCell = z.string().min(1).transform(Number).pipe(z.number());

/** A cell that holds one of the keys of `table`. */
export function createKeyCell<Key extends string>(table: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(table) as Key[]);
}

/**
 * Reads a CSV file with a header row, skipping lines that start with `#`. An empty cell is absent
 * from the row that is validated.
 */
export function readCsvTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    comments: '#',
    skipEmptyLines: true,
    transform: (cell) => (cell === '' ? undefined : cell),
  });
  const [error] = errors;
  if (error) throw new Error(`${filePath}, row ${error.row}: ${error.message}`);
  return z.array(rowSchema).parse(data);
}

export function readSourceTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  return readCsvTable(path.join(__dirname, 'sources', fileName), rowSchema);
}
