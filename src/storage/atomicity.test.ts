import {
  createPopulatedHarness,
  exportBackupBytes,
  importBytes,
} from '../../test/support/archiveHarness';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  readStoredData,
  relaunchStorage,
  saveUnitWithPhotos,
  type StorageHarness,
} from '../../test/support/storageHarness';
import { defaultSettings } from '../domain/settings';
import { ArchiveError } from './archive/archiveError';

type Write = (harness: StorageHarness) => Promise<unknown>;

const project = createStoredProject();
const editedProject = {
  ...project,
  name: 'Edited',
  rooms: [{ ...project.rooms[0]!, id: 'new', surfaces: project.rooms[0]!.surfaces.slice(1) }],
};
let backup: Uint8Array;

beforeAll(async () => {
  const sender = await createStorageHarness();
  await sender.storage.projects.save(editedProject);
  await sender.storage.projects.save(createStoredProject({ id: 'second' }));
  await saveUnitWithPhotos(sender, createStoredUnit({ photoFileNames: ['a.jpg', 'b.jpg'] }));
  await sender.fileStore.writeFile('images', 'logo.png', 'another logo');
  await sender.storage.preferences.saveCompany({
    name: 'New',
    lines: [],
    logoFileName: 'logo.png',
  });
  backup = await exportBackupBytes(sender);
});

const restoreBackup: Write = (harness) =>
  importBytes(harness, backup, {
    resolutions: { 'project:project': 'replace', 'equipment:unit': 'replace' },
  });

const writes: [string, Write][] = [
  ['a full save', ({ storage }) => storage.projects.save(editedProject)],
  ['a save of changes', ({ storage }) => storage.projects.save(editedProject, project)],
  ['a delete that unlinks', ({ storage }) => storage.projects.delete('project', 'unlink')],
  ['a delete with equipment', ({ storage }) => storage.projects.delete('project', 'delete')],
  [
    'a save of a unit',
    ({ storage }) => storage.equipment.save(createStoredUnit({ photoFileNames: ['coil.jpg'] })),
  ],
  ['a delete of a unit', ({ storage }) => storage.equipment.delete('unit')],
  ['an import', restoreBackup],
];

const failureModes: [string, (index: number, failureIndex: number) => boolean][] = [
  ['one operation fails', (index, failureIndex) => index === failureIndex],
  ['the app is killed', (index, failureIndex) => index >= failureIndex],
];

describe.each(failureModes)('when %s', (_mode, shouldFail) => {
  test.each(writes)('%s leaves the old data and rejects, or the new', async (_name, write) => {
    const reference = await createPopulatedHarness();
    const oldData = await readStoredData(reference);
    reference.faults.reset();
    await write(reference);
    const operationCount = reference.faults.operations.length;
    await relaunchStorage(reference);
    const newData = await readStoredData(reference);
    expect(newData).not.toEqual(oldData);

    for (let failureIndex = 0; failureIndex < operationCount; failureIndex += 1) {
      const harness = await createPopulatedHarness();
      harness.faults.failWhen((_operation, index) => shouldFail(index, failureIndex));
      const isCommitted = await write(harness).then(
        () => true,
        (error: unknown) => error instanceof ArchiveError && error.code === 'importUnfinished',
      );
      await relaunchStorage(harness);
      expect(await readStoredData(harness)).toEqual(isCommitted ? newData : oldData);
    }
  });
});

test('a failed save is rolled back at once and can be retried', async () => {
  const { storage, faults } = await createPopulatedHarness();
  faults.failMatching(/INSERT INTO rooms/);
  await expect(storage.projects.save(editedProject, project)).rejects.toThrow('Injected failure');
  faults.reset();
  expect(await storage.projects.load('project')).toEqual(project);

  await storage.projects.save(editedProject, project);
  expect(await storage.projects.load('project')).toEqual(editedProject);
});

describe('an import that cannot move its photos', () => {
  let harness: StorageHarness;

  beforeEach(async () => {
    harness = await createPopulatedHarness();
    harness.faults.failMatching(/^moveFile/);
    await expect(restoreBackup(harness)).rejects.toMatchObject({ code: 'importUnfinished' });
  });

  test('is reported as unfinished until a launch completes it', async () => {
    expect(await harness.storage.archives.hasUnfinishedImport()).toBe(true);
    await relaunchStorage(harness);
    expect(await harness.storage.archives.hasUnfinishedImport()).toBe(false);
  });

  test('does not overwrite settings that were edited before it resumes', async () => {
    await harness.storage.preferences.saveSettings({ ...defaultSettings, supplyDeltaF: 25 });
    await relaunchStorage(harness);
    expect((await harness.storage.preferences.loadSettings()).supplyDeltaF).toBe(25);
  });
});
