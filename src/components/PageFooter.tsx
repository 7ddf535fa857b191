import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Grid } from './Grid';
import { useIsShortWhileTyping } from './keypad/useIsShortWhileTyping';
import { Notice } from './Notice';

/** In less height the focused field needs the footer's space. */
const MIN_HEIGHT_WHILE_TYPING = 400;

interface PageFooterProps extends PropsWithChildren {
  /** Why the form was not saved. */
  error?: string;
  /** What the main button will do. */
  note?: string;
  /** False under cards that end above the footer, rather than scroll behind it. */
  hasTopBorder?: boolean;
}

/** The buttons under a page, in equal widths and clear of the home bar. */
export function PageFooter({
  error,
  note,
  hasTopBorder = true,
  children,
}: PageFooterProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  if (useIsShortWhileTyping(MIN_HEIGHT_WHILE_TYPING)) return null;

  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <View style={hasTopBorder && styles.bar}>
      <Column gap="sm" style={[styles.footer, { paddingHorizontal: gutter, paddingBottom }]}>
        {error ? <Notice tone="danger" message={error} /> : null}
        {note ? (
          <AppText variant="secondary" align="center" maxScale={1.3}>
            {note}
          </AppText>
        ) : null}
        <Grid minItemWidth={70}>{children}</Grid>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
  footer: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', paddingTop: spacing.md },
}));
