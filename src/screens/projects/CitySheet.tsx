import { useMemo, type ReactElement } from 'react';

import type { City } from '../../catalog/cities';
import { suggestCities } from '../../catalog/citySuggestions';
import { Sheet } from '../../components/Sheet';
import type { Storage } from '../../storage/openStorage';
import { useServices } from '../../store/AppContext';
import { useStorageQuery } from '../../store/useStorageQuery';
import { CitySearch } from './CitySearch';

const RECENT_PROJECT_COUNT = 20;

interface CitySheetProps {
  selectedCityId: string | undefined;
  onSelect: (city: City) => void;
  onDismiss: () => void;
}

async function listRecentCityIds({ projects }: Storage): Promise<(string | undefined)[]> {
  const page = { limit: RECENT_PROJECT_COUNT, offset: 0 };
  const summaries = await projects.listSummaries({ sort: 'recent', ...page });
  return summaries.map(({ cityId }) => cityId);
}

/** The city picker. It opens on the cities of recent projects, since most work is nearby. */
export function CitySheet({ selectedCityId, onSelect, onDismiss }: CitySheetProps): ReactElement {
  const { regionCode } = useServices();
  const { data: recentCityIds } = useStorageQuery('projects', listRecentCityIds);
  const suggestions = useMemo(
    () => suggestCities(recentCityIds ?? [], regionCode),
    [recentCityIds, regionCode],
  );
  return (
    <Sheet title="Pick a city" fillsHeight onDismiss={onDismiss}>
      <CitySearch suggestions={suggestions} selectedCityId={selectedCityId} onSelect={onSelect} />
    </Sheet>
  );
}
