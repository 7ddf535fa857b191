import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppStores } from '../store/AppContext';
import { radii } from '../theme/metrics';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function ToastHost(): ReactElement | null {
  const { toastStore } = useAppStores();
  const toast = useStore(toastStore, (state) => state.toast);
  const isMotionReduced = useReducedMotion();
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.message}
      visible
      action={toast.action}
      duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
      onDismiss={() => {
        // The action may have shown another toast.
        if (toastStore.getState().toast === toast) toastStore.setState({ toast: undefined });
      }}
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText variant="bodySmall" color="onPanel">
        {toast.message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // The offset clears the tab bar and a page's footer.
  wrapper: { bottom: 68, maxWidth: 560, alignSelf: 'center' },
  toast: { borderRadius: radii.card },
});
