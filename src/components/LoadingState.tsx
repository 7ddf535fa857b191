import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.indicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
