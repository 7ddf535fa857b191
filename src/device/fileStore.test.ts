import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// expo-file-system's Jest mock is an in-memory file system.
afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function readStoredText(name: string): Promise<string> {
  return new File(fileStore.getUri('images', name)).text();
}

function createCacheFile(content: string | Uint8Array): File {
  const file = new File(Paths.cache, 'source.bin');
  file.write(content);
  return file;
}

test.each([
  ['images', 'file:///mock/document/images/a.jpg'],
  ['staging', 'file:///mock/document/staging/a.jpg'],
  ['exports', 'file:///mock/cache/exports/a.jpg'],
] as const)('locates a file of %s at %s', (directory, expectedUri) => {
  expect(fileStore.getUri(directory, 'a.jpg')).toBe(expectedUri);
});

test('percent-encodes the characters that java.net.URI rejects', () => {
  expect(fileStore.getUri('exports', 'Lot [4] #2.pdf')).toBe(
    'file:///mock/cache/exports/Lot%20%5B4%5D%20%232.pdf',
  );
});

test.each(['', '.', '..', '../x', 'a\\b'])('rejects the name "%s"', async (name) => {
  await expect(fileStore.writeFile('images', name, 'x')).rejects.toThrow(RangeError);
});

test('lists no names before the first write', async () => {
  expect(await fileStore.listNames('images')).toEqual([]);
});

test('lists a name as it was written', async () => {
  await fileStore.writeFile('exports', 'Küche 100%.csv', 'x');
  expect(await fileStore.listNames('exports')).toEqual(['Küche 100%.csv']);
});

test('writes after the system has purged the cache', async () => {
  await fileStore.writeFile('exports', 'a.csv', 'x');
  new Directory(Paths.cache, 'exports').delete();
  await fileStore.writeFile('exports', 'b.csv', 'x');
  expect(await fileStore.hasFile('exports', 'b.csv')).toBe(true);
});

test('a writer replaces a longer file with its chunks', async () => {
  await fileStore.writeFile('images', 'a.jpg', 'previous content');
  const writer = await fileStore.createWriter('images', 'a.jpg');
  await writer.write(Uint8Array.of(65, 66));
  await writer.write(Uint8Array.of(67));
  await writer.close();
  expect(await readStoredText('a.jpg')).toBe('ABC');
});

test('a move replaces the destination and removes the source', async () => {
  await fileStore.writeFile('images', 'a.jpg', 'old');
  const source = createCacheFile('new');
  await fileStore.moveFile(source.uri, 'images', 'a.jpg');
  expect(await readStoredText('a.jpg')).toBe('new');
  expect(source.exists).toBe(false);
});

test('a move from a missing source rejects before it touches the destination', async () => {
  await expect(fileStore.moveFile('file:///mock/cache/none', 'images', 'a.jpg')).rejects.toThrow(
    'No file exists at sourceUri',
  );
});

test('deletes a file', async () => {
  await fileStore.writeFile('images', 'a.jpg', 'x');
  await fileStore.deleteFile('images', 'a.jpg');
  expect(await fileStore.hasFile('images', 'a.jpg')).toBe(false);
});

test('deleting an absent file resolves', async () => {
  await expect(fileStore.deleteFile('images', 'a.jpg')).resolves.toBeUndefined();
});

test('reads a whole file as bytes', async () => {
  expect([...(await fileStore.readBytes(createCacheFile('ü').uri))]).toEqual([0xc3, 0xbc]);
});

test('reads a whole file as base64', async () => {
  expect(await fileStore.readBase64(createCacheFile('Man').uri)).toBe('TWFu');
});

test('a reader reads at any offset and stops at the end', async () => {
  const reader = await fileStore.openReader(createCacheFile(Uint8Array.of(0, 1, 2, 3, 4)).uri);
  expect(reader.sizeBytes).toBe(5);
  expect([...(await reader.read(3, 10))]).toEqual([3, 4]);
  expect([...(await reader.read(1, 2))]).toEqual([1, 2]);
  await reader.close();
});

test('opening a missing file rejects', async () => {
  await expect(fileStore.openReader('file:///mock/cache/none')).rejects.toThrow('does not exist');
});
