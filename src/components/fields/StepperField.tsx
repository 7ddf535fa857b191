import type { ReactElement } from 'react';

import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { NumberField, type NumberFieldProps } from './NumberField';

/** A count that can be typed or stepped by one. */
export function StepperField(props: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const { label, rule, onChange } = props;
  const count = props.value ?? props.defaultValue ?? rule.min;
  return (
    <NumberField
      {...props}
      renderBox={(box) => (
        <Row gap="xs">
          <IconButton
            icon="minus"
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={count <= rule.min}
            onPress={() => onChange(count - 1)}
            style={styles.button}
          />
          <Column fills>{box}</Column>
          <IconButton
            icon="plus"
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={count >= rule.max}
            onPress={() => onChange(count + 1)}
            style={styles.button}
          />
        </Row>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { borderRadius: radii.card, backgroundColor: colors.iconTile },
}));
