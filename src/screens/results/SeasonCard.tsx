import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LoadResult } from '../../calculation/calculateLoads';
import { createDonutSlices, type DonutSeason } from '../../charts/donut';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { getDisplayTotals } from '../../reports/displayTotals';
import { hasNegativeLatent, negativeLatentNotes } from '../../reports/negativeLatentNotes';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { formatNumber } from '../../units/formatQuantity';
import { CARD_INSET } from './useContentWidth';

const seasons = {
  heating: {
    title: 'Heating',
    icon: 'fire',
    color: 'heatingText',
    emptyText: 'No heating load. Nothing entered loses heat at the winter design temperature.',
  },
  cooling: {
    title: 'Cooling',
    icon: 'snowflake',
    color: 'coolingText',
    emptyText: 'No cooling load. Nothing entered gains heat on the summer design day.',
  },
} as const;

interface SeasonCardProps {
  season: DonutSeason;
  loads: LoadResult;
  width: number;
}

export function SeasonCard({ season, loads, width }: SeasonCardProps): ReactElement {
  const { title, icon, color, emptyText } = seasons[season];
  const totals = getDisplayTotals(loads.totals, useUnitSystem());
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="heading" role="heading" color={color}>
          {title}
        </AppText>
      </Row>
      <DonutChart
        label={`${title} by source`}
        slices={createDonutSlices(loads.components, season)}
        total={{ number: formatNumber(totals[season], 0), unit: totals.unit }}
        emptyText={emptyText}
        width={width - CARD_INSET}
      />
      {season === 'cooling' && hasNegativeLatent(loads.components) && (
        <AppText variant="secondary">{negativeLatentNotes.shares}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.md } });
