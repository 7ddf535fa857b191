import { useCallback, useState, type ReactElement } from 'react';

import { Sheet } from '../../../components/Sheet';
import type { Page } from '../../../storage/database/queries';
import type { Storage } from '../../../storage/openStorage';
import type { ProjectSummary } from '../../../storage/projects/projectSummaries';
import { usePagedQuery } from '../../../store/usePagedQuery';
import { SearchableChoices, type SearchableChoice } from '../SearchableChoices';

export const NO_PROJECT_LABEL = 'Not linked';

interface ProjectSheetProps {
  selectedId: string | undefined;
  onSelect: (projectId: string | undefined) => void;
  onDismiss: () => void;
}

export function ProjectSheet({ selectedId, onSelect, onDismiss }: ProjectSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const projects = usePagedQuery(
    'projects',
    useCallback(
      (storage: Storage, page: Page) =>
        storage.projects.listSummaries({ search, sort: 'recent', ...page }),
      [search],
    ),
  );

  function createChoice(project: ProjectSummary | undefined): SearchableChoice {
    return {
      key: project?.id ?? '',
      title: project?.name ?? NO_PROJECT_LABEL,
      subtitle: project?.client,
      icon: project ? 'home-city' : 'link-variant-off',
      isSelected: project?.id === selectedId,
      onPress: () => {
        onDismiss();
        onSelect(project?.id);
      },
    };
  }

  const matches = projects.data ?? [];
  return (
    <Sheet title="Link a project" onDismiss={onDismiss} fillsHeight>
      <SearchableChoices
        searchLabel="Search projects"
        query={projects}
        choices={(search === '' ? [undefined, ...matches] : matches).map(createChoice)}
        onSearch={setSearch}
      />
    </Sheet>
  );
}
