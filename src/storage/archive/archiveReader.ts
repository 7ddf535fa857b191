import { strFromU8 } from 'fflate';

import { storedFileNameSchema } from '../../domain/commonSchemas';
import type { Equipment } from '../../domain/equipment';
import type { Project } from '../../domain/project';
import type { FileReader, FileStore } from '../../services/FileStore';
import { parseEquipment, parseProject } from '../recordParsers';
import { ArchiveError, classifyFailure } from './archiveError';
import {
  ARCHIVE_VERSION,
  archiveLimits,
  getRecordEntryName,
  IMAGE_ENTRY_PREFIX,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type ArchivedRecordKind,
  type Manifest,
} from './archiveFormat';
import { assertEntrySize, readZipDirectory, readZipEntry, type ZipEntry } from './zipReader';

/** Reads and validates one record or image at a time. */
export interface ArchiveReader {
  manifest: Manifest;
  /** By file name. Only names that are valid in app storage appear. */
  imageEntries: ReadonlyMap<string, ZipEntry>;
  /** `index` is a position in `manifest.projectIds`. */
  readProject(index: number): Promise<Project>;
  /** `index` is a position in `manifest.equipmentIds`. */
  readEquipment(index: number): Promise<Equipment>;
  readImage(entry: ZipEntry): Promise<Uint8Array>;
}

/** Keys entries by their path from the manifest, which re-zipping may have put in a directory. */
function indexEntries(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const [manifestPath] = entries
    .map(({ name }) => name)
    .filter((name) => `/${name}`.endsWith(`/${MANIFEST_ENTRY_NAME}`))
    .sort((first, second) => first.length - second.length);
  if (manifestPath === undefined) {
    throw new ArchiveError('foreign', `The ZIP has no ${MANIFEST_ENTRY_NAME}`);
  }
  const rootPath = manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
  return new Map(
    entries
      .filter(({ name }) => name.startsWith(rootPath))
      .map((entry) => [entry.name.slice(rootPath.length), entry]),
  );
}

function findImageEntries(entriesByName: ReadonlyMap<string, ZipEntry>): Map<string, ZipEntry> {
  const imageEntries = new Map<string, ZipEntry>();
  for (const [name, entry] of entriesByName) {
    const fileName = name.slice(IMAGE_ENTRY_PREFIX.length);
    if (name.startsWith(IMAGE_ENTRY_PREFIX) && storedFileNameSchema.safeParse(fileName).success) {
      assertEntrySize(entry, archiveLimits.imageBytes);
      imageEntries.set(fileName, entry);
    }
  }
  return imageEntries;
}

/** Whether parsing dropped a field of `value`, as zod does with fields that a schema lacks. */
function hasUnknownField(value: unknown, parsed: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const parsedFields = new Map(Object.entries(parsed ?? {}));
  return Object.entries(value).some(
    ([key, field]) => !parsedFields.has(key) || hasUnknownField(field, parsedFields.get(key)),
  );
}

/** Refuses a field from a later release, because importing without it would lose data. */
async function parseWhole<T>(
  name: string,
  value: unknown,
  parse: (value: unknown) => T,
): Promise<T> {
  const parsed = await classifyFailure('invalidData', () => parse(value));
  if (hasUnknownField(value, parsed)) {
    throw new ArchiveError('newerVersion', `${name} has a field that this release does not know`);
  }
  return parsed;
}

async function parseManifest(value: unknown): Promise<Manifest> {
  const { version } = await classifyFailure('foreign', () => manifestHeaderSchema.parse(value));
  if (version > ARCHIVE_VERSION) {
    throw new ArchiveError(
      'newerVersion',
      `version must be <= ${ARCHIVE_VERSION}, received ${version}`,
    );
  }
  return parseWhole(MANIFEST_ENTRY_NAME, value, (manifest) => manifestSchema.parse(manifest));
}

async function createArchiveReader(reader: FileReader): Promise<ArchiveReader> {
  const entriesByName = indexEntries(await readZipDirectory(reader));

  async function readJson(name: string): Promise<unknown> {
    const entry = entriesByName.get(name);
    if (!entry) throw new ArchiveError('damaged', `The ZIP has no ${name}`);
    const bytes = await readZipEntry(reader, entry, archiveLimits.jsonBytes);
    // A Windows editor may have added a byte order mark.
    return classifyFailure('damaged', () => JSON.parse(strFromU8(bytes).replace(/^\ufeff/, '')));
  }

  const manifest = await parseManifest(await readJson(MANIFEST_ENTRY_NAME));
  const projectIds = new Set(manifest.projectIds);

  async function readRecord<T extends { id: string }>(
    kind: ArchivedRecordKind,
    index: number,
    parse: (value: unknown) => T,
  ): Promise<T> {
    const name = getRecordEntryName(kind, index);
    const record = await parseWhole(name, await readJson(name), parse);
    const expectedId = manifest[`${kind}Ids`][index];
    if (record.id !== expectedId) {
      throw new ArchiveError(
        'invalidData',
        `${name} must have id ${expectedId}, received ${record.id}`,
      );
    }
    return record;
  }

  return {
    manifest,
    imageEntries: findImageEntries(entriesByName),
    readImage: (entry) => readZipEntry(reader, entry, archiveLimits.imageBytes),
    readProject: (index) => readRecord('project', index, parseProject),
    async readEquipment(index) {
      const unit = await readRecord('equipment', index, parseEquipment);
      if (unit.projectId !== undefined && !projectIds.has(unit.projectId)) {
        throw new ArchiveError('invalidData', `projectId ${unit.projectId} is not in the archive`);
      }
      return unit;
    },
  };
}

/** Opens the file at `uri`, whatever its name, for the duration of `task`. */
export async function readArchive<T>(
  fileStore: FileStore,
  uri: string,
  task: (archive: ArchiveReader) => Promise<T>,
): Promise<T> {
  const reader = await classifyFailure('cannotRead', () => fileStore.openReader(uri));
  try {
    return await task(await createArchiveReader(reader));
  } finally {
    // Failing to close a file that was only read does not change the outcome of `task`.
    await reader.close().catch(() => undefined);
  }
}

/** One step for each record and image. */
export function countArchiveSteps({ manifest, imageEntries }: ArchiveReader): number {
  return manifest.projectIds.length + manifest.equipmentIds.length + imageEntries.size;
}
