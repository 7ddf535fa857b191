import type { DailyRange } from '../catalog/loadTablesSchema';
import type { Climate, HouseInput } from './loadInput';

const MIN_MEDIUM_DAILY_RANGE_F = 16;
const MAX_MEDIUM_DAILY_RANGE_F = 25;
/** Manual J Table 10A as a straight line; valid from −1,500 to 16,000 ft. */
const AIR_DENSITY_LOSS_PER_FT = 0.0000308;

/** The driving differences that every component shares. */
export interface DesignBasis {
  heatDeltaF: number;
  coolDeltaF: number;
  /** Negative when the summer design temperature is below the indoor temperature. */
  rawCoolDeltaF: number;
  dailyRange: DailyRange;
  grainsDiff: number;
  /** Air density relative to sea level; 1 when no elevation applies. */
  altitudeFactor: number;
}

function classifyDailyRange(dailyRangeF: number): DailyRange {
  if (dailyRangeF < MIN_MEDIUM_DAILY_RANGE_F) return 'low';
  return dailyRangeF > MAX_MEDIUM_DAILY_RANGE_F ? 'high' : 'medium';
}

export function calculateDesignBasis(climate: Climate, house: HouseInput): DesignBasis {
  const rawCoolDeltaF = climate.coolDesignF - house.indoorCoolF;
  return {
    heatDeltaF: Math.max(0, house.indoorHeatF - climate.heatDesignF),
    coolDeltaF: Math.max(0, rawCoolDeltaF),
    rawCoolDeltaF,
    dailyRange: classifyDailyRange(climate.dailyRangeF),
    grainsDiff: climate.grainsDiff,
    altitudeFactor: 1 - AIR_DENSITY_LOSS_PER_FT * (house.elevationFt ?? 0),
  };
}
