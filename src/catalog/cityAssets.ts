/** The formats of the two city assets, shared by their generator and their readers. */

export type RegionRow = [region: string, country: string, countryCode: string];

export type CityRow = [
  id: string,
  name: string,
  stationName: string,
  regionIndex: number,
  lat: number,
  lon: number,
  elevationFt: number,
  heatDesignF: number,
  coolDesignF: number,
  dailyRangeF: number,
  grainsDiff: number,
  nearestClimateZone: string,
  hasOwnClimateZone: 0 | 1,
];

export interface CitiesAsset {
  regions: RegionRow[];
  /** Largest city first, and a city's primary station before its others. */
  cities: CityRow[];
}

/** One name under which a station is found. */
export type CityNameRow = [
  nameKey: string,
  cityIndex: number,
  regionKeyIndex: number,
  /** `getLetterMasks` of all the keys that this row is matched against. */
  firstLetterMask: number,
  secondLetterMask: number,
  nearbyCityName?: string,
];

/** A key is normalized text with a space before each word, so `includes` finds word prefixes. */
export interface CitySearchAsset {
  /** In the order of `CitiesAsset.cities`. */
  names: CityNameRow[];
  /** Region and country names and codes. These keys also end with a space. */
  regionKeys: string[];
  /** Indexed by `cityIndex`. */
  stationKeys: string[];
  /** The primary stations of the largest cities. */
  suggestedCityIndexes: number[];
}

/** Returns a bit set of the characters at `index` in the words of `key`. Some share a bit. */
function getCharacterMask(key: string, index: number): number {
  const words = key.split(' ').filter((word) => word.length > index);
  return words.reduce((mask, word) => mask | (1 << (word.charCodeAt(index) % 28)), 0);
}

/** A key can hold the words of a query only if its masks include those of the query. */
export function getLetterMasks(key: string): [firstLetterMask: number, secondLetterMask: number] {
  return [getCharacterMask(key, 0), getCharacterMask(key, 1)];
}
