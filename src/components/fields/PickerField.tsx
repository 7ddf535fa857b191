import type { ReactElement } from 'react';

import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

interface PickerFieldProps extends FieldLabelProps {
  text: string | undefined;
  detail?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A box that shows a chosen value and opens its picker. */
export function PickerField({
  text,
  detail,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${frameProps.label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[styles.box, frameProps.error !== undefined && styles.invalid]}
      >
        <Column fills>
          <AppText
            variant={text ? 'field' : 'body'}
            color={text ? 'text' : 'secondaryText'}
            numberOfLines={3}
            maxScale={1.6}
          >
            {text ?? placeholder}
          </AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </Column>
        <Icon name={icon} color="secondaryText" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 13,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: 2, borderColor: colors.destructive },
}));
