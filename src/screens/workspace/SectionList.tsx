import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PageFooter } from '../../components/PageFooter';
import { RowGroup } from '../../components/RowGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useUnitSystem } from '../../store/AppContext';
import { useLiveResult, useProject } from '../../store/OpenProjectContext';
import { ExportButton } from '../export/ExportButton';
import { ProjectMenuButton } from '../projects/ProjectMenuButton';
import { addFirstRoomLabels } from '../rooms/addFirstRoomLabels';
import { workspaceSections } from './sections';
import { describeSections } from './sectionSummaries';
import { useSiteSummary } from './useSiteSummary';
import { WorkspacePage } from './WorkspacePage';

export function SectionList(): ReactElement {
  const navigation = useStackNavigation();
  const project = useProject((current) => current);
  const summaries = describeSections(project, useLiveResult(), useUnitSystem());
  return (
    <WorkspacePage
      title={project.name}
      subtitle={useSiteSummary()}
      actions={<ProjectMenuButton onOpenSetup={() => navigation.navigate('Setup')} />}
    >
      <ScrollPage>
        <RowGroup>
          {workspaceSections.map(({ route, title, icon }) => (
            <ListRow
              key={route}
              {...{ title, icon }}
              subtitle={summaries[route]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </ScrollPage>
      <PageFooter>
        {project.rooms.length > 0 ? (
          <ExportButton />
        ) : (
          <Button
            label={addFirstRoomLabels[project.mode]}
            icon="plus"
            variant="primary"
            onPress={() => navigation.push('NewRoom', {})}
          />
        )}
      </PageFooter>
    </WorkspacePage>
  );
}
