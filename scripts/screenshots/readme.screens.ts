import { createSampleSeed } from '../../dev/samples/sampleSeed';
import {
  isSplitView,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { captureScreen } from './captureScreen';

test.use({ deviceScaleFactor: 2 });

test('pictures for the README', async ({ page }) => {
  await launchApp(page, createSampleSeed());
  await captureScreen(page, 'readme-projects');

  await pressControl(page, 'Equipment');
  await pressControl(page, /^Open Carrier/);
  await captureScreen(page, 'readme-equipment');
  if (!isSplitView(page)) await pressControl(page, 'Back');

  await pressControl(page, 'Projects');
  await openProject(page, '14 Alder Street');
  await openSection(page, 'Rooms');
  await pressControl(page, /^Living room,/);
  await pressControl(page, /^South side/);
  await captureScreen(page, 'readme-room');
  if (!isSplitView(page)) {
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
  }

  await openSection(page, 'Results');
  await pressControl(page, 'Charts');
  await captureScreen(page, 'readme-charts');
});
