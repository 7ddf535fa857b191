import { screen } from '@testing-library/react-native';

import { enterText, pressControl, relaunchApp, renderApp } from '../support/renderApp';

it('check 1: a fresh install shows "No projects yet"', async () => {
  await renderApp();
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

it('lists a created project after a relaunch', async () => {
  const services = await renderApp();
  await pressControl('New project');
  await enterText('Project name', 'Maple Court');
  await pressControl(/^City: /);
  await enterText('Search cities', 'columbus oh');
  await pressControl(/^Columbus, OH, Columbus-Glenn/);
  await pressControl('Save');

  await relaunchApp(services);

  expect(await screen.findByLabelText(/^Open Maple Court, Columbus, OH/)).toBeOnTheScreen();
});
