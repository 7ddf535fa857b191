import { z } from 'zod';

import { METHOD_VERSION } from '../../calculation/methodVersion';
import { timestampSchema } from '../../domain/commonSchemas';
import { calculationModes, type CalculationMode } from '../../domain/project';
import type { SqlDatabase, SqlRow } from '../../services/SqlDatabase';
import {
  createSearchConditions,
  createWhereClause,
  queryNumber,
  type Page,
  type SqlFragment,
} from '../database/queries';

const projectTotalsSchema = z.union([
  z.object({ status: z.enum(['missingCity', 'noRooms']) }),
  z.object({
    status: z.literal('calculated'),
    heatingBtuh: z.number(),
    sensibleBtuh: z.number(),
    latentBtuh: z.number(),
    isDraft: z.boolean(),
  }),
]);
export type ProjectTotals = z.infer<typeof projectTotalsSchema>;

export interface ProjectSummary {
  id: string;
  name: string;
  client?: string;
  cityId?: string;
  mode: CalculationMode;
  roomCount: number;
  updatedAt: string;
  /** The last cached totals. Absent until `saveTotals` is first called. */
  totals?: ProjectTotals;
  /** True when `totals` is absent, or is from an earlier revision or method version. */
  areTotalsStale: boolean;
}

export type ProjectSort = 'recent' | 'name';

export interface ProjectQuery extends Page {
  /** Each word must occur in the name, client, site or city name, ignoring case and accents. */
  search?: string;
  sort: ProjectSort;
  /** Leaves out the projects whose sizing plan has no option. */
  requiresEquipmentOptions?: boolean;
}

const hasEquipmentOptionsCondition: SqlFragment = {
  sql: `iif(json_valid(otherFields), json_array_length(otherFields, '$.sizing.options'), 0) > 0`,
  parameters: [],
};

const orderBySort: Record<ProjectSort, string> = {
  recent: 'updatedAt DESC, id',
  name: 'sortName, id',
};

/** Accepts a damaged row, so that an unreadable project is still listed and can be deleted. */
const summaryRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  client: z.string().optional().catch(undefined),
  cityId: z.string().optional().catch(undefined),
  mode: z.enum(calculationModes).catch('room'),
  roomCount: z.number(),
  updatedAt: timestampSchema.catch(new Date(0).toISOString()),
});

function decodeSummary(row: SqlRow): ProjectSummary {
  const totals = projectTotalsSchema.safeParse(JSON.parse(String(row.totals))).data;
  return { ...summaryRowSchema.parse(row), totals, areTotalsStale: !totals || !row.isCurrent };
}

export async function listProjectSummaries(
  database: SqlDatabase,
  { search, sort, requiresEquipmentOptions, limit, offset }: ProjectQuery,
): Promise<ProjectSummary[]> {
  const where = createWhereClause([
    ...createSearchConditions(search),
    ...(requiresEquipmentOptions ? [hasEquipmentOptionsCondition] : []),
  ]);
  const rows = await database.query(
    `SELECT id, name, client, cityId, mode, roomCount, updatedAt,
       iif(json_valid(totals), totals, NULL) AS totals,
       projectTotals.revision = projects.revision AND methodVersion = ? AS isCurrent
     FROM projects LEFT JOIN projectTotals ON projectId = id
     ${where.sql} ORDER BY ${orderBySort[sort]} LIMIT ? OFFSET ?`,
    [METHOD_VERSION, ...where.parameters, limit, offset],
  );
  return rows.map(decodeSummary);
}

export function countProjects(database: SqlDatabase, search?: string): Promise<number> {
  const where = createWhereClause(createSearchConditions(search));
  return queryNumber(database, `SELECT count(*) FROM projects ${where.sql}`, where.parameters);
}

/** Returns false, and writes nothing, unless the stored project still has `updatedAt`. */
export async function writeProjectTotals(
  database: SqlDatabase,
  id: string,
  updatedAt: string,
  totals: ProjectTotals,
): Promise<boolean> {
  await database.run(
    `INSERT OR REPLACE INTO projectTotals (projectId, revision, methodVersion, totals)
     SELECT id, revision, ?, ? FROM projects WHERE id = ? AND updatedAt = ?`,
    [METHOD_VERSION, JSON.stringify(projectTotalsSchema.parse(totals)), id, updatedAt],
  );
  return (await queryNumber(database, 'SELECT changes()')) > 0;
}
