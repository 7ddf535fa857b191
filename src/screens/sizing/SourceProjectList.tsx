import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findCity, formatCityName } from '../../catalog/cities';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import type { Page } from '../../storage/database/queries';
import type { Storage } from '../../storage/openStorage';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { useProject } from '../../store/OpenProjectContext';
import { usePagedQuery } from '../../store/usePagedQuery';
import { spacing } from '../../theme/metrics';

interface SourceProjectListProps {
  search: string;
  onPick: (projectId: string) => void;
  /** Offered when no project has an option to copy. */
  onEnterCapacities: () => void;
}

function describeProject({ cityId, client }: ProjectSummary): string {
  const city = findCity(cityId);
  return [city && formatCityName(city), client].filter(Boolean).join(' · ');
}

/** The other projects that have an equipment option, most recent first. */
export function SourceProjectList({
  search,
  onPick,
  onEnterCapacities,
}: SourceProjectListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const openProjectId = useProject((project) => project.id);
  const query = usePagedQuery(
    'projects',
    useCallback(
      (storage: Storage, page: Page) =>
        storage.projects.listSummaries({
          ...page,
          search,
          sort: 'recent',
          requiresEquipmentOptions: true,
        }),
      [search],
    ),
  );
  if (query.status === 'loading') return <LoadingState label="Loading projects" />;
  if (query.status === 'failed') {
    return <FailureState title="The projects could not be read" onRetry={query.retry} />;
  }
  const projects = query.data.filter((project) => project.id !== openProjectId);
  if (projects.length === 0) {
    return search.trim() === '' ? (
      <EmptyState
        drawing="equipment"
        title="Nothing to copy yet"
        message="No other project has an equipment option."
      >
        <Button
          label="Enter capacities"
          icon="pencil"
          variant="primary"
          onPress={onEnterCapacities}
        />
      </EmptyState>
    ) : (
      <EmptyState
        drawing="search"
        title="No project matches"
        message="Only projects that have an option are listed. Try a name, client or city."
      />
    );
  }
  return (
    <FlashList
      data={projects}
      keyExtractor={(project) => project.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      onEndReached={query.loadMore}
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <ListRow
            title={item.name}
            subtitle={describeProject(item)}
            icon="home-outline"
            onPress={() => onPick(item.id)}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm, paddingVertical: 0 } });
