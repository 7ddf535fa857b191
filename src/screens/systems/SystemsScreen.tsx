import type { ComponentType, ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import type { AssumableInput } from '../../domain/project';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { AirLeakageFields } from './AirLeakageFields';
import { BlowerFields } from './BlowerFields';
import { DuctFields } from './DuctFields';
import { InternalGainFields } from './InternalGainFields';
import { RequiredInputBadge } from './RequiredInputBadge';
import { VentilationFields } from './VentilationFields';

const MIN_COLUMN_WIDTH = 370;

interface SystemSection {
  title: string;
  Fields: ComponentType;
  /** The input of the section that a project needs an answer to. */
  requiredInput?: AssumableInput;
}

const columns: SystemSection[][] = [
  [
    { title: 'People and appliances', Fields: InternalGainFields, requiredInput: 'appliances' },
    { title: 'Air leakage', Fields: AirLeakageFields, requiredInput: 'airLeakage' },
  ],
  [
    { title: 'Ducts', Fields: DuctFields, requiredInput: 'ducts' },
    { title: 'Ventilation', Fields: VentilationFields },
    { title: 'Blower and airflow', Fields: BlowerFields },
  ],
];

export function SystemsScreen(): ReactElement {
  return (
    <WorkspacePage title="Internal & ventilation">
      <ScrollPage>
        <Grid minItemWidth={MIN_COLUMN_WIDTH} gap="lg">
          {columns.map((sections, index) => (
            <Column key={index} gap="lg">
              {sections.map(({ title, Fields, requiredInput }) => (
                <Section
                  key={title}
                  title={title}
                  accessory={requiredInput && <RequiredInputBadge input={requiredInput} />}
                >
                  <Card>
                    <Fields />
                  </Card>
                </Section>
              ))}
            </Column>
          ))}
        </Grid>
      </ScrollPage>
    </WorkspacePage>
  );
}
