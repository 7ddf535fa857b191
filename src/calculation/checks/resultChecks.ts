import { findRecord } from '../../domain/records';
import { sumValues } from '../../units/rounding';
import { getAboveGradeFloorAreaFt2 } from './envelopeChecks';
import type { CheckContext, InputCheck } from './inputCheck';

/** Most houses have 8 to 25%; these are far enough outside to suggest a mistake. */
const MIN_GLASS_PCT = 5;
const MAX_GLASS_PCT = 35;
const MIN_FT2_PER_TON = 350;
const MAX_FT2_PER_TON = 3000;
/** Below this summer difference, a very small cooling load is plausible. */
const MIN_WARM_SUMMER_DELTA_F = 10;

/** Until the house is complete, its ratios are expected to be off. */
function isIncomplete({ draftReasons }: CheckContext): boolean {
  return draftReasons.some(({ id }) => id !== 'altitude' && id !== 'glassPeak');
}

export function checkGlassArea(context: CheckContext): InputCheck[] {
  const { project, loads, format } = context;
  const glassAreaFt2 = sumValues(
    project.rooms
      .flatMap((room) => room.surfaces)
      .flatMap((surface) => surface.openings)
      .filter((opening) => findRecord(project.glazingTypes, opening.typeId))
      .map((opening) => opening.areaFt2 * opening.count),
  );
  const glassPct = (100 * glassAreaFt2) / loads.floorAreaFt2;
  const isHigh = glassPct > MAX_GLASS_PCT;
  // A basement has little glass, so it does not count toward the minimum.
  const minGlassAreaFt2 = (MIN_GLASS_PCT / 100) * getAboveGradeFloorAreaFt2(project.rooms);
  const isLow = glassAreaFt2 < minGlassAreaFt2 && !isIncomplete(context);
  if (!isHigh && !isLow) return [];

  const advice = isHigh ? 'Check window sizes and counts.' : 'Look for windows that are missing.';
  return [
    {
      id: isHigh ? 'glassArea:high' : 'glassArea:low',
      severity: 'warning',
      title: isHigh ? 'A lot of glass for this house' : 'Very little glass for this house',
      message: `Glass is ${format(Math.round(glassPct), 'percent')} of the floor area, where most houses have 8 to 25%. ${advice}`,
      target: { kind: 'section', section: 'rooms' },
    },
  ];
}

export function checkAreaPerTon(context: CheckContext): InputCheck[] {
  const { project, loads, format } = context;
  const { ft2PerTon } = loads.checksums;
  if (ft2PerTon === undefined || isIncomplete(context)) return [];
  const isLoadHigh = ft2PerTon < MIN_FT2_PER_TON;
  // A basement adds floor area but little cooling load.
  const aboveGradeFraction = getAboveGradeFloorAreaFt2(project.rooms) / loads.floorAreaFt2;
  const isLoadLow =
    ft2PerTon * aboveGradeFraction > MAX_FT2_PER_TON &&
    loads.basis.coolDeltaF >= MIN_WARM_SUMMER_DELTA_F;
  if (!isLoadHigh && !isLoadLow) return [];

  const limit = isLoadHigh
    ? `below ${format(MIN_FT2_PER_TON, 'areaPerCapacity')}. Check the largest figures in the breakdown.`
    : `above ${format(MAX_FT2_PER_TON, 'areaPerCapacity')}. Look for what the breakdown is missing.`;
  return [
    {
      id: isLoadHigh ? 'coolingLoad:high' : 'coolingLoad:low',
      severity: 'warning',
      title: `The cooling load is unusually ${isLoadHigh ? 'high' : 'low'}`,
      message: `It comes to ${format(ft2PerTon, 'areaPerCapacity')}, and few houses are ${limit}`,
      target: { kind: 'section', section: 'breakdown' },
    },
  ];
}

export function checkRaisedLatent({ loads, format }: CheckContext): InputCheck[] {
  if (loads.raisedLatentBtuh === 0) return [];
  return [
    {
      id: 'latentRaisedToZero',
      severity: 'note',
      title: 'The latent load is raised to zero',
      message: `Dry outside air removes ${format(loads.raisedLatentBtuh, 'heatFlow')} more moisture than the house gains. That does not reduce the cooling load.`,
      target: { kind: 'section', section: 'breakdown' },
    },
  ];
}
