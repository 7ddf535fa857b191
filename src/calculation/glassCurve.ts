import { getLoadTables } from '../catalog/loadTables';
import { sumValues } from '../units/rounding';
import { allocateLoad, type RoomLedger } from './ledger';
import { createFactor } from './lineItem';

/** A house has adequate exposure diversity (AED) while its peak is within this multiple. */
const PEAK_TO_MEAN_LIMIT = 1.3;

/** The sensible gain through windows and skylights over a design day. */
export interface GlassCurve {
  /** 8 to 19, in solar time. */
  hours: readonly number[];
  hourlyBtuh: readonly number[];
  meanBtuh: number;
  peakBtuh: number;
  /** The peak that the daily average already covers. */
  limitBtuh: number;
  /** The part of the peak above `limitBtuh`, whether or not the load includes it. */
  excursionBtuh: number;
}

/** Sums series of hourly gains into one curve. */
export function createGlassCurve(hourlyGains: readonly (readonly number[])[]): GlassCurve {
  const { hours } = getLoadTables();
  const hourlyBtuh = hours.map((_, index) =>
    hourlyGains.reduce((sumBtuh, gains) => sumBtuh + (gains[index] ?? 0), 0),
  );
  const meanBtuh = sumValues(hourlyBtuh) / hours.length;
  const peakBtuh = Math.max(...hourlyBtuh);
  const limitBtuh = PEAK_TO_MEAN_LIMIT * Math.max(0, meanBtuh);
  const excursionBtuh = Math.max(0, peakBtuh - limitBtuh);
  return { hours, hourlyBtuh, meanBtuh, peakBtuh, limitBtuh, excursionBtuh };
}

/** Adds the block excursion, split in proportion to each room's own. */
export function addGlassPeak(
  ledgers: readonly RoomLedger[],
  blockCurve: GlassCurve,
  roomCurves: readonly GlassCurve[],
): void {
  const weights = roomCurves.map((curve) => curve.excursionBtuh);
  allocateLoad(ledgers, weights, {
    component: 'aedExcursion',
    load: 'sensible',
    term: 'glassPeak',
    factors: [createFactor('heatFlow', blockCurve.excursionBtuh)],
  });
}
