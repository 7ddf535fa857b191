import { z } from 'zod';

import { numberCell, readSourceTable } from './readSourceTable';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const stationSchema = z.object({
  id: z.string(),
  cityName: z.string(),
  stationName: z.string(),
  regionCode: z.string().optional(),
  regionName: z.string().optional(),
  countryCode: z.string(),
  countryName: z.string(),
  lat: numberCell,
  lon: numberCell,
  elevationFt: numberCell,
  heating99F: numberCell,
  cooling1F: numberCell,
  dailyRangeF: numberCell,
  grainsDiff: numberCell,
  climateZone: z.string().optional(),
  population: numberCell,
  isPrimary: z.stringbool(),
  nearbyCities: z
    .string()
    .transform((names) => names.split('|'))
    .default([]),
});
export type Station = z.infer<typeof stationSchema>;

/** Returns the stations in search order: largest city first, then its primary station. */
export function readStations(): Station[] {
  return readSourceTable('weather-stations.csv', stationSchema).sort(
    (a, b) => b.population - a.population || Number(b.isPrimary) - Number(a.isPrimary),
  );
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(a: Station, b: Station): number {
  const latA = a.lat * RADIANS_PER_DEGREE;
  const latB = b.lat * RADIANS_PER_DEGREE;
  const lonDelta = (b.lon - a.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((latB - latA) / 2) ** 2 +
    Math.cos(latA) * Math.cos(latB) * Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
