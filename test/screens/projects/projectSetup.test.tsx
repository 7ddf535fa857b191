import { screen } from '@testing-library/react-native';

import type { Project } from '../../../src/domain/project';
import type { FakeServices } from '../../fakes/createFakeServices';
import { COLUMBUS_CITY_ID, createHouse } from '../../support/createHouse';
import { createTypicalHouse } from '../../support/createTypicalHouse';
import {
  advanceTime,
  closeAppAndOpenStorage,
  enterText,
  getInput,
  openProject,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';
import { readTotals } from './readTotals';

const house = createHouse(2);

async function startNewProject() {
  const services = await renderApp();
  await pressControl('New project');
  await enterText('Project name', 'Elm');
  return services;
}

async function openProjectMenu(project: Project) {
  const services = await renderApp({ projects: [project] });
  await openProject(project.name);
  await pressControl('Project menu');
  return services;
}

async function openSetup(project: Project) {
  const services = await openProjectMenu(project);
  await pressControl(/^Setup/);
  return services;
}

async function pickCity(query: string, row: RegExp) {
  await pressControl(/^City: /);
  await enterText('Search cities', query);
  await pressControl(row);
}

const pickColumbus = () => pickCity('columbus', /^Columbus, OH, Columbus-Glenn/);
const pickDenver = () => pickCity('denver', /^Denver, CO, Denver International/);

async function loadLatestProject(services: FakeServices) {
  const storage = await closeAppAndOpenStorage(services);
  const [summary] = await storage.projects.listSummaries({ sort: 'recent', limit: 1, offset: 0 });
  return summary && storage.projects.load(summary.id);
}

describe('a new project', () => {
  it('stores every field, and is otherwise blank', async () => {
    const services = await startNewProject();
    await enterText('Client', 'Kim');
    await enterText('Site address', '2 Elm');
    await pickColumbus();
    await enterText('Indoor heating', '68');
    await enterText('Indoor cooling', '76');
    await pressControl('Whole house');
    await pressControl('Increase bedrooms');
    await enterText('People', '2');
    await pressControl('West');
    await pressControl('Save');
    expect(await loadLatestProject(services)).toMatchObject({
      name: 'Elm',
      client: 'Kim',
      siteText: '2 Elm',
      cityId: COLUMBUS_CITY_ID,
      indoorHeatF: 68,
      indoorCoolF: 76,
      mode: 'block',
      bedrooms: 4,
      people: 2,
      frontOrientation: 'W',
      envelopeTypes: [],
      assumedInputs: [],
      rooms: [],
    });
  });

  it('needs no city, and its workspace leads back to the list', async () => {
    await startNewProject();
    await pressControl('Save');
    await screen.findByLabelText('Project menu');
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Open Elm, .*Pick a city/)).toBeOnTheScreen();
  });

  it('is listed although an earlier search would hide it', async () => {
    await renderApp({ projects: [house] });
    await enterText('Search projects', 'alder');
    await pressControl('New project');
    await enterText('Project name', 'Elm');
    await pressControl('Save');
    await screen.findByLabelText('Project menu');
    await pressControl('Back');
    expect(await screen.findByLabelText(/^Open Elm/)).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    const services = await renderApp();
    await pressControl('New project');
    await pressControl('Save');
    expect(screen.getAllByText('Enter a name')).not.toHaveLength(0);
    expect(await loadLatestProject(services)).toBeUndefined();
  });

  it('asks before its input is discarded', async () => {
    await startNewProject();
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(getInput('Project name')).toHaveDisplayValue('Elm');
  });

  it('keeps its input when the window changes layout', async () => {
    await startNewProject();
    await resizeWindow('tablet');
    expect(getInput('Project name')).toHaveDisplayValue('Elm');
  });

  it('is saved on Retry after a failed write', async () => {
    const services = await startNewProject();
    services.databaseFile.faults.failMatching(/INSERT/);
    await pressControl('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    services.databaseFile.faults.reset();
    await pressControl('Retry');
    expect(await loadLatestProject(services)).toMatchObject({ name: 'Elm' });
  });

  it('needs a city to start from a typical house', async () => {
    await startNewProject();
    await pressControl('Start from a typical house');
    await enterText('Year built', '1978');
    await pressControl('Save');
    expect(screen.getAllByText('Pick a city to start from a typical house')).not.toHaveLength(0);
  });

  it('starts from a typical house with a quick estimate', async () => {
    const services = await startNewProject();
    await pickColumbus();
    await pressControl('Whole house');
    await pressControl('Start from a typical house');
    await enterText('Year built', '1978');
    await pressControl('2');
    await pressControl('Vented crawlspace');
    await pressControl('Inside or none');
    await enterText('Floor area', '1800');
    await pressControl('Save');
    expect(await loadLatestProject(services)).toMatchObject({
      typicalHouse: { yearBuilt: 1978, foundation: 'ventedCrawlspace' },
      storyCount: 2,
      ductLossPct: 0,
      rooms: [{ name: 'Whole house', floorAreaFt2: 1800 }],
    });
  });
});

