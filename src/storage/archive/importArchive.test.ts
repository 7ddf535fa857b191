import {
  createPopulatedHarness,
  editEntries,
  editJsonEntry,
  exportBackupBytes,
  exportProjectBytes,
  importBytes,
  inspectBytes,
} from '../../../test/support/archiveHarness';
import {
  createStorageHarness,
  createStoredProject,
  createStoredUnit,
  readStoredData,
  saveUnitWithPhotos,
  type StorageHarness,
} from '../../../test/support/storageHarness';
import { defaultSettings } from '../../domain/settings';

let backup: Uint8Array;
let projectFile: Uint8Array;
let receiver: StorageHarness;

const keepBoth = { 'project:project': 'keepBoth', 'equipment:unit': 'keepBoth' } as const;
const replace = { 'project:project': 'replace', 'equipment:unit': 'replace' } as const;

beforeAll(async () => {
  const sender = await createPopulatedHarness();
  backup = await exportBackupBytes(sender);
  projectFile = await exportProjectBytes(sender);
});

beforeEach(async () => {
  receiver = await createStorageHarness();
});

describe('preview', () => {
  test('shows what a backup holds', async () => {
    expect(await inspectBytes(receiver, backup)).toMatchObject({
      kind: 'backup',
      createdAt: '2027-03-01T12:00:00.000Z',
      projects: [{ name: 'Miller', status: 'new', needsCity: false }],
      equipment: [{ name: 'Trane 4TTR4036', status: 'new' }],
      photoCount: 2,
      missingImageCount: 0,
      preferencesStatus: 'new',
    });
  });

  test('changes nothing', async () => {
    const expected = await readStoredData(receiver);
    await inspectBytes(receiver, backup);
    expect(await readStoredData(receiver)).toEqual(expected);
  });

  test('reports a different supply-air difference', async () => {
    const { supplyDeltaMismatch } = await inspectBytes(receiver, projectFile);
    expect(supplyDeltaMismatch).toEqual({ fileDeltaF: 18, deviceDeltaF: 20 });
  });

  test('does not report an equal supply-air difference', async () => {
    await receiver.storage.preferences.saveSettings({ ...defaultSettings, supplyDeltaF: 18 });
    expect((await inspectBytes(receiver, projectFile)).supplyDeltaMismatch).toBeUndefined();
  });

  test('reports a city that is not bundled', async () => {
    const edited = editJsonEntry(projectFile, 'projects/1.json', { cityId: 'atlantis' });
    expect((await inspectBytes(receiver, edited)).projects[0]?.needsCity).toBe(true);
  });

  test('reports a missing photo', async () => {
    const edited = editEntries(projectFile, (entries) => delete entries['images/coil.jpg']);
    expect(await inspectBytes(receiver, edited)).toMatchObject({
      photoCount: 1,
      missingImageCount: 1,
    });
  });

  test('reports a company profile that a restore would overwrite', async () => {
    await receiver.storage.preferences.saveCompany({ name: 'Other Air', lines: [] });
    expect((await inspectBytes(receiver, backup)).preferencesStatus).toBe('conflict');
  });
});

test('a project file leaves the settings alone', async () => {
  await importBytes(receiver, projectFile);
  expect(await receiver.storage.preferences.loadSettings()).toEqual(defaultSettings);
});

test('declining the preferences of a backup also leaves out its logo', async () => {
  await importBytes(receiver, backup, { shouldRestorePreferences: false });
  const { settings, images } = await readStoredData(receiver);
  expect(settings).toEqual(defaultSettings);
  expect(Object.keys(images)).toEqual(['coil.jpg', 'plate.jpg']);
});

test('listeners hear of each kind of restored data', async () => {
  const topics = new Set<string>();
  receiver.storage.subscribe((topic) => topics.add(topic));
  await importBytes(receiver, backup);
  expect(topics).toEqual(new Set(['projects', 'equipment', 'preferences']));
});

test('importing twice adds nothing', async () => {
  await importBytes(receiver, backup);
  const expected = await readStoredData(receiver);
  const { projectCounts } = await importBytes(receiver, backup);
  expect(projectCounts).toEqual({ added: 0, replaced: 0, unchanged: 1 });
  expect(await readStoredData(receiver)).toEqual(expected);
});

test('importing again brings back a lost photo file', async () => {
  await importBytes(receiver, backup);
  await receiver.fileStore.deleteFile('images', 'coil.jpg');
  await importBytes(receiver, backup);
  expect(await receiver.fileStore.hasFile('images', 'coil.jpg')).toBe(true);
});

