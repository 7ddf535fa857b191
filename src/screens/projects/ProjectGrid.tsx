import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLastEdited } from '../../domain/lastEdited';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { LIST_DRAW_DISTANCE, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectCard } from './ProjectCard';
import { ProjectCardMenu } from './ProjectCardMenu';
import { useCurrentTime } from './useCurrentTime';
import { useTotalsRefresh, type TotalsFailure } from './useTotalsRefresh';

const MIN_COLUMN_WIDTH = 330;
const MAX_COLUMN_COUNT = 3;
const CELL_PADDING = spacing.sm;

interface ProjectGridProps {
  summaries: readonly ProjectSummary[];
  /** A change scrolls the grid back to its first card. */
  listKey: string;
  onEndReached: () => void;
}

/** The project cards in one to three columns, with their menu and deletion. */
export function ProjectGrid({ summaries, listKey, onEndReached }: ProjectGridProps): ReactElement {
  const { width, gutter } = useLayout();
  const { fontScale } = useTheme();
  const now = useCurrentTime();
  const failures = useTotalsRefresh(summaries);
  const [menuSummary, setMenuSummary] = useState<ProjectSummary>();
  const [summaryToDelete, setSummaryToDelete] = useState<ProjectSummary>();
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [listKey]);

  const fittingCount = Math.floor((width - 2 * gutter) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const getFailure = (summary: ProjectSummary | undefined): TotalsFailure | undefined =>
    summary?.areTotalsStale ? failures[summary.id] : undefined;

  return (
    <>
      <FlashList
        ref={listRef}
        data={summaries}
        numColumns={columnCount}
        drawDistance={LIST_DRAW_DISTANCE}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ProjectCard
              summary={item}
              lastEdited={formatLastEdited(item.updatedAt, now)}
              failure={getFailure(item)}
              onOpenMenu={setMenuSummary}
              onDelete={setSummaryToDelete}
            />
          </View>
        )}
        onEndReached={onEndReached}
        // A new or edited project moves to the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: gutter - CELL_PADDING, paddingBottom: gutter }}
      />
      <ProjectCardMenu
        summary={menuSummary}
        isUnreadable={getFailure(menuSummary) === 'unreadable'}
        onDelete={setSummaryToDelete}
        onDismiss={() => setMenuSummary(undefined)}
      />
      {summaryToDelete && (
        <DeleteProjectDialog
          summary={summaryToDelete}
          onDismiss={() => setSummaryToDelete(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: CELL_PADDING } });
