import { render, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { useFonts } from 'expo-font';

import { App } from '../../src/App';
import { createExportFileName } from '../../src/reports/exportFileName';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

beforeEach(() => jest.mocked(useFonts).mockReturnValue([true, null]));

describe('the splash screen', () => {
  function createServices() {
    return { ...createFakeServices(), hideSplashScreen: jest.fn() };
  }

  test('stays while storage opens', async () => {
    const services = createServices();
    services.databaseFile.open = () => new Promise(() => undefined);
    render(<App services={services} />);
    await advanceTime(1000);

    expect(services.hideSplashScreen).not.toHaveBeenCalled();
  });

  test('stays while the fonts load, even once storage has failed', async () => {
    jest.mocked(useFonts).mockReturnValue([false, null]);
    const services = createServices();
    services.databaseFile.faults.failMatching(/^open$/);
    render(<App services={services} />);
    await advanceTime(1000);

    expect(services.errorReporter.errors).toHaveLength(1);
    expect(services.hideSplashScreen).not.toHaveBeenCalled();
  });

  test('is hidden once the app is ready', async () => {
    const services = createServices();
    await renderApp({ services });

    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('is hidden when storage cannot open', async () => {
    const services = createServices();
    services.databaseFile.faults.failMatching(/^open$/);
    await renderApp({ services });

    expect(screen.getByText('Your work could not be opened')).toBeOnTheScreen();
    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('is hidden when the fonts cannot load', async () => {
    jest.mocked(useFonts).mockReturnValue([false, new Error('The font file is unreadable')]);
    const services = createServices();
    await renderApp({ services });

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

test('a launch deletes an export from four days ago', async () => {
  const services = createFakeServices();
  const name = createExportFileName('House', 'Load report', 'pdf', subDays(new Date(), 4));
  await services.fileStore.writeFile('exports', name, '');

  await renderApp({ services });

  expect(await services.fileStore.listNames('exports')).toEqual([]);
});
