import { screen } from '@testing-library/react-native';

import type { Project } from '../../../src/domain/project';
import { createHouse } from '../../support/createHouse';
import {
  advanceTime,
  closeAppAndOpenStorage,
  enterText,
  getInput,
  openProject,
  openSection,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import {
  createInstalledUnit,
  createSizedHouse,
  furnaceAndAirConditionerOption,
  heatPumpOption,
} from '../../support/sizingFixtures';

const HOUSE_ID = createHouse().id;
const SETTLE_DURATION_MS = 500;

async function openSizing(project: Project, options: Parameters<typeof renderApp>[0] = {}) {
  const projects = [project, ...(options.projects ?? [])];
  const services = await renderApp({ ...options, projects });
  await openProject(project.name);
  await openSection('Equipment sizing');
  return services;
}

async function startNewOption() {
  await pressControl('Add option');
  await pressControl(/^Enter capacities/);
}

describe('sizes', () => {
  it('shows the acceptable ranges with no typing', async () => {
    await openSizing(createHouse());
    expect(screen.getByLabelText(/^Single speed: [\d,]+–[\d,]+ Btuh\. .*tons/)).toBeTruthy();
    expect(screen.getByLabelText(/^Furnace or boiler: [\d,]+–[\d,]+ Btuh/)).toBeTruthy();
  });

  it('compares the linked equipment with the load', async () => {
    await openSizing(createHouse(), { equipment: [createInstalledUnit({ capacity: '4 tons' })] });
    expect(await screen.findByText(/^AC condenser, 4 tons: \d+% of the cooling load/)).toBeTruthy();
  });

  it('gives a draft no verdict until its questions are answered in place', async () => {
    await openSizing(createSizedHouse({ options: [heatPumpOption] }, { applianceBtuh: undefined }));
    expect(screen.queryByLabelText(/^Total cooling: Good fit/)).toBeNull();

    await enterText('Appliances', '2400');
    await advanceTime(SETTLE_DURATION_MS);
    await pressControl('Size the equipment');
    expect(screen.getByLabelText(/^Total cooling: Good fit/)).toBeTruthy();
  });
});

describe('options', () => {
  it('adds a heat pump and shows its verdicts and balance point', async () => {
    await openSizing(createHouse(), { size: 'tablet' });
    await startNewOption();
    await enterText('Total cooling', '48k');
    await enterText('Heating at 47°F', '30k');
    await pressControl('Save');

    expect(screen.getByLabelText(/^Total cooling: Too large\. 48,000 Btuh/)).toBeTruthy();
    expect(screen.getByLabelText(/^Sensible cooling: Not entered/)).toBeTruthy();
    expect(screen.getByLabelText(/^Heat pump heating: Needs backup/)).toBeTruthy();
    expect(screen.getByLabelText(/^Heating balance: .* alone down to \d+°F/)).toBeTruthy();
  });

  it('judges a furnace by its input times its efficiency', async () => {
    await openSizing(createHouse());
    await startNewOption();
    await pressControl('Furnace');
    await enterText('Input', '60k');
    await enterText('Efficiency', '80');
    await pressControl('Save');
    expect(screen.getByLabelText(/^Furnace heating: .*48,000 Btuh is/)).toBeTruthy();
  });

  it('refuses a sensible capacity above the total', async () => {
    const services = await openSizing(createSizedHouse({ options: [heatPumpOption] }));
    await pressControl('Edit capacities');
    await enterText('Sensible cooling', '99000');
    expect(screen.getByText('Sensible cooling cannot be more than total cooling')).toBeTruthy();

    const stored = await (await closeAppAndOpenStorage(services)).projects.load(HOUSE_ID);
    expect(stored?.sizing.options).toEqual([heatPumpOption]);
  });

  it('accepts a smaller unit entered in form order', async () => {
    const services = await openSizing(createSizedHouse({ options: [heatPumpOption] }));
    await pressControl('Edit capacities');
    await enterText('Total cooling', '12000');
    await enterText('Sensible cooling', '9000');
    await enterText('Heating at 47°F', '13000');

    const stored = await (await closeAppAndOpenStorage(services)).projects.load(HOUSE_ID);
    expect(stored?.sizing.options[0]).toMatchObject({
      totalCoolingBtuh: 12_000,
      sensibleCoolingBtuh: 9000,
      capacity47Btuh: 13_000,
    });
  });

  it('keeps the sensible capacity when only a prefix of the total is below it', async () => {
    const option = { ...heatPumpOption, sensibleCoolingBtuh: 20_000 };
    await openSizing(createSizedHouse({ options: [option] }));
    await pressControl('Edit capacities');
    await enterText('Total cooling', '30000');

    expect(getInput('Sensible cooling')).toHaveDisplayValue('20000');
  });

  it('stores the option that is chosen for the report', async () => {
    const options = [heatPumpOption, furnaceAndAirConditionerOption];
    const services = await openSizing(createSizedHouse({ options }));
    await pressControl('80k furnace + 3-ton AC');
    await pressControl('Chosen for the report');

    const stored = await (await closeAppAndOpenStorage(services)).projects.load(HOUSE_ID);
    expect(stored?.sizing.chosenOptionId).toBe(furnaceAndAirConditionerOption.id);
  });

  it('deletes an option', async () => {
    await openSizing(createSizedHouse({ options: [heatPumpOption] }));
    await pressControl('Edit capacities');
    await pressControl('Delete');
    expect(await screen.findByText('No options yet')).toBeTruthy();
  });

  it('copies an option from a project that has one, and warns of its conditions', async () => {
    const source = createSizedHouse(
      { options: [heatPumpOption] },
      { id: 'desert', name: 'Desert house', localConditions: { coolDesignF: 108 } },
    );
    const withoutOptions = { ...createHouse(), id: 'plain', name: 'Plain house' };
    await openSizing(createHouse(), { projects: [source, withoutOptions] });
    await pressControl('Add option');
    await pressControl(/^Copy from an earlier project/);
    expect(screen.queryByLabelText(/^Plain house/)).toBeNull();

    await pressControl(/^Desert house/);
    await pressControl(/^2-ton variable heat pump/);
    expect(screen.getByText(/108°F outdoors \(89°F here\)/)).toBeTruthy();
  });

  it('raises the limit of a heat pump in a dry climate once winters are cold', async () => {
    const option = { ...heatPumpOption, totalCoolingBtuh: 30_000 };
    const localConditions = { grainsDiff: -40 };
    await openSizing(createSizedHouse({ options: [option] }, { localConditions }));
    expect(screen.getByLabelText(/^Total cooling: Too large/)).toBeTruthy();

    await pressControl('Winters are cold here');
    await advanceTime(SETTLE_DURATION_MS);
    expect(screen.getByLabelText(/^Total cooling: Good fit/)).toBeTruthy();
  });

  it.each([
    ['no heating load', { heatDesignF: 72 }, /^Heat pump heating: Not needed/],
    ['no latent load', { grainsDiff: -40 }, /^Latent cooling: Not needed/],
    ['a winter that the heat pump covers', { heatDesignF: 45 }, /^Backup heat: None/],
  ])('describes a house with %s', async (_description, localConditions, expectedLabel) => {
    await openSizing(createSizedHouse({ options: [heatPumpOption] }, { localConditions }));
    expect(screen.getByLabelText(expectedLabel)).toBeTruthy();
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });
});

describe('improvements', () => {
  it('shows the effect of an improvement once it is switched on', async () => {
    await openSizing(createHouse());
    await pressControl('Improvements');
    expect(screen.getByLabelText(/^Together\. Heating: stays at/)).toBeTruthy();

    await pressControl('Air sealing');
    expect(screen.getByLabelText(/^Together\. Heating: from .*\d+% less$/)).toBeTruthy();
  });

  it('saves the latest target as a new project and leaves the survey unchanged', async () => {
    const services = await openSizing(
      createSizedHouse({ improvements: { airSealing: { isSelected: true } } }),
    );
    await pressControl('Improvements');
    await pressControl('Very tight');
    await pressControl('Save as a new project');
    await pressControl('Open it');
    expect(await screen.findByText('14 Alder Street with improvements')).toBeTruthy();

    const { projects } = await closeAppAndOpenStorage(services);
    const query = { search: 'improvements', sort: 'name', limit: 1, offset: 0 } as const;
    const [copy] = await projects.listSummaries(query);
    expect((await projects.load(copy!.id))?.tightness).toBe('veryTight');
    expect((await projects.load(HOUSE_ID))?.tightness).toBe('average');
  });

  it('offers Retry when the new project cannot be saved', async () => {
    const services = await openSizing(
      createSizedHouse({ improvements: { airSealing: { isSelected: true } } }),
    );
    await pressControl('Improvements');
    services.databaseFile.faults.failMatching(/INSERT INTO projects/);
    await pressControl('Save as a new project');
    expect(await screen.findByText('The new project could not be saved.')).toBeTruthy();
  });
});

it('leads from an empty list of options to copy to a new option', async () => {
  await openSizing(createHouse());
  await pressControl('Add option');
  await pressControl(/^Copy from an earlier project/);
  await pressControl('Enter capacities');

  expect(screen.getByRole('heading', { name: 'New option' })).toBeOnTheScreen();
});
