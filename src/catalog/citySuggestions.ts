import { findCity, listLargestCities } from './cities';
import { searchCities, type CityMatch } from './citySearch';

const MAX_RECENT_COUNT = 5;
const MAX_DOMESTIC_COUNT = 30;

export interface CitySuggestion extends CityMatch {
  isRecent?: boolean;
}

/**
 * The list before a search, each station once: `recentCityIds` in their order, then the largest
 * cities of `countryCode`, then those of the world.
 */
export function suggestCities(
  recentCityIds: readonly (string | undefined)[],
  countryCode: string | null,
): CitySuggestion[] {
  const recentCities = [...new Set(recentCityIds)]
    .flatMap((id) => findCity(id) ?? [])
    .slice(0, MAX_RECENT_COUNT);
  const domesticCities = countryCode ? listLargestCities(countryCode, MAX_DOMESTIC_COUNT) : [];
  const worldCities = searchCities('').map(({ city }) => city);
  return [...new Set([...recentCities, ...domesticCities, ...worldCities])].map((city) => ({
    city,
    isRecent: recentCities.includes(city),
  }));
}
