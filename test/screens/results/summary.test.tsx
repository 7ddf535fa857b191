import { screen } from '@testing-library/react-native';

import { calculateLoads } from '../../../src/calculation/calculateLoads';
import type { Project } from '../../../src/domain/project';
import { localConditionLabels } from '../../../src/reports/designConditionRows';
import { CALCULATION_DEBOUNCE_MS } from '../../../src/store/openProjectStore';
import { createCheckHouse } from '../../support/createCheckHouse';
import { createHouse } from '../../support/createHouse';
import {
  advanceTime,
  enterText,
  getInput,
  openProject,
  openSection,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';
import { openResults, readFigure, renderResults } from '../../support/results';

jest.mock('../../../src/calculation/calculateLoads', () => {
  const actual = jest.requireActual('../../../src/calculation/calculateLoads');
  return { ...actual, calculateLoads: jest.fn(actual.calculateLoads) };
});

const PEOPLE_CHECK = 'More people than bedrooms + 1';
const crowdedHouse = { ...createHouse(), people: 9 };

async function renderWithoutLoads(project: Project) {
  await renderApp({ projects: [project] });
  await openProject(project.name);
  await openSection('Results');
}

it('shows the checksums and both airflows', async () => {
  await renderResults(createCheckHouse(), 'Summary');

  // 4,092 Btuh over 150 ft², and over 1.08 × 50 °F.
  expect(screen.getByLabelText('Heating per area: 27.3 Btuh/ft²')).toBeOnTheScreen();
  expect(screen.getByLabelText('Heating airflow: 76 CFM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cooling airflow: 199 CFM')).toBeOnTheScreen();
});

it('marks a design condition that the user entered', async () => {
  await renderResults({ ...createHouse(), localConditions: { heatDesignF: 8 } }, 'Summary');

  expect(screen.getByText('Entered by user; the city has 10°F')).toBeOnTheScreen();
});

it('shows a minor condition without More detail once the user entered it', async () => {
  await renderResults({ ...createHouse(), localConditions: { lat: 35 } }, 'Summary');

  expect(screen.getByText('Entered by user; the city has 40.0°')).toBeOnTheScreen();
});

it('lists what is still assumed', async () => {
  const project = createCheckHouse({
    envelopeType: { isAssumed: true },
    project: { assumedInputs: ['ducts'] },
  });
  await renderResults(project, 'Summary');

  expect(screen.getByLabelText('Envelope types, Frame wall')).toHaveTextContent(/Assumed/);
  expect(screen.getByLabelText('Internal & ventilation, Ducts')).toHaveTextContent(/Assumed/);
});

it('adds a glass peak that was left out', async () => {
  const project = createCheckHouse({ project: { includeAedExcursion: false, ductLossPct: 0 } });
  await renderResults(project, 'Summary');
  const sensibleBefore = readFigure(/^Sensible cooling load:/);
  expect(screen.getByText(/Including it raises cooling by 743 Btuh/)).toBeOnTheScreen();

  await pressControl('Include the glass peak');

  expect(readFigure(/^Sensible cooling load:/) - sensibleBefore).toBe(743);
});

it('turns the altitude correction off again', async () => {
  await renderResults({ ...createHouse(), includeAltitude: true }, 'Summary');
  await pressControl('Correct for altitude');
  await pressControl(/^More detail/);

  expect(screen.getByText('Not applied')).toBeOnTheScreen();
});

it('opens the method page, which claims no approval', async () => {
  await renderResults(createCheckHouse(), 'Summary');
  await pressControl(/^Method and limits/);

  expect(screen.getByRole('heading', { name: 'Accuracy and limits' })).toBeOnTheScreen();
  expect(screen.getAllByText(/not approved by ACCA/)).not.toHaveLength(0);
});

describe('an input check', () => {
  it('applies its fix in one tap', async () => {
    await renderResults(crowdedHouse, 'Summary');
    const latentBefore = readFigure(/^Latent cooling load:/);
    await pressControl(`Use 4: ${PEOPLE_CHECK}`);

    expect(screen.queryByText(PEOPLE_CHECK)).toBeNull();
    expect(latentBefore - readFigure(/^Latent cooling load:/)).toBe(5 * 200);
  });

  it('leads to its field', async () => {
    await renderResults(createCheckHouse({ envelopeType: { uFactor: 1.9 } }), 'Summary');
    await pressControl(/^Review: The U-factor of Frame wall/);

    expect(getInput('U-factor')).toHaveDisplayValue('1.9');
  });

  it.each<[string, Partial<Project>, string, string]>([
    [PEOPLE_CHECK, { people: 9 }, 'People', '9'],
    ['Indoor cooling temperature is low', { indoorCoolF: 68 }, 'Indoor cooling', '68'],
    [
      'Winter design temperature looks padded',
      { localConditions: { heatDesignF: 0 } },
      localConditionLabels.heatDesignF,
      '0',
    ],
    ['Duct loss looks like a fraction', { ducts: undefined, ductLossPct: 0.2 }, 'Duct loss', '0.2'],
  ])('leads from "%s" to its field', async (title, changes, label, expectedText) => {
    await renderResults({ ...createHouse(), ...changes }, 'Summary');
    await pressControl(`Review: ${title}`);

    expect(getInput(label)).toHaveDisplayValue(expectedText);
  });

  it('leads to the form of an opening', async () => {
    const house = createHouse(1);
    const room = house.rooms[0]!;
    const size = { widthFt: 24, heightFt: 24, areaFt2: 576 };
    const openings = [{ id: 'large', typeId: 'window', count: 1, ...size }];
    const surfaces = [{ ...room.surfaces[0]!, grossAreaFt2: 900, openings }];
    await renderResults({ ...house, rooms: [{ ...room, surfaces }] }, 'Summary');
    await pressControl(/^Review: Check the opening height/);

    expect(screen.getByDisplayValue(/^24.* × 24/)).toBeOnTheScreen();
  });

  it('is resolved by a field that its own page keeps under More detail', async () => {
    const title = 'The ducts serve more than the tables cover';
    await renderResults(createHouse(24), 'Summary');
    await pressControl(`Review: ${title}`);
    await enterText('Floor area served', '2000');
    await pressControl('Done');
    await advanceTime(CALCULATION_DEBOUNCE_MS);

    expect(screen.getByLabelText(/^Cooling airflow:/)).toBeOnTheScreen();
    expect(screen.queryByText(title)).toBeNull();
  });

  it('stays dismissed after a relaunch', async () => {
    const services = await renderResults(crowdedHouse, 'Summary');
    await pressControl(`Dismiss: ${PEOPLE_CHECK}`);
    await relaunchApp(services);
    await openResults(crowdedHouse.name, 'Summary');

    expect(screen.queryByText(PEOPLE_CHECK)).toBeNull();
    expect(screen.getByText('1 dismissed')).toBeOnTheScreen();
  });

  it('can be restored', async () => {
    await renderResults(crowdedHouse, 'Summary');
    await pressControl(`Dismiss: ${PEOPLE_CHECK}`);
    await pressControl(/^1 dismissed/);
    await pressControl(`Restore: ${PEOPLE_CHECK}`);

    expect(screen.getByLabelText(`Dismiss: ${PEOPLE_CHECK}`)).toBeOnTheScreen();
  });
});

describe('without loads', () => {
  it('leads from "Pick a city" to Setup', async () => {
    await renderWithoutLoads({ ...createHouse(), cityId: undefined });
    expect(screen.getByRole('heading', { name: 'Pick a city' })).toBeOnTheScreen();
    await pressControl('Go to Setup');

    expect(screen.getByLabelText(/^City/)).toBeOnTheScreen();
  });

  it('leads from a project without rooms to Rooms', async () => {
    await renderWithoutLoads(createHouse(0));
    await pressControl('Go to Rooms');

    expect(screen.getByLabelText('Add room')).toBeOnTheScreen();
  });
});

describe('a calculation error', () => {
  const error = new RangeError('injected calculation failure');

  async function renderFailedResults() {
    const services = await renderResults(createHouse(), 'Summary');
    jest.mocked(calculateLoads).mockImplementationOnce(() => {
      throw error;
    });
    await pressControl('Correct for altitude');
    return services;
  }

  it('goes to the error reporter', async () => {
    const services = await renderFailedResults();

    expect(services.errorReporter.errors).toEqual([error]);
  });

  it('offers Retry, which shows the loads again', async () => {
    await renderFailedResults();
    expect(screen.getByText('The calculation failed')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(screen.getByLabelText(/^Cooling airflow:/)).toBeOnTheScreen();
  });
});
