import type { Page } from '@playwright/test';

import {
  expect,
  getControl,
  getInput,
  isSplitView,
  launchApp,
  openProject,
  openSection,
  pressControl,
  test,
} from './support/preview';

/** Runs in the page. Returns the count of visible controls, and one line for each violation. */
function auditControls() {
  const widgetRoles = ['button', 'checkbox', 'link', 'radio', 'searchbox', 'switch', 'tab'];
  const nativeSelector = 'button, input, textarea, select, a[href]';
  const widgetSelector = [nativeSelector, ...widgetRoles.map((role) => `[role=${role}]`)].join();
  const controlSelector = `${widgetSelector}, [tabindex]:not([tabindex="-1"])`;
  const controls = [...document.querySelectorAll<HTMLElement>(controlSelector)].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  const violations = controls.flatMap((control) => {
    const name = (control.ariaLabel ?? control.innerText).trim();
    const description = name || control.outerHTML.slice(0, 200);
    return [
      !control.matches(widgetSelector) && `No role: ${description}`,
      !/[\p{L}\p{N}]/u.test(name) && `No accessible name: ${description}`,
      /\b(undefined|NaN)\b/.test(name) && `Missing value in the name: ${description}`,
      control.parentElement?.closest(controlSelector) && `Nested control: ${description}`,
    ].filter(Boolean);
  });
  return { controlCount: controls.length, violations };
}

async function expectAccessibleControls(page: Page, stateName: string) {
  const { controlCount, violations } = await page.evaluate(auditControls);
  expect(controlCount, stateName).toBeGreaterThan(0);
  expect.soft(violations, stateName).toEqual([]);
}

/** Presses each control in order, and audits the state that each press leads to. */
async function pressAndAudit(page: Page, ...labels: (string | RegExp)[]) {
  for (const label of labels) {
    // A trial click waits until the control is actionable, so the previous state has rendered.
    await getControl(page, label).click({ trial: true });
    await expectAccessibleControls(page, `before pressing ${label}`);
    await pressControl(page, label);
  }
  await expectAccessibleControls(page, `after pressing ${labels.at(-1)}`);
}

async function closeSection(page: Page) {
  if (!isSplitView(page)) await pressAndAudit(page, 'Back');
}

test.beforeEach(({ page }) => launchApp(page, undefined, ['sample']));

test('controls of the project list, equipment and settings', async ({ page }) => {
  await pressAndAudit(page, /^More actions/, 'Close', 'New project', /^City: /, 'Close', 'Back');
  await pressAndAudit(page, 'Settings', /^Back up,/, 'Close', 'Data credits', 'Back');
  await pressAndAudit(page, 'Equipment', 'Project or site', 'Close', /^Open Carrier/);
  await pressAndAudit(page, 'Share', 'Close', 'More actions', 'Delete unit', 'Cancel');
  await pressAndAudit(page, 'Add entry', 'Back');
  await pressAndAudit(page, /^Edit( unit)?$/, /^Project:/, 'Close');
});

test('controls of setup, types, rooms and systems', async ({ page }) => {
  await openProject(page, '14 Alder Street');
  await pressAndAudit(page, 'Project menu');
  if (isSplitView(page)) await pressAndAudit(page, 'Close');
  await pressAndAudit(page, /^Setup/, 'Back', /^Envelope types/);
  await pressAndAudit(page, 'Add envelope type', /^Construction:/, 'Close', 'Cancel');
  await closeSection(page);
  await pressAndAudit(page, /^Window types/, 'Add window type', 'Cancel');
  await closeSection(page);
  await pressAndAudit(page, /^Internal & ventilation/, 'More detail: air leakage');
  await getInput(page, 'Appliances').click();
  await pressAndAudit(page, 'Hide keypad');
  await closeSection(page);
  await pressAndAudit(page, /^Rooms(,|$)/, /^Living room, /, 'Room actions', 'Close');
  await pressAndAudit(page, /^Select \w+ wall/, 'Other opening', 'Cancel');
  await pressAndAudit(page, 'Add surface', /^Type: /, 'Close', 'Cancel');
  await pressAndAudit(page, 'Other room', 'New room: Kitchen', 'Hide keypad');
});

test('controls of results, sizing and export', async ({ page }) => {
  await openProject(page, '14 Alder Street');
  await pressAndAudit(page, 'Export', 'Close');
  await openSection(page, 'Results');
  await pressAndAudit(page, 'Breakdown', 'Parts of Opaque', /^Walls, heating:/, 'Close');
  await pressAndAudit(page, 'Charts', 'Rooms', 'Summary');
  await closeSection(page);
  await pressAndAudit(page, /^Equipment sizing/, 'Sizes', 'Improvements', 'Options', 'Add option');
});
