import { screen } from '@testing-library/react-native';

import { CALCULATION_DEBOUNCE_MS } from '../../../src/store/openProjectStore';
import type { Project } from '../../../src/domain/project';
import { createCheckHouse } from '../../support/createCheckHouse';
import { createHouse, DENVER_CITY_ID } from '../../support/createHouse';
import {
  advanceTime,
  enterText,
  getInput,
  openProject,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { readFigure, renderResults } from '../../support/results';

async function renderDraft(project: Project) {
  await renderApp({ projects: [project] });
  await openProject(project.name);
  await pressControl(/^Draft:/);
}

const wallsOnlyHouse = createCheckHouse({ project: { includeAedExcursion: true } });

it('leads from the notice on Summary to the open questions', async () => {
  await renderResults(wallsOnlyHouse, 'Summary');
  await pressControl('Finish the draft');

  expect(screen.getByText('2 questions left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ceiling or roof: Needed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floor: Needed')).toBeOnTheScreen();
});

it('ends the draft of an apartment that has no ceiling or floor', async () => {
  await renderDraft(wallsOnlyHouse);
  await pressControl('There is living space above');
  await pressControl('There is living space below');

  expect(screen.getByText('All answered')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Draft:/)).toBeNull();
});

it('reopens a question whose answer is taken back', async () => {
  await renderDraft({ ...wallsOnlyHouse, absentEnvelopeParts: ['floor'] });
  await pressControl('There is living space below');

  expect(screen.getByLabelText('Floor: Needed')).toBeOnTheScreen();
});

it('takes an answer back from Summary after the draft has ended', async () => {
  const apartment: Project = { ...wallsOnlyHouse, absentEnvelopeParts: ['ceilingOrRoof', 'floor'] };
  await renderResults(apartment, 'Summary');
  await pressControl('There is living space below');

  expect(screen.getByLabelText('Draft: No floor yet')).toBeOnTheScreen();
});

it('keeps a question in view after a typed value resolves it', async () => {
  await renderDraft({ ...createHouse(), applianceBtuh: undefined });
  await enterText('Appliances', '1200');
  await advanceTime(CALCULATION_DEBOUNCE_MS);

  expect(screen.getByLabelText('Appliances: Answered')).toBeOnTheScreen();
  expect(getInput('Appliances')).toHaveDisplayValue('1200');
});

it('answers air leakage and ducts in place', async () => {
  const unanswered = { tightness: undefined, storyCount: undefined, ducts: undefined };
  await renderDraft({ ...createHouse(), ...unanswered });
  for (const label of ['Tightness', 'Average', 'One', 'None or inside']) await pressControl(label);
  await advanceTime(CALCULATION_DEBOUNCE_MS);

  expect(screen.getByText('All answered')).toBeOnTheScreen();
});

it('keeps air leakage open until the number of stories is known', async () => {
  await renderDraft({ ...createHouse(), storyCount: undefined });

  expect(screen.getByLabelText('Air leakage: Needed')).toBeOnTheScreen();
});

it('lowers heating by the stated effect when altitude is included', async () => {
  await renderDraft({ ...createHouse(), cityId: DENVER_CITY_ID });
  const prompt: string = screen.getByText(/the correction lowers heating/).props.children;
  const statedEffect = Number(prompt.match(/heating by ([\d,]+)/)?.[1]?.replace(',', ''));
  const heatingBefore = readFigure(/^Heating load:/);
  await pressControl('Altitude: Include (recommended)');

  const actualEffect = heatingBefore - readFigure(/^Heating load:/);
  // The two totals are rounded separately.
  expect(Math.abs(actualEffect - statedEffect)).toBeLessThanOrEqual(1);
});

it('accepts leaving the glass peak out, with no change to the load', async () => {
  await renderDraft(createCheckHouse());
  const sensibleBefore = readFigure(/^Sensible cooling load:/);
  await pressControl('Glass peak: Leave out');

  expect(screen.getByLabelText('Glass peak: Answered')).toBeOnTheScreen();
  expect(readFigure(/^Sensible cooling load:/)).toBe(sensibleBefore);
});

it('asks for a missing city', async () => {
  await renderDraft({ ...createHouse(), cityId: undefined });

  expect(screen.getByLabelText('Go to Setup')).toBeOnTheScreen();
});
