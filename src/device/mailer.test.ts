import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import { mailer } from './mailer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  isAvailableAsync: jest.fn(),
}));

const attachmentUris = ['file:///cache/a.html', 'file:///cache/a.csv'];
const message = { subject: 'Load report', body: 'Attached.', attachmentUris };

test.each([true, false])('reports availability %s', async (isAvailable) => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(isAvailable);
  expect(await mailer.isAvailable()).toBe(isAvailable);
});

test('fills in the subject and body and attaches each file', async () => {
  await mailer.composeMessage(message);
  expect(composeAsync).toHaveBeenCalledWith({
    subject: 'Load report',
    body: 'Attached.',
    attachments: attachmentUris,
  });
});

test.each([
  [MailComposerStatus.SENT, 'handedOver'],
  [MailComposerStatus.SAVED, 'handedOver'],
  [MailComposerStatus.CANCELLED, 'cancelled'],
])('maps status %s to %s', async (status, expectedResult) => {
  jest.mocked(composeAsync).mockResolvedValueOnce({ status });
  expect(await mailer.composeMessage(message)).toBe(expectedResult);
});

test('rejects when the composer fails', async () => {
  jest.mocked(composeAsync).mockRejectedValueOnce(new Error('cannot send'));
  await expect(mailer.composeMessage(message)).rejects.toThrow('cannot send');
});
