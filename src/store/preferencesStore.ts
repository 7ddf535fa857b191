import { createStore, type StoreApi } from 'zustand';

import { defaultSettings, emptyCompany, type Company, type Settings } from '../domain/settings';
import type { PreferenceRepository } from '../storage/preferenceRepository';
import { catchUnreadable, UnreadableRecordError } from '../storage/storageErrors';
import type { SaveQueue } from './saveQueue';

interface PreferencesState {
  settings: Settings;
  company: Company;
  /** Applies at once and saves itself. */
  updateSettings: (changes: Partial<Settings>) => void;
  /** Applies once it is stored, and rejects when the write fails. */
  saveCompany: (company: Company) => Promise<void>;
  /** Reads the stored values, at launch and after a restore. */
  load: () => Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

/** An unreadable value gives its default and `onUnreadable`, and stays stored until changed. */
export function createPreferencesStore(
  repository: PreferenceRepository,
  queue: SaveQueue,
  onUnreadable: (error: UnreadableRecordError) => void,
): PreferencesStore {
  async function readOrDefault<T>(read: Promise<T>, defaultValue: T): Promise<T> {
    const value = await catchUnreadable(read);
    if (!(value instanceof UnreadableRecordError)) return value;
    onUnreadable(value);
    return defaultValue;
  }

  return createStore<PreferencesState>((set, get) => ({
    settings: defaultSettings,
    company: emptyCompany,
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      queue.getState().enqueue('settings', () => repository.saveSettings(settings));
    },
    saveCompany: async (company) => {
      await repository.saveCompany(company);
      set({ company });
    },
    load: async () => {
      const settings = await readOrDefault(repository.loadSettings(), defaultSettings);
      const company = await readOrDefault(repository.loadCompany(), emptyCompany);
      set({ settings, company });
    },
  }));
}
