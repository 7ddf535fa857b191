import type { Page } from '@playwright/test';

import { createHouse } from '../support/createHouse';
import { downloadFile, pickFile } from './support/archiveFiles';
import { expect, getControl, launchApp, pressControl, test } from './support/preview';

async function readCardLoads(page: Page) {
  const card = getControl(page, /^Open 14 Alder Street.*heating [\d,]+ W/);
  return (await card.getAttribute('aria-label'))?.match(/heating .* W/)?.[0];
}

test('a backup restores into a fresh browser context', async ({ browser, page }) => {
  const sender = await (await browser.newContext()).newPage();
  const company = { name: 'Polar Air', lines: [] };
  await launchApp(sender, { projects: [createHouse()], settings: { units: 'SI' }, company });
  const expectedLoads = await readCardLoads(sender);
  await pressControl(sender, 'Settings');
  await pressControl(sender, /^Back up,/);
  const backup = await downloadFile(sender, 'Save to files');
  await expect(sender.getByText(/^Last backup /)).toBeVisible();
  await sender.context().close();

  await launchApp(page);
  await pressControl(page, 'Settings');
  await pickFile(page, /^Restore,/, backup);
  await pressControl(page, 'Restore');
  await pressControl(page, 'Done');
  await page.reload();

  expect(await readCardLoads(page)).toBe(expectedLoads);
  await pressControl(page, 'Settings');
  await expect(getControl(page, 'Company profile, Polar Air')).toBeVisible();
});
