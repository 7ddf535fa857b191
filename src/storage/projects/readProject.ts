import type { Project } from '../../domain/project';
import type { SqlDatabase, SqlRow } from '../../services/SqlDatabase';
import { decodeRow, type RecordTable } from '../database/recordRows';
import { parseProject } from '../recordParsers';
import { decodeStoredRecord } from '../storageErrors';
import {
  envelopeTypeTable,
  glazingTypeTable,
  openingTable,
  projectTable,
  roomTable,
  surfaceTable,
} from './projectTables';

function groupRows(rows: readonly SqlRow[], column: string): Map<unknown, SqlRow[]> {
  const rowsByValue = new Map<unknown, SqlRow[]>();
  for (const row of rows) {
    const group = rowsByValue.get(row[column]) ?? [];
    group.push(row);
    rowsByValue.set(row[column], group);
  }
  return rowsByValue;
}

/** Rejects with `UnreadableRecordError` when the stored rows are not a valid project. */
export async function readProject(database: SqlDatabase, id: string): Promise<Project | undefined> {
  const [projectRow] = await database.query('SELECT * FROM projects WHERE id = ?', [id]);
  if (!projectRow) return undefined;

  const selectRows = (table: RecordTable): Promise<SqlRow[]> =>
    database.query(`SELECT * FROM ${table.name} WHERE projectId = ? ORDER BY sortOrder`, [id]);
  const envelopeTypeRows = await selectRows(envelopeTypeTable);
  const glazingTypeRows = await selectRows(glazingTypeTable);
  const roomRows = await selectRows(roomTable);
  const surfaceRowsByRoomId = groupRows(await selectRows(surfaceTable), 'roomId');
  const openingRowsBySurfaceId = groupRows(await selectRows(openingTable), 'surfaceId');

  const decodeSurface = (row: SqlRow): object => ({
    ...decodeRow(surfaceTable, row),
    openings: (openingRowsBySurfaceId.get(row.id) ?? []).map((openingRow) =>
      decodeRow(openingTable, openingRow),
    ),
  });
  const decodeRoom = (row: SqlRow): object => ({
    ...decodeRow(roomTable, row),
    surfaces: (surfaceRowsByRoomId.get(row.id) ?? []).map(decodeSurface),
  });

  return decodeStoredRecord('project', id, () =>
    parseProject({
      ...decodeRow(projectTable, projectRow),
      envelopeTypes: envelopeTypeRows.map((row) => decodeRow(envelopeTypeTable, row)),
      glazingTypes: glazingTypeRows.map((row) => decodeRow(glazingTypeTable, row)),
      rooms: roomRows.map(decodeRoom),
    }),
  );
}
