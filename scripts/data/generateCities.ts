import type { CitiesAsset, CityRow, RegionRow } from '../../src/catalog/cityAssets';
import { ValuePool } from './ValuePool';
import { getDistanceKm, readStations, type Station } from './weatherStations';

function findNearestClimateZone(station: Station, stations: Station[]): string {
  let nearest = { climateZone: '', distanceKm: Infinity };
  for (const other of stations) {
    if (other.climateZone === undefined) continue;
    const distanceKm = getDistanceKm(station, other);
    if (distanceKm < nearest.distanceKm) nearest = { climateZone: other.climateZone, distanceKm };
  }
  return nearest.climateZone;
}

export function generateCities(): CitiesAsset {
  const stations = readStations();
  const regions = new ValuePool<RegionRow>();
  const cities = stations.map((station): CityRow => [
    station.id,
    station.cityName,
    station.stationName,
    regions.add([
      station.regionCode ?? station.regionName ?? '',
      station.countryName,
      station.countryCode,
    ]),
    station.lat,
    station.lon,
    station.elevationFt,
    // Whole degrees, so that the temperature shown is the one that the calculation uses.
    Math.round(station.heating99F),
    Math.round(station.cooling1F),
    station.dailyRangeF,
    station.grainsDiff,
    station.climateZone ?? findNearestClimateZone(station, stations),
    station.climateZone === undefined ? 0 : 1,
  ]);
  return { regions: regions.values, cities };
}
