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
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { formatNumber } from '../../units/formatQuantity';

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
  donutSize: number;
}

export function SeasonCard({ season, loads, donutSize }: SeasonCardProps): ReactElement {
  const { title, icon, color, emptyText } = seasons[season];
  const totals = getDisplayTotals(loads.totals, useUnitSystem());
  const slices = createDonutSlices(loads.components, season);
  const omitsNegativeLoads =
    season === 'cooling' && Object.values(loads.components.latent).some((btuh) => btuh <= -1);
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="heading" role="heading" color={color}>
          {title}
        </AppText>
      </Row>
      {slices.length > 0 ? (
        <DonutChart
          label={`${title} by source`}
          slices={slices}
          total={{ number: formatNumber(totals[season], 0), unit: totals.unit }}
          size={donutSize}
        />
      ) : (
        <AppText variant="bodySmall" color="secondaryText">
          {emptyText}
        </AppText>
      )}
      {omitsNegativeLoads && (
        <AppText variant="secondary">
          The moisture that dry outside air removes is in the total, but not in the shares.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.md } });
