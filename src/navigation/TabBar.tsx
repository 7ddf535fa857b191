import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useIsTyping } from '../components/keypad/useIsTyping';
import { Touchable } from '../components/Touchable';
import { spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';

const tabIcons: Record<string, IconName> = {
  Projects: 'home-city',
  Equipment: 'hvac',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  if (useIsTyping()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'action' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            label={route.name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={tabIcons[route.name] ?? 'circle'} size={24} color={color} />
            <AppText variant="caption" color={color} maxScale={1.3}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, maxWidth: 130, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.indicator,
  },
}));
