import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LoadResult } from '../../calculation/calculateLoads';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { SwitchField } from '../../components/fields/SwitchField';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { findRecord } from '../../domain/records';
import { updateImprovement } from '../../domain/sizingEdits';
import { improvementLabels } from '../../domain/sizingLabels';
import type { ImprovementChoice, ImprovementKind } from '../../domain/sizingPlan';
import { compareLoads, compareSizes } from '../../reports/sizing/improvementText';
import { useUnitSystem } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import type { OfferedImprovement } from '../../templates/improvements/evaluateImprovements';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ComparisonRow } from './ComparisonRow';

const NO_BREAK_SPACE = '\u00a0';
/** Larger text needs the width that the icon takes. */
const MAX_ICON_FONT_SCALE = 1.3;

const icons: Record<ImprovementKind, IconName> = {
  atticInsulation: 'home-roof',
  wallInsulation: 'wall',
  windows: 'window-closed-variant',
  airSealing: 'weather-windy',
  ductSealing: 'pipe',
};

interface ImprovementCardProps {
  improvement: OfferedImprovement;
  surveyedLoads: LoadResult;
}

/** The switch follows the project at once; the figures follow the debounced result. */
export function ImprovementCard({
  improvement,
  surveyedLoads,
}: ImprovementCardProps): ReactElement {
  const { kind, targetLabel, targets, target, loads } = improvement;
  const unitSystem = useUnitSystem();
  const { fontScale } = useTheme();
  const { editProject } = useProjectActions();
  const choice = useProject((project) => project.sizing.improvements?.[kind]);
  const loadComparisons = compareLoads(surveyedLoads, loads, unitSystem);
  const effects = loadComparisons.map(({ label, change }) =>
    `${label} ${change}`.toLowerCase().replace(/ /g, NO_BREAK_SPACE),
  );

  function updateChoice(changes: ImprovementChoice): void {
    editProject((project) => updateImprovement(project, kind, changes));
  }

  return (
    <Card variant={choice?.isSelected ? 'selected' : 'outlined'} style={styles.card}>
      <Row gap="md">
        {fontScale <= MAX_ICON_FONT_SCALE && <IconTile icon={icons[kind]} />}
        <Column fills>
          <SwitchField
            label={improvementLabels[kind]}
            help={`${target.label}: ${effects.join(', ')}`}
            value={choice?.isSelected}
            onChange={(isSelected) => updateChoice({ isSelected })}
          />
        </Column>
      </Row>
      {choice?.isSelected && (
        <>
          <ChoiceField
            label={targetLabel}
            help={target.changes.join('\n')}
            choices={targets.map(({ id, label }) => ({ value: id, label }))}
            value={(findRecord(targets, choice.targetId) ?? target).id}
            onChange={(targetId) => updateChoice({ targetId })}
          />
          <Column gap="xs">
            <AppText variant="heading">On its own</AppText>
            {[...loadComparisons, ...compareSizes(surveyedLoads, loads, unitSystem)].map(
              (comparison) => (
                <ComparisonRow key={comparison.label} comparison={comparison} />
              ),
            )}
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, paddingVertical: spacing.md } });
