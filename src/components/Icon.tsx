import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorRole, Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

export const ICON_SIZE = 22;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  tone?: Tone;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = ICON_SIZE, color = 'title', tone }: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = tone ? colors.tones[tone].text : colors[color];
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={iconColor} />;
}
