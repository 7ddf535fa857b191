import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharer } from './sharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const file = { uri: 'file:///cache/a.pdf', mimeType: 'application/pdf' };

test('shares a file with its MIME type and the iPad anchor', async () => {
  const anchor = { x: 10, y: 20, width: 120, height: 48 };
  await sharer.shareFile(file, { title: 'Load report', anchor });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Load report',
    anchor,
  });
});

test('rejects when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('in progress'));
  await expect(sharer.shareFile(file, { title: 'Load report' })).rejects.toThrow('in progress');
});

test('shares text with its title as the subject', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharer.shareText('Serial 123', { title: 'Furnace' });
  expect(share).toHaveBeenCalledWith(
    { message: 'Serial 123', title: 'Furnace' },
    { dialogTitle: 'Furnace', subject: 'Furnace' },
  );
});

test('resolves when the user dismisses the text sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await expect(sharer.shareText('Serial 123', { title: 'Furnace' })).resolves.toBeUndefined();
});
