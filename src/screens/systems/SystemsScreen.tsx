import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Grid } from '../../components/Grid';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { AirLeakageFields } from './AirLeakageFields';
import { BlowerFields } from './BlowerFields';
import { DuctFields } from './DuctFields';
import { InternalGainFields } from './InternalGainFields';
import { VentilationFields } from './VentilationFields';

const MIN_COLUMN_WIDTH = 370;

const columns = [
  [
    { title: 'People and appliances', Fields: InternalGainFields },
    { title: 'Air leakage', Fields: AirLeakageFields },
  ],
  [
    { title: 'Ducts', Fields: DuctFields },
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
              {sections.map(({ title, Fields }) => (
                <Section key={title} title={title}>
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
