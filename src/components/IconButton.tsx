import type { ReactElement, Ref } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function IconButton({
  icon,
  color,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} disabled={isDisabled} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
