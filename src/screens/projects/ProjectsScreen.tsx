import type { ReactElement } from 'react';

import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { TabHeader } from '../../components/TabHeader';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Page } from '../../storage/database/queries';
import type { Storage } from '../../storage/openStorage';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { usePagedQuery } from '../../store/usePagedQuery';

function listProjects(storage: Storage, page: Page): Promise<ProjectSummary[]> {
  return storage.projects.listSummaries({ sort: 'recent', ...page });
}

export function ProjectsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const projects = usePagedQuery('projects', listProjects);
  return (
    <Column>
      <TabHeader title="Projects" />
      {projects.data?.map(({ id, name }) => (
        <Touchable
          key={id}
          label={`Open ${name}`}
          onPress={() => navigation.navigate('Workspace', { projectId: id })}
        >
          <ListRow title={name} />
        </Touchable>
      ))}
    </Column>
  );
}
