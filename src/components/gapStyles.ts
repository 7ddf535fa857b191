import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';

export const gapStyles = StyleSheet.create({
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
  xxl: { gap: spacing.xxl },
});
export type Gap = keyof typeof gapStyles;
