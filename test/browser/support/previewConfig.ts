import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../../scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

/** Starts the preview with `npm run dev`, and drives it with the installed Chromium. */
export const previewConfig = {
  timeout: 240_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  outputDir: path.join(__dirname, '../../../test-results'),
  use: {
    baseURL,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: path.join(__dirname, '../../..'),
    // Requesting the bundle builds it before the first test starts.
    url: `${baseURL}/dev/main.bundle?platform=web&transform.reactCompiler=true&dev=true`,
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
} satisfies PlaywrightTestConfig;
