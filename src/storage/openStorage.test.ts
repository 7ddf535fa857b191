import { createPopulatedHarness } from '../../test/support/archiveHarness';
import {
  createStorageHarness,
  createStoredProject,
  relaunchStorage,
  type StorageHarness,
} from '../../test/support/storageHarness';
import { defaultSettings, emptyCompany } from '../domain/settings';
import { UnreadableRecordError } from './storageErrors';

let harness: StorageHarness;

beforeEach(async () => {
  harness = await createPopulatedHarness();
});

describe('preferences', () => {
  test('are the defaults on a fresh install', async () => {
    const { preferences } = (await createStorageHarness()).storage;
    expect(await preferences.loadSettings()).toEqual(defaultSettings);
    expect(await preferences.loadCompany()).toEqual(emptyCompany);
    expect(await preferences.loadLastBackupAt()).toBeUndefined();
  });

  test('survive a relaunch', async () => {
    await harness.storage.preferences.saveLastBackupAt('2027-03-01T12:00:00.000Z');
    await relaunchStorage(harness);
    const { preferences } = harness.storage;
    expect((await preferences.loadSettings()).units).toBe('SI');
    expect((await preferences.loadCompany()).name).toBe('Polar Air');
    expect(await preferences.loadLastBackupAt()).toBe('2027-03-01T12:00:00.000Z');
  });

  test.each(['{', '{"units":"cubits"}'])(
    'the stored text %s is an error and stays stored',
    async (text) => {
      harness.keyValueStore.items.set('settings', text);
      await expect(harness.storage.preferences.loadSettings()).rejects.toThrow(
        UnreadableRecordError,
      );
      expect(harness.keyValueStore.items.get('settings')).toBe(text);
    },
  );
});

describe('image cleanup at launch', () => {
  const referencedNames = ['coil.jpg', 'logo.png', 'plate.jpg'];

  test('deletes an image that no record refers to', async () => {
    await harness.fileStore.writeFile('images', 'orphan.jpg', 'pixels');
    await relaunchStorage(harness);
    expect(await harness.fileStore.listNames('images')).toEqual(referencedNames);
  });

  test('keeps the photos of an unreadable unit', async () => {
    await harness.databaseFile.executeSql(`UPDATE equipment SET otherFields = '{'`);
    await relaunchStorage(harness);
    expect(await harness.fileStore.listNames('images')).toEqual(referencedNames);
  });

  test('keeps the logo of an unreadable company profile', async () => {
    harness.keyValueStore.items.set('company', '{');
    await relaunchStorage(harness);
    expect(await harness.fileStore.listNames('images')).toEqual(referencedNames);
  });
});

describe('subscribe', () => {
  test('reports the topic of each write', async () => {
    const listener = jest.fn();
    harness.storage.subscribe(listener);
    await harness.storage.projects.save(createStoredProject());
    await harness.storage.equipment.delete('unit');
    await harness.storage.preferences.saveSettings(defaultSettings);
    expect(listener.mock.calls).toEqual([['projects'], ['equipment'], ['preferences']]);
  });

  test('reports nothing after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = harness.storage.subscribe(listener);
    unsubscribe();
    await harness.storage.projects.save(createStoredProject());
    expect(listener).not.toHaveBeenCalled();
  });
});
