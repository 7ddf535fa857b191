import { createSampleEquipment } from '../../dev/samples/sampleEquipment';
import { seedStorage, type Seed } from '../../dev/seedStorage';
import type { Equipment } from '../../src/domain/equipment';
import { openStorage } from '../../src/storage/openStorage';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createHouse } from './createHouse';
import { advanceTime, pressControl } from './renderApp';

export const PHOTO_CONTENT = 'pixels of the nameplate';

export const house = createHouse(2);

export const photographedUnit: Equipment = {
  ...createSampleEquipment(new Date('2026-06-01T12:00:00Z'))[0]!,
  projectId: house.id,
  photoFileNames: ['plate.jpg'],
};

/** A device that holds `house`, `photographedUnit` with its photo. `seed` overrides them. */
export async function createPopulatedDevice(seed: Seed = {}) {
  const services = createFakeServices();
  await seedStorage(services, { projects: [house], equipment: [photographedUnit], ...seed });
  await services.fileStore.writeFile('images', 'plate.jpg', PHOTO_CONTENT);
  return services;
}

/** The backup of a populated device, made without the UI. */
export async function createBackupBytes(seed?: Seed) {
  const services = await createPopulatedDevice(seed);
  const { archives } = await openStorage(services);
  const exporting = archives.exportBackup({ fileName: 'backup.zip', now: new Date() });
  await jest.advanceTimersByTimeAsync(100);
  return services.fileStore.readBytes((await exporting).uri);
}

/** From any tab, picks a file with `content` and waits for its review or refusal. */
export async function pickFile(services: FakeServices, content: Uint8Array | string) {
  services.documentPicker.queueDocument('ATTACHMENT.BIN', content);
  await pressControl('Settings');
  await pressControl(/^Restore,/);
  await advanceTime(100);
}

export function readPhoto({ fileStore }: FakeServices) {
  return fileStore.readText(fileStore.getUri('images', 'plate.jpg'));
}
