import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { FigureColumn } from '../../reports/figureColumns';
import { BORDER_WIDTH, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { FigureCell, MIN_TILE_WIDTH } from './FigureCell';
import { CARD_INSET, useContentWidth } from './useContentWidth';

/** The default width of a table's first column, in widths of a figure column. */
export const NAME_COLUMN_FLEX = 1.7;
const TILE_GAP = 6;

interface FigureRowProps<Key extends FigureColumn> {
  name: string;
  detail?: string;
  nameFlex?: number;
  columns: readonly Key[];
  values: Partial<Record<Key, number>>;
  variant?: 'cell' | 'part' | 'total';
  /** Puts the figures under the name as labeled tiles, where columns would not fit. */
  isStacked: boolean;
  /** Makes the name a control that shows and hides the parts of the row. */
  expansion?: { isExpanded: boolean; onToggle: () => void };
  onPressFigure: (column: Key) => void;
}

const nameWeights = { cell: 'bold', part: 'medium', total: 'heavy' } as const;

export function FigureRow<Key extends FigureColumn>({
  name,
  detail,
  nameFlex = NAME_COLUMN_FLEX,
  columns,
  values,
  variant = 'cell',
  isStacked,
  expansion,
  onPressFigure,
}: FigureRowProps<Key>): ReactElement {
  const styles = useStyles();
  const tileWidth = MIN_TILE_WIDTH * useTheme().fontScale;
  const fitsTwoTiles = useContentWidth() - CARD_INSET >= 2 * tileWidth + TILE_GAP;
  const stackedVariant = fitsTwoTiles ? 'tile' : 'line';
  const nameStyle = [styles.name, isStacked ? styles.stackedName : { flex: nameFlex }];
  const nameText = (
    <Column
      style={[
        styles.nameText,
        isStacked && styles.inlineNameText,
        variant === 'part' && styles.indented,
      ]}
    >
      <AppText
        variant="bodySmall"
        weight={nameWeights[variant]}
        numberOfLines={isStacked ? 4 : 2}
        style={styles.shrinks}
      >
        {name}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    </Column>
  );
  return (
    <View
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        variant === 'total' && !isStacked && styles.total,
      ]}
    >
      {expansion ? (
        <Touchable
          label={`Parts of ${name}`}
          aria-expanded={expansion.isExpanded}
          onPress={expansion.onToggle}
          style={[nameStyle, styles.toggle]}
        >
          {nameText}
          <Icon name={expansion.isExpanded ? 'chevron-up' : 'chevron-down'} color="action" />
        </Touchable>
      ) : (
        <View style={nameStyle}>{nameText}</View>
      )}
      {columns.map((column) => (
        <FigureCell
          key={column}
          rowName={name}
          column={column}
          value={values[column]}
          variant={isStacked ? stackedVariant : variant}
          onPress={() => onPressFigure(column)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  stackedRow: { flexWrap: 'wrap', gap: TILE_GAP, paddingVertical: spacing.md },
  total: { borderTopWidth: BORDER_WIDTH, borderTopColor: colors.fieldBorder },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedName: { width: '100%' },
  toggle: { minHeight: TOUCH_TARGET_SIZE },
  nameText: { flexShrink: 1, paddingVertical: 6 },
  inlineNameText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 0,
  },
  shrinks: { flexShrink: 1 },
  indented: { paddingLeft: spacing.lg },
}));
