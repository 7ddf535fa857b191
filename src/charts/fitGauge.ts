import { clamp } from '../calculation/numeric';
import type { Fit } from '../calculation/sizing/evaluateOption';
import { createScale } from './axis';

/** Positions along a track, each from 0 to 100 percent of its length. */
export interface FitGauge {
  rangeStartPct: number;
  rangeEndPct: number;
  /** Absent until the capacity is entered. */
  markerPct?: number;
}

/** The track shows this multiple of the load, which puts the load at its center. */
const TRACK_LOAD_RATIO = 2;
/** A range that would reach the end of the track lengthens it to this multiple of its limit. */
const TRACK_LIMIT_RATIO = 1.15;
/** Keeps the marker of an off-scale capacity on the track. */
const MARKER_INSET_PCT = 1.5;

/** Returns undefined when there is no load to compare with. */
export function createFitGauge(fit: Fit): FitGauge | undefined {
  if (fit.status === 'noLoad') return undefined;
  const { minBtuh, maxBtuh } = fit.range;
  const trackBtuh = Math.max(TRACK_LOAD_RATIO * fit.loadBtuh, TRACK_LIMIT_RATIO * (maxBtuh ?? 0));
  const scale = createScale({ min: 0, max: trackBtuh }, 0, 100);
  return {
    rangeStartPct: scale(minBtuh),
    rangeEndPct: scale(maxBtuh ?? trackBtuh),
    markerPct:
      'capacityBtuh' in fit
        ? clamp(scale(fit.capacityBtuh), MARKER_INSET_PCT, 100 - MARKER_INSET_PCT)
        : undefined,
  };
}
