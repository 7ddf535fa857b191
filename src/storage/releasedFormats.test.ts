import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { importBytes } from '../../test/support/archiveHarness';
import { createStorageHarness, readStoredData } from '../../test/support/storageHarness';

const FORMATS_DIRECTORY = path.join(__dirname, '../../test/fixtures/formats');

describe.each(readdirSync(FORMATS_DIRECTORY))('format %s', (versionName) => {
  const readFixture = (name: string) =>
    readFileSync(path.join(FORMATS_DIRECTORY, versionName, name));
  const readJsonFixture = (name: string) => JSON.parse(readFixture(name).toString());
  const expected = readJsonFixture('expected.json');

  test('the database opens whole', async () => {
    const { projects, equipment } = await readStoredData(
      await createStorageHarness(readFixture('database.sqlite')),
    );
    expect(projects).toEqual(expected.projects);
    expect(equipment).toEqual(expected.equipment);
  });

  test('the preferences open whole', async () => {
    const { storage, keyValueStore } = await createStorageHarness();
    for (const [key, text] of Object.entries<string>(readJsonFixture('preferences.json'))) {
      await keyValueStore.setItem(key, text);
    }
    expect(await storage.preferences.loadSettings()).toEqual(expected.settings);
    expect(await storage.preferences.loadCompany()).toEqual(expected.company);
  });

  test('the backup restores whole', async () => {
    const harness = await createStorageHarness();
    await importBytes(harness, readFixture('backup.zip'));
    expect(await readStoredData(harness)).toEqual({ ...expected, stagedFileNames: [] });
  });

  test('the project file imports whole', async () => {
    const harness = await createStorageHarness();
    await importBytes(harness, readFixture('project.zip'));
    const { projects, equipment, images } = await readStoredData(harness);
    expect(projects).toEqual([expected.projects[0]]);
    expect(equipment).toEqual([expected.equipment[0]]);
    expect(Object.keys(images)).toEqual([...expected.equipment[0].photoFileNames].sort());
  });
});
