import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  badge?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. Holds no control of its own. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row one choice of a group. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  isDestructive = false,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const isChoice = isSelected !== undefined;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} />)}
      <Column fills>
        <Row wraps style={styles.titleRow}>
          <AppText
            variant="rowTitle"
            color={isDestructive ? 'destructive' : 'text'}
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </Row>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </Column>
      {trailing}
      {isSelected && <Icon name="check-circle" color="action" />}
      {onPress && !isChoice && trailing === undefined && (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titleRow: { rowGap: 2 },
  title: { flexShrink: 1 },
});
