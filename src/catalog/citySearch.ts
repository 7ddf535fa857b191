import { splitSearchWords } from '../domain/searchText';
import { type City, getCityByIndex } from './cities';
import { type CityNameRow, type CitySearchAsset, getLetterMasks } from './cityAssets';
import { getRow } from './getRow';

export interface CityMatch {
  city: City;
  /** Present when the query names a nearby city that has no station of its own. */
  nearbyCityName?: string;
}

const DEFAULT_LIMIT = 50;

/** Best first. The examples are queries for "New York City, NY", Kennedy Airport. */
const matchRanks = {
  /** "new york city", "new york city ny" */
  wholeName: 0,
  /** "new yo", "new york city n" */
  namePrefix: 1,
  /** "york ny" */
  nameWords: 2,
  /** "kennedy", "ny" */
  otherWords: 3,
};

interface Query {
  key: string;
  /** The words of `key`, each with its leading space. */
  wordKeys: string[];
}

function loadSearchAsset(): CitySearchAsset {
  return require('../../assets/data/city-search.json');
}

function hasEveryWord(
  query: Query,
  nameKey: string,
  regionKey: string,
  stationKey: string,
): boolean {
  for (const wordKey of query.wordKeys) {
    if (
      !nameKey.includes(wordKey) &&
      !regionKey.includes(wordKey) &&
      !stationKey.includes(wordKey)
    ) {
      return false;
    }
  }
  return true;
}

function hasNameWord(query: Query, nameKey: string): boolean {
  return query.wordKeys.some((wordKey) => nameKey.includes(wordKey));
}

/** Ranks a name for which `hasEveryWord` is true. */
function getMatchRank(query: Query, nameKey: string, regionKey: string): number {
  if (nameKey.startsWith(query.key)) {
    return nameKey === query.key ? matchRanks.wholeName : matchRanks.namePrefix;
  }
  if (query.key.startsWith(nameKey)) {
    const qualifierKey = query.key.slice(nameKey.length);
    // In "jackson mi" the qualifier is the code of Michigan, and only a prefix of Mississippi.
    if (regionKey.includes(`${qualifierKey} `)) return matchRanks.wholeName;
    if (regionKey.includes(qualifierKey)) return matchRanks.namePrefix;
  }
  return hasNameWord(query, nameKey) && hasEveryWord(query, nameKey, regionKey, '')
    ? matchRanks.nameWords
    : matchRanks.otherWords;
}

/** Returns the matching names by rank. Within a rank, a station's own city precedes nearby ones. */
function findRankedNames(query: Query, limit: number): CityNameRow[] {
  const { names, regionKeys, stationKeys } = loadSearchAsset();
  const buckets = Object.values(matchRanks).map(() => ({
    own: [] as CityNameRow[],
    nearby: [] as CityNameRow[],
  }));

  const lastRankRows = getRow(buckets, matchRanks.otherWords).own;
  const [firstMask, secondMask] = getLetterMasks(query.key);

  // This loop runs for every name on each keystroke, so it avoids destructuring and sorting.
  names.forEach((row) => {
    // The masks reject most rows before any string is searched.
    if ((row[3] & firstMask) !== firstMask || (row[4] & secondMask) !== secondMask) return;

    const nameKey = row[0];
    // Once the last rank is full, as it soon is for "airport", only a match in the name counts.
    if (lastRankRows.length === limit && !hasNameWord(query, nameKey)) return;

    const regionKey = getRow(regionKeys, row[2]);
    const isNearby = row[5] !== undefined;
    const stationKey = isNearby ? '' : getRow(stationKeys, row[1]);
    if (!hasEveryWord(query, nameKey, regionKey, stationKey)) return;

    const rank = getMatchRank(query, nameKey, regionKey);
    if (isNearby && rank === matchRanks.otherWords) return;

    const bucket = getRow(buckets, rank);
    const rows = isNearby ? bucket.nearby : bucket.own;
    const isSameStation = rows[rows.length - 1]?.[1] === row[1];
    if (rows.length < limit && !isSameStation) rows.push(row);
  });
  return buckets.flatMap((bucket) => [...bucket.own, ...bucket.nearby]);
}

/**
 * Finds stations by city, nearby city, station, region or country, each station once. Every word
 * of `queryText` must begin a word of those. Equally good matches list the larger city first.
 * An empty query gives the largest cities.
 */
export function searchCities(queryText: string, limit = DEFAULT_LIMIT): CityMatch[] {
  const wordKeys = splitSearchWords(queryText).map((word) => ` ${word}`);
  if (wordKeys.length === 0) {
    const cityIndexes = loadSearchAsset().suggestedCityIndexes.slice(0, limit);
    return cityIndexes.map((cityIndex) => ({ city: getCityByIndex(cityIndex) }));
  }

  // The longest word excludes the most names, so it is tested first.
  const query = {
    key: wordKeys.join(''),
    wordKeys: [...new Set(wordKeys)].sort((a, b) => b.length - a.length),
  };
  const matchesByCityIndex = new Map<number, CityMatch>();
  for (const [, cityIndex, , , , nearbyCityName] of findRankedNames(query, limit)) {
    if (matchesByCityIndex.size === limit) break;
    if (!matchesByCityIndex.has(cityIndex)) {
      matchesByCityIndex.set(cityIndex, { city: getCityByIndex(cityIndex), nearbyCityName });
    }
  }
  return [...matchesByCityIndex.values()];
}
