import { createStore, type StoreApi } from 'zustand';

import type { ErrorReporter } from '../services/ErrorReporter';

type Write = () => Promise<void>;

interface SaveQueueState {
  /** True while a write has failed and waits for `flush`. */
  hasFailed: boolean;
  /** Queues `write` in place of any waiting write with the same `key`, to start in `delayMs`. */
  enqueue: (key: string, write: Write, delayMs?: number) => void;
  cancel: (key: string) => void;
  /** Runs every waiting write, failed ones included. Resolves with whether all succeeded. */
  flush: () => Promise<boolean>;
}

export type SaveQueue = StoreApi<SaveQueueState>;

/** Runs the writes of edits that save themselves, and keeps each one until it succeeds. */
export function createSaveQueue(errorReporter: ErrorReporter): SaveQueue {
  const writes = new Map<string, Write>();
  let lastRun = Promise.resolve(true);

  return createStore<SaveQueueState>((set, get) => {
    async function runWrites(): Promise<boolean> {
      let hasFailed = false;
      for (const [key, write] of [...writes]) {
        try {
          await write();
          if (writes.get(key) === write) writes.delete(key);
        } catch (error) {
          if (!get().hasFailed) errorReporter.captureException(error);
          hasFailed = true;
        }
      }
      set({ hasFailed });
      return !hasFailed;
    }

    function flush(): Promise<boolean> {
      lastRun = lastRun.then(runWrites);
      return lastRun;
    }

    return {
      hasFailed: false,
      flush,
      enqueue: (key, write, delayMs = 0) => {
        writes.set(key, write);
        if (delayMs > 0) setTimeout(flush, delayMs);
        else void flush();
      },
      cancel: (key) => {
        writes.delete(key);
        void flush();
      },
    };
  });
}
