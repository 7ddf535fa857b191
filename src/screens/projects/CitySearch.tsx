import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';

import type { City } from '../../catalog/cities';
import { searchCities } from '../../catalog/citySearch';
import type { CitySuggestion } from '../../catalog/citySuggestions';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { CityRow } from './CityRow';

interface CitySearchProps {
  /** Listed while the search is blank. */
  suggestions: readonly CitySuggestion[];
  selectedCityId: string | undefined;
  onSelect: (city: City) => void;
}

/** The body of the city picker. */
export function CitySearch({
  suggestions,
  selectedCityId,
  onSelect,
}: CitySearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => (deferredQuery.trim() === '' ? suggestions : searchCities(deferredQuery)),
    [deferredQuery, suggestions],
  );
  const listRef = useRef<FlashListRef<CitySuggestion>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <SearchField label="Search cities" value={query} onChange={changeQuery} autoFocus />
      {matches.length === 0 ? (
        <EmptyState
          drawing="search"
          title="No matching city"
          message="Try a larger city or an airport nearby, or search by state or country."
        />
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={({ city }) => city.id}
          renderItem={({ item }) => (
            <CityRow
              match={item}
              isSelected={item.city.id === selectedCityId}
              onSelect={onSelect}
            />
          )}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}
