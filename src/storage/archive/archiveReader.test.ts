import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createPopulatedHarness,
  editEntries,
  editJsonEntry,
  exportBackupBytes,
  importBytes,
  inspectBytes,
  readJsonEntry,
} from '../../../test/support/archiveHarness';
import { createStorageHarness, readStoredData } from '../../../test/support/storageHarness';
import { ArchiveError, type ArchiveErrorCode } from './archiveError';
import { archiveLimits } from './archiveFormat';

type StoredData = Awaited<ReturnType<typeof readStoredData>>;

let backup: Uint8Array;
let senderData: StoredData;
let emptyData: StoredData;

beforeAll(async () => {
  const sender = await createPopulatedHarness();
  backup = await exportBackupBytes(sender);
  senderData = await readStoredData(sender);
  emptyData = await readStoredData(await createStorageHarness());
});

/** Imports into empty storage. A refusal must be an `ArchiveError` and must change nothing. */
async function attemptImport(bytes: Uint8Array): Promise<StoredData | ArchiveErrorCode> {
  const receiver = await createStorageHarness();
  const outcome = await importBytes(receiver, bytes).catch((error: ArchiveError) => error);
  const data = await readStoredData(receiver);
  await receiver.storage.close();
  if (!(outcome instanceof Error)) return data;
  expect(outcome).toBeInstanceOf(ArchiveError);
  expect(data).toEqual(emptyData);
  return outcome.code;
}

/** Overwrites one 32-bit field of the central directory header of the entry `name`. */
function editDirectoryHeader(
  bytes: Uint8Array,
  name: string,
  offset: number,
  value: number,
): Uint8Array {
  const edited = Buffer.from(bytes);
  edited.writeUInt32LE(value, edited.lastIndexOf(name) - 46 + offset);
  return edited;
}

const setUnpackedSize = (bytes: Uint8Array, name: string, sizeBytes: number): Uint8Array =>
  editDirectoryHeader(bytes, name, 24, sizeBytes);

describe('a file zipped again', () => {
  function rezipBackup(getName: (name: string) => string, extraEntries = {}): Uint8Array {
    const entries = Object.entries(unzipSync(backup)).map(([name, bytes]) => [
      getName(name),
      bytes,
    ]);
    return zipSync({ ...extraEntries, ...Object.fromEntries(entries) });
  }

  test('in a directory, with macOS metadata, imports whole', async () => {
    const bytes = rezipBackup((name) => `Peña backup/${name}`, {
      '__MACOSX/Peña backup/._manifest.json': strToU8('metadata'),
      'Peña backup/images/.DS_Store': strToU8('metadata'),
    });
    expect(await attemptImport(bytes)).toEqual(senderData);
  });

  test('with backslashes imports whole', async () => {
    const bytes = rezipBackup((name) => `backup/${name}`.replaceAll('/', '\\'));
    expect(await attemptImport(bytes)).toEqual(senderData);
  });

  test('with a byte order mark imports whole', async () => {
    const bytes = editEntries(backup, (entries) => {
      entries['manifest.json'] = Uint8Array.of(0xef, 0xbb, 0xbf, ...entries['manifest.json']!);
    });
    expect(await attemptImport(bytes)).toEqual(senderData);
  });

  test('with entry names that leave the directory writes none of them', async () => {
    const receiver = await createStorageHarness();
    const content = strToU8('pixels');
    const bytes = rezipBackup((name) => name, {
      'images/../escape.jpg': content,
      '/escape.jpg': content,
    });
    await importBytes(receiver, bytes);
    expect(receiver.faults.operations.filter((operation) => operation.includes('escape'))).toEqual(
      [],
    );
  });
});

const editManifest = (fields: object) => editJsonEntry(backup, 'manifest.json', fields);
const editProject = (fields: object) => editJsonEntry(backup, 'projects/1.json', fields);
const editUnit = (fields: object) => editJsonEntry(backup, 'equipment/1.json', fields);

