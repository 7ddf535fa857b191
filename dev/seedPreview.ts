import type { Services } from '../src/services/Services';
import { createSampleSeed } from './samples/sampleSeed';
import { seedStorage, type Seed } from './seedStorage';

const SEEDED_KEY = 'preview.isSeeded';

declare global {
  interface Window {
    /** Set by browser tests before the page loads. */
    previewSeed?: Seed;
  }
}

/** Stores the seed of a test, or the samples for `?sample`, once per browser profile. */
export async function seedPreview(services: Services): Promise<void> {
  const hasSampleFlag = new URLSearchParams(window.location.search).has('sample');
  const seed = window.previewSeed ?? (hasSampleFlag ? createSampleSeed() : undefined);
  if (!seed || localStorage.getItem(SEEDED_KEY)) return;
  await seedStorage(services, seed);
  localStorage.setItem(SEEDED_KEY, 'true');
}
