import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { figureColumns, type FigureColumn } from '../../reports/figureColumns';
import { useUnitSystem } from '../../store/AppContext';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';

/** At 100% text. */
export const MIN_TILE_WIDTH = 88;

interface FigureCellProps {
  rowName: string;
  column: FigureColumn;
  /** A whole number in the display unit. Absent where the column does not apply to the row. */
  value: number | undefined;
  /** A `tile` and a full-width `line` carry their label and unit; the others need a header. */
  variant: 'cell' | 'part' | 'total' | 'tile' | 'line';
  onPress: () => void;
}

const cellWeights = { cell: 'semibold', part: 'medium', total: 'heavy' } as const;

/** One figure of a result table, which opens its arithmetic. */
export function FigureCell({
  rowName,
  column,
  value,
  variant,
  onPress,
}: FigureCellProps): ReactElement | null {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { label, shortLabel, kind, color } = figureColumns[column];
  const unit = getUnitLabel(kind, useUnitSystem());
  const isLabeled = variant === 'tile' || variant === 'line';
  const tileSize = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  const sizeStyle = variant === 'tile' ? tileSize : styles[isLabeled ? 'line' : 'cell'];
  // An empty view keeps the other figures of the row in their columns.
  if (value === undefined) return variant === 'line' ? null : <View style={sizeStyle} />;

  const number = formatNumber(value, 0);
  return (
    <Touchable
      label={`${rowName}, ${label.toLowerCase()}: ${number} ${unit}`}
      accessibilityHint="Shows the arithmetic"
      onPress={onPress}
      style={[sizeStyle, isLabeled && styles.inset]}
    >
      {isLabeled ? (
        <>
          <AppText variant="caption" color={color} maxScale={1.8}>
            {shortLabel}
          </AppText>
          <AppText variant="bodySmall" weight="bold">
            {`${number} `}
            <AppText variant="caption" weight="medium" color="secondaryText">
              {unit}
            </AppText>
          </AppText>
        </>
      ) : (
        <AppText
          variant="bodySmall"
          weight={cellWeights[variant]}
          color={value === 0 ? 'secondaryText' : 'text'}
          isTabular
        >
          {number}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  tile: { flexGrow: 1, padding: 6 },
  line: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    padding: 6,
  },
  inset: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radii.inset, backgroundColor: colors.inset },
}));
