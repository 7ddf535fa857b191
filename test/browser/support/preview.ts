import { test as base, expect, type Page } from '@playwright/test';

import type { Seed } from '../../../dev/seedStorage';
import { breakpoints } from '../../../src/theme/metrics';

export { expect };

/** Fails a test whose page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview on a device that holds `seed`, with URL flags such as `camera=denied`. */
export async function launchApp(page: Page, seed?: Seed, flags: string[] = []) {
  if (seed) await page.addInitScript(`window.previewSeed = ${JSON.stringify(seed)}`);
  const { fontScale } = test.info().project.metadata;
  await page.goto(`/?${[...flags, ...(fontScale ? [`fontScale=${fontScale}`] : [])].join('&')}`);
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

export function isSplitView(page: Page) {
  return (page.viewportSize()?.width ?? 0) >= breakpoints.split;
}

/** The visible control with this label; the last one when a sheet or dialog repeats a label. */
export function getControl(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('button, [tabindex]:not(input, textarea)'))
    .filter({ visible: true })
    .last();
}

export async function pressControl(page: Page, label: string | RegExp) {
  await getControl(page, label).click();
}

export function getInput(page: Page, label: string | RegExp) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input, textarea'))
    .filter({ visible: true })
    .last();
}

/** Replaces a field's text, then leaves the field. */
export async function enterText(page: Page, label: string | RegExp, text: string) {
  const input = getInput(page, label);
  await input.fill(text);
  await input.blur();
  await page.getByRole('toolbar', { name: 'Keypad' }).waitFor({ state: 'hidden' });
}

/** From the Projects tab. */
export async function openProject(page: Page, projectName: string) {
  await pressControl(page, new RegExp(`^Open ${projectName}`));
}

/** From the section list of a phone, or anywhere in the split view. */
export async function openSection(page: Page, title: string) {
  await pressControl(page, new RegExp(`^${title}(,|$)`));
}
