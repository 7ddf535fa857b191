import type { Equipment } from '../../domain/equipment';
import { findLatestMaintenanceEntry } from '../../domain/latestMaintenance';
import { normalizeSerial } from '../../domain/serialNumber';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { createSearchText, queryTexts } from '../database/queries';
import { decodeRow, encodeRow, upsertRows, type RecordTable } from '../database/recordRows';
import { parseEquipment } from '../recordParsers';
import { decodeStoredRecord } from '../storageErrors';

const equipmentTable: RecordTable = {
  name: 'equipment',
  primaryKey: ['id'],
  columnFields: [
    'id',
    'projectId',
    'type',
    'make',
    'model',
    'serial',
    'capacity',
    'refrigerant',
    'installDate',
    'site',
    'location',
    'createdAt',
    'updatedAt',
  ],
  childFields: ['photoFileNames', 'maintenanceEntries'],
};

const maintenanceEntryTable: RecordTable = {
  name: 'maintenanceEntries',
  primaryKey: ['equipmentId', 'id'],
  columnFields: ['id', 'date', 'technician', 'work', 'parts', 'nextDue'],
  childFields: [],
};

const photoTable = { name: 'equipmentPhotos', primaryKey: ['equipmentId', 'sortOrder'] };

export function readPhotoFileNames(database: SqlDatabase, equipmentId: string): Promise<string[]> {
  return queryTexts(
    database,
    'SELECT fileName FROM equipmentPhotos WHERE equipmentId = ? ORDER BY sortOrder',
    [equipmentId],
  );
}

/** Rejects with `UnreadableRecordError` when the stored rows are not a valid unit. */
export async function readEquipment(
  database: SqlDatabase,
  id: string,
): Promise<Equipment | undefined> {
  const [row] = await database.query('SELECT * FROM equipment WHERE id = ?', [id]);
  if (!row) return undefined;
  const photoFileNames = await readPhotoFileNames(database, id);
  const entryRows = await database.query(
    'SELECT * FROM maintenanceEntries WHERE equipmentId = ? ORDER BY sortOrder',
    [id],
  );
  return decodeStoredRecord('equipment', id, () =>
    parseEquipment({
      ...decodeRow(equipmentTable, row),
      photoFileNames,
      maintenanceEntries: entryRows.map((entryRow) => decodeRow(maintenanceEntryTable, entryRow)),
    }),
  );
}

/** Writes a valid `unit` inside the caller's transaction. */
export async function writeEquipment(database: SqlDatabase, unit: Equipment): Promise<void> {
  const equipmentId = unit.id;
  const latestEntry = findLatestMaintenanceEntry(unit.maintenanceEntries);
  const serialKey = normalizeSerial(unit.serial);
  await database.run('DELETE FROM equipment WHERE id = ?', [equipmentId]);
  await upsertRows(database, equipmentTable, [
    {
      ...encodeRow(equipmentTable, unit),
      lastServiceDate: latestEntry?.date ?? null,
      nextDue: latestEntry?.nextDue ?? null,
      serialKey,
      searchText: createSearchText([unit.make, unit.model, unit.serial, serialKey]),
    },
  ]);
  await upsertRows(
    database,
    photoTable,
    unit.photoFileNames.map((fileName, sortOrder) => ({ equipmentId, sortOrder, fileName })),
  );
  await upsertRows(
    database,
    maintenanceEntryTable,
    unit.maintenanceEntries.map((entry, sortOrder) => ({
      ...encodeRow(maintenanceEntryTable, entry),
      equipmentId,
      sortOrder,
    })),
  );
}

/** Deletes the units whose `column` equals `value`, and returns the file names of their photos. */
export async function deleteEquipmentRows(
  database: SqlDatabase,
  column: 'id' | 'projectId',
  value: string,
): Promise<string[]> {
  const photoFileNames = await queryTexts(
    database,
    `SELECT fileName FROM equipmentPhotos JOIN equipment ON id = equipmentId WHERE ${column} = ?`,
    [value],
  );
  await database.run(`DELETE FROM equipment WHERE ${column} = ?`, [value]);
  return photoFileNames;
}
