import type { Equipment } from '../../domain/equipment';
import { normalizeSerial } from '../../domain/serialNumber';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { queryTexts, type Page } from '../database/queries';
import { deleteUnreferencedImages } from '../imageCleanup';
import { parseEquipment } from '../recordParsers';
import type { StorageContext } from '../storageContext';
import {
  deleteEquipmentRows,
  readEquipment,
  readPhotoFileNames,
  writeEquipment,
} from './equipmentRows';
import {
  countEquipment,
  listEquipmentSummaries,
  type EquipmentFilter,
  type EquipmentSummary,
} from './equipmentSummaries';

export interface LinkedProject {
  id: string;
  name: string;
}

export interface LinkedProjectSite extends LinkedProject {
  siteText: string;
}

export interface EquipmentRepository {
  /** Rejects with `UnreadableRecordError` when the stored unit is not valid. */
  load(id: string): Promise<Equipment | undefined>;
  /** Saves in one transaction, then deletes the files of the photos that the unit has lost. */
  save(unit: Equipment): Promise<void>;
  /** Like `save` for `change(stored unit)`, read in the same transaction. Rejects a missing unit. */
  update(id: string, change: (unit: Equipment) => Equipment): Promise<void>;
  delete(id: string): Promise<void>;
  /** Deletes those of the image files that no stored record refers to. Never rejects. */
  deleteUnusedPhotos(fileNames: readonly string[]): Promise<void>;
  listSummaries(query: EquipmentFilter & Page): Promise<EquipmentSummary[]>;
  listByProject(projectId: string): Promise<EquipmentSummary[]>;
  count(filter?: EquipmentFilter): Promise<number>;
  /** Ignores letter case, spaces and punctuation. A blank serial number matches nothing. */
  findBySerial(serial: string, excludedId?: string): Promise<EquipmentSummary | undefined>;
  /** Each recorded site once, in alphabetical order. */
  listSites(): Promise<string[]>;
  /** Up to `limit` sites that contain `text` and differ from it, the most recently used first. */
  suggestSites(text: string, limit: number): Promise<string[]>;
  /** Reads only what equipment shows of a project, so an unreadable project still has a name. */
  loadLinkedProject(projectId: string | undefined): Promise<LinkedProjectSite | undefined>;
  /** The projects that have equipment, by name. */
  listLinkedProjects(): Promise<LinkedProject[]>;
  /** The technician of the most recent maintenance entry that names one. */
  getLastTechnician(): Promise<string | undefined>;
}

const SITES_SQL = `SELECT DISTINCT site FROM equipment WHERE trim(site) <> ''
  ORDER BY site COLLATE NOCASE`;

const SITE_SUGGESTIONS_SQL = `SELECT site FROM equipment
  WHERE trim(site) <> '' AND site <> ? AND instr(lower(site), lower(?)) > 0
  GROUP BY site ORDER BY max(updatedAt) DESC, site LIMIT ?`;

const LINKED_PROJECT_SQL = 'SELECT name, siteText FROM projects WHERE id = ?';

const LINKED_PROJECTS_SQL = `SELECT id, name FROM projects
  WHERE id IN (SELECT projectId FROM equipment) ORDER BY sortName, id`;

const LAST_TECHNICIAN_SQL = `SELECT technician
  FROM maintenanceEntries JOIN equipment ON equipment.id = equipmentId
  WHERE trim(technician) <> '' ORDER BY date DESC, updatedAt DESC, sortOrder DESC LIMIT 1`;

export function createEquipmentRepository(context: StorageContext): EquipmentRepository {
  const { connection, notifier } = context;

  const listMatches = (filter: EquipmentFilter, page?: Page): Promise<EquipmentSummary[]> =>
    connection.read((database) => listEquipmentSummaries(database, filter, page));

  async function writeUnit(
    id: string,
    getUnit: (database: SqlDatabase) => Promise<Equipment>,
  ): Promise<void> {
    const previousFileNames = await connection.transact(async (database) => {
      const validUnit = parseEquipment(await getUnit(database));
      const fileNames = await readPhotoFileNames(database, id);
      await writeEquipment(database, validUnit);
      return fileNames;
    });
    notifier.notify('equipment');
    await deleteUnreferencedImages(context, previousFileNames);
  }

  return {
    load: (id) => connection.read((database) => readEquipment(database, id)),
    listSummaries: ({ limit, offset, ...filter }) => listMatches(filter, { limit, offset }),
    listByProject: (projectId) => listMatches({ projectId }),
    count: (filter = {}) => connection.read((database) => countEquipment(database, filter)),
    listSites: () => connection.read((database) => queryTexts(database, SITES_SQL)),
    suggestSites: (text, limit) =>
      connection.read((database) =>
        queryTexts(database, SITE_SUGGESTIONS_SQL, [text.trim(), text.trim(), limit]),
      ),
    deleteUnusedPhotos: (fileNames) => deleteUnreferencedImages(context, fileNames),
    save: (unit) => writeUnit(unit.id, async () => unit),

    update: (id, change) =>
      writeUnit(id, async (database) => {
        const unit = await readEquipment(database, id);
        if (!unit) throw new RangeError(`No equipment is stored with id ${id}`);
        return change(unit);
      }),

    async delete(id) {
      const photoFileNames = await connection.transact((database) =>
        deleteEquipmentRows(database, 'id', id),
      );
      notifier.notify('equipment');
      await deleteUnreferencedImages(context, photoFileNames);
    },

    async findBySerial(serial, excludedId) {
      if (normalizeSerial(serial) === '') return undefined;
      return (await listMatches({ serial })).find(({ id }) => id !== excludedId);
    },

    async loadLinkedProject(id) {
      if (id === undefined) return undefined;
      const [row] = await connection.read((database) => database.query(LINKED_PROJECT_SQL, [id]));
      return row && { id, name: String(row.name), siteText: String(row.siteText ?? '') };
    },

    async listLinkedProjects() {
      const rows = await connection.read((database) => database.query(LINKED_PROJECTS_SQL));
      return rows.map(({ id, name }) => ({ id: String(id), name: String(name) }));
    },

    async getLastTechnician() {
      const [name] = await connection.read((database) => queryTexts(database, LAST_TECHNICIAN_SQL));
      return name;
    },
  };
}
