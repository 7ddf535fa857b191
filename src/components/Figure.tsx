import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Row } from './Row';

export interface FigureProps {
  number: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorRole;
  unitColor?: ColorRole;
}

/** A heavy number with its unit in small type. Spread `formatQuantityParts` into it. */
export function Figure({
  number,
  unit,
  variant = 'figure',
  color = 'title',
  unitColor = color,
}: FigureProps): ReactElement {
  return (
    <Row wraps gap="xs" align="baseline" style={styles.figure}>
      <AppText variant={variant} color={color} isTabular>
        {number}
      </AppText>
      <AppText variant="label" color={unitColor} maxScale={1.5}>
        {unit}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { rowGap: 0 } });
