import { dequal } from 'dequal';
import { strToU8 } from 'fflate';

import { MAX_NAME_LENGTH } from '../../domain/commonSchemas';
import type { Equipment } from '../../domain/equipment';
import type { Project } from '../../domain/project';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { queryTexts } from '../database/queries';
import { readEquipment } from '../equipment/equipmentRows';
import { readProject } from '../projects/readProject';
import { catchUnreadable, UnreadableRecordError } from '../storageErrors';
import type { ArchivedRecordKind } from './archiveFormat';
import { calculateCrc32, formatCrc32 } from './checksum';

/** How to find, compare and copy one kind of record. */
export interface RecordMatcher<T> {
  kind: ArchivedRecordKind;
  tableName: string;
  readStored(database: SqlDatabase, id: string): Promise<T | undefined>;
  isSame(stored: T, incoming: T): boolean;
  /** Returns the record that "keep both" stores. */
  createCopy(incoming: T, id: string): T;
}

export type RecordMatch<T> =
  | { status: 'new' }
  /** `storedId` is the record's own id, or that of the copy from an earlier "keep both". */
  | { status: 'unchanged'; storedId: string }
  /** `stored` is absent when the stored record is unreadable. */
  | { status: 'conflict'; stored?: T; copyIds: string[] };

const COPY_NAME_SUFFIX = ' (imported)';

/** The id of a copy derives from that of its original, so a second import finds the copy. */
function getCopyIdPrefix(id: string): string {
  return `copy-${formatCrc32(calculateCrc32(strToU8(id)))}-`;
}

export function createCopyId(id: string, usedIds: readonly string[]): string {
  const prefix = getCopyIdPrefix(id);
  let copyNumber = 1;
  while (usedIds.includes(`${prefix}${copyNumber}`)) copyNumber += 1;
  return `${prefix}${copyNumber}`;
}

export const projectMatcher: RecordMatcher<Project> = {
  kind: 'project',
  tableName: 'projects',
  readStored: readProject,
  isSame: dequal,
  createCopy(project, id) {
    const name = project.name.trim().slice(0, MAX_NAME_LENGTH - COPY_NAME_SUFFIX.length);
    return { ...project, id, name: `${name}${COPY_NAME_SUFFIX}` };
  },
};

export const equipmentMatcher: RecordMatcher<Equipment> = {
  kind: 'equipment',
  tableName: 'equipment',
  readStored: readEquipment,
  isSame(stored, incoming) {
    const { projectId } = incoming;
    const isLinkedToCopy = projectId && stored.projectId?.startsWith(getCopyIdPrefix(projectId));
    return dequal(isLinkedToCopy ? { ...stored, projectId } : stored, incoming);
  },
  createCopy: (unit, id) => ({ ...unit, id }),
};

export async function matchRecord<T extends { id: string }>(
  database: SqlDatabase,
  matcher: RecordMatcher<T>,
  incoming: T,
): Promise<RecordMatch<T>> {
  const stored = await catchUnreadable(matcher.readStored(database, incoming.id));
  if (stored === undefined) return { status: 'new' };
  const readable = stored instanceof UnreadableRecordError ? undefined : stored;
  if (readable && matcher.isSame(readable, incoming)) {
    return { status: 'unchanged', storedId: incoming.id };
  }

  const copyIds = await queryTexts(
    database,
    `SELECT id FROM ${matcher.tableName} WHERE id GLOB ?`,
    [`${getCopyIdPrefix(incoming.id)}*`],
  );
  for (const copyId of copyIds) {
    const copy = await catchUnreadable(matcher.readStored(database, copyId));
    if (copy === undefined || copy instanceof UnreadableRecordError) continue;
    if (matcher.isSame(copy, matcher.createCopy(incoming, copyId))) {
      return { status: 'unchanged', storedId: copyId };
    }
  }
  return { status: 'conflict', stored: readable, copyIds };
}

/** Identifies a conflict across both kinds of record, whose ids may coincide. */
export function getConflictKey(kind: ArchivedRecordKind, id: string): string {
  return `${kind}:${id}`;
}
