import type { Equipment } from '../src/domain/equipment';
import type { Project } from '../src/domain/project';
import { defaultSettings, type Company, type Settings } from '../src/domain/settings';
import { openStorage, type StorageServices } from '../src/storage/openStorage';

/** What a device already holds when the app starts. */
export interface Seed {
  projects?: Project[];
  equipment?: Equipment[];
  settings?: Partial<Settings>;
  company?: Company;
}

export async function seedStorage(services: StorageServices, seed: Seed): Promise<void> {
  const storage = await openStorage(services);
  for (const project of seed.projects ?? []) await storage.projects.save(project);
  for (const unit of seed.equipment ?? []) await storage.equipment.save(unit);
  if (seed.settings) {
    await storage.preferences.saveSettings({ ...defaultSettings, ...seed.settings });
  }
  if (seed.company) await storage.preferences.saveCompany(seed.company);
  await storage.close();
}
