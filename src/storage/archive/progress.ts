/** Receives the finished fraction of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Call after each step. Resolves at once, or after the UI has had a turn. */
export type CompleteStep = () => Promise<void>;

const YIELD_INTERVAL_MS = 50;

export function createProgressTracker(
  stepCount: number,
  onProgress?: ProgressListener,
): CompleteStep {
  let completedCount = 0;
  let lastYieldTimeMs = Date.now();
  return async () => {
    completedCount += 1;
    const shouldYield = Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS;
    if (shouldYield || completedCount === stepCount) onProgress?.(completedCount / stepCount);
    if (!shouldYield) return;
    // A timer, unlike a resolved promise, lets rendering and touch events run.
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTimeMs = Date.now();
  };
}
