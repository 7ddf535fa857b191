import type { Page } from '@playwright/test';

import type { Seed } from '../../dev/seedStorage';
import type { Project } from '../../src/domain/project';
import {
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createHouse, DENVER_CITY_ID } from '../../test/support/createHouse';
import { captureScreen, scrollToText } from './captureScreen';

const LONG_ROOM_NAME = 'Upstairs guest bedroom over the attached garage, with its closet';

async function openResults(page: Page, project: Project, settings?: Seed['settings']) {
  await launchApp(page, { projects: [project], settings });
  await openProject(page, project.name);
  await openSection(page, 'Results');
}

async function captureTab(page: Page, tab: string, name: string) {
  await page.getByRole('tab', { name: tab }).click();
  await captureScreen(page, name);
}

/** No valid project fails to calculate, so this adds a `throw` to the bundle that the page loads. */
async function makeCalculationFail(page: Page) {
  await page.route(/main\.bundle/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /function calculateLoads\(\w+\) \{/,
      "$& throw new Error('Injected calculation failure');",
    );
    await route.fulfill({ response, body });
  });
}

test('results of a complete house', async ({ page }) => {
  await openResults(page, { ...createHouse(), people: 7, localConditions: { dailyRangeF: 22 } });
  await captureScreen(page, 'results-summary');
  await scrollToText(page, 'In this calculation');
  await captureScreen(page, 'results-summary-answers');
  await pressControl(page, /^More detail/);
  await scrollToText(page, 'Design conditions');
  await captureScreen(page, 'results-summary-conditions');
  await page.getByRole('tab', { name: 'Breakdown' }).click();
  await pressControl(page, 'Parts of Opaque');
  await captureScreen(page, 'results-breakdown');
  await pressControl(page, /^Walls, heating:/);
  await captureScreen(page, 'results-line-items-long');
  await pressControl(page, 'Close');
  await captureTab(page, 'Charts', 'results-charts');
  await scrollToText(page, 'Room');
  await captureScreen(page, 'results-room-bars');
  await scrollToText(page, 'Glass gain by hour');
  await captureScreen(page, 'results-glass-curve');
  await captureTab(page, 'Rooms', 'results-rooms');
  await pressControl(page, /^Living room, latent cooling:/);
  await captureScreen(page, 'results-line-items');
  await pressControl(page, 'Close');
  await page.getByRole('tab', { name: 'Summary' }).click();
  await pressControl(page, /^Method and limits/);
  await captureScreen(page, 'results-method');
});

test('results of 120 rooms in a dry city, in SI', async ({ page }) => {
  const house = createHouse(120);
  const rooms = house.rooms.map((room, index) =>
    index === 0 ? { ...room, name: LONG_ROOM_NAME } : room,
  );
  const project = { ...house, rooms, cityId: DENVER_CITY_ID, includeAltitude: true };
  await openResults(page, project, { units: 'SI' });
  await captureTab(page, 'Breakdown', 'results-large-breakdown');
  await captureTab(page, 'Charts', 'results-large-charts');
  await captureTab(page, 'Rooms', 'results-large-rooms');
});

test('results of a block with no heating load', async ({ page }) => {
  await openResults(page, {
    ...createHouse(),
    mode: 'block',
    localConditions: { heatDesignF: 72 },
    assumedInputs: ['airLeakage', 'ducts'],
  });
  await captureScreen(page, 'results-assumed');
  await captureTab(page, 'Charts', 'results-no-heating');
  await captureTab(page, 'Rooms', 'results-block');
});

test('the table of a few rooms', async ({ page }) => {
  await openResults(page, createHouse(4));
  await captureTab(page, 'Rooms', 'results-few-rooms');
});

test('the fields of input checks', async ({ page }) => {
  await openResults(page, { ...createHouse(24), localConditions: { heatDesignF: 0 } });
  await pressControl(page, /^Review: Winter design temperature/);
  await captureScreen(page, 'results-review-conditions');
  await pressControl(page, 'Done');
  await pressControl(page, /^Review: The ducts serve more/);
  await captureScreen(page, 'results-review-duct-areas');
});

test('results without a city', async ({ page }) => {
  await openResults(page, { ...createHouse(), cityId: undefined });
  await captureScreen(page, 'results-no-city');
});

test('results without rooms', async ({ page }) => {
  await openResults(page, createHouse(0));
  await captureScreen(page, 'results-no-rooms');
});

test('a failed calculation', async ({ page }) => {
  await makeCalculationFail(page);
  await openResults(page, createHouse());
  await page.getByText('The calculation failed').waitFor();
  await captureScreen(page, 'results-failure');
  await pressControl(page, 'Export');
  await captureScreen(page, 'export-calculation-failure');
});

test('a draft and its questions', async ({ page }) => {
  const house = createHouse(4);
  await openResults(page, {
    ...house,
    cityId: DENVER_CITY_ID,
    tightness: undefined,
    applianceBtuh: undefined,
    rooms: house.rooms.map((room) => ({
      ...room,
      surfaces: room.surfaces.filter((surface) => surface.envelopeTypeId !== 'slab'),
    })),
  });
  await captureScreen(page, 'results-draft-notice');
  await pressControl(page, 'Finish the draft');
  await captureScreen(page, 'results-draft');
  await scrollToText(page, 'Altitude');
  await captureScreen(page, 'results-draft-altitude');
  await pressControl(page, 'There is living space below');
  await pressControl(page, 'Tightness');
  await pressControl(page, 'Average');
  await pressControl(page, /^Typical ·/);
  await pressControl(page, 'Altitude: Include (recommended)');
  await scrollToText(page, 'All answered');
  await captureScreen(page, 'results-draft-answered');
});
