import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Sheet } from '../../components/Sheet';
import { figureColumns, type FigureColumn } from '../../reports/figureColumns';
import type { LineItemText } from '../../reports/lineItemText';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';
import { LineItemRow } from './LineItemRow';

/** A longer list fills the sheet and is virtualized. */
const MAX_SHORT_ITEM_COUNT = 8;

/** A figure of a result table, and the line items that add up to it. */
export interface FigureExplanation {
  rowName: string;
  column: FigureColumn;
  value: number;
  items: readonly LineItemText[];
  note?: string;
}

interface LineItemSheetProps {
  explanation: FigureExplanation;
  onDismiss: () => void;
}

export function LineItemSheet({ explanation, onDismiss }: LineItemSheetProps): ReactElement {
  const { rowName, column, value, items, note } = explanation;
  const { label, kind } = figureColumns[column];
  const unit = getUnitLabel(kind, useUnitSystem());
  const number = formatNumber(value, 0);
  const isLong = items.length > MAX_SHORT_ITEM_COUNT;

  function renderItem({ item, index }: { item: LineItemText; index: number }): ReactElement {
    const showsFormula = item.formula !== items[index - 1]?.formula;
    return <LineItemRow {...{ item, showsFormula }} marksLatent={column === 'cooling'} />;
  }

  const total = (
    <Card
      accessible
      role="group"
      aria-label={`Total: ${number} ${unit}`}
      variant="panel"
      style={styles.total}
    >
      <AppText variant="heading" color="onPanelSecondary" maxScale={1.3} style={styles.totalLabel}>
        {label}
      </AppText>
      <Figure {...{ number, unit }} color="onPanel" unitColor="onPanelSecondary" />
    </Card>
  );
  return (
    <Sheet
      title={rowName}
      subtitle={note}
      fillsHeight={isLong}
      footer={total}
      onDismiss={onDismiss}
    >
      {isLong ? (
        <FlashList data={items} renderItem={renderItem} />
      ) : (
        <Column>
          {items.map((item, index) => (
            <Fragment key={index}>{renderItem({ item, index })}</Fragment>
          ))}
          {items.length === 0 && (
            <AppText color="secondaryText">Nothing adds to this figure.</AppText>
          )}
        </Column>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  totalLabel: { flex: 1 },
});
