import type { CitiesAsset } from './cityAssets';
import { getRow } from './getRow';

/** A weather station, under the name of the city that it serves. */
export interface City {
  id: string;
  name: string;
  /** A postal code in the US and Canada ("OH"), elsewhere a name or empty. */
  region: string;
  country: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  stationName: string;
  lat: number;
  lon: number;
  elevationFt: number;
  /** The 99% heating dry bulb, in whole °F. */
  heatDesignF: number;
  /** The 1% cooling dry bulb, in whole °F. */
  coolDesignF: number;
  /** The mean daily range of the hottest month, to 0.1 °F. */
  dailyRangeF: number;
  /** Outdoor minus indoor moisture in gr/lb, for 75 °F and 50% RH indoors. Negative when dry. */
  grainsDiff: number;
  /** For example "5A". Absent when none is published for the station. */
  climateZone?: string;
  /** `climateZone`, or that of the nearest station that has one. */
  nearestClimateZone: string;
}

const countryCodesNamedByRegion = ['US', 'CA'];

/** Cities are created on demand, and once, so that callers can compare them by reference. */
const citiesById = new Map<string, City>();

function loadCitiesAsset(): CitiesAsset {
  return require('../../assets/data/cities.json');
}

/** Returns the city at `cityIndex` in the order of `listCities`. */
export function getCityByIndex(cityIndex: number): City {
  const { cities, regions } = loadCitiesAsset();
  const [
    id,
    name,
    stationName,
    regionIndex,
    lat,
    lon,
    elevationFt,
    heatDesignF,
    coolDesignF,
    dailyRangeF,
    grainsDiff,
    nearestClimateZone,
    hasOwnClimateZone,
  ] = getRow(cities, cityIndex);
  const cachedCity = citiesById.get(id);
  if (cachedCity) return cachedCity;

  const [region, country, countryCode] = getRow(regions, regionIndex);
  const city: City = {
    id,
    name,
    region,
    country,
    countryCode,
    stationName,
    lat,
    lon,
    elevationFt,
    heatDesignF,
    coolDesignF,
    dailyRangeF,
    grainsDiff,
    climateZone: hasOwnClimateZone ? nearestClimateZone : undefined,
    nearestClimateZone,
  };
  citiesById.set(id, city);
  return city;
}

export function findCity(id: string | undefined): City | undefined {
  if (id === undefined) return undefined;
  const cachedCity = citiesById.get(id);
  if (cachedCity) return cachedCity;

  const cityIndex = loadCitiesAsset().cities.findIndex((row) => row[0] === id);
  return cityIndex === -1 ? undefined : getCityByIndex(cityIndex);
}

/** Returns every station, largest city first. */
export function listCities(): City[] {
  return loadCitiesAsset().cities.map((_row, cityIndex) => getCityByIndex(cityIndex));
}

/** Returns the first station of each of the `limit` largest cities in a country. */
export function listLargestCities(countryCode: string, limit: number): City[] {
  const { cities, regions } = loadCitiesAsset();
  const cityIndexesByName = new Map<string, number>();
  for (const [cityIndex, [, name, , regionIndex]] of cities.entries()) {
    if (cityIndexesByName.size === limit) break;
    const [, , regionCountryCode] = getRow(regions, regionIndex);
    if (regionCountryCode === countryCode && !cityIndexesByName.has(name)) {
      cityIndexesByName.set(name, cityIndex);
    }
  }
  return [...cityIndexesByName.values()].map(getCityByIndex);
}

/** "Columbus, OH" in the US and Canada; "Oslo, Norway" elsewhere. */
export function formatCityName(city: City): string {
  const isNamedByRegion = countryCodesNamedByRegion.includes(city.countryCode);
  return `${city.name}, ${isNamedByRegion ? city.region : city.country}`;
}
