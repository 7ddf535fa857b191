import {
  createPopulatedHarness,
  exportBackupBytes,
  importBytes,
} from '../../test/support/archiveHarness';
import {
  createStorageHarness,
  readStoredData,
  relaunchStorage,
} from '../../test/support/storageHarness';

// The platform presets resolve a different build of fflate than Node does.
test('a restored backup is whole after a relaunch', async () => {
  const sender = await createPopulatedHarness();
  const receiver = await createStorageHarness();
  await importBytes(receiver, await exportBackupBytes(sender));
  await relaunchStorage(receiver);
  expect(await readStoredData(receiver)).toEqual(await readStoredData(sender));
});
