import { z } from 'zod';

import { calendarDateSchema } from '../../domain/commonSchemas';
import { equipmentTypes } from '../../domain/equipment';
import { normalizeSerial } from '../../domain/serialNumber';
import type { SqlDatabase } from '../../services/SqlDatabase';
import {
  createSearchConditions,
  createWhereClause,
  queryNumber,
  type Page,
  type SqlFragment,
} from '../database/queries';

const optionalTextSchema = z.string().optional().catch(undefined);
const optionalDateSchema = calendarDateSchema.optional().catch(undefined);

/** Accepts a damaged row, so that an unreadable unit is still listed and can be deleted. */
const equipmentSummarySchema = z.object({
  id: z.string(),
  projectId: optionalTextSchema,
  projectName: optionalTextSchema,
  type: z.enum(equipmentTypes).catch('other'),
  make: z.string(),
  model: z.string(),
  serial: z.string(),
  capacity: z.string(),
  site: optionalTextSchema,
  location: z.string(),
  lastServiceDate: optionalDateSchema,
  /** That of the most recent maintenance entry. */
  nextDue: optionalDateSchema,
});
export type EquipmentSummary = z.infer<typeof equipmentSummarySchema>;

export interface EquipmentFilter {
  /** Each word must occur in the make, model or serial number, ignoring case and accents. */
  search?: string;
  projectId?: string;
  site?: string;
  /** The whole serial number, ignoring letter case, spaces and punctuation. */
  serial?: string;
  /** `YYYY-MM-DD`. Also sorts by due date, earliest first, instead of by last edit. */
  dueOnOrBefore?: string;
}

/** SQLite reads a negative limit as no limit. */
const allRows: Page = { limit: -1, offset: 0 };

function createFilterClause(filter: EquipmentFilter): SqlFragment {
  const valuesByCondition = {
    'projectId = ?': filter.projectId,
    'site = ?': filter.site,
    'serialKey = ?': filter.serial && normalizeSerial(filter.serial),
    'nextDue <= ?': filter.dueOnOrBefore,
  };
  const conditions = Object.entries(valuesByCondition).flatMap(([sql, value]) =>
    value === undefined ? [] : [{ sql, parameters: [value] }],
  );
  return createWhereClause([...conditions, ...createSearchConditions(filter.search)]);
}

export async function listEquipmentSummaries(
  database: SqlDatabase,
  filter: EquipmentFilter,
  { limit, offset }: Page = allRows,
): Promise<EquipmentSummary[]> {
  const where = createFilterClause(filter);
  const order = filter.dueOnOrBefore === undefined ? 'updatedAt DESC, id' : 'nextDue, id';
  const rows = await database.query(
    `SELECT id, projectId, type, make, model, serial, capacity, site, location,
       lastServiceDate, nextDue,
       (SELECT name FROM projects WHERE projects.id = projectId) AS projectName
     FROM equipment ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...where.parameters, limit, offset],
  );
  return rows.map((row) => equipmentSummarySchema.parse(row));
}

export function countEquipment(database: SqlDatabase, filter: EquipmentFilter): Promise<number> {
  const where = createFilterClause(filter);
  return queryNumber(database, `SELECT count(*) FROM equipment ${where.sql}`, where.parameters);
}
