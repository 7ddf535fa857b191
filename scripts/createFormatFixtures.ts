/**
 * Writes the fixtures of the current storage formats: `tsx scripts/createFormatFixtures.ts v2`.
 * The fixtures of a released version are never edited, so an existing directory is an error.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { companySchema, settingsSchema } from '../src/domain/settings';
import { exportBackupBytes, exportProjectBytes } from '../test/support/archiveHarness';
import { createEquipmentArbitrary } from '../test/support/equipmentArbitrary';
import { createProjectArbitrary } from '../test/support/projectArbitrary';
import { createSchemaArbitrary } from '../test/support/schemaArbitrary';
import { createStorageHarness } from '../test/support/storageHarness';

const FORMATS_DIRECTORY = path.join(__dirname, '../test/fixtures/formats');
const fullyPopulated = { isFullyPopulated: true };

function sampleValue<T>(arbitrary: fc.Arbitrary<T>, seed: number): T {
  const [value] = fc.sample(arbitrary, { seed, numRuns: 1 });
  if (value === undefined) throw new Error(`fc.sample returned no value for seed ${seed}`);
  return value;
}

/** Records are in id order. The first of each kind has every optional field. */
const records = {
  projects: [
    { ...sampleValue(createProjectArbitrary(fullyPopulated), 1), id: 'project', cityId: '724280' },
    { ...sampleValue(createProjectArbitrary(), 2), id: 'sparse' },
  ],
  equipment: [
    {
      ...sampleValue(createEquipmentArbitrary(fullyPopulated), 3),
      id: 'linked',
      projectId: 'project',
    },
    { ...sampleValue(createEquipmentArbitrary(), 4), id: 'sparse' },
  ],
  settings: sampleValue(createSchemaArbitrary(settingsSchema, fullyPopulated), 5),
  company: {
    ...sampleValue(createSchemaArbitrary(companySchema, fullyPopulated), 6),
    logoFileName: 'logo.png',
  },
};

async function createFormatFixtures(outputDirectory: string): Promise<void> {
  const harness = await createStorageHarness();
  const { storage, fileStore, databaseFile, keyValueStore } = harness;
  const photoFileNames = records.equipment.flatMap((unit) => unit.photoFileNames);
  const images: Record<string, string> = {};
  for (const fileName of [...photoFileNames, records.company.logoFileName]) {
    const bytes = Buffer.from(`pixels of ${fileName}`);
    images[fileName] = bytes.toString('base64');
    await fileStore.writeFile('images', fileName, bytes);
  }
  for (const project of records.projects) await storage.projects.save(project);
  for (const unit of records.equipment) await storage.equipment.save(unit);
  await storage.preferences.saveSettings(records.settings);
  await storage.preferences.saveCompany(records.company);

  const formatJson = (value: unknown): string => `${JSON.stringify(value, null, 2)}\n`;
  const contentsByName = {
    'expected.json': formatJson({ ...records, images }),
    'preferences.json': formatJson(Object.fromEntries(keyValueStore.items)),
    'backup.zip': await exportBackupBytes(harness),
    'project.zip': await exportProjectBytes(harness),
    'database.sqlite': databaseFile.getBytes() ?? new Uint8Array(),
  };
  mkdirSync(FORMATS_DIRECTORY, { recursive: true });
  mkdirSync(outputDirectory);
  for (const [name, content] of Object.entries(contentsByName)) {
    writeFileSync(path.join(outputDirectory, name), content);
  }
}

const [versionName] = process.argv.slice(2);
if (!versionName) throw new Error('Usage: tsx scripts/createFormatFixtures.ts <version name>');
void createFormatFixtures(path.join(FORMATS_DIRECTORY, versionName));
