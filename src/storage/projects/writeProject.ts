import { dequal } from 'dequal';

import { findCity } from '../../catalog/cities';
import type { Project } from '../../domain/project';
import type { Room } from '../../domain/room';
import { normalizeSearchText } from '../../domain/searchText';
import type { SqlDatabase, SqlRow } from '../../services/SqlDatabase';
import { createSearchText } from '../database/queries';
import { encodeRow, upsertRows, type RecordTable } from '../database/recordRows';
import {
  envelopeTypeTable,
  glazingTypeTable,
  openingTable,
  projectTable,
  roomTable,
  surfaceTable,
} from './projectTables';

type ProjectLists = Pick<Project, 'envelopeTypes' | 'glazingTypes' | 'rooms'>;

const emptyLists: ProjectLists = { envelopeTypes: [], glazingTypes: [], rooms: [] };

function encodeList(table: RecordTable, records: readonly object[], parentKey?: SqlRow): SqlRow[] {
  return records.map((record, sortOrder) =>
    Object.assign(encodeRow(table, record), parentKey, { sortOrder }),
  );
}

/** Encodes the records that `other` does not hold, by reference, at the same index. */
function encodeUnshared(
  table: RecordTable,
  records: readonly object[],
  other: readonly object[],
): SqlRow[] {
  return records.flatMap((record, sortOrder) =>
    record === other[sortOrder] ? [] : [{ ...encodeRow(table, record), sortOrder }],
  );
}

function getUnsharedRooms(rooms: readonly Room[], other: readonly Room[]): Room[] {
  const otherRooms = new Set(other);
  return rooms.filter((room) => !otherRooms.has(room));
}

/** Returns the rows of `lists` that may differ from those of `other`, children before parents. */
function encodeUnsharedRows(lists: ProjectLists, other: ProjectLists): Map<RecordTable, SqlRow[]> {
  const rooms = getUnsharedRooms(lists.rooms, other.rooms);
  const openingRows = rooms
    .flatMap((room) => room.surfaces)
    .flatMap(({ id, openings }) => encodeList(openingTable, openings, { surfaceId: id }));
  const surfaceRows = rooms.flatMap(({ id, surfaces }) =>
    encodeList(surfaceTable, surfaces, { roomId: id }),
  );
  return new Map([
    [openingTable, openingRows],
    [surfaceTable, surfaceRows],
    [roomTable, encodeUnshared(roomTable, lists.rooms, other.rooms)],
    [glazingTypeTable, encodeUnshared(glazingTypeTable, lists.glazingTypes, other.glazingTypes)],
    [
      envelopeTypeTable,
      encodeUnshared(envelopeTypeTable, lists.envelopeTypes, other.envelopeTypes),
    ],
  ]);
}

/** Children are written first, so a record that moved escapes the cascade from its old parent. */
async function writeListChanges(
  database: SqlDatabase,
  project: Project,
  stored: ProjectLists,
): Promise<void> {
  const storedRowsByTable = encodeUnsharedRows(stored, project);
  for (const [table, rows] of encodeUnsharedRows(project, stored)) {
    const storedRowsById = new Map(storedRowsByTable.get(table)?.map((row) => [row.id, row]));
    const changedRows = rows
      .filter((row) => !dequal(row, storedRowsById.get(row.id)))
      .map((row) => ({ ...row, projectId: project.id }));
    await upsertRows(database, table, changedRows);

    for (const row of rows) storedRowsById.delete(row.id);
    if (storedRowsById.size > 0) {
      await database.run(
        `DELETE FROM ${table.name} WHERE projectId = ? AND id IN (SELECT value FROM json_each(?))`,
        [project.id, JSON.stringify([...storedRowsById.keys()])],
      );
    }
  }
}

async function deleteLists(database: SqlDatabase, projectId: string): Promise<void> {
  for (const table of [roomTable, glazingTypeTable, envelopeTypeTable]) {
    await database.run(`DELETE FROM ${table.name} WHERE projectId = ?`, [projectId]);
  }
}

/**
 * Writes a valid `project` inside the caller's transaction. When the stored project is `previous`,
 * only the differences are written; after a delete or an import it is not, and all rows are.
 */
export async function writeProject(
  database: SqlDatabase,
  project: Project,
  previous?: Project,
): Promise<void> {
  const [storedRow] = await database.query(
    'SELECT updatedAt, revision FROM projects WHERE id = ?',
    [project.id],
  );
  const isPreviousStored =
    previous?.id === project.id && previous.updatedAt === storedRow?.updatedAt;
  if (storedRow && !isPreviousStored) await deleteLists(database, project.id);

  const cityName = findCity(project.cityId)?.name;
  await upsertRows(database, projectTable, [
    {
      ...encodeRow(projectTable, project),
      revision: Number(storedRow?.revision ?? 0) + 1,
      roomCount: project.rooms.length,
      sortName: normalizeSearchText(project.name),
      searchText: createSearchText([project.name, project.client, project.siteText, cityName]),
    },
  ]);
  await writeListChanges(database, project, isPreviousStored ? previous : emptyLists);
}
