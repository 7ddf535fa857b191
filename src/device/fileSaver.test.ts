import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createCodedError } from '../../test/support/createCodedError';
import type { OutgoingFile } from '../services/Sharer';
import { fileSaver } from './fileSaver';

const pickedDirectory = new Directory(Paths.document, 'picked');
const exportDirectory = new Directory(Paths.cache, 'exports');

beforeEach(() => {
  pickedDirectory.create({ overwrite: true });
  exportDirectory.create({ overwrite: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(pickedDirectory);
});

afterEach(() => jest.restoreAllMocks());

function createExport(name: string, content: string): OutgoingFile {
  const file = new File(exportDirectory, name);
  file.write(content);
  return { uri: file.uri, mimeType: 'text/plain' };
}

function readSavedFiles(): Record<string, string> {
  const files = pickedDirectory.list().map((entry) => new File(entry.uri));
  return Object.fromEntries(files.map((file) => [file.name, file.textSync()]));
}

test('copies every file after one prompt', async () => {
  const files = [createExport('Oak St.html', 'report'), createExport('Oak St.csv', 'rooms')];
  expect(await fileSaver.saveFiles(files)).toBe('saved');
  expect(readSavedFiles()).toEqual({ 'Oak St.html': 'report', 'Oak St.csv': 'rooms' });
  expect(Directory.pickDirectoryAsync).toHaveBeenCalledTimes(1);
});

test('numbers the copies of a name that is in use', async () => {
  for (const content of ['first', 'second', 'third']) {
    await fileSaver.saveFiles([createExport('a.pdf', content)]);
  }
  expect(readSavedFiles()).toEqual({
    'a.pdf': 'first',
    'a (2).pdf': 'second',
    'a (3).pdf': 'third',
  });
});

test('leaves no renamed copy in the cache', async () => {
  new File(pickedDirectory, 'a.pdf').write('old');
  await fileSaver.saveFiles([createExport('a.pdf', 'new')]);
  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['exports']);
});

test('numbers the copy when only the document provider knows of the conflict', async () => {
  jest
    .spyOn(File.prototype, 'copy')
    .mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));
  await fileSaver.saveFiles([createExport('a.pdf', 'new')]);
  expect(readSavedFiles()).toEqual({ 'a (2).pdf': 'new' });
});

test('returns cancelled when the user dismisses the picker', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createCodedError(code));
  expect(await fileSaver.saveFiles([createExport('a.pdf', 'x')])).toBe('cancelled');
});

test('rejects when the picker fails', async () => {
  const error = createCodedError('ERR_PICKING_IN_PROGRESS');
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
  await expect(fileSaver.saveFiles([createExport('a.pdf', 'x')])).rejects.toBe(error);
});

test('rejects when a copy fails', async () => {
  const error = createCodedError('ERR_UNABLE_TO_COPY');
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(error);
  await expect(fileSaver.saveFiles([createExport('a.pdf', 'x')])).rejects.toBe(error);
});
