import { screen } from '@testing-library/react-native';

import type { UnitSystem } from '../../src/units/quantityKinds';
import { createCheckHouse } from '../support/createCheckHouse';
import { closeAppAndOpenStorage, pressControl } from '../support/renderApp';
import { openResults, renderResults } from '../support/results';

const house = createCheckHouse();

/** From Results, through Settings, and back to Results. */
async function switchUnits(unitSystem: UnitSystem) {
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Settings');
  await pressControl(unitSystem);
  await pressControl('Projects');
  await openResults(house.name, 'Summary');
}

function readAllFigures() {
  return screen.getAllByText(/\d/).map((text) => text.props.children);
}

it('check 7: SI shows loads in W and areas in m²', async () => {
  await renderResults(house, 'Summary');
  await switchUnits('SI');

  // 4,092 Btuh and 150 ft².
  expect(screen.getByLabelText('Heating load: 1,199 W')).toBeOnTheScreen();
  expect(screen.getByLabelText('Floor area: 13.9 m²')).toBeOnTheScreen();
  expect(screen.queryByText(/Btuh|ft²|°F|CFM/)).toBeNull();
});

it('check 7: toggling back restores the same IP values', async () => {
  await renderResults(house, 'Summary');
  const ipFigures = readAllFigures();
  await switchUnits('SI');
  await switchUnits('IP');

  expect(ipFigures).toContain('4,092 Btuh');
  expect(readAllFigures()).toEqual(ipFigures);
});

it('check 7: toggling writes nothing to the project', async () => {
  const services = await renderResults(house, 'Summary');
  await switchUnits('SI');
  await switchUnits('IP');

  const storage = await closeAppAndOpenStorage(services);
  expect(await storage.projects.load(house.id)).toEqual(house);
});
