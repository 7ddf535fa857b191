import type { z } from 'zod';

import { timestampSchema } from '../domain/commonSchemas';
import {
  companySchema,
  defaultSettings,
  emptyCompany,
  settingsSchema,
  type Company,
  type Settings,
} from '../domain/settings';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { ChangeNotifier } from './changeNotifier';
import { decodeStoredRecord } from './storageErrors';
import { createTaskQueue } from './taskQueue';

/** A value never saved loads as its default. An invalid one rejects with `UnreadableRecordError`. */
export interface PreferenceRepository {
  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  loadCompany(): Promise<Company>;
  saveCompany(company: Company): Promise<void>;
  /** An ISO timestamp, or undefined before the first backup. */
  loadLastBackupAt(): Promise<string | undefined>;
  saveLastBackupAt(timestamp: string): Promise<void>;
}

export function createPreferenceRepository(
  keyValueStore: KeyValueStore,
  notifier: ChangeNotifier,
): PreferenceRepository {
  const enqueueTask = createTaskQueue();

  async function loadValue<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    const text = await enqueueTask(() => keyValueStore.getItem(key));
    if (text === null) return undefined;
    return decodeStoredRecord('preference', key, () => schema.parse(JSON.parse(text)));
  }

  async function saveValue<T>(key: string, schema: z.ZodType<T>, value: T): Promise<void> {
    const text = JSON.stringify(schema.parse(value));
    await enqueueTask(() => keyValueStore.setItem(key, text));
    notifier.notify('preferences');
  }

  return {
    loadSettings: async () => (await loadValue('settings', settingsSchema)) ?? defaultSettings,
    saveSettings: (settings) => saveValue('settings', settingsSchema, settings),
    loadCompany: async () => (await loadValue('company', companySchema)) ?? emptyCompany,
    saveCompany: (company) => saveValue('company', companySchema, company),
    loadLastBackupAt: () => loadValue('lastBackupAt', timestampSchema),
    saveLastBackupAt: (timestamp) => saveValue('lastBackupAt', timestampSchema, timestamp),
  };
}
