import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { createChoices } from '../../components/choices';
import { Column } from '../../components/Column';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField, bindUpdate, type Editor } from '../../components/fields/editor';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { calculationModeLabels, type Project } from '../../domain/project';
import { CityField } from './CityField';
import { DesignConditionFields } from './DesignConditionFields';
import { FrontDirectionField } from './FrontDirectionField';
import { OccupancyFields } from './OccupancyFields';

const MIN_COLUMN_WIDTH = 360;

const modeChoices = createChoices(['room', 'block'], calculationModeLabels);

interface SetupFormProps {
  editor: Editor<Project>;
  isNew?: boolean;
  /** The typical-house controls, shown under the calculation mode. */
  typicalHouse: ReactNode;
}

/** The fields of Project setup, in two columns where they fit. */
export function SetupForm({ editor, isNew = false, typicalHouse }: SetupFormProps): ReactElement {
  return (
    <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="xl">
      <Column gap="xl">
        <Section title="Project">
          <Card>
            <TextField
              label="Project name"
              autoCapitalize="words"
              autoFocus={isNew}
              {...bindField(editor, 'name')}
            />
            <TextField
              label="Client"
              placeholder="Optional"
              autoCapitalize="words"
              {...bindUpdate(editor, 'client', (project, text: string) => ({
                ...project,
                client: text || undefined,
              }))}
            />
            <TextField
              label="Site address"
              placeholder="Optional"
              autoCapitalize="words"
              {...bindUpdate(editor, 'siteText', (project, text: string) => ({
                ...project,
                siteText: text || undefined,
              }))}
            />
          </Card>
        </Section>
        <Section title="Design conditions">
          <Card>
            <CityField editor={editor} />
            <DesignConditionFields editor={editor} />
          </Card>
        </Section>
      </Column>
      <Column gap="xl">
        <Section title="Calculation">
          <Card>
            <ChoiceField label="Mode" choices={modeChoices} {...bindField(editor, 'mode')} />
            {typicalHouse}
          </Card>
        </Section>
        <Section title="House">
          <Card>
            <OccupancyFields editor={editor} />
            <FrontDirectionField editor={editor} />
          </Card>
        </Section>
      </Column>
    </Grid>
  );
}
