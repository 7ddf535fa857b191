import type { Page } from '@playwright/test';

import { createSampleSeed } from '../../dev/samples/sampleSeed';
import {
  enterText,
  expect,
  getControl,
  isSplitView,
  launchApp,
  openProject,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createHouse } from '../../test/support/createHouse';
import { captureScreen, scrollToText } from './captureScreen';
import { setPreviewFlag } from './setPreviewFlag';

async function waitForTotals(page: Page) {
  await getControl(page, /^More actions/).waitFor();
  await expect(page.getByText('Calculating…')).toHaveCount(0);
}

test('a new project', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'projects-empty');
  await pressControl(page, 'New project');
  await captureScreen(page, 'projects-new');
  await pressControl(page, 'Start from a typical house');
  await pressControl(page, 'Save');
  await captureScreen(page, 'projects-new-invalid');
  await enterText(page, 'Project name', 'Maple Court');
  await pressControl(page, /^City: /);
  await enterText(page, 'Search cities', 'qqq');
  await captureScreen(page, 'projects-city-no-match');
  await enterText(page, 'Search cities', 'dublin');
  await captureScreen(page, 'projects-city');
  await pressControl(page, /^Columbus, OH, Near Dublin/);
  await pressControl(page, 'Whole house');
  await enterText(page, 'Year built', '1978');
  await pressControl(page, 'Heated basement');
  await enterText(page, 'Floor area', '1800');
  await scrollToText(page, 'Calculation');
  await captureScreen(page, 'projects-quick-estimate');
});

test('the list', async ({ page }) => {
  await launchApp(page, createSampleSeed());
  await waitForTotals(page);
  await captureScreen(page, 'projects-list');

  const card = (await getControl(page, /^Open 14 Alder/).boundingBox())!;
  await page.mouse.move(card.x + card.width - 30, card.y + 40);
  await page.mouse.down();
  await page.mouse.move(card.x + card.width - 180, card.y + 40, { steps: 10 });
  await captureScreen(page, 'projects-swipe');
  await page.mouse.up();
  await captureScreen(page, 'projects-delete');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'More actions for 14 Alder Street');
  await captureScreen(page, 'projects-card-menu');
  await pressControl(page, 'Close');
  await enterText(page, /^Search/, 'qqq');
  await captureScreen(page, 'projects-no-match');
});

test('unusual cards in SI', async ({ page }) => {
  const house = createHouse();
  const name =
    'The Montgomery-Featherstonehaugh residence, east wing and carriage house, phase two';
  const projects = [
    { ...createHouse(120), id: 'a', name, applianceBtuh: undefined },
    { ...house, id: 'b', name: 'Site visit', cityId: undefined },
    { ...house, id: 'c', name: 'Oak Hill', rooms: [] },
  ];
  await launchApp(page, { projects, settings: { units: 'SI' } });
  await waitForTotals(page);
  await captureScreen(page, 'projects-list-unusual');
  await pressControl(page, /^More actions for The Montgomery/);
  await pressControl(page, 'Delete');
  await captureScreen(page, 'projects-delete-long-name');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'New project');
  await pressControl(page, /^City: /);
  await enterText(page, 'Search cities', 'ottawa on');
  await pressControl(page, /^Ottawa, ON/);
  await pressControl(page, 'More detail: local design conditions');
  await scrollToText(page, 'Design conditions');
  await captureScreen(page, 'projects-new-si');
});

test('loading and a read failure', async ({ page }) => {
  await launchApp(page, { projects: [createHouse()] }, ['slow=read']);
  await captureScreen(page, 'projects-loading');
  await setPreviewFlag(page, 'slow=read', false);
  await waitForTotals(page);
  await setPreviewFlag(page, 'fail=read');
  await pressControl(page, 'Name');
  await captureScreen(page, 'projects-list-failed');
});

test('an open project', async ({ page }) => {
  await launchApp(page, createSampleSeed());
  await openProject(page, '14 Alder Street');
  await pressControl(page, 'Project menu');
  await captureScreen(page, 'projects-menu');
  await pressControl(page, /^Rotate house/);
  await pressControl(page, 'West');
  await captureScreen(page, 'projects-rotate');
  await pressControl(page, 'Close');

  if (!isSplitView(page)) await pressControl(page, 'Project menu');
  await pressControl(page, /^Setup/);
  await captureScreen(page, 'projects-setup');
  await pressControl(page, 'More detail: local design conditions');
  await enterText(page, 'Winter design temperature', '5');
  await scrollToText(page, 'More detail');
  await captureScreen(page, 'projects-local-conditions');
  await pressControl(page, /^City: /);
  await captureScreen(page, 'projects-city-recent');
  await enterText(page, 'Search cities', 'denver');
  await pressControl(page, /^Denver, CO, Denver International/);
  await captureScreen(page, 'projects-change-city');
  await pressControl(page, 'Cancel');
  await scrollToText(page, 'House');
  await captureScreen(page, 'projects-setup-house');
  await pressControl(page, /^Typical house/);
  await captureScreen(page, 'projects-typical-house');
});
