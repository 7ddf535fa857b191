import { useCallback, useState } from 'react';

import type { StorageTopic } from '../storage/changeNotifier';
import type { Page } from '../storage/database/queries';
import type { Storage } from '../storage/openStorage';
import { useStorageQuery, type StorageQuery } from './useStorageQuery';

const FIRST_PAGE_SIZE = 24;

/** Like `useStorageQuery` for a long list: reads its start, and twice as much on `loadMore`. */
export function usePagedQuery<Item>(
  topic: StorageTopic,
  query: (storage: Storage, page: Page) => Promise<Item[]>,
): StorageQuery<Item[]> & { loadMore: () => void } {
  const [extent, setExtent] = useState({ query, limit: FIRST_PAGE_SIZE });
  const limit = extent.query === query ? extent.limit : FIRST_PAGE_SIZE;
  const result = useStorageQuery(
    topic,
    useCallback((storage: Storage) => query(storage, { limit, offset: 0 }), [query, limit]),
  );
  function loadMore(): void {
    if (result.data?.length === limit) setExtent({ query, limit: 2 * limit });
  }
  return { ...result, loadMore };
}
