import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack: () => void;
}

/** The bar of a pushed screen. Its children are the actions. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <Row
      gap={isTablet ? 'sm' : 'xs'}
      style={[
        styles.header,
        isTablet && styles.tabletHeader,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <IconButton icon="arrow-left" label="Back" onPress={onBack} />
      <Column fills>
        <AppText variant="title" role="heading" numberOfLines={1} maxScale={1.3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1} maxScale={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tabletHeader: { paddingLeft: spacing.md, paddingRight: 20 },
}));
