import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HeatPumpBalance } from '../../calculation/sizing/heatPumpBalance';
import { BALANCE_CHART_TITLE } from '../../charts/balanceChart';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StatTile } from '../../components/StatTile';
import type { EquipmentOption } from '../../domain/sizingPlan';
import { describeBalance } from '../../reports/sizing/balanceText';
import { useUnitSystem } from '../../store/AppContext';
import { CARD_INSET } from '../results/useContentWidth';
import { BalancePlot } from './BalancePlot';

interface BalanceCardProps {
  balance: HeatPumpBalance;
  option: EquipmentOption;
  width: number;
}

export function BalanceCard({ balance, option, width }: BalanceCardProps): ReactElement {
  const { tiles, summary, note } = describeBalance(balance, option, useUnitSystem());
  return (
    <Card style={styles.card}>
      <Section title={BALANCE_CHART_TITLE}>
        <BalancePlot balance={balance} summary={summary} width={width - CARD_INSET} />
        <Grid gap="sm">
          {tiles.map((tile) => (
            <StatTile key={tile.label} isInset {...tile} />
          ))}
        </Grid>
        <Notice tone={balance.supplementalBtuh > 0 ? 'info' : 'success'} message={summary} />
        <AppText variant="secondary">{note}</AppText>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
