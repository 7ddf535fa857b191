import type { Page } from '@playwright/test';

import { enterText, getControl, getInput, isSplitView, openSection, pressControl } from './preview';

/** Matches a label that is `text`, or `text` followed by a comma and its details. */
export function matchTitle(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Types each defined value into the field that its key labels, in order, then leaves the last. */
export async function enterValues(page: Page, values: Record<string, string | number | undefined>) {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  const lastEntry = entries.pop();
  for (const [label, value] of entries) await getInput(page, label).fill(String(value));
  if (lastEntry) await enterText(page, lastEntry[0], String(lastEntry[1]));
}

/** Presses a segment or chip of the group with this label. */
export async function chooseOption(page: Page, groupLabel: string, optionLabel: string) {
  const group = page.getByRole('radiogroup', { name: groupLabel, exact: true });
  await group.getByRole('radio', { name: optionLabel, exact: true }).click();
}

/** Opens the picker with this label, and presses a row of its sheet. */
export async function pickOption(page: Page, fieldLabel: string, optionTitle: string) {
  await pressControl(page, new RegExp(`^${fieldLabel}: `));
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: matchTitle(optionTitle) })
    .click();
}

export async function setSwitch(page: Page, label: string, isOn: boolean) {
  const control = getControl(page, label);
  if ((await control.isChecked()) !== isOn) await control.click();
}

export async function openDetails(page: Page, subject: string) {
  const toggle = getControl(page, `More detail: ${subject}`);
  if ((await toggle.getAttribute('aria-expanded')) !== 'true') await toggle.click();
}

/** Runs `action` in a section. On a phone, starts and ends at the list of sections. */
export async function runInSection(page: Page, title: string, action: () => Promise<void>) {
  await openSection(page, title);
  await action();
  if (!isSplitView(page)) await pressControl(page, 'Back');
}
