import { enterText, expect, launchApp, openSection, pressControl, test } from './support/preview';

const MAX_ACTION_COUNT = 20;

test('quick estimate', async ({ page }) => {
  await launchApp(page);
  // Each tap is one action, and so is each typed value with its focus tap, keys and Next.
  const actions = [
    () => pressControl(page, 'New project'),
    () => enterText(page, 'Project name', 'Maple Court'),
    () => pressControl(page, /^City: /),
    () => enterText(page, 'Search cities', 'columbus oh'),
    () => pressControl(page, /^Columbus, OH, Columbus-Glenn/),
    () => pressControl(page, 'Whole house'),
    () => pressControl(page, 'Start from a typical house'),
    () => enterText(page, 'Year built', '1978'),
    () => pressControl(page, '2'),
    () => pressControl(page, 'Heated basement'),
    () => pressControl(page, 'Inside or none'),
    () => enterText(page, 'Floor area', '1800'),
    () => pressControl(page, 'West'),
    () => pressControl(page, 'Save'),
    () => openSection(page, 'Results'),
  ];
  for (const performAction of actions) await performAction();

  await expect(page.getByRole('tab', { name: 'Summary' })).toBeVisible();
  await expect(page.getByText('Area per ton').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(/^Draft/).filter({ visible: true })).toHaveCount(0);
  expect(actions.length).toBeLessThanOrEqual(MAX_ACTION_COUNT);
  test.info().annotations.push({ type: 'actionCount', description: String(actions.length) });
});
