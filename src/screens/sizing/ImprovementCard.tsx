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
import { preventLineBreaks } from '../../components/preventLineBreaks';
import { Row } from '../../components/Row';
import { updateImprovement } from '../../domain/sizingEdits';
import { improvementLabels } from '../../domain/sizingLabels';
import type { ImprovementChoice, ImprovementKind } from '../../domain/sizingPlan';
import { compareLoads, compareSizes } from '../../reports/sizing/improvementText';
import { useUnitSystem } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import type { OfferedImprovement } from '../../templates/improvements/evaluateImprovements';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ComparisonRow } from './ComparisonRow';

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

export function ImprovementCard({
  improvement,
  surveyedLoads,
}: ImprovementCardProps): ReactElement {
  const { kind, isSelected, targetLabel, targets, target, loads } = improvement;
  const unitSystem = useUnitSystem();
  const { isLargeText } = useTheme();
  const { editProject } = useProjectActions();
  const loadComparisons = compareLoads(surveyedLoads, loads, unitSystem);
  const effects = loadComparisons.map(({ label, change }) =>
    preventLineBreaks(`${label} ${change}`.toLowerCase()),
  );

  function updateChoice(changes: ImprovementChoice): void {
    editProject((project) => updateImprovement(project, kind, changes));
  }

  return (
    <Card variant={isSelected ? 'selected' : 'outlined'} style={styles.card}>
      <Row gap="md">
        {!isLargeText && <IconTile icon={icons[kind]} />}
        <Column fills>
          <SwitchField
            label={improvementLabels[kind]}
            help={`${target.label}: ${effects.join(', ')}`}
            value={isSelected}
            onChange={(isOn) => updateChoice({ isSelected: isOn })}
          />
        </Column>
      </Row>
      {isSelected && (
        <>
          <ChoiceField
            label={targetLabel}
            help={target.changes.join('\n')}
            choices={targets.map(({ id, label }) => ({ value: id, label }))}
            value={target.id}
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
