import type { CalculatedProject } from '../../calculation/calculateProject';
import type { SeasonalInfiltration } from '../../calculation/infiltration';
import { tightnessLabels } from '../../domain/airLeakageLabels';
import { ductSealingLabels } from '../../domain/ductLabels';
import { confirmInput } from '../../domain/systemEdits';
import {
  ductSealings,
  tightnessClasses,
  type Ducts,
  type SystemInputs,
  type Tightness,
} from '../../domain/systemInputs';
import { removeFloatError } from '../../units/rounding';
import type { ImprovementOffer, ImprovementTarget } from './improvementOffer';

const reductionsPct = [15, 25, 35, 50];
const SUGGESTED_REDUCTION_ID = 'less25';

const leakageFields = [
  'infiltrationAch',
  'heatingAch',
  'coolingAch',
  'blowerDoorCfm50',
  'blowerDoorAch50',
] as const;
const ductLossFields = [
  'ductLossPct',
  'ductHeatingPct',
  'ductSensiblePct',
  'ductLatentBtuh',
] as const;
type ReducibleField = (typeof leakageFields)[number] | (typeof ductLossFields)[number];

/** Returns targets that lower each of `fields` that has a value in `inputs` by one percentage. */
function createReductionTargets(
  inputs: SystemInputs,
  fields: readonly ReducibleField[],
  subject: string,
): ImprovementTarget[] {
  return reductionsPct.map((reductionPct) => {
    const reducedInputs: Partial<Record<ReducibleField, number>> = {};
    for (const field of fields) {
      const value = inputs[field];
      if (value === undefined) continue;
      reducedInputs[field] = removeFloatError(value * (1 - reductionPct / 100));
    }
    return {
      id: `less${reductionPct}`,
      label: `Cut ${reductionPct}%`,
      changes: [`${subject} falls by ${reductionPct}%`],
      apply: (project) => ({ ...project, ...reducedInputs }),
    };
  });
}

function createTightnessOffer(current: Tightness): ImprovementOffer {
  const tighterClasses = tightnessClasses.slice(0, tightnessClasses.indexOf(current)).reverse();
  const formatClass = (tightness: Tightness): string =>
    tightnessLabels[tightness].label.toLowerCase();
  return {
    targetLabel: 'Seal the house to',
    targets: tighterClasses.map((tightness) => ({
      id: tightness,
      label: tightnessLabels[tightness].label,
      changes: [`The house goes from ${formatClass(current)} to ${formatClass(tightness)}`],
      apply: (project) => confirmInput({ ...project, tightness }, 'airLeakage'),
    })),
    unavailableReason: 'The house is already very tight.',
  };
}

export function createAirSealingOffer({ project, loads }: CalculatedProject): ImprovementOffer {
  const { winter, summer } = loads.infiltration;
  if (project.tightness && winter.source === 'tightness' && summer.source === 'tightness') {
    return createTightnessOffer(project.tightness);
  }
  // A class cannot be reduced by a percentage, so a season that uses one takes its air changes.
  const findClassAch = ({ source, ach }: SeasonalInfiltration): number | undefined =>
    source === 'tightness' ? ach : undefined;
  const inputs = {
    ...project,
    heatingAch: project.heatingAch ?? findClassAch(winter),
    coolingAch: project.coolingAch ?? findClassAch(summer),
  };
  const hasLeakage = winter.ach > 0 || summer.ach > 0;
  return {
    targetLabel: 'Air leakage',
    targets: hasLeakage ? createReductionTargets(inputs, leakageFields, 'Air leakage') : [],
    suggestedTargetId: SUGGESTED_REDUCTION_ID,
    unavailableReason: 'The house has no air leakage to seal.',
  };
}

function createSealingClassOffer(ducts: Ducts, hasEnteredLoss: boolean): ImprovementOffer {
  const currentLabel = ductSealingLabels[ducts.sealing].label.toLowerCase();
  return {
    targetLabel: 'Seal the ducts to',
    targets: ductSealings.slice(ductSealings.indexOf(ducts.sealing) + 1).map((sealing) => ({
      id: sealing,
      label: ductSealingLabels[sealing].label,
      changes: [
        `The ducts go from ${currentLabel} to ${ductSealingLabels[sealing].label.toLowerCase()}`,
        ...(hasEnteredLoss ? ['Duct losses that were typed in stay as they are'] : []),
      ],
      apply: (project) => confirmInput({ ...project, ducts: { ...ducts, sealing } }, 'ducts'),
    })),
    suggestedTargetId: 'sealed',
    unavailableReason: 'The ducts are already extremely tight.',
  };
}

export function createDuctSealingOffer({ project, loads }: CalculatedProject): ImprovementOffer {
  const losses = Object.values(loads.ductLosses);
  const sources = losses.map((loss) => loss.source);
  if (project.ducts && sources.includes('estimated')) {
    return createSealingClassOffer(project.ducts, sources.includes('entered'));
  }
  const hasLoss = losses.some((loss) => loss.value > 0);
  return {
    targetLabel: 'Duct loss',
    targets: hasLoss ? createReductionTargets(project, ductLossFields, 'Duct loss') : [],
    suggestedTargetId: SUGGESTED_REDUCTION_ID,
    unavailableReason: 'This home has no ducts outside the living space.',
  };
}
