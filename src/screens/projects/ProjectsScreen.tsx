import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { LoadingState } from '../../components/LoadingState';
import { TabHeader } from '../../components/TabHeader';
import { useStackNavigation } from '../../components/useStackNavigation';
import type { Storage } from '../../storage/openStorage';
import { useStorageQuery } from '../../store/useStorageQuery';
import { useLayout } from '../../theme/useLayout';
import { OpenFileButton } from '../backup/OpenFileButton';
import { LOAD_FAILURE_TITLE, ProjectBrowser } from './ProjectBrowser';

function countProjects(storage: Storage): Promise<number> {
  return storage.projects.count();
}

export function ProjectsScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { isTablet } = useLayout();
  const [search, setSearch] = useState('');
  const projectCount = useStorageQuery('projects', countProjects);
  const isEmpty = projectCount.data === 0;
  const isBrowsing = projectCount.status === 'loaded' && !isEmpty;

  function startNewProject(): void {
    // A search that is left in place would hide the project after Save.
    setSearch('');
    navigation.navigate('NewProject');
  }

  const newProjectButton = (
    <Button label="New project" icon="plus" variant="primary" onPress={startNewProject} />
  );
  return (
    <Column fills>
      <TabHeader title="Projects">
        {isBrowsing && <OpenFileButton isCompact={!isTablet} />}
        {isBrowsing && newProjectButton}
      </TabHeader>
      {projectCount.status === 'loading' && <LoadingState label="Loading projects" />}
      {projectCount.status === 'failed' && (
        <FailureState title={LOAD_FAILURE_TITLE} onRetry={projectCount.retry} />
      )}
      {isBrowsing && <ProjectBrowser search={search} onSearch={setSearch} />}
      {isEmpty && (
        <EmptyState
          drawing="house"
          title="No projects yet"
          message="Measure a house and see its heating and cooling loads as you go."
        >
          {newProjectButton}
          <OpenFileButton />
        </EmptyState>
      )}
    </Column>
  );
}
