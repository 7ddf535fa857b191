import { act, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { AppState } from 'react-native';

import { createPopulatedDevice, house } from '../../support/backupFlows';
import { readJsonEntry } from '../../support/archiveHarness';
import {
  closeAppAndOpenStorage,
  enterText,
  getInput,
  openProject,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const projectCardLabel = /^Open 14 Alder Street/;

describe('a database from a newer release', () => {
  async function renderNewerDatabase() {
    const services = await createPopulatedDevice();
    await services.databaseFile.executeSql('PRAGMA user_version = 9999');
    const storedBytes = services.databaseFile.getBytes();
    await renderApp({ services });
    return { services, storedBytes };
  }

  test('asks for an update and stays unchanged after Retry', async () => {
    const { services, storedBytes } = await renderNewerDatabase();
    await pressControl('Retry');

    expect(await screen.findByText('Update Loadstead to open your work')).toBeOnTheScreen();
    expect(services.databaseFile.getBytes()).toEqual(storedBytes);
  });

  test('is shared as a ZIP', async () => {
    const { services, storedBytes } = await renderNewerDatabase();
    await pressControl('Share');

    expect(unzipSync(services.sharer.sharedFiles[0]!.bytes)).toEqual({
      'loadstead.db': storedBytes,
    });
  });
});

describe('a database that cannot open', () => {
  async function renderLockedDatabase() {
    const services = await createPopulatedDevice();
    services.databaseFile.faults.failMatching(/^open$/);
    return renderApp({ services });
  }

  test('is explained and reported', async () => {
    const services = await renderLockedDatabase();

    expect(screen.getByText('Your work could not be opened')).toBeOnTheScreen();
    expect(services.errorReporter.errors).toHaveLength(1);
  });

  test('shows its projects once Retry succeeds', async () => {
    const services = await renderLockedDatabase();
    services.databaseFile.faults.reset();
    await pressControl('Retry');

    expect(await screen.findByLabelText(projectCardLabel)).toBeOnTheScreen();
  });

  test('tells the user when its copy cannot be written', async () => {
    const services = await renderLockedDatabase();
    services.fileStore.faults.failMatching(/^write /);
    await pressControl('Share');

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  const renderError = new Error('appVersion is unavailable');

  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderFailingSettings() {
    const services = await renderApp({ projects: [house] });
    Object.defineProperty(services, 'appVersion', {
      get() {
        throw renderError;
      },
    });
    await pressControl('Settings');
    return services;
  }

  test('shows the recovery screen and is reported', async () => {
    const services = await renderFailingSettings();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.errorReporter.errors).toEqual([renderError]);
  });

  test('is followed by the Projects list after a restart', async () => {
    await renderFailingSettings();
    await pressControl('Restart Loadstead');

    expect(await screen.findByLabelText(projectCardLabel)).toBeOnTheScreen();
  });

  test('still allows a backup', async () => {
    const services = await renderFailingSettings();
    await pressControl('Back up');
    await pressControl('Save to files');

    const manifest = readJsonEntry(services.fileSaver.savedFiles[0]!.bytes, 'manifest.json');
    expect(manifest.projectIds).toEqual([house.id]);
  });
});

test('one unreadable project does not hide the others', async () => {
  const services = await createPopulatedDevice({
    projects: [house, { ...house, id: 'damaged', name: 'Birch Lane' }],
  });
  await services.databaseFile.executeSql(
    `UPDATE projects SET otherFields = 'not JSON' WHERE id = 'damaged'`,
  );
  await renderApp({ services });

  expect(await screen.findByText('This project can’t be read')).toBeOnTheScreen();
  expect(
    await screen.findByLabelText(/^Open 14 Alder Street.*heating [\d,]+ Btuh/),
  ).toBeOnTheScreen();
});

describe('an edit whose write fails', () => {
  async function editWithFailingWrites() {
    const services = await renderApp({ size: 'tablet', projects: [house] });
    await openProject(house.name);
    await pressControl('Setup');
    services.databaseFile.faults.failMatching(/^COMMIT/);
    await enterText('Client', 'Lee');
    services.databaseFile.faults.reset();
    return services;
  }

  test('stays on screen, above a banner', async () => {
    await editWithFailingWrites();

    expect(screen.getByText('Your last change is not saved yet')).toBeOnTheScreen();
    expect(getInput('Client')).toHaveDisplayValue('Lee');
  });

  test('is stored on Retry', async () => {
    const services = await editWithFailingWrites();
    await pressControl('Retry');

    expect(screen.queryByText('Your last change is not saved yet')).toBeNull();
    const { projects } = await closeAppAndOpenStorage(services);
    expect((await projects.load(house.id))?.client).toBe('Lee');
  });

  test('is stored when the app goes to the background', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    addListener.mockClear();
    const services = await editWithFailingWrites();

    await act(async () => {
      for (const [type, listener] of addListener.mock.calls) {
        if (type === 'change') listener('background');
      }
    });

    const { projects } = await closeAppAndOpenStorage(services);
    expect((await projects.load(house.id))?.client).toBe('Lee');
  });
});
