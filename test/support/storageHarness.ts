import fc from 'fast-check';

import type { Equipment } from '../../src/domain/equipment';
import type { Project } from '../../src/domain/project';
import { openStorage, type Storage } from '../../src/storage/openStorage';
import { createMemoryDatabaseFile, type MemoryDatabaseFile } from '../fakes/databaseFile';
import { createFaultInjector, type FaultInjector } from '../fakes/faultInjector';
import { createMemoryFileStore, type MemoryFileStore } from '../fakes/fileStore';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from '../fakes/keyValueStore';
import { createEquipmentArbitrary } from './equipmentArbitrary';
import { createProjectArbitrary } from './projectArbitrary';

/** The three storage fakes with one shared `faults`, and the storage opened over them. */
export interface StorageHarness {
  databaseFile: MemoryDatabaseFile;
  keyValueStore: MemoryKeyValueStore;
  fileStore: MemoryFileStore;
  faults: FaultInjector;
  storage: Storage;
}

export const firstPage = { limit: 1000, offset: 0 };

export async function createStorageHarness(databaseBytes?: Uint8Array): Promise<StorageHarness> {
  const faults = createFaultInjector();
  const services = {
    databaseFile: createMemoryDatabaseFile({ bytes: databaseBytes, faults }),
    keyValueStore: createMemoryKeyValueStore({ faults }),
    fileStore: createMemoryFileStore({ faults }),
  };
  return { ...services, faults, storage: await openStorage(services) };
}

/** Stops injecting failures and opens the storage again without closing it, as after a kill. */
export async function relaunchStorage(harness: StorageHarness): Promise<void> {
  harness.faults.reset();
  harness.storage = await openStorage(harness);
}

const sampleOptions = { seed: 1, numRuns: 1 };
const [baseProject] = fc.sample(createProjectArbitrary({ isFullyPopulated: true }), sampleOptions);
const [baseUnit] = fc.sample(createEquipmentArbitrary({ isFullyPopulated: true }), sampleOptions);

/** A project with every optional field, at least two rooms and no searchable text but its name. */
export function createStoredProject(fields: Partial<Project> = {}): Project {
  const searchableFields = { name: 'Miller', client: '', siteText: '', cityId: '724280' };
  return { ...baseProject!, id: 'project', ...searchableFields, ...fields };
}

export function createStoredUnit(fields: Partial<Equipment> = {}): Equipment {
  const nameplate = { make: 'Trane', model: '4TTR4036', serial: '' };
  return { ...baseUnit!, id: 'unit', ...nameplate, photoFileNames: [], ...fields };
}

/** Saves `unit`, and a file for each of its photos that holds the photo's name. */
export async function saveUnitWithPhotos(harness: StorageHarness, unit: Equipment): Promise<void> {
  for (const fileName of unit.photoFileNames) {
    await harness.fileStore.writeFile('images', fileName, `pixels of ${fileName}`);
  }
  await harness.storage.equipment.save(unit);
}

/** Everything stored, in an order that does not depend on the order of writes. */
export async function readStoredData({ storage, fileStore }: StorageHarness) {
  const getSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
  const projects = await storage.projects.listSummaries({ sort: 'name', ...firstPage });
  const units = await storage.equipment.listSummaries(firstPage);
  const images = (await fileStore.listNames('images')).map(async (name) => [
    name,
    await fileStore.readBase64(fileStore.getUri('images', name)),
  ]);
  return {
    projects: await Promise.all(getSortedIds(projects).map(storage.projects.load)),
    equipment: await Promise.all(getSortedIds(units).map(storage.equipment.load)),
    settings: await storage.preferences.loadSettings(),
    company: await storage.preferences.loadCompany(),
    images: Object.fromEntries(await Promise.all(images)) as Record<string, string>,
    stagedFileNames: await fileStore.listNames('staging'),
  };
}
