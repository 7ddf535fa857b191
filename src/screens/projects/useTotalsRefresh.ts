import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { calculateProject } from '../../calculation/calculateProject';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { UnreadableRecordError } from '../../storage/storageErrors';
import { useAppStores, useServices, useSettings } from '../../store/AppContext';

/** Lets the list paint, and handle touches, between two calculations. */
const REFRESH_DELAY_MS = 20;

export type TotalsFailure = 'unreadable' | 'failed';
export type TotalsFailures = Readonly<Record<string, TotalsFailure>>;

/** One object, so that clearing no failures does not render the list. */
const noFailures: TotalsFailures = {};

/**
 * Recalculates the stale totals of `summaries` one project at a time, while the screen is focused.
 * Each cached result refreshes the list, which selects the next. Returns failures by project id.
 */
export function useTotalsRefresh(summaries: readonly ProjectSummary[]): TotalsFailures {
  const { projectSaver } = useAppStores();
  const { errorReporter } = useServices();
  const { supplyDeltaF } = useSettings();
  const [failures, setFailures] = useState(noFailures);
  const { id, updatedAt } =
    summaries.find((summary) => summary.areTotalsStale && !failures[summary.id]) ?? {};

  // A restore or an edit on another screen can repair a project, so failures are tried again.
  useFocusEffect(useCallback(() => () => setFailures(noFailures), []));

  useFocusEffect(
    useCallback(() => {
      if (id === undefined) return undefined;
      const recordFailure = (failure: TotalsFailure): void =>
        setFailures((current) => ({ ...current, [id]: failure }));

      const refreshTotals = async (): Promise<void> => {
        const project = await projectSaver.load(id);
        if (!project) return;
        await projectSaver.cacheTotals(project, calculateProject(project, supplyDeltaF));
        // The cache ignores the totals of an edit whose own write has failed.
        if (project.updatedAt !== updatedAt) recordFailure('failed');
      };

      const timer = setTimeout(() => {
        refreshTotals().catch((error: unknown) => {
          errorReporter.captureException(error);
          recordFailure(error instanceof UnreadableRecordError ? 'unreadable' : 'failed');
        });
      }, REFRESH_DELAY_MS);
      return () => clearTimeout(timer);
    }, [id, updatedAt, projectSaver, errorReporter, supplyDeltaF]),
  );

  return failures;
}
