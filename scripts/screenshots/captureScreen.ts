import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../../test/browser/support/preview';

/** Longer than the calculation's debounce and a sheet's animation. */
const SETTLE_DELAY_MS = 450;

/** Writes `screenshots/<variant>/<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const outputDirectory = path.join(__dirname, '../../screenshots', test.info().project.name);
  await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
}

/** Scrolls the control or text with this label to the top of its page. */
export async function scrollToText(page: Page, text: string | RegExp) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
}
