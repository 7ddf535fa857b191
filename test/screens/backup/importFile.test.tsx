import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { Seed } from '../../../dev/seedStorage';
import type { FakeServices } from '../../fakes/createFakeServices';
import { editJsonEntry } from '../../support/archiveHarness';
import {
  createBackupBytes,
  house,
  PHOTO_CONTENT,
  pickFile,
  readPhoto,
} from '../../support/backupFlows';
import {
  advanceTime,
  closeAppAndOpenStorage,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';
import { firstPage } from '../../support/storageHarness';

/** Launches a device that holds `deviceSeed`, and opens the backup of one that holds `fileSeed`. */
async function reviewBackup(fileSeed?: Seed, deviceSeed?: Seed) {
  const bytes = await createBackupBytes(fileSeed);
  const services = await renderApp(deviceSeed);
  await pickFile(services, bytes);
  return services;
}

async function readProjectNames(services: FakeServices) {
  const { projects } = await closeAppAndOpenStorage(services);
  return (await projects.listSummaries({ sort: 'name', ...firstPage })).map(({ name }) => name);
}

function createProjects(count: number, namePrefix: string) {
  return Array.from({ length: count }, (_, index) => ({
    ...house,
    id: `project-${index + 1}`,
    name: `${namePrefix} ${index + 1}`,
    rooms: [],
  }));
}

function reviewConflicts(count: number) {
  return reviewBackup(
    { projects: createProjects(count, 'File'), equipment: [] },
    { projects: createProjects(count, 'Device') },
  );
}

describe('the review', () => {
  test('counts what the file holds', async () => {
    await reviewBackup();

    expect(screen.getByLabelText('Projects: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Equipment: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photos: 1')).toBeOnTheScreen();
  });

  test('imports nothing when it is cancelled', async () => {
    const services = await reviewBackup();
    await pressControl('Cancel');

    expect(await readProjectNames(services)).toEqual([]);
  });

  test('does not open when the picker is cancelled', async () => {
    const services = await renderApp();
    await pressControl('Open file');

    expect(services.errorReporter.screens).not.toContain('Import');
    expect(services.errorReporter.errors).toEqual([]);
  });

  test('says that airflows will differ with another supply-air difference', async () => {
    await reviewBackup({ settings: { supplyDeltaF: 18 } }, { settings: { supplyDeltaF: 22 } });

    expect(screen.getByText('Airflows will differ')).toBeOnTheScreen();
    expect(screen.getByText(/of 18°F, and this device 22°F/)).toBeOnTheScreen();
  });

  test('warns of a city that is not bundled, and the project then asks for one', async () => {
    await reviewBackup({ projects: [{ ...house, cityId: '000001' }] });
    expect(screen.getByText('Pick a city after importing')).toBeOnTheScreen();

    await pressControl('Restore');
    await pressControl('Done');

    expect(await screen.findByLabelText(/^Open 14 Alder Street.*Pick a city/)).toBeOnTheScreen();
  });
});

describe('settings in a backup', () => {
  const fileSeed = { company: { name: 'File Air', lines: [] } };
  const deviceSeed = { company: { name: 'Device Air', lines: [] } };

  async function restoreAndReadCompanyName(services: FakeServices) {
    await pressControl('Restore');
    const { preferences } = await closeAppAndOpenStorage(services);
    return (await preferences.loadCompany()).name;
  }

  test('leave those of the device alone by default', async () => {
    const services = await reviewBackup(fileSeed, deviceSeed);

    expect(await restoreAndReadCompanyName(services)).toBe('Device Air');
  });

  test('replace those of the device on request', async () => {
    const services = await reviewBackup(fileSeed, deviceSeed);
    await pressControl('Restore settings and company');

    expect(await restoreAndReadCompanyName(services)).toBe('File Air');
  });
});

describe('a conflict', () => {
  test('keeps both by default', async () => {
    const services = await reviewConflicts(1);
    await pressControl('Restore');

    expect(await readProjectNames(services)).toEqual(['Device 1', 'File 1 (imported)']);
  });

  test('is resolved apart from the others', async () => {
    const services = await reviewConflicts(2);
    fireEvent.press(within(screen.getByLabelText('File 2')).getByLabelText('Replace'));
    await pressControl('Restore');
    await pressControl('Replace');

    expect(await readProjectNames(services)).toEqual(['Device 1', 'File 1 (imported)', 'File 2']);
  });

  test('has its outcome stated beside the main action', async () => {
    await reviewConflicts(3);
    await pressControl('Replace');

    expect(screen.getByText('Replaces 1 item on this device and adds 2 copies')).toBeOnTheScreen();
  });

  test('is not replaced without a confirmation', async () => {
    const services = await reviewConflicts(1);
    await pressControl('Replace');
    await pressControl('Restore');
    await pressControl('Cancel');

    expect(await readProjectNames(services)).toEqual(['Device 1']);
  });

  test('among 80 is replaced with the rest, without rendering them all', async () => {
    await reviewConflicts(80);
    await pressControl('Replace all');
    expect(screen.getAllByLabelText('Keep both').length).toBeLessThan(40);

    await pressControl('Restore');
    await pressControl('Replace');

    expect(await screen.findByText('80 replaced')).toBeOnTheScreen();
  });
});

test('a restore ends with "Backup restored"', async () => {
  await reviewBackup();
  await pressControl('Restore');
  expect(screen.getByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
});

test('importing a file twice adds nothing', async () => {
  const bytes = await createBackupBytes();
  const services = await renderApp();
  await pickFile(services, bytes);
  await pressControl('Restore');
  await pressControl('Done');

  await pickFile(services, bytes);
  expect(screen.getByText('Already on this device')).toBeOnTheScreen();
  await pressControl('Restore');

  expect(await readProjectNames(services)).toEqual(['14 Alder Street']);
});

test('a running import cannot be left', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = await reviewBackup();
  jest.spyOn(services.fileStore, 'writeFile').mockReturnValue(new Promise(() => {}));
  await pressControl('Restore');

  const handlers = addListener.mock.calls.map(([, handler]) => handler as () => unknown);
  await act(async () => handlers.reverse().some((handler) => handler()));
  await advanceTime(500);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.getByText('Wait for the import to finish.')).toBeOnTheScreen();
});

