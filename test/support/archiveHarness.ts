import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { defaultSettings } from '../../src/domain/settings';
import type { ImportOptions, ImportResult } from '../../src/storage/archive/importArchive';
import type { ArchivePreview } from '../../src/storage/archive/inspectArchive';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  saveUnitWithPhotos,
  type StorageHarness,
} from './storageHarness';

export const exportOptions = { fileName: 'export.zip', now: new Date('2027-03-01T12:00:00Z') };

/** One project, one linked unit with two photos, changed settings and a company with a logo. */
export async function createPopulatedHarness(): Promise<StorageHarness> {
  const harness = await createStorageHarness();
  const { projects, preferences } = harness.storage;
  await projects.save(createStoredProject());
  const photoFileNames = ['plate.jpg', 'coil.jpg'];
  await saveUnitWithPhotos(harness, createStoredUnit({ projectId: 'project', photoFileNames }));
  await harness.fileStore.writeFile('images', 'logo.png', 'pixels of logo.png');
  await preferences.saveSettings({ ...defaultSettings, units: 'SI', supplyDeltaF: 18 });
  await preferences.saveCompany({
    name: 'Polar Air',
    lines: ['555-0100'],
    logoFileName: 'logo.png',
  });
  return harness;
}

export async function exportBackupBytes({
  storage,
  fileStore,
}: StorageHarness): Promise<Uint8Array> {
  return fileStore.readBytes((await storage.archives.exportBackup(exportOptions)).uri);
}

export async function exportProjectBytes({
  storage,
  fileStore,
}: StorageHarness): Promise<Uint8Array> {
  return fileStore.readBytes((await storage.archives.exportProject('project', exportOptions)).uri);
}

export function inspectBytes(harness: StorageHarness, bytes: Uint8Array): Promise<ArchivePreview> {
  return harness.storage.archives.inspectFile(
    harness.fileStore.addExternalFile('PICKED.BIN', bytes),
  );
}

export function importBytes(
  harness: StorageHarness,
  bytes: Uint8Array,
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  const uri = harness.fileStore.addExternalFile('PICKED.BIN', bytes);
  return harness.storage.archives.importFile(uri, { shouldRestorePreferences: true, ...options });
}

/** Unpacks the archive, lets `edit` change its entries and packs it again. */
export function editEntries(
  bytes: Uint8Array,
  edit: (entries: Record<string, Uint8Array>) => void,
): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries, { mtime: exportOptions.now });
}

export function readJsonEntry(bytes: Uint8Array, name: string): Record<string, unknown> {
  return JSON.parse(strFromU8(unzipSync(bytes)[name]!));
}

/** Returns the archive with `fields` assigned to the JSON object in the entry `name`. */
export function editJsonEntry(bytes: Uint8Array, name: string, fields: object): Uint8Array {
  return editEntries(bytes, (entries) => {
    entries[name] = strToU8(JSON.stringify({ ...readJsonEntry(bytes, name), ...fields }));
  });
}
