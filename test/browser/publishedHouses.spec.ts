import type { Page } from '@playwright/test';

import { calculateLoads } from '../../src/calculation/calculateLoads';
import { sumComponents, type LoadTotals } from '../../src/calculation/totals';
import { findCity } from '../../src/catalog/cities';
import { loadKinds } from '../../src/domain/loadComponents';
import type { Project } from '../../src/domain/project';
import { defaultSettings } from '../../src/domain/settings';
import { findRoomsUsingType } from '../../src/domain/typeEdits';
import {
  getRoomToleranceBtuh,
  getToleranceBtuh,
  publishedHouses,
} from '../fixtures/houses/publishedHouses';
import { calculateValidProject } from '../support/calculateValidProject';
import { enterHouse } from './support/enterHouse';
import { expect, getControl, launchApp, openProject, openSection, test } from './support/preview';

const ENTRY_TIMEOUT_MS = 900_000;

const { bell, long, vatilo, walker } = publishedHouses;

test.describe.configure({ timeout: ENTRY_TIMEOUT_MS });

/** Parses the Btuh at the end of a label such as "Heating load: 28,188 Btuh". */
function parseBtuh(label: string | null) {
  return Number(label?.split(': ').at(-1)?.replace(/\D/g, ''));
}

async function readTotals(page: Page) {
  async function readTotal(name: string) {
    const total = page.getByLabel(new RegExp(`^${name} load: `)).filter({ visible: true });
    return parseBtuh(await total.getAttribute('aria-label'));
  }
  return {
    heating: await readTotal('Heating'),
    sensible: await readTotal('Sensible cooling'),
    latent: await readTotal('Latent cooling'),
  };
}

async function expectTotals(page: Page, totals: LoadTotals) {
  await expect
    .poll(() => readTotals(page))
    .toEqual({
      heating: Math.round(totals.heatingBtuh),
      sensible: Math.round(totals.sensibleBtuh),
      latent: Math.round(totals.latentBtuh),
    });
}

/** The Vatilo house in the bundled Houston, with no optional whole-house or shading input. */
function createBasicVatilo(): Project {
  const { tightness, storyCount, ducts, blowerHeatBtuh, includeAltitude, ...house } =
    vatilo.project;
  return {
    ...house,
    localConditions: {},
    infiltrationAch: 0.34,
    ductLossPct: 65,
    glazingTypes: house.glazingTypes.map(
      ({ intShadeColor, screenType, windowHeightFt, ...type }) => type,
    ),
  };
}

/** Keeps only the room of that name, and the types that it uses. */
function extractRoom(project: Project, roomName: string): Project {
  const rooms = project.rooms.filter((room) => room.name === roomName);
  const isUsed = (type: { id: string }) => findRoomsUsingType(rooms, type.id).length > 0;
  return {
    ...project,
    rooms,
    envelopeTypes: project.envelopeTypes.filter(isUsed),
    glazingTypes: project.glazingTypes.filter(isUsed),
  };
}

test('the Vatilo house gives the totals of calculateLoads after a reload', async ({ page }) => {
  const project = createBasicVatilo();
  const { totals } = calculateLoads({
    ...project,
    project,
    city: findCity(project.cityId)!,
    settings: defaultSettings,
  });
  await launchApp(page);
  await enterHouse(page, project);
  await expectTotals(page, totals);

  await page.reload();
  await openProject(page, project.name);

  await expectTotals(page, totals);
});

test.describe('with every input', { tag: '@tabletOnly' }, () => {
  test('the Bell house meets the published totals and room heating', async ({ page }) => {
    const { project, publishedBtuh } = bell;
    const { loads } = calculateValidProject(project);
    await launchApp(page);
    await enterHouse(page, project);
    await expectTotals(page, loads.totals);

    const totals = await readTotals(page);
    for (const load of loadKinds) {
      const expectedBtuh = publishedBtuh[load]!.total!;
      expect(Math.abs(totals[load] - expectedBtuh), load).toBeLessThanOrEqual(
        getToleranceBtuh(load, expectedBtuh),
      );
    }

    await openSection(page, 'Results');
    await page.getByRole('tab', { name: 'Rooms' }).click();
    for (const { roomIds, heating } of publishedBtuh.rooms!) {
      const room = loads.rooms.find(({ id }) => roomIds.includes(id))!;
      const figure = getControl(page, new RegExp(`^${room.name}, heating: `));
      const shownBtuh = parseBtuh(await figure.getAttribute('aria-label'));
      // Published room loads exclude ventilation.
      const differenceBtuh =
        shownBtuh - sumComponents(room.lineItems).heating.ventilation - heating!.total!;
      expect(Math.abs(differenceBtuh), room.name).toBeLessThanOrEqual(
        getRoomToleranceBtuh(heating!.total!),
      );
    }
  });

  const remainingInputs = {
    'measured duct areas, a garage wall and overhang details': vatilo.project,
    'a radiant slab, supply-only ventilation and cooling-only ducts': extractRoom(
      walker.project,
      'Bedroom 1',
    ),
    'a basement with no ducts': extractRoom(long.project, 'Recroom'),
  };
  for (const [inputs, project] of Object.entries(remainingInputs)) {
    test(`the screens take ${inputs}`, async ({ page }) => {
      await launchApp(page);
      await enterHouse(page, project);
      await expectTotals(page, calculateValidProject(project).loads.totals);
    });
  }
});
