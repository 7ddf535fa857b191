import type { Page } from '@playwright/test';

/** Switches a URL flag of the running preview, such as `fail=write`, without a reload. */
export async function setPreviewFlag(page: Page, flag: string, isSet = true) {
  const url = new URL(page.url());
  const otherFlags = url.search
    .slice(1)
    .split('&')
    .filter((text) => text !== flag);
  const search = `?${[...otherFlags, ...(isSet ? [flag] : [])].join('&')}`;
  await page.evaluate((text) => history.replaceState(null, '', text), search);
}
