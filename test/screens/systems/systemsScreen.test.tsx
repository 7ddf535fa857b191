import { screen } from '@testing-library/react-native';

import type { Project } from '../../../src/domain/project';
import { createHouse } from '../../support/createHouse';
import { loadStoredProject } from '../../support/loadStoredProject';
import {
  advanceTime,
  enterText,
  getInput,
  openProject,
  openSection,
  pressControl,
  renderApp,
} from '../../support/renderApp';

/** One room of 320 ft² and 2,560 ft³. */
const house = createHouse(1);

async function openSystems(changes: Partial<Project> = {}) {
  const services = await renderApp({ projects: [{ ...house, ...changes }] });
  await openProject(house.name);
  await openSection('Internal & ventilation');
  return () => loadStoredProject(services, house.id);
}

it('marks a card until its input is answered', async () => {
  await openSystems({ ducts: undefined });
  expect(screen.getByText('Needs an answer')).toBeTruthy();
  await pressControl('None or inside');
  expect(screen.queryByText('Needs an answer')).toBeNull();
});

describe('air leakage', () => {
  it('shows the airflow that an air change rate comes to', async () => {
    await openSystems();
    await pressControl('Air changes');
    await enterText('Air changes per hour', '0.75');
    await advanceTime(300);

    expect(screen.getByLabelText('Air leakage, Winter: 0.75 ACH, 32 CFM')).toBeTruthy();
  });

  it('replaces the tightness class with a blower-door result', async () => {
    const loadProject = await openSystems();
    await pressControl('Blower door');
    await pressControl('ACH50');
    await enterText('Blower-door result', '8.5');

    const project = await loadProject();
    expect(project.blowerDoorAch50).toBe(8.5);
    expect(project.tightness).toBeUndefined();
  });

  it('refuses 8.5 air changes and points to the blower-door field', async () => {
    const loadProject = await openSystems({ tightness: undefined, infiltrationAch: 0.4 });
    await enterText('Air changes per hour', '8.5');

    expect(screen.getByText(/goes in the blower-door field/)).toBeTruthy();
    expect((await loadProject()).infiltrationAch).toBe(0.4);
  });

  it('asks for the story count with a tightness class', async () => {
    await openSystems({ storyCount: undefined });

    expect(screen.getByText(/^Pick the number of stories/)).toBeTruthy();
  });

  it('keeps the field in view when it is emptied, and is then unanswered', async () => {
    const loadProject = await openSystems({ tightness: undefined, infiltrationAch: 0.4 });
    await enterText('Air changes per hour', '');

    expect(getInput('Air changes per hour')).toBeTruthy();
    expect((await loadProject()).infiltrationAch).toBeUndefined();
  });

  it('returns to the previous method on undo', async () => {
    await openSystems();
    await pressControl('Blower door');
    await pressControl('Undo');

    expect(screen.getByRole('radio', { name: 'Average', checked: true })).toBeTruthy();
  });
});

describe('ducts', () => {
  it('offers 15% for a loss of 0.15', async () => {
    const loadProject = await openSystems();
    await pressControl('Percent');
    await enterText('Duct loss', '0.15');
    await pressControl('Use 15%');

    expect((await loadProject()).ductLossPct).toBe(15);
  });

  it('stores no ducts as a loss of 0, without the earlier inputs', async () => {
    const loadProject = await openSystems({ ductHeatingPct: 12 });
    await pressControl('None or inside');

    const { ducts, ductHeatingPct, ductLossPct } = await loadProject();
    expect([ducts, ductHeatingPct, ductLossPct]).toEqual([undefined, undefined, 0]);
  });

  it('starts a location with the suggested insulation and sealing', async () => {
    const loadProject = await openSystems({ ducts: undefined });
    await pressControl('By location');
    await pressControl(/^Duct location:/);
    await pressControl(/^Open crawlspace/);

    expect((await loadProject()).ducts).toEqual({
      location: 'openCrawlspaceTrunk',
      rValue: 6,
      sealing: 'sealed',
    });
  });

  it('shows an entered figure in place of the estimate', async () => {
    await openSystems();
    await pressControl('More detail: ducts');
    await enterText('Heating duct loss', '7');
    await advanceTime(300);

    expect(screen.getByLabelText('Ducts, Heating: 7%')).toBeTruthy();
  });

  it('says that one measured area alone is not used', async () => {
    await openSystems();
    await pressControl('More detail: ducts');
    await enterText('Supply duct area', '300');

    expect(screen.getByText(/One area alone is not used/)).toBeTruthy();
  });
});

it('sets the suggested ventilation rate in one tap', async () => {
  const loadProject = await openSystems();
  await pressControl(/^Suggested/);

  // 0.03 × 320 ft² + 7.5 × 4 people = 39.6 CFM.
  expect((await loadProject()).ventCfm).toBe(40);
});

it('stores 0 for appliances as an answer', async () => {
  const loadProject = await openSystems({ applianceBtuh: undefined });
  await enterText('Appliances', '0');

  expect((await loadProject()).applianceBtuh).toBe(0);
});

describe('an assumed input', () => {
  const assumedInputs: Project['assumedInputs'] = ['airLeakage', 'ducts', 'appliances'];

  it('is confirmed by its button', async () => {
    const loadProject = await openSystems({ assumedInputs });
    await pressControl('Confirm ducts');

    expect((await loadProject()).assumedInputs).toEqual(['airLeakage', 'appliances']);
  });

  it('is confirmed by a change', async () => {
    const loadProject = await openSystems({ assumedInputs });
    await pressControl(/^With a freezer/);

    expect((await loadProject()).assumedInputs).toEqual(['airLeakage', 'ducts']);
  });
});

it('clears invalid text with a preset that equals the stored value', async () => {
  await openSystems({ applianceBtuh: 2400 });
  await enterText('Appliances', '9999999');
  await pressControl(/^Typical/);

  expect(getInput('Appliances').props.value).toBe('2400');
});
