import { dequal } from 'dequal';

import { findCity } from '../../catalog/cities';
import { defaultSettings, emptyCompany } from '../../domain/settings';
import type { StorageContext } from '../storageContext';
import { catchUnreadable, UnreadableRecordError } from '../storageErrors';
import type { ArchivedPreferences, ArchivedRecordKind, Manifest } from './archiveFormat';
import { countArchiveSteps, type ArchiveReader } from './archiveReader';
import { findImageTarget, renameLogo, renamePhotos, type StoredImageNames } from './imageTargets';
import { createProgressTracker, type CompleteStep, type ProgressListener } from './progress';
import {
  equipmentMatcher,
  getConflictKey,
  matchRecord,
  projectMatcher,
  type RecordMatcher,
} from './recordMatching';

/** A `conflict` is a record that exists on this device and differs. */
export type ImportStatus = 'new' | 'unchanged' | 'conflict';

export interface RecordPreview {
  /** The key of this record in `ImportOptions.resolutions`. */
  key: string;
  kind: ArchivedRecordKind;
  id: string;
  /** The project's name, or the unit's make and model, which may be empty. */
  name: string;
  status: ImportStatus;
  updatedAt: string;
  /** For a conflict, the last edit on this device. Absent when that record is unreadable. */
  storedUpdatedAt?: string;
}

export interface ProjectPreview extends RecordPreview {
  roomCount: number;
  /** True when the city is absent or not bundled, so that results will say "Pick a city". */
  needsCity: boolean;
}

export interface ArchivePreview {
  kind: Manifest['kind'];
  createdAt: string;
  projects: ProjectPreview[];
  equipment: RecordPreview[];
  /** Excludes the company logo. */
  photoCount: number;
  /** Images that a record names but that are neither in the file nor on this device. */
  missingImageCount: number;
  /** Records that the sender's device could not read, and left out. */
  omittedRecordCount: number;
  /** Of the settings and company profile: `new` while this device has only defaults to lose. */
  preferencesStatus: ImportStatus | 'absent';
  /** Present when the two supply-air differences, and therefore airflows, differ. */
  supplyDeltaMismatch?: { fileDeltaF: number; deviceDeltaF: number };
}

async function previewRecord<T extends { id: string; updatedAt: string }>(
  { connection }: StorageContext,
  matcher: RecordMatcher<T>,
  record: T,
  name: string,
): Promise<RecordPreview> {
  const match = await connection.read((database) => matchRecord(database, matcher, record));
  return {
    key: getConflictKey(matcher.kind, record.id),
    kind: matcher.kind,
    id: record.id,
    name,
    status: match.status,
    updatedAt: record.updatedAt,
    storedUpdatedAt: match.status === 'conflict' ? match.stored?.updatedAt : undefined,
  };
}

async function previewPreferences(
  { preferences }: StorageContext,
  incoming: ArchivedPreferences,
  fileDeltaF: number | undefined,
): Promise<Pick<ArchivePreview, 'preferencesStatus' | 'supplyDeltaMismatch'>> {
  const settings = await catchUnreadable(preferences.loadSettings());
  const company = await catchUnreadable(preferences.loadCompany());
  const archived = [
    { incomingValue: incoming.settings, storedValue: settings, defaultValue: defaultSettings },
    { incomingValue: incoming.company, storedValue: company, defaultValue: emptyCompany },
  ].filter(({ incomingValue }) => incomingValue !== undefined);
  const changed = archived.filter((item) => !dequal(item.incomingValue, item.storedValue));

  function getStatus(): ArchivePreview['preferencesStatus'] {
    if (archived.length === 0) return 'absent';
    if (changed.length === 0) return 'unchanged';
    return changed.every((item) => dequal(item.storedValue, item.defaultValue))
      ? 'new'
      : 'conflict';
  }

  const deviceDeltaF =
    settings instanceof UnreadableRecordError ? undefined : settings.supplyDeltaF;
  const hasMismatch =
    fileDeltaF !== undefined && deviceDeltaF !== undefined && fileDeltaF !== deviceDeltaF;
  return {
    preferencesStatus: getStatus(),
    supplyDeltaMismatch: hasMismatch ? { fileDeltaF, deviceDeltaF } : undefined,
  };
}

async function findStoredImageNames(
  { fileStore }: StorageContext,
  archive: ArchiveReader,
  completeStep: CompleteStep,
): Promise<StoredImageNames> {
  const storedNames = new Map<string, string>();
  for (const [fileName, entry] of archive.imageEntries) {
    storedNames.set(fileName, (await findImageTarget(fileStore, fileName, entry)).storedName);
    await completeStep();
  }
  return storedNames;
}

/** Validates every record and compares it with this device's, one at a time. Changes nothing. */
export async function inspectArchive(
  context: StorageContext,
  archive: ArchiveReader,
  onProgress?: ProgressListener,
): Promise<ArchivePreview> {
  const { manifest, imageEntries } = archive;
  const completeStep = createProgressTracker(countArchiveSteps(archive), onProgress);
  const storedNames = await findStoredImageNames(context, archive, completeStep);

  const projects: ProjectPreview[] = [];
  for (const index of manifest.projectIds.keys()) {
    const project = await archive.readProject(index);
    projects.push({
      ...(await previewRecord(context, projectMatcher, project, project.name)),
      roomCount: project.rooms.length,
      needsCity: findCity(project.cityId) === undefined,
    });
    await completeStep();
  }

  const photoNames = new Set<string>();
  const equipment: RecordPreview[] = [];
  for (const index of manifest.equipmentIds.keys()) {
    const unit = await archive.readEquipment(index);
    for (const fileName of unit.photoFileNames) photoNames.add(fileName);
    const name = `${unit.make} ${unit.model}`.trim();
    equipment.push(
      await previewRecord(context, equipmentMatcher, renamePhotos(unit, storedNames), name),
    );
    await completeStep();
  }

  const namesOnDevice = new Set(await context.fileStore.listNames('images'));
  const logoFileName = manifest.preferences.company?.logoFileName;
  const referencedNames = logoFileName ? [...photoNames, logoFileName] : [...photoNames];
  const unarchivedNames = referencedNames.filter((name) => !imageEntries.has(name));
  const preferences = renameLogo(manifest.preferences, storedNames);
  return {
    kind: manifest.kind,
    createdAt: manifest.createdAt,
    projects,
    equipment,
    photoCount: [...photoNames].filter((name) => imageEntries.has(name)).length,
    missingImageCount: unarchivedNames.filter((name) => !namesOnDevice.has(name)).length,
    omittedRecordCount: manifest.omittedRecordCount,
    ...(await previewPreferences(context, preferences, manifest.supplyDeltaF)),
  };
}
