import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../test/browser/support/previewConfig';
import { windowSizes } from '../../test/support/windowSizes';

const { tablet, tabletPortrait, phone, smallPhone } = windowSizes;

export default defineConfig(previewConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  projects: [
    { name: 'tablet', use: { viewport: tablet } },
    { name: 'tablet-dark', use: { viewport: tablet, colorScheme: 'dark' } },
    { name: 'tablet-portrait', use: { viewport: tabletPortrait } },
    { name: 'phone', use: { viewport: phone } },
    { name: 'phone-dark', use: { viewport: phone, colorScheme: 'dark' } },
    { name: 'phone-small', use: { viewport: smallPhone } },
    { name: 'phone-large-text', use: { viewport: phone }, metadata: { fontScale: 2 } },
  ],
});
