import { ZipDeflate } from 'fflate';

import type { FileReader, FileWriter } from '../../services/FileStore';
import type { Services } from '../../services/Services';
import { streamExportFile } from './streamExportFile';
import { createZipStream } from './zipWriter';

const CHUNK_SIZE_BYTES = 1024 * 1024;

type DatabaseServices = Pick<Services, 'databaseFile' | 'fileStore'>;

async function writeEntries(
  { databaseFile, fileStore }: DatabaseServices,
  writer: FileWriter,
): Promise<void> {
  const uris = await databaseFile.getUris();
  if (uris.length === 0) throw new Error('databaseFile.getUris returned no file');
  const { zip, flushChunks } = createZipStream(writer);

  async function addEntry(name: string, reader: FileReader): Promise<void> {
    const entry = new ZipDeflate(name, { level: 1 });
    zip.add(entry);
    for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      entry.push(await reader.read(offset, Math.min(CHUNK_SIZE_BYTES, reader.sizeBytes - offset)));
      await flushChunks();
    }
    entry.push(new Uint8Array(), true);
  }

  for (const uri of uris) {
    const reader = await fileStore.openReader(uri);
    await addEntry(uri.slice(uri.lastIndexOf('/') + 1), reader).finally(() => reader.close());
  }
  zip.end();
  await flushChunks();
}

/**
 * Copies the database file and its write-ahead log, without opening them, into the ZIP `fileName`
 * in `exports`, and returns its URI. The log may hold the latest commits, so the two stay together.
 */
export async function exportDatabaseFiles(
  services: DatabaseServices,
  fileName: string,
): Promise<string> {
  const { fileStore } = services;
  await streamExportFile(fileStore, fileName, (writer) => writeEntries(services, writer));
  return fileStore.getUri('exports', fileName);
}
