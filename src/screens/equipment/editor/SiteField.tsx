import { useCallback, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import type { Storage } from '../../../storage/openStorage';
import { useStorageQuery } from '../../../store/useStorageQuery';
import { FormTextField } from '../FormTextField';

const MAX_SUGGESTION_COUNT = 3;

/** Suggests the sites of earlier records. */
export function SiteField(): ReactElement {
  const site = useWatch<EquipmentFormValues, 'site'>({ name: 'site' }) ?? '';
  const { data: suggestedSites } = useStorageQuery(
    'equipment',
    useCallback(
      ({ equipment }: Storage) => equipment.suggestSites(site, MAX_SUGGESTION_COUNT),
      [site],
    ),
  );
  return (
    <FormTextField
      name="site"
      label={equipmentFieldLabels.site}
      placeholder="Address or building"
      autoCapitalize="words"
      suggestedTexts={suggestedSites}
    />
  );
}