describe('a refused file', () => {
  test.each<[string, (bytes: Uint8Array) => Uint8Array | string, RegExp]>([
    ['truncated', (bytes) => bytes.slice(0, bytes.length / 2), /This file is incomplete/],
    ['foreign', () => '%PDF-1.7', /not a Loadstead project file/],
    ['newer', (bytes) => editJsonEntry(bytes, 'manifest.json', { version: 99 }), /newer version/],
  ])('that is %s gets its cause and no error report', async (_name, mutate, expectedMessage) => {
    const content = mutate(await createBackupBytes());
    const services = await renderApp();
    await pickFile(services, content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.errorReporter.errors).toEqual([]);
  });

  test('can be exchanged for another', async () => {
    const bytes = await createBackupBytes();
    const services = await renderApp();
    await pickFile(services, '%PDF-1.7');

    services.documentPicker.queueDocument('backup.zip', bytes);
    await pressControl('Choose another file');

    expect(await screen.findByLabelText('Projects: 1')).toBeOnTheScreen();
  });
});

describe('a failed import', () => {
  test.each([
    ['databaseFile', /INSERT.* equipment/],
    ['databaseFile', /^COMMIT/],
    ['fileStore', /^writeFile .*staging/],
  ] as const)('at %s %s tells the user and changes nothing', async (serviceName, operation) => {
    const services = await reviewBackup();
    services[serviceName].faults.failMatching(operation);
    await pressControl('Restore');
    services[serviceName].faults.reset();

    expect(screen.getByText(/^Nothing was imported/)).toBeOnTheScreen();
    expect(services.errorReporter.errors).toHaveLength(1);
    expect(await readProjectNames(services)).toEqual([]);
    expect(await services.fileStore.listNames('images')).toEqual([]);
  });

  test('succeeds on Retry', async () => {
    const services = await reviewBackup();
    services.databaseFile.faults.failMatching(/^COMMIT/);
    await pressControl('Restore');
    services.databaseFile.faults.reset();
    await pressControl('Retry');

    expect(await readProjectNames(services)).toEqual(['14 Alder Street']);
  });

  test('does not start while an edit is unsaved', async () => {
    const bytes = await createBackupBytes();
    const services = await renderApp();
    await pressControl('Settings');
    services.keyValueStore.faults.failMatching(/setItem/);
    await pressControl('SI');
    await pickFile(services, bytes);
    await pressControl('Restore');

    expect(screen.getByText(/^Nothing was imported, because your last change/)).toBeOnTheScreen();
    expect(await readProjectNames(services)).toEqual([]);
  });
});

describe('an import whose photos could not be moved', () => {
  async function interruptImport() {
    const services = await reviewBackup();
    services.fileStore.faults.failMatching(/^moveFile/);
    await pressControl('Restore');
    return services;
  }

  test('finishes on Retry', async () => {
    const services = await interruptImport();
    services.fileStore.faults.reset();
    await pressControl('Retry');

    expect(readPhoto(services)).toBe(PHOTO_CONTENT);
  });

  test('is announced after the next launch and finishes from there', async () => {
    const services = await interruptImport();
    await relaunchApp(services);
    expect(screen.getByText('An import is not finished')).toBeOnTheScreen();

    services.fileStore.faults.reset();
    await pressControl('Finish import');

    expect(readPhoto(services)).toBe(PHOTO_CONTENT);
  });

  test('has a notice in Settings until it is finished', async () => {
    const services = await interruptImport();
    await pressControl('Close');
    services.fileStore.faults.reset();
    await pressControl('Finish import');

    expect(screen.queryByText('An import is not finished')).toBeNull();
  });
});

test('the picker’s copy of a file is deleted when its review closes', async () => {
  const backupBytes = await createBackupBytes();
  const services = await renderApp();
  await pickFile(services, backupBytes);
  const readCopy = () => services.fileStore.readText('memory:///external/ATTACHMENT.BIN');
  expect(readCopy).not.toThrow();
  await pressControl('Cancel');
  expect(readCopy).toThrow('No file exists');
});
