import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';

interface StatTileProps extends Pick<FigureProps, 'number' | 'unit' | 'color'> {
  label: string;
  /** For a tile inside a card. */
  isInset?: boolean;
}

export function StatTile({ label, isInset = false, ...figure }: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure.number} ${figure.unit}`}
      variant={isInset ? 'inset' : 'outlined'}
      style={styles.tile}
    >
      <AppText variant="secondary">{label}</AppText>
      <Figure {...figure} />
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 2, padding: 14 } });
