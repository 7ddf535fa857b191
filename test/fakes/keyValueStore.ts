import type { KeyValueStore } from '../../src/services/KeyValueStore';
import { createFaultInjector, type FaultInjector } from './faultInjector';

export interface MemoryKeyValueStore extends KeyValueStore {
  /** Operations are `getItem <key>` and `setItem <key>`. */
  faults: FaultInjector;
  items: Map<string, string>;
}

export function createMemoryKeyValueStore({
  faults = createFaultInjector(),
}: { faults?: FaultInjector } = {}): MemoryKeyValueStore {
  const items = new Map<string, string>();
  return {
    faults,
    items,
    async getItem(key) {
      faults.checkOperation(`getItem ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      faults.checkOperation(`setItem ${key}`);
      items.set(key, value);
    },
  };
}
