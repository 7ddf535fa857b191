import type { Equipment } from '../../domain/equipment';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { readPhotoFileNames, writeEquipment } from '../equipment/equipmentRows';
import { deleteUnreferencedImages } from '../imageCleanup';
import { writeProject } from '../projects/writeProject';
import type { StorageContext } from '../storageContext';
import { ArchiveError, classifyFailure } from './archiveError';
import { countArchiveSteps, type ArchiveReader } from './archiveReader';
import { findImageTarget, renameLogo, renamePhotos, type StoredImageNames } from './imageTargets';
import { recordPendingImport, settlePendingImport } from './pendingImport';
import { createProgressTracker, type CompleteStep, type ProgressListener } from './progress';
import {
  createCopyId,
  equipmentMatcher,
  getConflictKey,
  matchRecord,
  projectMatcher,
  type RecordMatcher,
} from './recordMatching';

export type ConflictResolution = 'keepBoth' | 'replace';

export interface ImportOptions {
  /** The user's choice for each conflict, by `RecordPreview.key`. A missing one is an error. */
  resolutions?: Readonly<Record<string, ConflictResolution>>;
  /** Whether a backup's settings and company profile replace those of this device. */
  shouldRestorePreferences: boolean;
  onProgress?: ProgressListener;
}

type Outcome = 'added' | 'replaced' | 'unchanged';

export interface ImportResult {
  /** The id on this device of each project in the file, in the file's order. */
  projectIds: string[];
  /** A record kept beside its conflicting one counts as added. */
  projectCounts: Record<Outcome, number>;
  equipmentCounts: Record<Outcome, number>;
}

interface ImportJob {
  archive: ArchiveReader;
  options: ImportOptions;
  completeStep: CompleteStep;
  /** Images that the import stages or displaces. Those without a record are deleted at the end. */
  affectedImageNames: string[];
}

/** `record` has the id under which it is, or is to be, stored. `stored` is what it replaces. */
interface RecordPlan<T> {
  outcome: Outcome;
  record: T;
  stored?: T;
}

async function planRecord<T extends { id: string }>(
  database: SqlDatabase,
  { archive, options }: ImportJob,
  matcher: RecordMatcher<T>,
  record: T,
): Promise<RecordPlan<T>> {
  const match = await matchRecord(database, matcher, record);
  if (match.status === 'new') return { outcome: 'added', record };
  if (match.status === 'unchanged') {
    return { outcome: 'unchanged', record: { ...record, id: match.storedId } };
  }
  const key = getConflictKey(matcher.kind, record.id);
  const resolution = options.resolutions?.[key];
  if (resolution === undefined) {
    throw new ArchiveError('unresolvedConflict', `resolutions has no entry for ${key}`);
  }
  if (resolution === 'replace') return { outcome: 'replaced', record, stored: match.stored };
  const usedIds = [...match.copyIds, ...archive.manifest[`${matcher.kind}Ids`]];
  return { outcome: 'added', record: matcher.createCopy(record, createCopyId(record.id, usedIds)) };
}

/** A unit follows its project to a "keep both" copy, unless it replaces one of the original's. */
function linkEquipment(
  { record, stored }: RecordPlan<Equipment>,
  storedProjectIds: ReadonlyMap<string, string>,
): Equipment {
  if (record.projectId === undefined || record.projectId === stored?.projectId) return record;
  return { ...record, projectId: storedProjectIds.get(record.projectId) };
}

async function stageImages(
  { fileStore }: StorageContext,
  job: ImportJob,
): Promise<StoredImageNames> {
  const storedNames = new Map<string, string>();
  for (const [fileName, entry] of job.archive.imageEntries) {
    const { storedName, isStored } = await findImageTarget(fileStore, fileName, entry);
    storedNames.set(fileName, storedName);
    if (!isStored) {
      await fileStore.writeFile('staging', storedName, await job.archive.readImage(entry));
      job.affectedImageNames.push(storedName);
    }
    await job.completeStep();
  }
  return storedNames;
}

async function writeRecords(
  database: SqlDatabase,
  job: ImportJob,
  storedNames: StoredImageNames,
): Promise<ImportResult> {
  const { archive } = job;
  const projectCounts = { added: 0, replaced: 0, unchanged: 0 };
  const storedProjectIds = new Map<string, string>();
  for (const [index, id] of archive.manifest.projectIds.entries()) {
    const plan = await planRecord(database, job, projectMatcher, await archive.readProject(index));
    if (plan.outcome !== 'unchanged') await writeProject(database, plan.record);
    projectCounts[plan.outcome] += 1;
    storedProjectIds.set(id, plan.record.id);
    await job.completeStep();
  }

  const equipmentCounts = { added: 0, replaced: 0, unchanged: 0 };
  for (const index of archive.manifest.equipmentIds.keys()) {
    const unit = renamePhotos(await archive.readEquipment(index), storedNames);
    const plan = await planRecord(database, job, equipmentMatcher, unit);
    if (plan.outcome === 'replaced') {
      job.affectedImageNames.push(...(await readPhotoFileNames(database, unit.id)));
    }
    if (plan.outcome !== 'unchanged') {
      await writeEquipment(database, linkEquipment(plan, storedProjectIds));
    }
    equipmentCounts[plan.outcome] += 1;
    await job.completeStep();
  }
  return { projectIds: [...storedProjectIds.values()], projectCounts, equipmentCounts };
}

async function stageAndCommit(context: StorageContext, job: ImportJob): Promise<ImportResult> {
  const storedNames = await stageImages(context, job);
  const preferences = job.options.shouldRestorePreferences ? job.archive.manifest.preferences : {};
  return context.connection.transact(async (database) => {
    await recordPendingImport(database, renameLogo(preferences, storedNames));
    return writeRecords(database, job, storedNames);
  });
}

/**
 * Applies all of `archive` or none: stages its images, commits its records together with the
 * pending preferences, and then applies those. Records are validated and compared again here, so
 * the outcome does not rest on an earlier preview.
 */
export async function importArchive(
  context: StorageContext,
  archive: ArchiveReader,
  options: ImportOptions,
): Promise<ImportResult> {
  const completeStep = createProgressTracker(countArchiveSteps(archive) + 1, options.onProgress);
  const job: ImportJob = { archive, options, completeStep, affectedImageNames: [] };
  await settlePendingImport(context);

  const result = await stageAndCommit(context, job).catch(async (error: unknown) => {
    // Staged files that cannot be deleted now are deleted at the next launch.
    await settlePendingImport(context).catch(() => undefined);
    throw error;
  });
  try {
    await classifyFailure('importUnfinished', () => settlePendingImport(context));
  } finally {
    context.notifier.notify('projects', 'equipment');
  }
  await deleteUnreferencedImages(context, job.affectedImageNames);
  await completeStep();
  return result;
}
