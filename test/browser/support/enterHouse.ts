import type { Page } from '@playwright/test';

import { findCity, formatCityName } from '../../../src/catalog/cities';
import {
  calculationModeLabels,
  localConditionsSchema,
  type Project,
} from '../../../src/domain/project';
import { localConditionLabels } from '../../../src/reports/designConditionRows';
import { formatStation } from '../../../src/screens/projects/cityText';
import { enterRooms } from './enterRooms';
import { enterSystems } from './enterSystems';
import { enterTypes } from './enterTypes';
import {
  chooseOption,
  enterValues,
  matchTitle,
  openDetails,
  runInSection,
  setSwitch,
} from './formActions';
import { getInput, pressControl } from './preview';

async function enterSetup(page: Page, project: Project) {
  const city = findCity(project.cityId)!;
  await pressControl(page, 'New project');
  await enterValues(page, { 'Project name': project.name });
  await pressControl(page, /^City: /);
  await getInput(page, 'Search cities').fill(formatCityName(city));
  await pressControl(page, matchTitle(`${formatCityName(city)}, ${formatStation(city, 'IP')}`));
  await chooseOption(page, 'Mode', calculationModeLabels[project.mode].label);
  await enterValues(page, {
    'Indoor heating': project.indoorHeatF,
    'Indoor cooling': project.indoorCoolF,
    Bedrooms: project.bedrooms,
    People: project.people,
  });

  await openDetails(page, 'local design conditions');
  const localValues = localConditionsSchema
    .keyof()
    .options.map((key) => [localConditionLabels[key], project.localConditions[key]]);
  await enterValues(page, Object.fromEntries(localValues));
  if (project.includeAltitude !== undefined) {
    await setSwitch(page, 'Correct for altitude', project.includeAltitude);
  }
  await pressControl(page, 'Save');
}

/**
 * Enters a house of test/fixtures/houses through the screens, in IP units. Starts on the Projects
 * tab and ends in the workspace.
 */
export async function enterHouse(page: Page, project: Project) {
  await enterSetup(page, project);
  await enterTypes(page, project);
  await enterRooms(page, project);
  await enterSystems(page, project);
  if (project.includeAedExcursion) {
    await runInSection(page, 'Results', () => setSwitch(page, 'Include the glass peak', true));
  }
}
