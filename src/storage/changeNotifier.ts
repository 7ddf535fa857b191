export type StorageTopic = 'projects' | 'equipment' | 'preferences';
export type StorageListener = (topic: StorageTopic) => void;

export interface ChangeNotifier {
  /** Calls `listener` after each successful write. Returns the function that unsubscribes. */
  subscribe(listener: StorageListener): () => void;
  notify(...topics: StorageTopic[]): void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<StorageListener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notify(...topics) {
      for (const topic of topics) {
        for (const listener of [...listeners]) listener(topic);
      }
    },
  };
}
