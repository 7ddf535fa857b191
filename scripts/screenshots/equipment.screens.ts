import type { Page } from '@playwright/test';

import { createSampleSeed } from '../../dev/samples/sampleSeed';
import {
  enterText,
  getControl,
  getInput,
  isSplitView,
  launchApp,
  openProject,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createEntry, createFurnace, createUnit } from '../../test/support/createUnit';
import { captureScreen, scrollToText } from './captureScreen';
import { setPreviewFlag } from './setPreviewFlag';

/** Draws a nameplate in the page, and returns it as a PNG. */
async function drawNameplate(page: Page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'slategray';
    context.fillRect(0, 0, 1600, 1200);
    context.fillStyle = 'gainsboro';
    context.fillRect(250, 230, 1100, 740);
    context.fillStyle = 'black';
    context.font = 'bold 64px monospace';
    ['MODEL  24ACC648', 'SERIAL 4006A17320', '208/230 V  1 PH  60 HZ', 'R-410A  8.3 LB'].forEach(
      (line, index) => context.fillText(line, 310, 350 + 100 * index),
    );
    for (let barIndex = 0; barIndex < 54; barIndex += 1) {
      context.fillRect(310 + 18 * barIndex, 730, 3 + ((barIndex * barIndex) % 11), 170);
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUri.split(',')[1]!, 'base64');
}

async function addPhoto(page: Page) {
  const buffer = await drawNameplate(page);
  await pressControl(page, 'Add photo');
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose from library');
  await (await chooser).setFiles({ name: 'nameplate.png', mimeType: 'image/png', buffer });
}

test('list, detail and log', async ({ page }) => {
  await launchApp(page, createSampleSeed());
  await pressControl(page, 'Equipment');
  await captureScreen(page, 'equipment-list');
  await pressControl(page, 'Project or site');
  await captureScreen(page, 'equipment-filter');
  await pressControl(page, '14 Alder Street, Site');
  await enterText(page, /^Search (make|equipment)/, 'lennox');
  await captureScreen(page, 'equipment-no-match');
  await pressControl(page, 'Show all equipment');
  await pressControl(page, 'Scan to find');
  await captureScreen(page, 'equipment-scanner');
  await getInput(page, 'Simulated barcode').fill('5819X00412');
  await getControl(page, 'Add with this serial').waitFor();
  await captureScreen(page, 'equipment-scan-not-found');
  await pressControl(page, 'Show all equipment');

  await pressControl(page, /^Open Carrier/);
  await captureScreen(page, 'equipment-detail');
  await addPhoto(page);
  await getControl(page, 'View photo 1').waitFor();
  await scrollToText(page, 'Photos');
  await captureScreen(page, 'equipment-detail-photos');
  await pressControl(page, 'View photo 1');
  await captureScreen(page, 'equipment-photo');
  await pressControl(page, 'Zoom in');
  await captureScreen(page, 'equipment-photo-zoomed');
  await pressControl(page, 'Close');
  await pressControl(page, 'Share');
  await captureScreen(page, 'equipment-share');
  await pressControl(page, 'Close');
  await pressControl(page, 'Add entry');
  await pressControl(page, 'Annual service');
  await captureScreen(page, 'equipment-entry');
  await setPreviewFlag(page, 'fail=write');
  await pressControl(page, 'Save');
  await captureScreen(page, 'equipment-entry-save-failed');
});

test('editor', async ({ page }) => {
  await launchApp(page, createSampleSeed());
  await openProject(page, '14 Alder Street');
  await pressControl(page, 'Project menu');
  await pressControl(page, /^Linked equipment/);
  await captureScreen(page, 'equipment-linked');
  await pressControl(page, 'Add equipment');
  await captureScreen(page, 'equipment-editor-new');
  await pressControl(page, 'Save');
  await captureScreen(page, 'equipment-editor-type');
  await pressControl(page, 'Heat pump');
  await pressControl(page, 'Scan barcode');
  await getInput(page, 'Simulated barcode').fill('21153KL42F');
  await getControl(page, 'Use as serial').waitFor();
  await captureScreen(page, 'equipment-scan-confirmation');
  await pressControl(page, 'Use as serial');
  await enterText(page, 'Make', 'T');
  await enterText(page, 'Model', '4TWR4036');
  await enterText(page, 'Install date', '3/4/2021');
  await pressControl(page, 'Save');
  await scrollToText(page, 'Serial number');
  await captureScreen(page, 'equipment-editor-suggestions');
  await pressControl(page, /^Project:/);
  await captureScreen(page, 'equipment-editor-project');
});

