import { createEnvelopeType, createGlazingType } from '../../src/catalog/typeFactories';
import { getConstruction } from '../../src/catalog/constructions';
import type { Project } from '../../src/domain/project';
import {
  enterText,
  getInput,
  isSplitView,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from '../../test/browser/support/preview';
import { publishedHouses } from '../../test/fixtures/houses/publishedHouses';
import { createHouse } from '../../test/support/createHouse';
import { captureScreen, scrollToText } from './captureScreen';

function createAssumedHouse(): Project {
  const assumeEnvelopeType = (id: string, number: string) => ({
    ...createEnvelopeType(id, getConstruction(number)),
    isAssumed: id !== 'wall',
  });
  const house = createHouse();
  return {
    ...house,
    assumedInputs: ['airLeakage', 'ducts', 'appliances'],
    envelopeTypes: [
      assumeEnvelopeType('wall', 'W12A-11-B'),
      {
        ...assumeEnvelopeType('garage-wall', 'W12P-11'),
        name: 'The wall between the mud room and the detached-then-attached garage, rebuilt in 1998',
        isAssumed: false,
      },
      assumeEnvelopeType('ceiling', 'C16A-19-24'),
      assumeEnvelopeType('slab', 'F22A-0-M'),
      assumeEnvelopeType('door', 'D11A-SC'),
    ],
    glazingTypes: [...house.glazingTypes, createGlazingType('old', getConstruction('G1A-2C-V'))],
  };
}

test('envelope types', async ({ page }) => {
  await launchApp(page, { projects: [createAssumedHouse()] });
  await openProject(page, '14 Alder');
  await openSection(page, 'Envelope types');
  await captureScreen(page, 'types-envelope-list');
  await pressControl(page, 'Add envelope type');
  await pressControl(page, 'Save');
  await captureScreen(page, 'types-new-incomplete');
  await pressControl(page, /^Construction:/);
  await getInput(page, 'Search constructions').fill('2x4 r13 brick');
  await captureScreen(page, 'types-picker');
  await getInput(page, 'Search constructions').fill('cardboard');
  await captureScreen(page, 'types-picker-no-match');
  await pressControl(page, 'Enter my own values');
  await enterText(page, 'U-factor', '13');
  await captureScreen(page, 'types-custom-invalid');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Discard');
  await pressControl(page, /C16A-19-24/);
  await captureScreen(page, 'types-ceiling');
  await scrollToText(page, 'Roof and attic');
  await captureScreen(page, 'types-roof-finish');
  await pressControl(page, 'Delete');
  await captureScreen(page, 'types-delete-refused');
});

test('glazing types', async ({ page }) => {
  await launchApp(page, { projects: [createAssumedHouse()] });
  await openProject(page, '14 Alder');
  await openSection(page, 'Window types');
  await captureScreen(page, 'types-window-list');
  await pressControl(page, /^Double low-e, vinyl/);
  await captureScreen(page, 'types-window');
  await pressControl(page, 'Screen');
  await pressControl(page, 'More detail: shading');
  await scrollToText(page, 'Shading');
  await captureScreen(page, 'types-window-shading');
  await pressControl(page, 'Done');
  if (!isSplitView(page)) await pressControl(page, 'Back');
  await openSection(page, 'Skylight types');
  await captureScreen(page, 'types-skylight-empty');
});

test('a new skylight type in SI', async ({ page }) => {
  await launchApp(page, { projects: [createHouse()], settings: { units: 'SI' } });
  await openProject(page, '14 Alder');
  await openSection(page, 'Skylight types');
  await pressControl(page, 'Add skylight type');
  await pressControl(page, /^Construction:/);
  await captureScreen(page, 'types-picker-si');
  await page.getByRole('radio', { name: /SHGC/ }).first().click();
  await captureScreen(page, 'types-skylight-si');
});

test('assumed systems', async ({ page }) => {
  await launchApp(page, { projects: [createAssumedHouse()] });
  await openProject(page, '14 Alder');
  await openSection(page, 'Internal & ventilation');
  await captureScreen(page, 'systems-assumed');
  await scrollToText(page, 'Air leakage');
  await captureScreen(page, 'systems-leakage');
  await pressControl(page, 'Air changes');
  await enterText(page, 'Air changes per hour', '8.5');
  await captureScreen(page, 'systems-invalid');
});

test('unanswered systems', async ({ page }) => {
  const { tightness, ducts, applianceBtuh, ...house } = createHouse();
  await launchApp(page, { projects: [{ ...house, ventCfm: 0 }] });
  await openProject(page, '14 Alder');
  await openSection(page, 'Internal & ventilation');
  await captureScreen(page, 'systems-unanswered');
});

test('detailed systems in SI', async ({ page }) => {
  const { tightness, storyCount, ...house } = publishedHouses.vatilo.project;
  const project = { ...house, blowerDoorCfm50: 1500, ventCfm: 50, ventSensibleRecoveryPct: 70 };
  await launchApp(page, { projects: [project], settings: { units: 'SI' } });
  await openProject(page, 'Vatilo');
  await openSection(page, 'Internal & ventilation');
  for (const heading of ['Air leakage', 'Ducts', 'Ventilation', 'Blower and airflow']) {
    await scrollToText(page, heading);
    await captureScreen(page, `systems-si-${heading.split(' ')[0]?.toLowerCase()}`);
  }
});
