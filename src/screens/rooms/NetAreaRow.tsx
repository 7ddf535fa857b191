import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/ValueRow';
import { getNetAreaFt2, hasNetArea, type SurfaceAreas } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantity } from '../../units/formatQuantity';

interface NetAreaRowProps extends SurfaceAreas {
  label: string;
}

export function NetAreaRow({ label, ...areas }: NetAreaRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const area = formatQuantity(Math.abs(getNetAreaFt2(areas)), 'area', unitSystem);
  return (
    <Card variant="inset" style={styles.card}>
      {hasNetArea(areas) ? (
        <ValueRow label={label} value={area} />
      ) : (
        <ValueRow
          label={label}
          value="None left"
          badge={<Badge label={`${area} over`} tone="danger" />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