test('empty and denied', async ({ page }) => {
  await launchApp(page, undefined, ['camera=denied', 'photos=denied']);
  await pressControl(page, 'Equipment');
  await captureScreen(page, 'equipment-empty');
  await pressControl(page, 'Add');
  await pressControl(page, 'Furnace');
  await pressControl(page, 'Scan barcode');
  await captureScreen(page, 'equipment-editor-camera-denied');
  await pressControl(page, 'Save');
  await getControl(page, 'Share').waitFor();
  await captureScreen(page, 'equipment-detail-photos-denied');
  if (!isSplitView(page)) await pressControl(page, 'Back');
  await pressControl(page, 'Scan to find');
  await captureScreen(page, 'equipment-list-camera-denied');
});

test('long names, many rows and a missing photo', async ({ page }) => {
  const longUnit = createUnit({
    make: 'Mitsubishi Electric Trane HVAC US',
    model: 'MXZ-SM48NAMHZ2-U1 Hyper-Heating Multi-Zone',
    serial: '9XU00412-A7736-000000412-REV-B',
    capacity: '48,000 Btuh cooling, 54,000 Btuh heating at 5°F',
    site: 'Saint Bartholomew Episcopal Church Community Hall, 12400 North Prospect Boulevard',
    location: 'Mechanical well behind the east stair tower, through the locked roof hatch',
    photoFileNames: ['missing.jpg'],
    maintenanceEntries: Array.from({ length: 40 }, (_, index) =>
      createEntry({ id: `entry-${index}`, date: `${1985 + index}-05-14`, nextDue: '2025-05-14' }),
    ),
  });
  const otherUnits = Array.from({ length: 60 }, (_, index) =>
    createUnit({ id: `unit-${index}`, serial: `S${index}` }),
  );
  await launchApp(page, { equipment: [longUnit, ...otherUnits] });
  await pressControl(page, 'Equipment');
  await captureScreen(page, 'equipment-long-list');
  await pressControl(page, /^Open Mitsubishi/);
  await captureScreen(page, 'equipment-long-detail');
  await pressControl(page, 'More actions');
  await captureScreen(page, 'equipment-menu');
  await pressControl(page, 'Delete unit');
  await captureScreen(page, 'equipment-delete');
  await pressControl(page, 'Cancel');
  await scrollToText(page, 'Photos');
  await captureScreen(page, 'equipment-photo-missing');
});

test('loading and read failures', async ({ page }) => {
  await launchApp(page, { equipment: [createUnit()] });
  await getControl(page, 'New project').waitFor();
  await setPreviewFlag(page, 'slow=read');
  await setPreviewFlag(page, 'fail=read');
  await pressControl(page, 'Equipment');
  await captureScreen(page, 'equipment-loading');
  await setPreviewFlag(page, 'slow=read', false);
  await getControl(page, 'Retry').waitFor();
  await captureScreen(page, 'equipment-list-failed');
  await setPreviewFlag(page, 'fail=read', false);
  await pressControl(page, 'Retry');
  await getControl(page, /^Open Carrier/).waitFor();
  await pressControl(page, /^Service due/);
  await captureScreen(page, 'equipment-none-due');
});

test('a record that fails to load', async ({ page }) => {
  await launchApp(page, { equipment: [createUnit(), createFurnace()] });
  await pressControl(page, 'Equipment');
  await getControl(page, /^Open Goodman/).waitFor();
  await setPreviewFlag(page, 'fail=read');
  await pressControl(page, /^Open Goodman/);
  await captureScreen(page, 'equipment-detail-failed');
  await setPreviewFlag(page, 'fail=read', false);
  await pressControl(page, 'Retry');
  await getControl(page, 'Edit').waitFor();
  await setPreviewFlag(page, 'fail=read');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'equipment-editor-failed');
});
