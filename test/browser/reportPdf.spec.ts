import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import type { Project } from '../../src/domain/project';
import { createHouse } from '../support/createHouse';
import { hostileNames } from '../support/readExports';
import { expect, launchApp, openProject, pressControl, test } from './support/preview';

const company = { name: 'Maple Ridge Heating & Air', lines: ['(614) 555-0100'] };
const PAGE_FOOTER = /Load calculation: 14 Alder Street\s*Loadstead · Page \d+ of \d+/;

/** Exports `project` from the app, and opens the HTML that it printed in a page of its own. */
async function openReport(page: Page, project: Project) {
  await launchApp(page, { projects: [project], company });
  await openProject(page, '14 Alder');
  await pressControl(page, 'Export');
  await pressControl(page, 'Share');
  const markup = await page.locator('#print-frame').getAttribute('srcdoc');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(markup!);
  return reportPage;
}

/** Returns the text of each PDF page, without its footer. */
async function printPages(reportPage: Page) {
  const pdf = await reportPage.pdf({ preferCSSPageSize: true });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(PAGE_FOOTER, '').trim());
}

for (const roomCount of [1, 40]) {
  test(`a ${roomCount}-room PDF starts with the company name and has no blank page`, async ({
    page,
  }) => {
    const pages = await printPages(await openReport(page, createHouse(roomCount)));
    expect(pages[0]).toContain(company.name);
    expect(pages.filter((pageText) => pageText === '')).toEqual([]);
  });
}

test('the first page holds the whole summary under long names', async ({ page }) => {
  const longName = 'Upstairs guest bedroom over the attached garage, with its closet';
  const house = createHouse(14);
  const rooms = house.rooms.map((room) => ({ ...room, name: longName }));
  const project = { ...house, rooms, name: `14 Alder ${longName}`, client: longName.repeat(3) };
  const pages = await printPages(await openReport(page, project));
  expect(pages[0]).toContain('Slices run clockwise');
});

test('a Rooms table that spans pages repeats its header', async ({ page }) => {
  const pages = await printPages(await openReport(page, createHouse(40)));
  expect(pages.filter((pageText) => /Own\s+glass\s+peak\s+Btuh/.test(pageText))).toHaveLength(2);
});

test('hostile room names are text in the rendered report', async ({ page }) => {
  const house = createHouse(hostileNames.length);
  const rooms = house.rooms.map((room, index) => ({ ...room, name: hostileNames[index]! }));
  const reportPage = await openReport(page, { ...house, rooms });

  await expect(reportPage.locator('img')).toHaveCount(0);
  for (const name of hostileNames) {
    await expect(reportPage.getByRole('rowheader', { name, exact: true })).toHaveCount(2);
  }
});
