import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { figureColumns, type FigureColumn } from '../../reports/figureColumns';
import { useUnitSystem } from '../../store/AppContext';
import { BORDER_WIDTH, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { getUnitLabel } from '../../units/conversions';
import { NAME_COLUMN_FLEX } from './FigureRow';

interface FigureHeaderProps {
  title: string;
  nameFlex?: number;
  columns: readonly FigureColumn[];
}

/** The head of a result table. Screen readers skip it, because each figure names its column. */
export function FigureHeader({
  title,
  nameFlex = NAME_COLUMN_FLEX,
  columns,
}: FigureHeaderProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  return (
    <View aria-hidden style={styles.header}>
      <AppText variant="heading" style={{ flex: nameFlex }}>
        {title}
      </AppText>
      {columns.map((column) => {
        const { shortLabel, kind, color } = figureColumns[column];
        return (
          <View key={column} style={styles.column}>
            <AppText variant="caption" color={color} align="right">
              {shortLabel}
            </AppText>
            <AppText variant="caption" weight="medium" color="secondaryText">
              {getUnitLabel(kind, unitSystem)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.cardBorder,
  },
  column: { flex: 1, alignItems: 'flex-end' },
}));
