import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { getSizingLoads } from '../../calculation/sizing/sizingLoads';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { describeExcludedBlowerHeat } from '../../reports/sizing/fitText';
import { createTargetRows } from '../../reports/sizing/targetText';
import { useUnitSystem } from '../../store/AppContext';
import { useIsWide } from '../results/useContentWidth';
import { ColdWinterQuestion } from './ColdWinterQuestion';
import { InstalledComparison } from './InstalledComparison';
import { TargetCard } from './TargetCard';

interface SizesTabProps {
  result: CalculatedProject;
  onAddOption: () => void;
}

export function SizesTab({ result, onAddOption }: SizesTabProps): ReactElement {
  const unitSystem = useUnitSystem();
  const isWide = useIsWide();
  const loads = getSizingLoads(result.loads);
  const rows = createTargetRows(loads, result.project.sizing.isColdWinter ?? false, unitSystem);
  const blowerNote = describeExcludedBlowerHeat(loads, unitSystem);
  return (
    <ScrollPage>
      <Section title="What to look for">
        <Grid minItemWidth={320} gap="lg">
          <TargetCard
            title="Cooling"
            subtitle="Total capacity, by type of compressor"
            icon="snowflake"
            color="coolingText"
            rows={rows.cooling}
            emptyMessage="This home has no cooling load, so it needs no air conditioner."
          >
            <ColdWinterQuestion loads={loads} />
            {blowerNote ? <AppText variant="secondary">{blowerNote}</AppText> : null}
          </TargetCard>
          <TargetCard
            title="Heating"
            subtitle="Enough for the design night"
            icon="fire"
            color="heatingText"
            rows={rows.heating}
            emptyMessage="This home has no heating load, so it needs no furnace or boiler."
          >
            {rows.heating.length > 0 && (
              <Notice
                tone="neutral"
                message="A heat pump is sized for cooling. Add one as an option to see how much of the heating it covers."
              />
            )}
          </TargetCard>
        </Grid>
      </Section>
      <Card style={isWide && styles.wideCard}>
        <AppText variant="bodySmall" color="secondaryText" style={styles.note}>
          Nominal sizes are only a starting point. A verdict needs the maker’s capacities at this
          home’s design conditions.
        </AppText>
        <Button label="Add option" icon="plus" variant="navy" onPress={onAddOption} />
      </Card>
      <InstalledComparison result={result} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { flexShrink: 1 },
});
