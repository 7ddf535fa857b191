import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  compassOrientations,
  orientationLabels,
  type CompassOrientation,
} from '../../domain/orientation';
import { BORDER_WIDTH, radii, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';

const POINT_RADIUS = 66;
const DIAL_SIZE = 2 * POINT_RADIUS + TOUCH_TARGET_SIZE + 12;
const STEP_DEGREES = 45;

interface CompassFieldProps extends FieldLabelProps {
  value: CompassOrientation | undefined;
  onChange: (value: CompassOrientation) => void;
}

export function CompassField({
  label,
  help,
  error,
  badge,
  value,
  onChange,
}: CompassFieldProps): ReactElement {
  const styles = useStyles();
  const needleDegrees = value ? compassOrientations.indexOf(value) * STEP_DEGREES : 0;
  return (
    <FieldFrame {...{ label, help, error, badge }}>
      <View role="radiogroup" aria-label={label} style={styles.dial}>
        <View style={{ transform: [{ rotate: `${needleDegrees}deg` }] }}>
          <Icon name="navigation" size={34} color={value ? 'indicator' : 'controlBorder'} />
        </View>
        {compassOrientations.map((orientation, index) => {
          const angle = (index * STEP_DEGREES * Math.PI) / 180;
          const transform = [
            { translateX: POINT_RADIUS * Math.sin(angle) },
            { translateY: -POINT_RADIUS * Math.cos(angle) },
          ];
          const isSelected = orientation === value;
          return (
            <Touchable
              key={orientation}
              label={orientationLabels[orientation]}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(orientation)}
              style={[styles.point, isSelected && styles.selectedPoint, { transform }]}
            >
              <AppText
                variant="bodySmall"
                weight="heavy"
                maxScale={1.2}
                color={isSelected ? 'onPanel' : 'title'}
              >
                {orientation}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    backgroundColor: colors.inset,
  },
  point: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPoint: {
    borderWidth: 1,
    borderColor: colors.panelBorder,
    backgroundColor: colors.panel,
  },
}));
