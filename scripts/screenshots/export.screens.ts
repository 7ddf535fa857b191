import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Seed } from '../../dev/seedStorage';
import {
  enterText,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createHouse } from '../../test/support/createHouse';
import { captureScreen, scrollToText } from './captureScreen';

const company = {
  name: 'Maple Ridge Heating & Air',
  lines: ['100 Example Avenue, Columbus, OH', '(614) 555-0100', 'office@example.com'],
  licenseNumber: 'OH 00000',
};

async function openExportSheet(page: Page, seed: Seed, flags: string[] = []) {
  await launchApp(page, seed, flags);
  await openProject(page, '14 Alder');
  await pressControl(page, 'Export');
}

test('export sheet and company profile', async ({ page }) => {
  await openExportSheet(page, { projects: [createHouse()], company }, ['mail=available']);
  await captureScreen(page, 'export-sheet');
  await pressControl(page, /^HTML report/);
  await pressControl(page, 'Save to files');
  await captureScreen(page, 'export-saved');

  await pressControl(page, /^Maple Ridge/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose logo');
  await (await fileChooser).setFiles(path.join(__dirname, '../../assets/icons/icon.png'));
  await captureScreen(page, 'export-company');
  await enterText(page, 'Contact line 1', 'A very long street address '.repeat(8));
  await pressControl(page, 'Save');
  await scrollToText(page, 'Contact');
  await captureScreen(page, 'export-company-invalid');
});

test('draft, failure and empty profile', async ({ page }) => {
  const draft = { ...createHouse(), ducts: undefined, applianceBtuh: undefined };
  await openExportSheet(page, { projects: [draft] }, ['fail=print', 'photos=denied']);
  await captureScreen(page, 'export-draft-no-mail');
  await pressControl(page, 'Share');
  await captureScreen(page, 'export-failure');

  await pressControl(page, /^Add your company/);
  await pressControl(page, 'Choose logo');
  await captureScreen(page, 'export-company-denied');
});

test('nothing to export', async ({ page }) => {
  await launchApp(page, { projects: [createHouse(0)] });
  await openProject(page, '14 Alder');
  await openSection(page, 'Results');
  await pressControl(page, 'Export');
  await captureScreen(page, 'export-no-rooms');
});
