import { deflateSync, strToU8, Zip, type ZipInputFile } from 'fflate';

import type { FileWriter } from '../../services/FileStore';
import { ArchiveError } from './archiveError';
import { archiveLimits } from './archiveFormat';
import { calculateCrc32 } from './checksum';
import { DEFLATE_METHOD, STORE_METHOD } from './zipReader';

export interface ZipWriter {
  addJson(name: string, value: unknown): Promise<void>;
  /** Images are compressed already, so they are stored as they are. */
  addImage(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

interface ZipStream {
  zip: Zip;
  /** Writes what `zip` has produced since the last call. */
  flushChunks: () => Promise<void>;
}

/** Connects fflate's synchronous output to the asynchronous `writer`. */
export function createZipStream(writer: FileWriter): ZipStream {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk);
  }

  return { zip, flushChunks };
}

/** Holds one entry in memory at a time, and refuses to write what the reader would refuse. */
export function createZipWriter(writer: FileWriter, modifiedAt: Date): ZipWriter {
  const { zip, flushChunks } = createZipStream(writer);
  let entryCount = 0;
  let unpackedBytes = 0;

  function countEntry(name: string, sizeBytes: number, maxBytes: number): void {
    entryCount += 1;
    unpackedBytes += sizeBytes;
    if (
      sizeBytes > maxBytes ||
      entryCount > archiveLimits.entryCount ||
      unpackedBytes > archiveLimits.unpackedBytes
    ) {
      throw new ArchiveError(
        'exportTooLarge',
        `${name} exceeds a limit: sizeBytes ${sizeBytes}, entryCount ${entryCount}, unpackedBytes ${unpackedBytes}`,
      );
    }
  }

  // `Zip` keeps each entry object until the end, and a `ZipDeflate` would keep its buffers with it.
  function addEntry(filename: string, bytes: Uint8Array, compression: number): Promise<void> {
    const crc = calculateCrc32(bytes);
    const entry: ZipInputFile = {
      filename,
      size: bytes.length,
      crc,
      compression,
      mtime: modifiedAt,
    };
    zip.add(entry);
    entry.ondata?.(
      null,
      compression === DEFLATE_METHOD ? deflateSync(bytes) : new Uint8Array(bytes),
      true,
    );
    return flushChunks();
  }

  return {
    addJson(name, value) {
      const bytes = strToU8(JSON.stringify(value));
      countEntry(name, bytes.length, archiveLimits.jsonBytes);
      return addEntry(name, bytes, DEFLATE_METHOD);
    },
    addImage(name, bytes) {
      countEntry(name, bytes.length, archiveLimits.imageBytes);
      return addEntry(name, bytes, STORE_METHOD);
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
