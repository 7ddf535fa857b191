import type { ComponentProps, ReactElement } from 'react';

import { BORDER_WIDTH, radii } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';

/** An icon button with the border of a `Button`, to stand beside one. */
export function OutlinedIconButton(
  props: Omit<ComponentProps<typeof IconButton>, 'style'>,
): ReactElement {
  return <IconButton {...props} style={useStyles().button} />;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
}));
