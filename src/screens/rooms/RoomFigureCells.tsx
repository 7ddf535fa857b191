import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import type { RoomRow } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { useTheme } from '../../theme/ThemeProvider';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';
import { roomFigures } from './roomFigures';

const MAX_SCALE = 1.3;
const CELL_WIDTH = 104;

const styles = StyleSheet.create({
  cell: { minWidth: CELL_WIDTH },
  scaledCell: { minWidth: CELL_WIDTH * MAX_SCALE },
});

/** The cells of the rooms list's figure columns: a room's `loads`, or without them the headings. */
export function RoomFigureCells({ loads }: { loads?: RoomRow }): ReactElement[] {
  const unitSystem = useUnitSystem();
  const style: TextStyle = useTheme().fontScale > 1 ? styles.scaledCell : styles.cell;
  return roomFigures.map(({ label, field, kind, color }) => (
    <AppText
      key={label}
      variant={loads ? 'rowTitle' : 'caption'}
      color={loads ? color : 'secondaryText'}
      align="right"
      maxScale={MAX_SCALE}
      isTabular
      style={style}
    >
      {loads ? `${formatNumber(loads[field], 0)} ${getUnitLabel(kind, unitSystem)}` : label}
    </AppText>
  ));
}
