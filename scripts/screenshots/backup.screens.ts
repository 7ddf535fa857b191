import { createSampleEquipment } from '../../dev/samples/sampleEquipment';
import { downloadFile, pickFile } from '../../test/browser/support/archiveFiles';
import {
  enterText,
  getControl,
  launchApp,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { createHouse } from '../../test/support/createHouse';
import { captureScreen, scrollToText } from './captureScreen';
import { setPreviewFlag } from './setPreviewFlag';

const house = { ...createHouse(), id: 'sample-alder' };
const cottage = {
  ...createHouse(3),
  name: 'Lakeview cottage with the detached garage apartment and boathouse, phase two',
};
const company = { name: 'Sample Heating & Air', lines: [] };

test('settings and credits', async ({ page }) => {
  await launchApp(page, { company });
  await pressControl(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressControl(page, 'SI');
  await enterText(page, 'Supply-air difference', '90');
  await captureScreen(page, 'settings-invalid');
  await scrollToText(page, 'Your data');
  await captureScreen(page, 'settings-end');
  await pressControl(page, 'Data credits');
  await captureScreen(page, 'settings-credits');
});

test('backup and restore', async ({ browser, page }) => {
  const sender = await (await browser.newContext()).newPage();
  await launchApp(sender, {
    projects: [house, cottage, { ...createHouse(5), name: 'Mesa Drive', cityId: '000001' }],
    equipment: createSampleEquipment(new Date())
      .slice(2)
      .map((unit) => ({ ...unit, projectId: undefined, photoFileNames: [`${unit.id}.jpg`] })),
    settings: { supplyDeltaF: 18 },
  });
  await pressControl(sender, /^More actions for Lakeview/);
  await pressControl(sender, /^Share project file/);
  await captureScreen(sender, 'backup-project-file');
  await pressControl(sender, 'Close');
  await pressControl(sender, 'Settings');
  await pressControl(sender, /^Back up,/);
  await captureScreen(sender, 'backup-sheet');
  const backup = await downloadFile(sender, 'Share');
  await captureScreen(sender, 'backup-confirm-share');
  await sender.context().close();

  const projects = [
    { ...house, client: 'Lee', updatedAt: '2026-02-10T15:00:00.000Z' },
    { ...cottage, client: 'Lee', updatedAt: '2025-12-01T09:00:00.000Z' },
  ];
  await launchApp(page, { projects, company });
  await pressControl(page, 'Settings');
  await pickFile(page, /^Restore,/, { ...backup, buffer: backup.buffer.subarray(0, 500) });
  await captureScreen(page, 'backup-refused');
  await pickFile(page, 'Choose another file', backup);
  await captureScreen(page, 'backup-review');
  await scrollToText(page, '2 items differ');
  await captureScreen(page, 'backup-conflicts');
  await pressControl(page, 'Replace all');
  await pressControl(page, 'Restore');
  await captureScreen(page, 'backup-confirm-replace');
  await setPreviewFlag(page, 'fail=write');
  await pressControl(page, 'Replace');
  await getControl(page, 'Retry').waitFor();
  await captureScreen(page, 'backup-import-failed');
  await setPreviewFlag(page, 'fail=write', false);
  await pressControl(page, 'Retry');
  await getControl(page, 'Done').waitFor();
  await captureScreen(page, 'backup-imported');
});

test('import progress', async ({ page }) => {
  await launchApp(page, { projects: [house, cottage], company });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Back up,/);
  const backup = await downloadFile(page, 'Save to files');
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function readSlowly() {
      await new Promise((resolve) => setTimeout(resolve, 500));
      return arrayBuffer.call(this);
    };
  });
  await pickFile(page, /^Restore,/, backup);
  await captureScreen(page, 'backup-checking');
  await getControl(page, 'Cancel').waitFor();
  await pressControl(page, 'Restore');
  await page.getByText('33%').waitFor();
  await captureScreen(page, 'backup-importing');
});

test('an unfinished import', async ({ page }) => {
  await launchApp(page, { projects: [house], settings: { units: 'SI' } });
  await pressControl(page, 'Settings');
  await pressControl(page, /^Back up,/);
  const backup = await downloadFile(page, 'Save to files');
  await pickFile(page, /^Restore,/, backup);
  await captureScreen(page, 'backup-already-here');
  await pressControl(page, 'Back');
  await pressControl(page, 'IP');
  await pickFile(page, /^Restore,/, backup);
  await setPreviewFlag(page, 'fail=settings');
  await pressControl(page, 'Restore');
  await captureScreen(page, 'backup-import-unfinished');
  await page.reload();
  await getControl(page, 'Later').waitFor();
  await captureScreen(page, 'backup-unfinished-dialog');
  await pressControl(page, 'Later');
  await pressControl(page, 'Settings');
  await scrollToText(page, 'Your data');
  await captureScreen(page, 'backup-unfinished-notice');
});

test('rendering error', async ({ context }) => {
  // React logs the error, which would fail a test of the `page` fixture.
  const page = await context.newPage();
  await launchApp(page, undefined, ['fail=render']);
  await pressControl(page, 'Equipment');
  await pressControl(page, 'Add');
  await pressControl(page, 'Scan barcode');
  await captureScreen(page, 'recovery-render');
  await pressControl(page, 'Back up');
  await captureScreen(page, 'recovery-render-backup');
});

for (const failure of ['newer', 'open']) {
  test(`startup failure: ${failure}`, async ({ page }) => {
    await launchApp(page, undefined, [`fail=${failure}`]);
    await captureScreen(page, `recovery-${failure}`);
  });
}
