import fc from 'fast-check';
import { unzipSync } from 'fflate';

import {
  createPopulatedHarness,
  exportBackupBytes,
  exportOptions,
  exportProjectBytes,
  importBytes,
  inspectBytes,
} from '../../../test/support/archiveHarness';
import { equipmentArbitrary } from '../../../test/support/equipmentArbitrary';
import { projectArbitrary } from '../../../test/support/projectArbitrary';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  readStoredData,
  saveUnitWithPhotos,
  type StorageHarness,
} from '../../../test/support/storageHarness';
import { archiveLimits } from './archiveFormat';

let sender: StorageHarness;

beforeEach(async () => {
  sender = await createPopulatedHarness();
});

test('export, import and export again gives equal data', async () => {
  const property = fc.asyncProperty(
    fc.array(projectArbitrary, { maxLength: 3 }),
    fc.array(equipmentArbitrary, { maxLength: 3 }),
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    async (projects, units, photoBytes) => {
      const source = await createPopulatedHarness();
      for (const project of projects) await source.storage.projects.save(project);
      for (const [index, unit] of units.entries()) {
        await saveUnitWithPhotos(source, { ...unit, projectId: projects[index]?.id });
      }
      await source.fileStore.writeFile('images', 'plate.jpg', photoBytes);
      const bytes = await exportBackupBytes(source);

      const receiver = await createStorageHarness();
      await importBytes(receiver, bytes);

      expect(await readStoredData(receiver)).toStrictEqual(await readStoredData(source));
      expect(Buffer.from(await exportBackupBytes(receiver)).equals(bytes)).toBe(true);
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

test('a project file holds the project, its equipment and their photos only', async () => {
  await sender.storage.projects.save(createStoredProject({ id: 'other' }));
  await saveUnitWithPhotos(
    sender,
    createStoredUnit({ id: 'other', photoFileNames: ['other.jpg'] }),
  );
  expect(Object.keys(unzipSync(await exportProjectBytes(sender))).sort()).toEqual([
    'equipment/1.json',
    'images/coil.jpg',
    'images/plate.jpg',
    'manifest.json',
    'projects/1.json',
  ]);
});

test('progress ends at 1', async () => {
  const onProgress = jest.fn();
  await sender.storage.archives.exportBackup({ ...exportOptions, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a photo whose file is gone is counted as missing', async () => {
  await sender.fileStore.deleteFile('images', 'coil.jpg');
  const result = await sender.storage.archives.exportBackup(exportOptions);
  expect(result).toMatchObject({ photoCount: 1, missingImageCount: 1 });
});

test('a file that could not be restored is not written', async () => {
  await sender.fileStore.writeFile(
    'images',
    'coil.jpg',
    new Uint8Array(archiveLimits.imageBytes + 1),
  );
  await expect(exportBackupBytes(sender)).rejects.toMatchObject({ code: 'exportTooLarge' });
});

test('a failed write is reported and leaves no partial file', async () => {
  sender.faults.failMatching(/^write /);
  await expect(exportBackupBytes(sender)).rejects.toMatchObject({ code: 'exportFailed' });
  expect(await sender.fileStore.listNames('exports')).toEqual([]);
});

test('a backup reports unreadable settings', async () => {
  sender.keyValueStore.items.set('settings', '{');
  const { omittedRecords } = await sender.storage.archives.exportBackup(exportOptions);
  expect(omittedRecords).toEqual([{ kind: 'preference', name: 'Settings' }]);
});

describe('with an unreadable project', () => {
  beforeEach(() => sender.databaseFile.executeSql('UPDATE rooms SET floorAreaFt2 = -1'));

  test('a backup names it', async () => {
    const { omittedRecords } = await sender.storage.archives.exportBackup(exportOptions);
    expect(omittedRecords).toEqual([{ kind: 'project', name: 'Miller' }]);
  });

  test('the backup still opens, with the equipment and a count of what it lacks', async () => {
    const preview = await inspectBytes(
      await createStorageHarness(),
      await exportBackupBytes(sender),
    );
    expect(preview).toMatchObject({
      projects: [],
      equipment: [{ id: 'unit' }],
      omittedRecordCount: 1,
    });
  });

  test('sharing it is refused', async () => {
    await expect(exportProjectBytes(sender)).rejects.toMatchObject({ code: 'unreadableProject' });
  });
});
