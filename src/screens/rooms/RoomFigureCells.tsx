import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import type { RoomRow } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';
import { roomFigures } from './roomFigures';

export function RoomFigureCells({ loads }: { loads: RoomRow }): ReactElement {
  const unitSystem = useUnitSystem();
  return (
    <>
      {roomFigures.map(({ label, field, kind, color }) => (
        <Column key={label} style={styles.cell}>
          <AppText variant="rowTitle" color={color} maxScale={1.3} isTabular>
            {formatNumber(loads[field], 0)} {getUnitLabel(kind, unitSystem)}
          </AppText>
          <AppText variant="secondary" maxScale={1.3}>
            {label}
          </AppText>
        </Column>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 100, alignItems: 'flex-end' } });
