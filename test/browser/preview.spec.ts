import { expect, launchApp, test } from './support/preview';

test('the preview loads the dev entry and no other bundle', async ({ page }) => {
  await launchApp(page);
  const sources = await page
    .locator('script[src]')
    .evaluateAll((scripts) => scripts.map((script) => new URL(script.src).pathname));
  expect(sources).toEqual(['/dev/main.bundle']);
});

test('?sample stores the sample projects', async ({ page }) => {
  await launchApp(page, undefined, ['sample']);
  await expect(page.getByLabel(/^Open 14 Alder Street/)).toBeVisible();
});

test('the preview server also serves the phone its production entry', async ({ request }) => {
  const response = await request.get('/', { headers: { 'expo-platform': 'ios' } });
  expect(await response.text()).toMatch(/\/index\.ts\.bundle\?platform=ios/);
});
