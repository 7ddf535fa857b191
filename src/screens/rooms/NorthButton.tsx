import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CompassField } from '../../components/fields/CompassField';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { orientationLabels, type CompassOrientation } from '../../domain/orientation';
import { BORDER_WIDTH, radii, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

const DIAL_SIZE = 36;

interface NorthButtonProps {
  topOrientation: CompassOrientation;
  northAngleDegrees: number;
  onChange: (topOrientation: CompassOrientation) => void;
}

/** The diagram's north arrow, which turns the room. */
export function NorthButton({
  topOrientation,
  northAngleDegrees,
  onChange,
}: NorthButtonProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Turn the room. Its top side faces ${orientationLabels[topOrientation].toLowerCase()}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={[styles.dial, { transform: [{ rotate: `${northAngleDegrees}deg` }] }]}>
          <Icon name="navigation" size={20} color="indicator" />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title="Turn the room" onDismiss={() => setIsOpen(false)}>
          <CompassField
            label="The top side of the diagram faces"
            help="The orange arrow on the diagram points north."
            value={topOrientation}
            onChange={(orientation) => {
              setIsOpen(false);
              onChange(orientation);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
  },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
