import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import type { LineItemText } from '../../reports/lineItemText';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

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
      <Row wraps align="baseline" style={styles.title}>
        <AppText variant="bodySmall" weight="bold" style={styles.text}>
          {marksLatent && item.load === 'latent' ? `${item.label}, latent` : item.label}
        </AppText>
        {item.location ? (
          <AppText variant="secondary" style={styles.text}>
            {item.location}
          </AppText>
        ) : null}
      </Row>
      <AppText weight="semibold" color={item.load === 'heating' ? 'heatingText' : 'coolingText'}>
        {joinTerms(item.arithmetic)}
      </AppText>
      {showsFormula && item.formula ? <AppText variant="secondary">{item.formula}</AppText> : null}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: 2, paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  title: { rowGap: 0 },
  text: { flexShrink: 1 },
}));
