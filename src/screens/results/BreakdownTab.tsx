import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { loadKinds } from '../../domain/loadComponents';
import { createBreakdownTable, type BreakdownRow } from '../../reports/breakdownTable';
import type { DisplayLoadColumn } from '../../reports/displayTotals';
import { WHOLE_HOUSE_ROOM_NAME } from '../../domain/roomNames';
import { loadColumns } from '../../reports/figureColumns';
import { explainBreakdownFigure } from '../../reports/lineItemText';
import { hasNegativeLatent, negativeLatentNotes } from '../../reports/negativeLatentNotes';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { FigureHeader } from './FigureHeader';
import { FigureRow } from './FigureRow';
import { LineItemSheet, type FigureExplanation } from './LineItemSheet';
import { useContentWidth, useIsWide } from './useContentWidth';

/** The narrowest page, at 100% text, that holds a name and three figures in a line. */
const MIN_TABLE_WIDTH = 320;
/** Keeps the help under each name on one line. */
const WIDE_NAME_COLUMN_FLEX = 4;

export function BreakdownTab({ result }: { result: CalculatedProject }): ReactElement {
  const unitSystem = useUnitSystem();
  const isWide = useIsWide();
  const isStacked = useContentWidth() / useTheme().fontScale < MIN_TABLE_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  const [explanation, setExplanation] = useState<FigureExplanation>();
  const { rows, totals } = createBreakdownTable(result.loads, unitSystem);
  const columns: readonly DisplayLoadColumn[] = isWide ? loadColumns : loadKinds;
  const nameFlex = isWide ? WIDE_NAME_COLUMN_FLEX : undefined;

  function explainRow(row: BreakdownRow, column: DisplayLoadColumn): void {
    const items = explainBreakdownFigure(result, [row], column, unitSystem);
    setExplanation({ rowName: row.label, note: row.help, column, value: row[column], items });
  }

  function explainTotal(column: DisplayLoadColumn): void {
    const items = explainBreakdownFigure(result, rows, column, unitSystem);
    setExplanation({ rowName: WHOLE_HOUSE_ROOM_NAME, column, value: totals[column], items });
  }

  function renderRow(row: BreakdownRow, variant: 'cell' | 'part'): ReactElement {
    const expansion = { isExpanded, onToggle: () => setIsExpanded(!isExpanded) };
    return (
      <Fragment key={row.id}>
        <FigureRow
          {...{ columns, nameFlex, variant, isStacked }}
          name={row.label}
          detail={isWide && variant === 'cell' ? row.help : undefined}
          values={row}
          expansion={row.parts.length > 0 ? expansion : undefined}
          onPressFigure={(column) => explainRow(row, column)}
        />
        {isExpanded && row.parts.map((part) => renderRow(part, 'part'))}
      </Fragment>
    );
  }

  return (
    <ScrollPage contentStyle={styles.page}>
      <Card style={styles.table}>
        {!isStacked && <FigureHeader title="Source" {...{ columns, nameFlex }} />}
        {rows.map((row) => renderRow(row, 'cell'))}
        <FigureRow
          {...{ columns, nameFlex, isStacked }}
          name={WHOLE_HOUSE_ROOM_NAME}
          values={totals}
          variant="total"
          onPressFigure={explainTotal}
        />
      </Card>
      <AppText variant="secondary" align="center">
        Tap any figure to see its arithmetic.
      </AppText>
      {hasNegativeLatent(result.loads.components) && (
        <Notice tone="neutral" message={negativeLatentNotes.table} />
      )}
      {explanation && (
        <LineItemSheet explanation={explanation} onDismiss={() => setExplanation(undefined)} />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  table: { gap: 0, paddingVertical: 0 },
});
