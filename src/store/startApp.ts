import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import { openStorage, type Storage } from '../storage/openStorage';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createProjectSaver, type ProjectSaver } from './projectSaver';
import { createSaveQueue, type SaveQueue } from './saveQueue';
import { createToastStore, type ToastStore } from './toastStore';

/** The state that lives from launch until the app exits. */
export interface AppStores {
  storage: Storage;
  saveQueue: SaveQueue;
  projectSaver: ProjectSaver;
  preferencesStore: PreferencesStore;
  toastStore: ToastStore;
  /** True from a field's first keystroke until it loses focus. */
  typingStore: StoreApi<{ isTyping: boolean }>;
}

/** Opens storage and reads the preferences. Rejects as `openStorage` does. */
export async function startApp(services: Services): Promise<AppStores> {
  const storage = await openStorage(services);
  const saveQueue = createSaveQueue(services.errorReporter);
  const toastStore = createToastStore();
  const preferencesStore = createPreferencesStore(storage.preferences, saveQueue, (error) => {
    services.errorReporter.captureException(error);
    toastStore.setState({ toast: { message: 'Some settings could not be read. Check Settings.' } });
  });
  await preferencesStore.getState().load();
  const projectSaver = createProjectSaver(storage.projects, saveQueue);
  const typingStore = createStore<{ isTyping: boolean }>(() => ({ isTyping: false }));
  return { storage, saveQueue, projectSaver, preferencesStore, toastStore, typingStore };
}