test('replace repairs an unreadable project', async () => {
  await importBytes(receiver, projectFile);
  await receiver.databaseFile.executeSql('UPDATE rooms SET floorAreaFt2 = -1');
  await importBytes(receiver, projectFile, { resolutions: replace });
  expect(await receiver.storage.projects.load('project')).toEqual(createStoredProject());
});

test('a different image of the same name is not overwritten', async () => {
  await receiver.storage.equipment.save(
    createStoredUnit({ id: 'own', photoFileNames: ['plate.jpg'] }),
  );
  await receiver.fileStore.writeFile('images', 'plate.jpg', 'own pixels');
  await importBytes(receiver, projectFile);

  const { fileStore, storage } = receiver;
  const [importedName] = (await storage.equipment.load('unit'))!.photoFileNames;
  expect(fileStore.readText(fileStore.getUri('images', 'plate.jpg'))).toBe('own pixels');
  expect(fileStore.readText(fileStore.getUri('images', importedName!))).toBe('pixels of plate.jpg');
});

describe('where the project and the unit exist and differ', () => {
  const ownProject = createStoredProject({ bedrooms: 9, updatedAt: '2027-04-01T00:00:00Z' });
  const ownUnit = createStoredUnit({
    projectId: 'project',
    photoFileNames: ['plate.jpg', 'own.jpg'],
  });

  beforeEach(async () => {
    await receiver.storage.projects.save(ownProject);
    await saveUnitWithPhotos(receiver, ownUnit);
  });

  test('the preview reports both conflicts', async () => {
    expect(await inspectBytes(receiver, projectFile)).toMatchObject({
      projects: [
        { key: 'project:project', status: 'conflict', storedUpdatedAt: ownProject.updatedAt },
      ],
      equipment: [{ key: 'equipment:unit', status: 'conflict' }],
    });
  });

  test('a conflict without a resolution changes nothing', async () => {
    const expected = await readStoredData(receiver);
    await expect(
      importBytes(receiver, projectFile, { resolutions: { 'project:project': 'replace' } }),
    ).rejects.toMatchObject({ code: 'unresolvedConflict' });
    expect(await readStoredData(receiver)).toEqual(expected);
  });

  test('replace stores the records of the file and deletes the displaced photo', async () => {
    await importBytes(receiver, backup, { resolutions: replace });
    expect(await readStoredData(receiver)).toEqual(
      await readStoredData(await createPopulatedHarness()),
    );
  });

  test('keep both leaves the existing records as they were', async () => {
    await importBytes(receiver, projectFile, { resolutions: keepBoth });
    expect(await receiver.storage.projects.load('project')).toEqual(ownProject);
    expect(await receiver.storage.equipment.load('unit')).toEqual(ownUnit);
  });

  test('keep both stores a named copy with the copied unit linked to it', async () => {
    const { projectIds } = await importBytes(receiver, projectFile, { resolutions: keepBoth });
    const copyId = projectIds[0]!;
    expect(await receiver.storage.projects.load(copyId)).toEqual(
      createStoredProject({ id: copyId, name: 'Miller (imported)' }),
    );
    expect(await receiver.storage.equipment.count({ projectId: copyId })).toBe(1);
  });

  test('importing again after keep both adds nothing and needs no resolution', async () => {
    await importBytes(receiver, projectFile, { resolutions: keepBoth });
    const expected = await readStoredData(receiver);
    await importBytes(receiver, projectFile);
    expect(await readStoredData(receiver)).toEqual(expected);
  });

  test('keep both does not overwrite an earlier copy of another version', async () => {
    await importBytes(receiver, projectFile, { resolutions: keepBoth });
    const laterFile = editJsonEntry(projectFile, 'projects/1.json', { bedrooms: 7 });
    await importBytes(receiver, laterFile, { resolutions: keepBoth });
    expect(await receiver.storage.projects.count()).toBe(3);
  });

  test('a photo that two units share outlives either', async () => {
    await importBytes(receiver, projectFile, { resolutions: keepBoth });
    await receiver.storage.equipment.delete('unit');
    expect(await receiver.fileStore.listNames('images')).toEqual(['coil.jpg', 'plate.jpg']);
  });

  test('a replaced unit stays with its project when that is kept beside a copy', async () => {
    const resolutions = { ...keepBoth, 'equipment:unit': 'replace' } as const;
    await importBytes(receiver, projectFile, { resolutions });
    expect((await receiver.storage.equipment.load('unit'))?.projectId).toBe('project');
  });
});
