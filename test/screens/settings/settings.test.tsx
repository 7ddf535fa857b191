import { screen } from '@testing-library/react-native';

import { firstPage } from '../../support/storageHarness';
import {
  closeAppAndOpenStorage,
  enterText,
  getInput,
  pressControl,
  relaunchApp,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

test('every setting persists over a relaunch', async () => {
  const services = await renderSettings();
  await enterText('Indoor heating', '68');
  await enterText('Indoor cooling', '77');
  await enterText('Supply-air difference', '18');
  await pressControl('SI');

  await relaunchApp(services);
  await pressControl('Settings');

  expect(screen.getByRole('radio', { name: 'SI' })).toBeChecked();
  expect(getInput('Indoor heating')).toHaveDisplayValue('20');
  expect(getInput('Indoor cooling')).toHaveDisplayValue('25');
  expect(getInput('Supply-air difference')).toHaveDisplayValue('10');
});

test('a new project starts with the default indoor temperatures', async () => {
  const services = await renderSettings();
  await enterText('Indoor heating', '68');
  await enterText('Indoor cooling', '77');

  await pressControl('Projects');
  await pressControl('New project');
  await enterText('Project name', 'Oak');
  await pressControl(/^City: /);
  await enterText('Search cities', 'columbus oh');
  await pressControl(/^Columbus, OH, Columbus-Glenn/);
  await pressControl('Save');

  const { projects } = await closeAppAndOpenStorage(services);
  const [summary] = await projects.listSummaries({ sort: 'name', ...firstPage });
  expect(await projects.load(summary!.id)).toMatchObject({ indoorHeatF: 68, indoorCoolF: 77 });
});

test('an out-of-range difference stays in the field and stores none of its prefixes', async () => {
  const services = await renderSettings();
  await enterText('Supply-air difference', '250');

  expect(getInput('Supply-air difference')).toHaveDisplayValue('250');
  const { preferences } = await closeAppAndOpenStorage(services);
  expect((await preferences.loadSettings()).supplyDeltaF).toBe(20);
});

test('rotating a tablet keeps the text of a field', async () => {
  await renderSettings({ size: 'tablet' });
  await enterText('Supply-air difference', '250');

  await resizeWindow('phone');

  expect(getInput('Supply-air difference')).toHaveDisplayValue('250');
});

test('the company row names the company and opens its profile', async () => {
  await renderSettings({ company: { name: 'Polar Air', lines: [] } });
  await pressControl('Company profile, Polar Air');

  expect(getInput('Company name')).toHaveDisplayValue('Polar Air');
});

test('shows the version of the app', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

test('opens the method page', async () => {
  await renderSettings();
  await pressControl('Method and limits');

  expect(screen.getByRole('heading', { name: 'Method and limits' })).toBeOnTheScreen();
});

test('the credits hold the licenses, the construction notice and the icons', async () => {
  await renderSettings();
  await pressControl('Data credits');

  expect(screen.getByText(/Redistributions in binary form/)).toBeOnTheScreen();
  expect(screen.getByText(/They are not ACCA Manual J table numbers/)).toBeOnTheScreen();
  expect(screen.getByText(/^PERMISSION & CONDITIONS .* Font Software/)).toBeOnTheScreen();
  expect(screen.getByText(/^2\. Grant of Copyright License/)).toBeOnTheScreen();
  expect(screen.getByText('Material Design Icons')).toBeOnTheScreen();
});
