/** Fails when the output of `npm run build` holds development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\/|node_modules\/(sql\.js|react-native-web)\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(__dirname, '../dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(path.join(bundleDirectory, name), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = readBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source maps do not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
