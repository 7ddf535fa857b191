import { locateCapacity } from '../../calculation/sizing/capacityRanges';
import type { Fit, FitSubject, OptionEvaluation } from '../../calculation/sizing/evaluateOption';
import type { SizingLoads } from '../../calculation/sizing/sizingLoads';
import { unitKindLabels } from '../../domain/sizingLabels';
import type { EquipmentOption } from '../../domain/sizingPlan';
import type { Tone } from '../../theme/colors';
import { formatNumber, formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { formatCapacityRange } from './capacityText';

export const FIT_TITLE = 'Fit to this house';

export const fitSubjectLabels: Record<FitSubject, string> = {
  totalCooling: 'Total cooling',
  sensibleCooling: 'Sensible cooling',
  latentCooling: 'Latent cooling',
  heatPumpHeating: 'Heat pump heating',
  heatingOutput: 'Heating',
};

interface Verdict {
  label: string;
  tone: Tone;
}

export interface FitText {
  title: string;
  verdict: Verdict;
  /** The figures behind the verdict. */
  sentence: string;
  /** What a capacity outside its range means for the people who live there. */
  advice?: string;
}

const verdicts: Record<Fit['status'], Verdict> = {
  below: { label: 'Too small', tone: 'danger' },
  within: { label: 'Good fit', tone: 'success' },
  above: { label: 'Too large', tone: 'danger' },
  noLoad: { label: 'Not needed', tone: 'neutral' },
  notEntered: { label: 'Not entered', tone: 'neutral' },
};

const noLoadSentences: Record<FitSubject, string> = {
  totalCooling: 'This home has no cooling load.',
  sensibleCooling: 'This home has no heat to remove.',
  latentCooling: 'This home has no moisture to remove.',
  heatPumpHeating: 'This home has no heating load.',
  heatingOutput: 'This home has no heating load.',
};

const consequences: Record<FitSubject, Partial<Record<Fit['status'], string>>> = {
  totalCooling: {
    below: 'It would fall behind on hot days.',
    above: 'It would start and stop often.',
  },
  sensibleCooling: { below: 'Rooms would run warm on hot days.' },
  latentCooling: { below: 'The air would feel humid.' },
  heatPumpHeating: {},
  heatingOutput: {
    below: 'It would fall behind on cold nights.',
    above: 'It would start and stop often.',
  },
};

/** A shortfall of heat pump heating is usual, and is made up by backup heat. */
function selectVerdict(fit: Fit, { heatingKind }: EquipmentOption): Verdict {
  if (fit.subject !== 'heatPumpHeating') return verdicts[fit.status];
  if (fit.status === 'within') return { label: 'No backup needed', tone: 'success' };
  if (fit.status !== 'below') return verdicts[fit.status];
  return heatingKind
    ? { label: `${unitKindLabels[heatingKind]} backs it up`, tone: 'info' }
    : { label: 'Needs backup', tone: 'warning' };
}

/** Rounds away from the range where rounding would cross a limit: 115.2% never reads as 115%. */
function roundLoadPercent(capacityBtuh: number, { loadBtuh, range, status }: Fit): number {
  const percent = (100 * capacityBtuh) / loadBtuh;
  const nearestPercent = Math.round(percent);
  const isNearestWithin = locateCapacity((nearestPercent * loadBtuh) / 100, range) === 'within';
  if (status === 'within' || !isNearestWithin) return nearestPercent;
  return status === 'below' ? Math.floor(percent) : Math.ceil(percent);
}

function describeFit(fit: Fit, option: EquipmentOption, unitSystem: UnitSystem): FitText {
  const title =
    fit.subject === 'heatingOutput' && option.heatingKind
      ? `${unitKindLabels[option.heatingKind]} heating`
      : fitSubjectLabels[fit.subject];
  const verdict = selectVerdict(fit, option);
  if (fit.status === 'noLoad') return { title, verdict, sentence: noLoadSentences[fit.subject] };

  const rangeSentence = `Look for ${formatCapacityRange(fit.range, unitSystem)}.`;
  if (!('capacityBtuh' in fit)) {
    const isRated = fit.subject === 'heatPumpHeating';
    return { title, verdict, sentence: isRated ? 'Enter its heating capacity.' : rangeSentence };
  }
  const capacity = formatQuantity(fit.capacityBtuh, 'heatFlow', unitSystem);
  const percent = roundLoadPercent(fit.capacityBtuh, fit);
  const consequence = consequences[fit.subject][fit.status];
  return {
    title,
    verdict,
    sentence: `${capacity} is ${formatNumber(percent, 0)}% of the load`,
    advice: consequence && `${consequence}\n${rangeSentence}`,
  };
}

export function describeFits(
  { option, fits }: OptionEvaluation,
  unitSystem: UnitSystem,
): (FitText & { fit: Fit })[] {
  return fits.map((fit) => ({ ...describeFit(fit, option, unitSystem), fit }));
}

/** Explains why the cooling load here is below the project's. Undefined when it is not. */
export function describeExcludedBlowerHeat(
  { excludedBlowerBtuh }: SizingLoads,
  unitSystem: UnitSystem,
): string | undefined {
  if (excludedBlowerBtuh <= 0) return undefined;
  const blowerHeat = formatQuantity(excludedBlowerBtuh, 'heatFlow', unitSystem);
  return `The cooling load here leaves out ${blowerHeat} of blower heat, which the maker’s capacities allow for.`;
}
