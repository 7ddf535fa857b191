import type { SqlDatabase } from '../../services/SqlDatabase';
import { readEquipment } from '../equipment/equipmentRows';
import { readProject } from '../projects/readProject';
import type { StorageContext } from '../storageContext';
import { catchUnreadable, UnreadableRecordError, type RecordKind } from '../storageErrors';
import { ArchiveError } from './archiveError';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getRecordEntryName,
  IMAGE_ENTRY_PREFIX,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from './archiveFormat';
import { createProgressTracker, type ProgressListener } from './progress';
import { streamExportFile } from './streamExportFile';
import { createZipWriter, type ZipWriter } from './zipWriter';

export interface ExportOptions {
  /** The name of the file to create in the `exports` directory. */
  fileName: string;
  now: Date;
  onProgress?: ProgressListener;
}

export interface OmittedRecord {
  kind: RecordKind;
  /** The project's name, the unit's make and model, or what the preference is. */
  name: string;
}

export interface ExportResult {
  uri: string;
  projectCount: number;
  equipmentCount: number;
  /** Excludes the company logo. */
  photoCount: number;
  /** Records that are unreadable on this device and so are not in the file. Tell the user. */
  omittedRecords: OmittedRecord[];
  /** Images that a record names but whose file is gone. */
  missingImageCount: number;
}

interface NamedRecord {
  id: string;
  name: string;
}

/** The state of one export: where it writes, and what it has written or omitted so far. */
interface ExportJob {
  context: StorageContext;
  zip: ZipWriter;
  projectIds: Set<string>;
  equipmentIds: string[];
  imageNames: Set<string>;
  photoCount: number;
  missingImageNames: Set<string>;
  omittedRecords: OmittedRecord[];
}

async function listRecords(
  database: SqlDatabase,
  projectId: string | null,
): Promise<{ projects: NamedRecord[]; units: NamedRecord[] }> {
  const selectRecords = async (sql: string): Promise<NamedRecord[]> =>
    (await database.query(sql, [projectId, projectId])).map((row) => ({
      id: String(row.id),
      name: String(row.name),
    }));
  return {
    projects: await selectRecords(
      'SELECT id, name FROM projects WHERE ? IS NULL OR id = ? ORDER BY id',
    ),
    units: await selectRecords(
      `SELECT id, trim(make || ' ' || model) AS name FROM equipment
       WHERE ? IS NULL OR projectId = ? ORDER BY id`,
    ),
  };
}

async function readOrOmit<T>(
  job: ExportJob,
  name: string,
  read: Promise<T>,
): Promise<T | undefined> {
  const record = await catchUnreadable(read);
  if (!(record instanceof UnreadableRecordError)) return record;
  job.omittedRecords.push({ kind: record.kind, name });
  return undefined;
}

async function addImage(job: ExportJob, fileName: string): Promise<void> {
  const { fileStore } = job.context;
  if (job.imageNames.has(fileName)) return;
  if (!(await fileStore.hasFile('images', fileName))) {
    job.missingImageNames.add(fileName);
    return;
  }
  const bytes = await fileStore.readBytes(fileStore.getUri('images', fileName));
  await job.zip.addImage(`${IMAGE_ENTRY_PREFIX}${fileName}`, bytes);
  job.imageNames.add(fileName);
}

async function addProject(job: ExportJob, { id, name }: NamedRecord): Promise<void> {
  const read = job.context.connection.read((database) => readProject(database, id));
  const project = await readOrOmit(job, name, read);
  if (!project) return;
  await job.zip.addJson(getRecordEntryName('project', job.projectIds.size), project);
  job.projectIds.add(id);
}

async function addEquipment(job: ExportJob, { id, name }: NamedRecord): Promise<void> {
  const read = job.context.connection.read((database) => readEquipment(database, id));
  const unit = await readOrOmit(job, name, read);
  if (!unit) return;
  // A link to an omitted project would make the whole file invalid.
  const isLinked = unit.projectId !== undefined && job.projectIds.has(unit.projectId);
  await job.zip.addJson(
    getRecordEntryName('equipment', job.equipmentIds.length),
    isLinked ? unit : { ...unit, projectId: undefined },
  );
  job.equipmentIds.push(id);
  for (const fileName of unit.photoFileNames) await addImage(job, fileName);
}

/** Comes last, because it lists the records that could be read. */
async function addManifest(job: ExportJob, kind: Manifest['kind'], now: Date): Promise<void> {
  const { preferences } = job.context;
  const settings = await readOrOmit(job, 'Settings', preferences.loadSettings());
  const company =
    kind === 'backup'
      ? await readOrOmit(job, 'Company profile', preferences.loadCompany())
      : undefined;
  if (company?.logoFileName) await addImage(job, company.logoFileName);

  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    kind,
    createdAt: now.toISOString(),
    projectIds: [...job.projectIds],
    equipmentIds: job.equipmentIds,
    supplyDeltaF: settings?.supplyDeltaF,
    preferences: kind === 'backup' ? { settings, company } : {},
    omittedRecordCount: job.omittedRecords.length,
  };
  await job.zip.addJson(MANIFEST_ENTRY_NAME, manifest);
}

async function writeEntries(
  context: StorageContext,
  zip: ZipWriter,
  projectId: string | null,
  { now, onProgress }: ExportOptions,
): Promise<ExportJob> {
  const { projects, units } = await context.connection.read((database) =>
    listRecords(database, projectId),
  );
  const completeStep = createProgressTracker(projects.length + units.length + 1, onProgress);
  const job: ExportJob = {
    context,
    zip,
    projectIds: new Set(),
    equipmentIds: [],
    imageNames: new Set(),
    photoCount: 0,
    missingImageNames: new Set(),
    omittedRecords: [],
  };
  for (const project of projects) {
    await addProject(job, project);
    await completeStep();
  }
  if (projectId !== null && !job.projectIds.has(projectId)) {
    throw new ArchiveError('unreadableProject', `Project ${projectId} is absent or invalid`);
  }
  for (const unit of units) {
    await addEquipment(job, unit);
    await completeStep();
  }
  job.photoCount = job.imageNames.size;
  await addManifest(job, projectId === null ? 'backup' : 'project', now);
  await zip.finish();
  await completeStep();
  return job;
}

/** Writes one project with its equipment, or a full backup when `projectId` is null. */
export async function exportArchive(
  context: StorageContext,
  projectId: string | null,
  options: ExportOptions,
): Promise<ExportResult> {
  const { fileStore } = context;
  const job = await streamExportFile(fileStore, options.fileName, (writer) =>
    writeEntries(context, createZipWriter(writer, options.now), projectId, options),
  );
  return {
    uri: fileStore.getUri('exports', options.fileName),
    projectCount: job.projectIds.size,
    equipmentCount: job.equipmentIds.length,
    photoCount: job.photoCount,
    omittedRecords: job.omittedRecords,
    missingImageCount: job.missingImageNames.size,
  };
}