test.each<[string, ArchiveErrorCode, () => Uint8Array]>([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7 and then some more text')],
  ['another ZIP', 'foreign', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['the manifest of another app', 'foreign', () => editManifest({ format: 'other' })],
  ['a later version', 'newerVersion', () => editManifest({ version: 2, projectIds: {} })],
  ['an unknown field', 'newerVersion', () => editProject({ laterField: 1 })],
  ['a wrong type', 'invalidData', () => editProject({ bedrooms: '3' })],
  ['an out-of-range value', 'invalidData', () => editProject({ infiltrationAch: 8.5 })],
  ['a dangling type id', 'invalidData', () => editProject({ envelopeTypes: [] })],
  ['a dangling project id', 'invalidData', () => editUnit({ projectId: 'absent' })],
  ['a photo name with a path', 'invalidData', () => editUnit({ photoFileNames: ['../a.jpg'] })],
  ['a repeated id', 'invalidData', () => editManifest({ projectIds: ['project', 'project'] })],
  ['an absent record', 'damaged', () => editManifest({ equipmentIds: ['unit', 'absent'] })],
  ['a wrong CRC', 'damaged', () => editDirectoryHeader(backup, 'images/logo.png', 16, 1)],
  ['an understated size', 'damaged', () => setUnpackedSize(backup, 'projects/1.json', 10)],
  ['a password', 'unsupportedZip', () => editDirectoryHeader(backup, 'manifest.json', 8, 1)],
])('%s is refused as %s', async (_description, expectedCode, createFile) => {
  expect(await attemptImport(createFile())).toBe(expectedCode);
});

test('a file that cannot be opened is reported', async () => {
  const { storage } = await createStorageHarness();
  await expect(storage.archives.inspectFile('memory:///absent')).rejects.toMatchObject({
    userMessage: 'This file could not be opened. Save it to this device and try again.',
  });
});

describe('limits', () => {
  function setEntryCount(entryCount: number): Uint8Array {
    const edited = Buffer.from(backup);
    edited.writeUInt16LE(entryCount, edited.length - 12);
    return edited;
  }

  test.each<[string, () => Uint8Array]>([
    ['entryCount', () => setEntryCount(archiveLimits.entryCount + 1)],
    [
      'unpackedBytes',
      () => setUnpackedSize(backup, 'images/logo.png', archiveLimits.unpackedBytes),
    ],
    ['manifest.json', () => setUnpackedSize(backup, 'manifest.json', archiveLimits.jsonBytes + 1)],
    ['logo.png', () => setUnpackedSize(backup, 'images/logo.png', archiveLimits.imageBytes + 1)],
  ])('the declared size or count refuses the file: %s', async (name, createFile) => {
    await expect(inspectBytes(await createStorageHarness(), createFile())).rejects.toMatchObject({
      code: 'tooLarge',
      message: expect.stringContaining(name),
    });
  });
});

describe('seeded mutations', () => {
  type Container = Record<string, unknown>;

  function listFields(value: unknown): [Container, string][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, field]) => [
      [value, key] as [Container, string],
      ...listFields(field),
    ]);
  }

  test('every truncation is refused as truncated', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(backup.length - 1), async (length) => {
        expect(await attemptImport(backup.slice(0, length))).toBe('truncated');
      }),
    );
  });

  test('a changed byte is refused, or loses at most a photo that the preview reports', async () => {
    const offsetArbitrary = fc.noBias(fc.oneof(fc.nat(backup.length - 1), fc.nat(400)));
    const property = fc.asyncProperty(offsetArbitrary, fc.nat(7), async (offsetFromEnd, bit) => {
      const bytes = backup.slice();
      bytes[bytes.length - 1 - offsetFromEnd]! ^= 1 << bit;
      const outcome = await attemptImport(bytes);
      if (typeof outcome === 'string') return;

      const { missingImageCount } = await inspectBytes(await createStorageHarness(), bytes);
      expect(senderData).toMatchObject(outcome);
      expect(Object.keys(outcome.images)).toHaveLength(3 - missingImageCount);
    });
    await fc.assert(property, { numRuns: 300 });
  });

  test.each([
    ['projects/1.json', (data: StoredData) => data.projects[0]],
    ['equipment/1.json', (data: StoredData) => data.equipment[0]],
  ])('a changed field of %s is refused or stored exactly', async (name, getRecord) => {
    const replacements = fc.constantFrom<unknown>(
      undefined,
      null,
      true,
      -1,
      0.5,
      1e12,
      '',
      'absent',
      [],
      {},
    );
    const outcomeTypes = new Set<string>();
    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      replacements,
      async (index, replacement) => {
        const record = readJsonEntry(backup, name);
        const fields = listFields(record);
        const [container, key] = fields[index % fields.length]!;
        container[key] = replacement;

        const outcome = await attemptImport(editJsonEntry(backup, name, record));
        outcomeTypes.add(typeof outcome);
        if (typeof outcome === 'string') expect(outcome).toBe('invalidData');
        else expect(getRecord(outcome)).toEqual(record);
      },
    );
    await fc.assert(property, { numRuns: 150 });
    expect(outcomeTypes).toEqual(new Set(['string', 'object']));
  });
});
