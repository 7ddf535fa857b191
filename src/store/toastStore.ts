import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export type ToastStore = StoreApi<{ toast?: Toast }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast?: Toast }>(() => ({}));
}
