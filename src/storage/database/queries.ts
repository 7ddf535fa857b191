import { normalizeSearchText, splitSearchWords } from '../../domain/searchText';
import type { SqlDatabase, SqlValue } from '../../services/SqlDatabase';

/** Keeps pasted text below SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 50;

export interface Page {
  limit: number;
  offset: number;
}

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the first column of each row. */
export async function queryTexts(
  database: SqlDatabase,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<string[]> {
  const rows = await database.query(sql, parameters);
  return rows.map((row) => String(Object.values(row)[0]));
}

/** Returns the first column of the first row, or 0 when there is no row. */
export async function queryNumber(
  database: SqlDatabase,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const [text] = await queryTexts(database, sql, parameters);
  return Number(text ?? 0);
}

/** Returns the value of a `searchText` column: the normalized words, then the text as typed. */
export function createSearchText(fields: readonly (string | undefined)[]): string {
  const text = fields.join(' ');
  return `${normalizeSearchText(text)} ${text.toLowerCase()}`;
}

/** Normalization drops symbols, so a token with `%` or `_`, or with no word, is matched as typed. */
function getSearchTerms(token: string): string[] {
  const words = splitSearchWords(token);
  return words.length === 0 || /[%_]/.test(token) ? [token.toLowerCase()] : words;
}

/** Requires each term of `search` in `searchText`. Unlike `LIKE`, `instr` has no wildcards. */
export function createSearchConditions(search = ''): SqlFragment[] {
  const terms = (search.match(/\S+/g) ?? [])
    .flatMap(getSearchTerms)
    .slice(0, MAX_SEARCH_TERM_COUNT);
  return terms.map((term) => ({ sql: 'instr(searchText, ?) > 0', parameters: [term] }));
}

export function createWhereClause(conditions: readonly SqlFragment[]): SqlFragment {
  return {
    sql: conditions.length > 0 ? `WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}` : '',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
