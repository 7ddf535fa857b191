import { strFromU8, unzipSync } from 'fflate';

import { createMemoryDatabaseFile } from '../../../test/fakes/databaseFile';
import { createMemoryFileStore } from '../../../test/fakes/fileStore';
import { exportDatabaseFiles } from './databaseArchive';

function createServices(contentsByName: Record<string, string>) {
  const fileStore = createMemoryFileStore();
  const uris = Object.entries(contentsByName).map(([name, content]) =>
    fileStore.addExternalFile(name, content),
  );
  return { fileStore, databaseFile: { ...createMemoryDatabaseFile(), getUris: async () => uris } };
}

async function exportEntries(contentsByName: Record<string, string>) {
  const services = createServices(contentsByName);
  const uri = await exportDatabaseFiles(services, 'database.zip');
  const entries = Object.entries(unzipSync(await services.fileStore.readBytes(uri)));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

test('the ZIP holds the database and its write-ahead log unchanged', async () => {
  const files = { 'loadstead.db': 'pages '.repeat(400_000), 'loadstead.db-wal': 'frames' };
  expect(await exportEntries(files)).toEqual(files);
});

test('an empty write-ahead log becomes an empty entry', async () => {
  const files = { 'loadstead.db': 'pages', 'loadstead.db-wal': '' };
  expect(await exportEntries(files)).toEqual(files);
});

test('a device without a database file rejects and leaves no ZIP', async () => {
  const services = createServices({});
  await expect(exportDatabaseFiles(services, 'database.zip')).rejects.toThrow('returned no file');
  expect(await services.fileStore.listNames('exports')).toEqual([]);
});
