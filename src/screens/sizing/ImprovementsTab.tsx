import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { improvementLabels } from '../../domain/sizingLabels';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { BeforeAfterCard } from './BeforeAfterCard';
import { ImprovementCard } from './ImprovementCard';
import { useImprovements } from './useImprovements';
import { useSideColumn } from './useSideColumn';

const HALF_COLUMN_GAP = spacing.sm;

/** Recalculates the house several times, so it is mounted only while it is in view. */
export function ImprovementsTab({ result }: { result: CalculatedProject }): ReactElement {
  const { offered, unavailable, improvedLoads } = useImprovements(result);
  const { isSideBySide, sideWidth } = useSideColumn();
  const { gutter } = useLayout();
  const summary = offered.length > 0 && (
    <BeforeAfterCard
      surveyedLoads={result.loads}
      improvedLoads={improvedLoads}
      selectedCount={offered.filter((improvement) => improvement.isSelected).length}
    />
  );
  // The side column scrolls by itself, so the combined effect stays in view beside every switch.
  const hasSideColumn = isSideBySide && offered.length > 0;
  return (
    <View style={styles.columns}>
      <ScrollPage contentStyle={[styles.list, hasSideColumn && { paddingRight: HALF_COLUMN_GAP }]}>
        {offered.length === 0 && (
          <Notice
            tone="success"
            title="Nothing to improve"
            message="None of the usual improvements would lower this home’s loads."
          />
        )}
        {offered.map((improvement) => (
          <ImprovementCard
            key={improvement.kind}
            improvement={improvement}
            surveyedLoads={result.loads}
          />
        ))}
        {!hasSideColumn && summary}
        {unavailable.length > 0 && (
          <Section title="Would not help here">
            <RowGroup>
              {unavailable.map(({ kind, reason }) => (
                <ListRow key={kind} title={improvementLabels[kind]} subtitle={reason} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollPage>
      {hasSideColumn && (
        <View style={{ width: HALF_COLUMN_GAP + sideWidth + gutter }}>
          <ScrollPage contentStyle={{ paddingLeft: HALF_COLUMN_GAP }}>{summary}</ScrollPage>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { gap: spacing.lg },
});
