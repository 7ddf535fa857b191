import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OptionEvaluation } from '../../calculation/sizing/evaluateOption';
import { createFitGauge } from '../../charts/fitGauge';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { describeExcludedBlowerHeat, describeFits, FIT_TITLE } from '../../reports/sizing/fitText';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { ColdWinterQuestion } from './ColdWinterQuestion';
import { FitRow } from './FitRow';

interface FitCardProps extends PropsWithChildren {
  evaluation: OptionEvaluation;
  /** Whether the card spans a page that has room for two gauges side by side. */
  isWide: boolean;
}

/** The verdicts of one option. Its children are the option's actions. */
export function FitCard({ evaluation, isWide, children }: FitCardProps): ReactElement {
  const unitSystem = useUnitSystem();
  const { option, loads } = evaluation;
  const blowerNote = option.coolingKind && describeExcludedBlowerHeat(loads, unitSystem);
  return (
    <Card style={styles.card}>
      <Section title={FIT_TITLE}>
        <Grid minItemWidth={300} gap={isWide ? 'xl' : 'lg'}>
          {describeFits(evaluation, unitSystem).map(({ fit, ...text }) => (
            <FitRow key={fit.subject} text={text} gauge={createFitGauge(fit)} />
          ))}
        </Grid>
      </Section>
      {blowerNote ? <AppText variant="secondary">{blowerNote}</AppText> : null}
      {option.coolingKind === 'heatPump' && <ColdWinterQuestion loads={loads} />}
      <Divider />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.md } });
