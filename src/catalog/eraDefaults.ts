import type { City } from './cities';

/** Library construction numbers. The keys of the floors are their families. */
export interface EraConstructionNumbers {
  wall: string;
  garageWall: string;
  basementWall: string;
  atticCeiling: string;
  roof: string;
  slab: string;
  basementFloor: string;
  floorOverVentedCrawlspace: string;
  floorOverSealedCrawlspace: string;
  floorOverGarage: string;
  floorOverOutdoors: string;
  window: string;
  door: string;
}

export interface EraDefaults {
  /** The first year of the era; 0 for the oldest. */
  fromYear: number;
  /** The zone whose figures are used: "5A", or "5" when they cover every moisture regime. */
  climateZone: string;
  /** `stock` is the median US house as it stands today; `code` is the energy code minimum. */
  basis: 'stock' | 'code';
  /** Natural air changes per hour at heating design conditions, not ACH50. */
  heatingAch: number;
  constructionNumbers: EraConstructionNumbers;
}

export interface EraDefaultsAsset {
  /** By `fromYear`, then by `climateZone`. */
  houses: EraDefaults[];
}

function loadEraAsset(): EraDefaultsAsset {
  return require('../../assets/data/era-defaults.json');
}

/** A step in the zone number (temperature) outweighs a different letter (moisture). */
function getZoneDistance(zoneA: string, zoneB: string): number {
  const numberDistance = Math.abs(parseInt(zoneA, 10) - parseInt(zoneB, 10));
  return 2 * numberDistance + (zoneA.slice(1) === zoneB.slice(1) ? 0 : 1);
}

/** Returns the typical US house of `yearBuilt` in the nearest climate zone that has figures. */
export function getEraDefaults(
  city: Pick<City, 'nearestClimateZone'>,
  yearBuilt: number,
): EraDefaults {
  const earlierHouses = loadEraAsset().houses.filter((house) => house.fromYear <= yearBuilt);
  const eraYear = earlierHouses[earlierHouses.length - 1]?.fromYear;
  if (eraYear === undefined) throw new RangeError(`yearBuilt must be >= 0, received ${yearBuilt}`);

  const getDistance = (house: EraDefaults): number =>
    getZoneDistance(house.climateZone, city.nearestClimateZone);
  return earlierHouses
    .filter((house) => house.fromYear === eraYear)
    .reduce((nearest, house) => (getDistance(house) < getDistance(nearest) ? house : nearest));
}
