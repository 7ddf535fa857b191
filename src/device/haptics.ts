import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services/Haptics';

export const haptics: Haptics = {
  playImpact() {
    // The feedback is decorative, so a device that cannot vibrate is not an error.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};
