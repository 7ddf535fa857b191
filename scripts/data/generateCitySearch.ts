import {
  type CityNameRow,
  type CitySearchAsset,
  getLetterMasks,
} from '../../src/catalog/cityAssets';
import { normalizeSearchText } from '../../src/domain/searchText';
import { ValuePool } from './ValuePool';
import { getDistanceKm, readStations, type Station } from './weatherStations';

const SUGGESTED_CITY_COUNT = 100;

/** The source gives no region for a nearby city, which can lie this far across a state line. */
const NEIGHBORING_REGION_RADIUS_KM = 50;

const abbreviations = [
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
] as const;

const aliasesByCountryCode: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain',
  TR: 'Turkey',
  US: 'USA',
};

function createKey(text: string): string {
  return ` ${normalizeSearchText(text)}`;
}

/** Returns the key of `name`, and of its other spelling when it has one ("St.", "Saint"). */
function createNameKeys(name: string): string[] {
  const key = createKey(name);
  const spellings = abbreviations.flatMap(([short, long]) => [
    key.replace(` ${short} `, ` ${long} `),
    key.replace(` ${long} `, ` ${short} `),
  ]);
  return [...new Set([key, ...spellings])];
}

function createRegionKey(station: Station, neighbors: Station[] = []): string {
  const regionNames = [station, ...neighbors].flatMap((each) => [each.regionCode, each.regionName]);
  const countryAlias = aliasesByCountryCode[station.countryCode];
  const names = new Set([...regionNames, station.countryName, station.countryCode, countryAlias]);
  return `${createKey([...names].join(' '))} `;
}

function findNeighbors(station: Station, stations: Station[]): Station[] {
  return stations.filter(
    (other) =>
      other.countryCode === station.countryCode &&
      getDistanceKm(station, other) <= NEIGHBORING_REGION_RADIUS_KM,
  );
}

export function generateCitySearch(): CitySearchAsset {
  const stations = readStations();
  const regionKeys = new ValuePool<string>();
  const names: CityNameRow[] = [];

  stations.forEach((station, cityIndex) => {
    const regionKey = createRegionKey(station);
    for (const nameKey of createNameKeys(station.cityName)) {
      const masks = getLetterMasks(nameKey + regionKey + createKey(station.stationName));
      names.push([nameKey, cityIndex, regionKeys.add(regionKey), ...masks]);
    }
    if (station.nearbyCities.length === 0) return;

    const nearbyRegionKey = createRegionKey(station, findNeighbors(station, stations));
    for (const nearbyCityName of station.nearbyCities) {
      for (const nameKey of createNameKeys(nearbyCityName)) {
        const masks = getLetterMasks(nameKey + nearbyRegionKey);
        names.push([nameKey, cityIndex, regionKeys.add(nearbyRegionKey), ...masks, nearbyCityName]);
      }
    }
  });

  return {
    names,
    regionKeys: regionKeys.values,
    stationKeys: stations.map((station) => createKey(station.stationName)),
    suggestedCityIndexes: stations
      .flatMap((station, cityIndex) => (station.isPrimary ? [cityIndex] : []))
      .slice(0, SUGGESTED_CITY_COUNT),
  };
}
