import type { Page } from '@playwright/test';

import { expect, getInput, pressControl } from './preview';

const keyNames: Record<string, string> = { '′': 'Feet', '″': 'Inches', '×': 'Times' };

/** Drives the app and counts actions: a tap, or one typed value with its focus tap, keys and Next. */
export function createCountedUser(page: Page) {
  let actionCount = 0;

  async function focusInput(label: string) {
    const input = getInput(page, label);
    const isFocused = await input.evaluate((element) => element === document.activeElement);
    if (!isFocused) await input.click();
    return input;
  }

  return {
    page,
    getActionCount: () => actionCount,

    async tap(label: string | RegExp) {
      actionCount += 1;
      await pressControl(page, label);
    },

    /** For a choice whose label is also that of a key. */
    async tapChoice(group: string, label: string) {
      actionCount += 1;
      await page
        .getByRole('radiogroup', { name: group })
        .getByLabel(label, { exact: true })
        .click();
    },

    async typeText(label: string, text: string) {
      actionCount += 1;
      await (await focusInput(label)).pressSequentially(text);
    },

    /** Types on the app's own keypad. */
    async typeNumber(label: string, text: string, { pressesNext = false } = {}) {
      actionCount += 1;
      const input = await focusInput(label);
      const keypad = page.getByRole('toolbar', { name: 'Keypad' });
      const keys = [...text].map((character) => keyNames[character] ?? character);
      for (const key of keys) await keypad.getByLabel(key, { exact: true }).click();
      await expect.poll(async () => (await input.inputValue()).replaceAll(' ', '')).toBe(text);
      if (pressesNext) await keypad.getByLabel('Next', { exact: true }).click();
    },
  };
}

export type CountedUser = ReturnType<typeof createCountedUser>;
