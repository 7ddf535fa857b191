import type { ReactElement } from 'react';

import { findCity } from '../../catalog/cities';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Project } from '../../domain/project';
import { foundationLabels } from '../../domain/typicalHouse';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { SetupForm } from './SetupForm';
import { MISSING_CITY_MESSAGE, TYPICAL_HOUSE_HELP, TYPICAL_HOUSE_LABEL } from './typicalHouseText';

function describeTypicalHouse({ typicalHouse }: Project): string {
  if (!typicalHouse) return TYPICAL_HOUSE_HELP;
  const { yearBuilt, foundation } = typicalHouse;
  return `Built ${yearBuilt} · ${foundationLabels[foundation]}. Assumed values follow the city.`;
}

export function SetupScreen(): ReactElement {
  const navigation = useStackNavigation();
  const editor = useProjectEditor();
  const project = editor.value;
  const hasCity = findCity(project.cityId) !== undefined;
  return (
    <WorkspacePage title="Project setup">
      <ScrollPage>
        <SetupForm
          editor={editor}
          typicalHouse={
            <Column>
              <Divider />
              <ListRow
                icon="home-lightning-bolt-outline"
                title={project.typicalHouse ? 'Typical house' : TYPICAL_HOUSE_LABEL}
                subtitle={hasCity ? describeTypicalHouse(project) : MISSING_CITY_MESSAGE}
                onPress={hasCity ? () => navigation.navigate('TypicalHouse') : undefined}
              />
            </Column>
          }
        />
      </ScrollPage>
    </WorkspacePage>
  );
}
