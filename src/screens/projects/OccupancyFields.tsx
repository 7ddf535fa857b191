import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Column } from '../../components/Column';
import { bindField, type Editor } from '../../components/fields/editor';
import { StepperField } from '../../components/fields/StepperField';
import { Grid } from '../../components/Grid';
import { Row } from '../../components/Row';
import { getDefaultPeopleCount, type Project } from '../../domain/project';
import { quantityRules } from '../../domain/quantityRules';

/** The counts of bedrooms and people. People follows bedrooms + 1 until it is set. */
export function OccupancyFields({ editor }: { editor: Editor<Project> }): ReactElement {
  const { bedrooms, people } = editor.value;
  const defaultPeopleCount = getDefaultPeopleCount(bedrooms);
  return (
    <Column gap="md">
      <Grid minItemWidth={150} gap="lg">
        <StepperField
          label="Bedrooms"
          rule={quantityRules.bedrooms}
          {...bindField(editor, 'bedrooms')}
        />
        <StepperField
          label="People"
          help={people === undefined ? 'Follows bedrooms + 1' : undefined}
          rule={quantityRules.people}
          isOptional
          defaultValue={defaultPeopleCount}
          {...bindField(editor, 'people')}
        />
      </Grid>
      {people !== undefined && (
        <Row>
          <Chip
            label={`Use bedrooms + 1 (${defaultPeopleCount})`}
            icon="restore"
            onPress={() => editor.edit((project) => ({ ...project, people: undefined }))}
          />
        </Row>
      )}
    </Column>
  );
}
