import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import type { LineItemText } from '../../reports/lineItemText';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { formatNumber } from '../../units/formatQuantity';

/** Lets a long product wrap only before an operator, never between a number and its unit. */
function joinTerms(arithmetic: string): string {
  return arithmetic.replace(/ (?![×÷−=] )/g, '\u00A0');
}

interface LineItemRowProps {
  item: LineItemText;
  /** Set where sensible and latent items share a list. */
  marksLatent: boolean;
  /** False where the item above has the same formula. */
  showsFormula: boolean;
}

export function LineItemRow({ item, marksLatent, showsFormula }: LineItemRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible style={styles.row}>
      <Row gap="md" align="baseline">
        <AppText variant="bodySmall" weight="bold" style={styles.title}>
          {marksLatent && item.load === 'latent' ? `${item.label}, latent` : item.label}
          {item.location ? <AppText variant="secondary">{`  ${item.location}`}</AppText> : null}
        </AppText>
        <AppText
          variant="rowTitle"
          color={item.load === 'heating' ? 'heatingText' : 'coolingText'}
          isTabular
        >
          {formatNumber(item.value, 0)}
        </AppText>
      </Row>
      <AppText variant="bodySmall">{joinTerms(item.arithmetic)}</AppText>
      {showsFormula && item.formula ? <AppText variant="secondary">{item.formula}</AppText> : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 2, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  title: { flex: 1 },
}));
