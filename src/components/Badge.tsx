import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tones[tone].fill }]}>
      <AppText variant="caption" tone={tone} maxScale={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
});
