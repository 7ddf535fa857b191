import {
  createStorageHarness,
  createStoredProject,
  relaunchStorage,
} from '../../test/support/storageHarness';

test('a project survives a relaunch', async () => {
  const harness = await createStorageHarness();
  const project = createStoredProject();
  await harness.storage.projects.save(project);
  await relaunchStorage(harness);
  expect(await harness.storage.projects.load(project.id)).toEqual(project);
});
