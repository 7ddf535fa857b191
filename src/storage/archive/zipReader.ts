import { Inflate, strFromU8 } from 'fflate';

import type { FileReader } from '../../services/FileStore';
import { ArchiveError, classifyFailure } from './archiveError';
import { archiveLimits } from './archiveFormat';
import { calculateCrc32 } from './checksum';

// fflate reads a ZIP either whole or front to back, and checks no CRC. This module reads the
// central directory instead, so that sizes are known first and entries can be read in any order.
// Field offsets are those of the PKWARE ZIP format; every number is little-endian.

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22, maxCommentBytes: 0xffff };
const ENCRYPTED_FLAG = 1;

/** Deflate expands at most 1,032 times, so one chunk yields at most about 16 MiB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  packedBytes: number;
  unpackedBytes: number;
  headerOffset: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveError('tooLarge', `${name} must be <= ${limit}, received ${value}`);
  }
}

async function readRange(
  reader: FileReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > reader.sizeBytes) {
    throw new ArchiveError('damaged', `${byteCount} bytes at offset ${offset} exceed the file`);
  }
  if (byteCount === 0) return new Uint8Array();
  return classifyFailure('cannotRead', () => reader.read(offset, byteCount));
}

async function readEndRecord(reader: FileReader): Promise<DataView> {
  const tailBytes = Math.min(reader.sizeBytes, END_RECORD.sizeBytes + END_RECORD.maxCommentBytes);
  const tail = await readRange(reader, reader.sizeBytes - tailBytes, tailBytes);
  const view = createView(tail);
  for (let offset = tail.length - END_RECORD.sizeBytes; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return createView(tail.subarray(offset));
    }
  }
  const head = strFromU8(await readRange(reader, 0, Math.min(reader.sizeBytes, 4)), true);
  const code = 'PK\x03\x04'.startsWith(head) ? 'truncated' : 'foreign';
  throw new ArchiveError(code, 'The file has no end of central directory record');
}

function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new TypeError(`The central directory has no header at offset ${offset}`);
    }
    const nameStart = offset + DIRECTORY_HEADER.sizeBytes;
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    entries.push({
      // Some Windows tools write backslashes.
      name: strFromU8(directory.subarray(nameStart, nameEnd), true).replace(/\\/g, '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc32: view.getUint32(offset + 16, true),
      packedBytes: view.getUint32(offset + 20, true),
      unpackedBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraFieldBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    offset = nameEnd + extraFieldBytes + commentBytes;
  }
  return entries;
}

/** Lists the entries without unpacking any, and checks their count and total size. */
export async function readZipDirectory(reader: FileReader): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(reader);
  const entryCount = endRecord.getUint16(10, true);
  const directoryBytes = endRecord.getUint32(12, true);
  assertWithinLimit('entryCount', entryCount, archiveLimits.entryCount);
  assertWithinLimit('directoryBytes', directoryBytes, archiveLimits.directoryBytes);

  const directory = await readRange(reader, endRecord.getUint32(16, true), directoryBytes);
  const entries = await classifyFailure('damaged', () => parseDirectory(directory, entryCount));
  const unpackedBytes = entries.reduce((total, entry) => total + entry.unpackedBytes, 0);
  assertWithinLimit('unpackedBytes', unpackedBytes, archiveLimits.unpackedBytes);
  return entries;
}

/** Throws as soon as the output exceeds `unpackedBytes`, whatever the stream would expand to. */
function inflateBounded(packed: Uint8Array, unpackedBytes: number): Uint8Array {
  const output = new Uint8Array(unpackedBytes);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < packed.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    stream.push(packed.subarray(offset, end), end >= packed.length);
  }
  return output;
}

export function assertEntrySize(entry: ZipEntry, maxBytes: number): void {
  const sizeBytes = Math.max(entry.packedBytes, entry.unpackedBytes);
  assertWithinLimit(`The size of ${entry.name}`, sizeBytes, maxBytes);
}

/** Returns the content of `entry`, checked against `maxBytes` first and its CRC afterwards. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  maxBytes: number,
): Promise<Uint8Array> {
  const { name, method, isEncrypted } = entry;
  if (isEncrypted || (method !== STORE_METHOD && method !== DEFLATE_METHOD)) {
    throw new ArchiveError(
      'unsupportedZip',
      `${name} has method ${method}, isEncrypted ${isEncrypted}`,
    );
  }
  assertEntrySize(entry, maxBytes);

  const header = createView(await readRange(reader, entry.headerOffset, LOCAL_HEADER.sizeBytes));
  if (header.getUint32(0, true) !== LOCAL_HEADER.signature) {
    throw new ArchiveError('damaged', `${name} has no header at offset ${entry.headerOffset}`);
  }
  const nameBytes = header.getUint16(26, true);
  const extraFieldBytes = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.sizeBytes + nameBytes + extraFieldBytes;
  const packed = await readRange(reader, dataOffset, entry.packedBytes);
  const content = await classifyFailure('damaged', () =>
    method === STORE_METHOD ? packed : inflateBounded(packed, entry.unpackedBytes),
  );
  if (calculateCrc32(content) !== entry.crc32) {
    throw new ArchiveError('damaged', `The content of ${name} does not match its CRC-32`);
  }
  return content;
}
