import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { StorageTopic } from '../storage/changeNotifier';
import type { Storage } from '../storage/openStorage';
import { useAppStores, useServices } from './AppContext';

type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'loaded'; data: Data };

export type StorageQuery<Data> = QueryState<Data> & { retry: () => void };

/**
 * Runs `query` while the screen is focused, and again after each write to `topic`. The previous
 * data stays in view until the next arrives. Memoize `query`: a new function runs again.
 */
export function useStorageQuery<Data>(
  topic: StorageTopic,
  query: (storage: Storage) => Promise<Data>,
): StorageQuery<Data> {
  const { storage } = useAppStores();
  const { errorReporter } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const rerun = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      let latestRunIndex = 0;
      function runQuery(): void {
        latestRunIndex += 1;
        const runIndex = latestRunIndex;
        query(storage).then(
          (data) => {
            if (runIndex === latestRunIndex) setState({ status: 'loaded', data });
          },
          (error: unknown) => {
            errorReporter.captureException(error);
            if (runIndex === latestRunIndex) setState({ status: 'failed', error });
          },
        );
      }
      rerun.current = runQuery;
      runQuery();
      const unsubscribe = storage.subscribe((changedTopic) => {
        if (changedTopic === topic) runQuery();
      });
      return () => {
        latestRunIndex += 1;
        unsubscribe();
      };
    }, [storage, errorReporter, topic, query]),
  );

  return { ...state, retry: () => rerun.current?.() };
}
