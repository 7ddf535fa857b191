import { useCallback } from 'react';

import type { Page } from '../../../storage/database/queries';
import type {
  EquipmentFilter,
  EquipmentSummary,
} from '../../../storage/equipment/equipmentSummaries';
import type { Storage } from '../../../storage/openStorage';
import { usePagedQuery } from '../../../store/usePagedQuery';

export type EquipmentSummaries = ReturnType<typeof usePagedQuery<EquipmentSummary>>;

export function useEquipmentSummaries({
  search,
  projectId,
  site,
  dueOnOrBefore,
}: Omit<EquipmentFilter, 'serial'>): EquipmentSummaries {
  return usePagedQuery(
    'equipment',
    useCallback(
      (storage: Storage, page: Page) =>
        storage.equipment.listSummaries({ search, projectId, site, dueOnOrBefore, ...page }),
      [search, projectId, site, dueOnOrBefore],
    ),
  );
}
