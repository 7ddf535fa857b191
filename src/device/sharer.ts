import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharer } from '../services/Sharer';

export const sharer: Sharer = {
  shareFile: ({ uri, mimeType }, { title, anchor }) =>
    shareAsync(uri, { mimeType, dialogTitle: title, anchor }),

  async shareText(text, { title }) {
    // Android takes a mail's subject from `title`, and iOS from `subject`.
    await Share.share({ message: text, title }, { dialogTitle: title, subject: title });
  },
};
