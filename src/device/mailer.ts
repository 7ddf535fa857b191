import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Mailer } from '../services/Mailer';

export const mailer: Mailer = {
  isAvailable: isAvailableAsync,

  async composeMessage({ subject, body, attachmentUris }) {
    const { status } = await composeAsync({ subject, body, attachments: [...attachmentUris] });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'handedOver';
  },
};