describe('the city picker', () => {
  it('offers the city of an earlier project without a search', async () => {
    await renderApp({ projects: [house] });
    await pressControl('New project');
    await pressControl(/^City: /);
    expect(screen.getByLabelText(/^Columbus, OH, Columbus-Glenn/)).toHaveTextContent(/Recent/);
  });

  it.each([
    ['dublin oh', /^Near Dublin$/],
    ['qqq', /^No matching city$/],
  ])('answers "%s" with %s', async (query, expectedText) => {
    await startNewProject();
    await pressControl(/^City: /);
    await enterText('Search cities', query);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the reopened setup', () => {
  it('saves an entered design temperature and the altitude correction', async () => {
    const services = await openSetup(house);
    await pressControl('More detail: local design conditions');
    await enterText('Winter design temperature', '-5');
    await pressControl('Correct for altitude');
    expect(await loadLatestProject(services)).toMatchObject({
      localConditions: { heatDesignF: -5 },
      includeAltitude: true,
    });
  });

  it('shows an entered design temperature under the city', async () => {
    await openSetup({ ...house, localConditions: { heatDesignF: 5 } });
    expect(screen.getByText('Winter 5°F (yours)')).toBeOnTheScreen();
  });

  it('keeps the stored name when its field is emptied', async () => {
    const services = await openSetup(house);
    await enterText('Project name', '');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(await loadLatestProject(services)).toMatchObject({ name: house.name });
  });

  it.each([
    ['Keep my values', { cityId: '725650', localConditions: { heatDesignF: 5 } }],
    ['Use the city’s values', { cityId: '725650', localConditions: {} }],
    ['Cancel', { cityId: COLUMBUS_CITY_ID, localConditions: { heatDesignF: 5, elevationFt: 900 } }],
  ])('applies "%s" to entered conditions when the city changes', async (label, expectedFields) => {
    const services = await openSetup({
      ...house,
      localConditions: { heatDesignF: 5, elevationFt: 900 },
    });
    await pickDenver();
    await pressControl(label);
    const { cityId, localConditions } = (await loadLatestProject(services))!;
    expect({ cityId, localConditions }).toEqual(expectedFields);
  });

  it('shows an entered value beside that of the new city', async () => {
    await openSetup({ ...house, cityId: '725650', localConditions: { heatDesignF: -5 } });
    await pickColumbus();
    expect(screen.getByText('Yours −5°F · City 10°F')).toBeOnTheScreen();
  });

  it('sets people back to following the bedrooms', async () => {
    await openSetup({ ...house, people: 7 });
    await pressControl('Use bedrooms + 1 (4)');
    await pressControl('Increase bedrooms');
    expect(getInput('People')).toHaveProp('placeholder', '5');
  });

  it('clears the front direction', async () => {
    const services = await openSetup({ ...house, frontOrientation: 'S' });
    await pressControl('Clear direction');
    expect((await loadLatestProject(services))!.frontOrientation).toBeUndefined();
  });

  it('keeps the load from room by room to block and back', async () => {
    await openSetup(house);
    const expectedTotals = readTotals();
    for (const modeLabel of ['Whole house', 'Room by room']) {
      await pressControl(modeLabel);
      await advanceTime(1000);
      expect(readTotals()).toEqual(expectedTotals);
    }
  });

  it('generates a quick estimate again for another floor area', async () => {
    const services = await openSetup(createTypicalHouse({ floorAreaFt2: 1200 }, { mode: 'block' }));
    await pressControl(/^Typical house, Built 1978/);
    await enterText('Floor area', '2400');
    await pressControl('Save');
    const { rooms } = (await loadLatestProject(services))!;
    expect(rooms.map((room) => room.surfaces.at(-1)?.grossAreaFt2)).toEqual([2400]);
  });
});

describe('the project menu', () => {
  it('rotates the house', async () => {
    const services = await openProjectMenu({ ...house, frontOrientation: 'N' });
    await pressControl(/^Rotate house/);
    await pressControl('45° left');
    await pressControl('Rotate');
    const project = (await loadLatestProject(services))!;
    expect(project.frontOrientation).toBe('NW');
    expect(project.rooms[0]?.surfaces[0]?.orientation).toBe('SE');
  });

  it.each([
    [/^Linked equipment/, 'No linked equipment'],
    [/^Share project file/, 'Save to files'],
  ])('opens the sheet of %s', async (action, expectedText) => {
    await openProjectMenu(house);
    await pressControl(action);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['phone', 'tablet'] as const)('continues in a duplicate on a %s', async (size) => {
    const services = await renderApp({ projects: [house], size });
    await openProject(house.name);
    await pressControl('Project menu');
    await pressControl(/^Duplicate/);
    expect(
      await screen.findByRole('heading', { name: '14 Alder Street (copy)' }),
    ).toBeOnTheScreen();
    expect(await (await closeAppAndOpenStorage(services)).projects.count()).toBe(2);
  });
});
