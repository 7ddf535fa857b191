import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/createFakeServices';
import {
  createPopulatedDevice,
  house,
  PHOTO_CONTENT,
  photographedUnit,
  pickFile,
  readPhoto,
} from '../../support/backupFlows';
import {
  advanceTime,
  closeAppAndOpenStorage,
  openProject,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';

async function startBackup(device?: FakeServices) {
  const services = await renderApp({ services: device ?? (await createPopulatedDevice()) });
  await pressControl('Settings');
  await pressControl(/^Back up,/);
  return services;
}

async function readTotals() {
  await advanceTime(500);
  return screen.getAllByLabelText(/ load: [\d,.]+ /).map((total) => total.props['aria-label']);
}

describe('a project file', () => {
  test('gives equal totals and photos on another device', async () => {
    const sender = await renderApp({ services: await createPopulatedDevice() });
    await openProject(house.name);
    const expectedTotals = await readTotals();
    await pressControl('Project menu');
    await pressControl(/^Share project file/);
    await pressControl('Share');
    screen.unmount();

    const receiver = await renderApp();
    const { name, bytes } = sender.sharer.sharedFiles[0]!;
    receiver.documentPicker.queueDocument(name, bytes);
    await pressControl('Open file');
    await pressControl('Import');
    await pressControl('Open project');

    expect(await readTotals()).toEqual(expectedTotals);
    expect(readPhoto(receiver)).toBe(PHOTO_CONTENT);
  });

  test('is saved from the Projects list under the name of its project', async () => {
    const services = await renderApp({ projects: [house] });
    await pressControl(`More actions for ${house.name}`);
    await pressControl(/^Share project file/);
    await pressControl('Save to files');

    expect(services.fileSaver.savedFiles.map((file) => file.name)).toEqual([
      expect.stringMatching(/^14 Alder Street - Loadstead project .*\.zip$/),
    ]);
  });
});

describe('a backup', () => {
  test('restores projects, equipment, photos, settings and company on a new device', async () => {
    const company = { name: 'Polar Air', lines: ['555-0100'] };
    const sender = await startBackup(
      await createPopulatedDevice({ settings: { units: 'SI' }, company }),
    );
    await pressControl('Save to files');
    screen.unmount();

    const receiver = await renderApp();
    await pickFile(receiver, sender.fileSaver.savedFiles[0]!.bytes);
    await pressControl('Restore');
    await pressControl('Done');
    await pressControl('Settings');

    expect(screen.getByRole('radio', { name: 'SI' })).toBeChecked();
    expect(screen.getByLabelText('Company profile, Polar Air')).toBeOnTheScreen();
    const storage = await closeAppAndOpenStorage(receiver);
    expect(await storage.projects.load(house.id)).toEqual(house);
    expect(await storage.equipment.load(photographedUnit.id)).toEqual(photographedUnit);
    expect(readPhoto(receiver)).toBe(PHOTO_CONTENT);
  });

  test('keeps its date once it is saved to files', async () => {
    jest.setSystemTime(new Date(2027, 2, 1, 14, 30));
    const services = await startBackup();
    await pressControl('Save to files');

    await relaunchApp(services);
    await pressControl('Settings');

    expect(screen.getByText('Last backup Mar 1, 2027, 2:30 PM')).toBeOnTheScreen();
  });

  test('counts as made once the user confirms the share', async () => {
    await startBackup();
    await pressControl('Share');
    await pressControl('Yes, it’s sent');

    expect(screen.getByText(/^Last backup /)).toBeOnTheScreen();
  });

  test('does not count after a share that the user does not confirm', async () => {
    await startBackup();
    await pressControl('Share');
    await pressControl('Not yet');
    await pressControl('Close');

    expect(screen.getByText('Never backed up')).toBeOnTheScreen();
  });

  test('neither counts nor fails when the save is cancelled', async () => {
    const services = await startBackup();
    services.fileSaver.result = 'cancelled';
    await pressControl('Save to files');
    await pressControl('Close');

    expect(screen.getByText('Never backed up')).toBeOnTheScreen();
    expect(services.errorReporter.errors).toEqual([]);
  });

  test('tells the user and reports when it cannot be shared', async () => {
    const services = await startBackup();
    services.sharer.faults.failMatching(/shareFile/);
    await pressControl('Share');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
    expect(services.errorReporter.errors).toHaveLength(1);
  });

  test('can be retried after the file could not be written', async () => {
    const services = await createPopulatedDevice();
    services.fileStore.faults.failMatching(/^write /);
    await startBackup(services);
    expect(screen.getByText(/The file could not be created/)).toBeOnTheScreen();

    services.fileStore.faults.reset();
    await pressControl('Retry');

    expect(screen.getByLabelText('Projects: 1')).toBeOnTheScreen();
  });

  test('names an unreadable project that it leaves out', async () => {
    const services = await createPopulatedDevice();
    await services.databaseFile.executeSql(`UPDATE projects SET otherFields = 'not JSON'`);
    await startBackup(services);

    expect(
      screen.getByText('Could not be read on this device: “14 Alder Street”.'),
    ).toBeOnTheScreen();
  });

  test('counts the photos that are no longer on the device', async () => {
    const services = await createPopulatedDevice();
    await services.fileStore.deleteFile('images', 'plate.jpg');
    await startBackup(services);

    expect(screen.getByText('1 photo left out')).toBeOnTheScreen();
  });

  test('says when it lacks an edit that could not be saved', async () => {
    const services = await renderApp();
    await pressControl('Settings');
    services.keyValueStore.faults.failMatching(/setItem/);
    await pressControl('SI');
    await pressControl(/^Back up,/);

    expect(screen.getByText('Your last change is not in this file')).toBeOnTheScreen();
  });
});
