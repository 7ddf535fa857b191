import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, CARD_SHADOW, radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

interface CardProps extends ViewProps {
  /** `panel` is the navy surface of key figures; `inset` sits inside another card. */
  variant?: 'outlined' | 'selected' | 'panel' | 'inset';
}

export function Card({ variant = 'outlined', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles[variant], style]} />;
}

const useStyles = createStylesHook((colors) => {
  const outlined = {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  };
  return {
    outlined,
    selected: { ...outlined, borderColor: colors.indicator, backgroundColor: colors.highlight },
    panel: { ...outlined, borderColor: colors.panelBorder, backgroundColor: colors.panel },
    inset: { padding: spacing.md, borderRadius: radii.inset, backgroundColor: colors.inset },
  };
});
