import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppStores } from '../store/AppContext';
import { spacing } from '../theme/metrics';
import { Chip } from './Chip';
import { Notice } from './Notice';

/** Stays under every screen until the failed write succeeds. */
export function SaveFailureBanner(): ReactElement | null {
  const { saveQueue } = useAppStores();
  const { hasFailed, flush } = useStore(saveQueue);
  const insets = useSafeAreaInsets();
  if (!hasFailed) return null;
  return (
    <View style={[styles.banner, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Notice
        tone="danger"
        title="Your last change is not saved yet"
        message="It is kept while the app stays open. Check that the device has free space."
      >
        <Chip label="Retry" icon="refresh" onPress={flush} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.sm } });
