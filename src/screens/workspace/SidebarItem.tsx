import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

interface SidebarItemProps {
  title: string;
  icon?: IconName;
  count?: number;
  /** Indents the item under its section. */
  isNested?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export function SidebarItem({
  title,
  icon,
  count,
  isNested = false,
  isSelected = false,
  onPress,
}: SidebarItemProps): ReactElement {
  const styles = useStyles();
  const selectedColor = isNested ? 'action' : 'onPanel';
  return (
    <Touchable
      label={count === undefined ? title : `${title}, ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.item,
        isNested && styles.nested,
        isSelected && (isNested ? styles.selectedNested : styles.selected),
      ]}
    >
      {icon && <Icon name={icon} size={20} color={isSelected ? selectedColor : 'secondaryText'} />}
      <AppText
        variant={isNested ? 'bodySmall' : 'body'}
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? selectedColor : 'text'}
        numberOfLines={2}
        maxScale={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {count !== undefined && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <AppText
            variant="caption"
            maxScale={1.2}
            color={isSelected ? 'onPanel' : 'secondaryText'}
          >
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  nested: { paddingLeft: 40, gap: spacing.xs },
  selected: { backgroundColor: colors.panel, borderColor: colors.panelBorder },
  selectedNested: { backgroundColor: colors.actionFill },
  title: { flex: 1, letterSpacing: -0.2 },
  count: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  selectedCount: { backgroundColor: colors.panelDivider },
}));
