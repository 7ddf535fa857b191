import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { Column } from '../../components/Column';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import type { Project } from '../../domain/project';
import { quantityRules } from '../../domain/quantityRules';
import { foundationLabels, foundations } from '../../domain/typicalHouse';
import { useUnitSystem } from '../../store/AppContext';
import { canApplyQuickEstimate, estimateFloorAreaRule } from '../../templates/quickEstimate';
import { canAssumeInput, type TypicalHouseAnswers } from '../../templates/typicalHouse';
import { ductChoices, listEstimateAssumptions, TYPICAL_HOUSE_NOTICE } from './typicalHouseText';

/** Three segments of the smallest touch target, inside their track. */
const MIN_STORIES_WIDTH = 156;

const storyChoices = [1, 2, 3].map((value) => ({ value, label: String(value) }));
const foundationChoices = createChoices(foundations, foundationLabels);

interface TypicalHouseFieldsProps {
  editor: Editor<Partial<TypicalHouseAnswers>>;
  /** The project that the answers will apply to. */
  project: Project;
}

export function TypicalHouseFields({ editor, project }: TypicalHouseFieldsProps): ReactElement {
  const assumptions = listEstimateAssumptions(project, editor.value.foundation, useUnitSystem());
  return (
    <Column gap="lg">
      <Row gap="md" align="flex-start">
        <Column fills>
          <NumberField
            label="Year built"
            rule={quantityRules.yearBuilt}
            {...bindField(editor, 'yearBuilt')}
          />
        </Column>
        <Column style={styles.stories}>
          <ChoiceField
            label="Stories"
            choices={storyChoices}
            {...bindField(editor, 'storyCount')}
          />
        </Column>
      </Row>
      <ChoiceField
        label="Foundation"
        choices={foundationChoices}
        {...bindField(editor, 'foundation')}
      />
      {canAssumeInput(project, 'ducts') && (
        <ChoiceField label="Ducts" choices={ductChoices} {...bindField(editor, 'ductLocation')} />
      )}
      {canApplyQuickEstimate(project) && (
        <>
          <NumberField
            label="Floor area"
            help={
              project.rooms.length > 0
                ? 'All stories, without the basement. Saving replaces the estimated surfaces.'
                : 'All stories, without the basement. Leave it empty to enter the surfaces yourself.'
            }
            rule={estimateFloorAreaRule}
            isOptional
            {...bindField(editor, 'floorAreaFt2')}
          />
          <Card variant="inset">
            <Column gap="sm">
              <AppText variant="heading">The quick estimate assumes</AppText>
              {assumptions.map(({ subject, text }) => (
                <AppText key={subject} variant="secondary">
                  <AppText variant="label" weight="bold">
                    {subject}.
                  </AppText>{' '}
                  {text}
                </AppText>
              ))}
              <AppText variant="secondary">You can change every surface under Rooms.</AppText>
            </Column>
          </Card>
        </>
      )}
      <Notice tone="info" message={TYPICAL_HOUSE_NOTICE} />
    </Column>
  );
}

// Yoga adds a flexible child's share to its minWidth, so this column has a width instead.
const styles = StyleSheet.create({ stories: { width: '48%', minWidth: MIN_STORIES_WIDTH } });
