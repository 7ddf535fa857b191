import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('offers every file type and asks for a local copy', async () => {
  await documentPicker.pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the URI and name of the picked file', async () => {
  const file = { uri: 'file:///cache/1.zip', name: 'Oak St.ZIP' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
  expect(await documentPicker.pickDocument()).toEqual({ status: 'picked', ...file });
});

test('returns cancelled when the user dismisses the picker', async () => {
  expect(await documentPicker.pickDocument()).toEqual({ status: 'cancelled' });
});

test('deletes the local copy', async () => {
  const copy = new File(Paths.cache, 'picked.zip');
  copy.write('content');
  await documentPicker.deleteCopy(copy.uri);
  expect(copy.exists).toBe(false);
});

test('rejects when the file cannot be read', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('failed to read'));
  await expect(documentPicker.pickDocument()).rejects.toThrow('failed to read');
});
