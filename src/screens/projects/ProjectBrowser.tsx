import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Choice } from '../../components/choices';
import { Column } from '../../components/Column';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { SearchField } from '../../components/fields/SearchField';
import { LoadingState } from '../../components/LoadingState';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Page } from '../../storage/database/queries';
import type { Storage } from '../../storage/openStorage';
import type { ProjectSort } from '../../storage/projects/projectSummaries';
import { usePagedQuery } from '../../store/usePagedQuery';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { ProjectGrid } from './ProjectGrid';

export const LOAD_FAILURE_TITLE = 'Projects could not be loaded';

const MIN_SEARCH_WIDTH = 170;
/** Without a basis, Yoga gives a control whose segments grow the whole row. */
const sortWidths = { tablet: 220, phone: 140 };

const sortChoices: Choice<ProjectSort>[] = [
  { value: 'recent', label: 'Recent' },
  { value: 'name', label: 'Name' },
];

interface ProjectBrowserProps {
  search: string;
  onSearch: (search: string) => void;
}

/** The search field, the sort order and the projects that match. */
export function ProjectBrowser({ search, onSearch }: ProjectBrowserProps): ReactElement {
  const { isTablet, gutter } = useLayout();
  const { fontScale } = useTheme();
  const sortWidth = isTablet ? sortWidths.tablet : sortWidths.phone * fontScale;
  const [sort, setSort] = useState<ProjectSort>('recent');
  const projects = usePagedQuery(
    'projects',
    useCallback(
      (storage: Storage, page: Page) => storage.projects.listSummaries({ search, sort, ...page }),
      [search, sort],
    ),
  );

  return (
    <Column fills>
      <Row
        wraps
        gap={isTablet ? 'lg' : 'sm'}
        style={[styles.toolbar, { paddingHorizontal: gutter }]}
      >
        <View style={[styles.search, { flexBasis: MIN_SEARCH_WIDTH * fontScale }]}>
          <SearchField
            label={isTablet ? 'Search by name, client or city' : 'Search projects'}
            value={search}
            onChange={onSearch}
          />
        </View>
        <SegmentedControl
          label="Sort by"
          choices={sortChoices}
          value={sort}
          onChange={setSort}
          style={[{ flexBasis: sortWidth }, !isTablet && styles.phoneSort]}
        />
      </Row>
      {projects.status === 'loading' && <LoadingState label="Loading projects" />}
      {projects.status === 'failed' && (
        <FailureState title={LOAD_FAILURE_TITLE} onRetry={projects.retry} />
      )}
      {projects.data?.length === 0 && search !== '' && (
        <EmptyState
          drawing="search"
          title="No matching projects"
          message="Try part of a name, client, address or city."
        >
          <Button label="Show all projects" onPress={() => onSearch('')} />
        </EmptyState>
      )}
      {projects.data && projects.data.length > 0 && (
        <ProjectGrid
          summaries={projects.data}
          listKey={`${sort} ${search}`}
          onEndReached={projects.loadMore}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.sm },
  search: { flexGrow: 100 },
  phoneSort: { flexGrow: 1 },
});
