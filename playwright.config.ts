import { defineConfig } from '@playwright/test';

import { previewConfig } from './test/browser/support/previewConfig';
import { windowSizes } from './test/support/windowSizes';

export default defineConfig(previewConfig, {
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'tablet', use: { viewport: windowSizes.tablet } },
    {
      name: 'phone',
      use: { viewport: windowSizes.phone },
      testIgnore: 'reportPdf.spec.ts',
      grepInvert: /@tabletOnly/,
    },
  ],
});
