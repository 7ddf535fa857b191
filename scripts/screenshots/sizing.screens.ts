import type { Page } from '@playwright/test';

import type { Seed } from '../../dev/seedStorage';
import type { Project } from '../../src/domain/project';
import {
  enterText,
  getControl,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import {
  createInstalledUnit,
  createSizedHouse,
  furnaceAndAirConditionerOption,
  heatPumpOption,
} from '../../test/support/sizingFixtures';
import { captureScreen, scrollToText } from './captureScreen';
import { setPreviewFlag } from './setPreviewFlag';

async function openSizing(page: Page, project: Project, seed: Seed = {}) {
  await launchApp(page, { ...seed, projects: [project, ...(seed.projects ?? [])] });
  await openProject(page, project.name);
  await openSection(page, 'Equipment sizing');
}

test('sizes, options and improvements', async ({ page }) => {
  const project = createSizedHouse({
    options: [heatPumpOption, furnaceAndAirConditionerOption],
    improvements: { wallInsulation: { isSelected: true }, airSealing: { isSelected: true } },
  });
  const equipment = [
    createInstalledUnit({ capacity: '4 tons' }),
    createInstalledUnit({ type: 'furnace', capacity: '100k' }),
  ];
  await openSizing(page, project, { equipment });
  await captureScreen(page, 'sizing-heat-pump');
  await scrollToText(page, 'Heating balance');
  await captureScreen(page, 'sizing-balance');
  await pressControl(page, '80k furnace + 3-ton AC');
  await captureScreen(page, 'sizing-pair');
  await pressControl(page, 'Sizes');
  await captureScreen(page, 'sizing-sizes');
  await pressControl(page, 'Improvements');
  await captureScreen(page, 'sizing-improvements');
  await scrollToText(page, 'Duct sealing');
  await scrollToText(page, 'All together');
  await captureScreen(page, 'sizing-together');
  await pressControl(page, 'Save as a new project');
  await captureScreen(page, 'sizing-saved-copy');
  await pressControl(page, 'Stay here');
  await pressControl(page, 'Options');
  await pressControl(page, 'Edit capacities');
  await captureScreen(page, 'sizing-editor');
  await enterText(page, 'Sensible cooling', '50000');
  await scrollToText(page, 'Cooling capacity');
  await captureScreen(page, 'sizing-editor-invalid');
});

test('a copied option in a dry, mild climate, in SI', async ({ page }) => {
  const name = 'Mitsubishi Hyper-Heat multi-zone outdoor unit with three ducted air handlers';
  const source = createSizedHouse(
    { options: [{ ...heatPumpOption, name }, furnaceAndAirConditionerOption] },
    { id: 'source', name: 'Ortega residence', localConditions: { coolDesignF: 104 } },
  );
  const project = createSizedHouse(
    {},
    { blowerHeatBtuh: 1707, localConditions: { grainsDiff: -40, heatDesignF: 40 } },
  );
  await openSizing(page, project, { projects: [source], settings: { units: 'SI' } });
  await captureScreen(page, 'sizing-si-sizes');
  await pressControl(page, 'Options');
  await captureScreen(page, 'sizing-empty');
  await pressControl(page, 'Add option');
  await captureScreen(page, 'sizing-add-menu');
  await pressControl(page, /^Copy from an earlier project/);
  await enterText(page, 'Search earlier projects', 'Zanesville');
  await captureScreen(page, 'sizing-copy-no-match');
  await enterText(page, 'Search earlier projects', '');
  await pressControl(page, /^Ortega residence/);
  await captureScreen(page, 'sizing-copy');
  await pressControl(page, /^Mitsubishi/);
  await captureScreen(page, 'sizing-si-copied');
});

test('loading and read failures', async ({ page }) => {
  await launchApp(page, { projects: [createSizedHouse({})] });
  await openProject(page, '14 Alder');
  await getControl(page, 'Export').waitFor();
  await setPreviewFlag(page, 'fail=read');
  await openSection(page, 'Equipment sizing');
  await scrollToText(page, /^The installed equipment could not be read/);
  await captureScreen(page, 'sizing-installed-failure');
  await setPreviewFlag(page, 'slow=read');
  await pressControl(page, 'Add option');
  await pressControl(page, /^Copy from an earlier project/);
  await captureScreen(page, 'sizing-copy-loading');
  await setPreviewFlag(page, 'slow=read', false);
  await page.getByText('The projects could not be read').waitFor();
  await captureScreen(page, 'sizing-copy-failure');
  await setPreviewFlag(page, 'fail=read', false);
  await pressControl(page, 'Retry');
  await captureScreen(page, 'sizing-copy-empty');
});

test('a house with no heating load', async ({ page }) => {
  const localConditions = { heatDesignF: 72 };
  await openSizing(page, createSizedHouse({ options: [heatPumpOption] }, { localConditions }));
  await captureScreen(page, 'sizing-no-heating');
});

test('a draft', async ({ page }) => {
  await openSizing(page, createSizedHouse({}, { applianceBtuh: undefined }));
  await captureScreen(page, 'sizing-draft');
});
