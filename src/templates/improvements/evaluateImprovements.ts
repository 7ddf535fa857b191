import type { LoadResult } from '../../calculation/calculateLoads';
import { calculateProject, type CalculatedProject } from '../../calculation/calculateProject';
import { hasLoad } from '../../calculation/sizing/sizingLoads';
import type { Project } from '../../domain/project';
import { updateSizingPlan } from '../../domain/sizingEdits';
import { improvementKinds, type ImprovementKind, type SizingPlan } from '../../domain/sizingPlan';
import type { UnitSystem } from '../../units/quantityKinds';
import type { ImprovementOffer, ImprovementTarget } from './improvementOffer';
import { createAtticOffer, createWallOffer } from './insulation';
import { createAirSealingOffer, createDuctSealingOffer } from './sealing';
import { createWindowOffer } from './windows';

export interface OfferedImprovement extends Pick<ImprovementOffer, 'targetLabel' | 'targets'> {
  kind: ImprovementKind;
  isSelected: boolean;
  target: ImprovementTarget;
  /** With this improvement alone. */
  loads: LoadResult;
}

interface UnavailableImprovement {
  kind: ImprovementKind;
  reason: string;
}

export interface ImprovementsEvaluation {
  offered: OfferedImprovement[];
  unavailable: UnavailableImprovement[];
  /** The surveyed project with every selected improvement made, and none left in its plan. */
  improvedProject: Project;
  improvedLoads: LoadResult;
}

type CreateOffer = (result: CalculatedProject, unitSystem: UnitSystem) => ImprovementOffer;

const offerFactories: Record<ImprovementKind, CreateOffer> = {
  atticInsulation: createAtticOffer,
  wallInsulation: createWallOffer,
  windows: createWindowOffer,
  airSealing: createAirSealingOffer,
  ductSealing: createDuctSealingOffer,
};

const NO_EFFECT_REASON = 'It would not lower this home’s loads.';

function calculateEditedLoads(edited: Project, surveyed: CalculatedProject): LoadResult {
  const result = calculateProject(edited, surveyed.input.settings.supplyDeltaF);
  if (result.status !== 'calculated') {
    throw new RangeError(`edited must keep its city and rooms, received ${result.status}`);
  }
  return result.loads;
}

function sumLoads({ totals }: LoadResult): number {
  return totals.heatingBtuh + totals.coolingTotalBtuh;
}

/** An offer, and the loads with each of its targets that has been calculated so far. */
interface CachedOffer extends ImprovementOffer {
  kind: ImprovementKind;
  loadsByTargetId: Map<string, LoadResult>;
}

type ImprovementChoices = SizingPlan['improvements'];

/** Uses the first target that lowers the loads: the user's, the suggested one, then the rest. */
function evaluateOffer(
  offer: CachedOffer,
  surveyed: CalculatedProject,
  choices: ImprovementChoices,
): OfferedImprovement | UnavailableImprovement {
  const { kind, targetLabel, targets, loadsByTargetId } = offer;
  const { isSelected = false, targetId } = choices?.[kind] ?? {};
  const preferredTargets = [targetId, offer.suggestedTargetId].flatMap((id) =>
    targets.filter((target) => target.id === id),
  );
  for (const target of new Set([...preferredTargets, ...targets])) {
    const loads =
      loadsByTargetId.get(target.id) ??
      calculateEditedLoads(target.apply(surveyed.project), surveyed);
    loadsByTargetId.set(target.id, loads);
    if (hasLoad(sumLoads(surveyed.loads) - sumLoads(loads))) {
      return { kind, isSelected, targetLabel, targets, target, loads };
    }
  }
  return { kind, reason: targets.length === 0 ? offer.unavailableReason : NO_EFFECT_REASON };
}

/**
 * Returns a function that evaluates `kinds` for any choices. It calculates each target at most once,
 * and the house again only for two or more selected together. `unitSystem` affects only the labels.
 */
export function createImprovementEvaluator(
  surveyed: CalculatedProject,
  unitSystem: UnitSystem,
  kinds: readonly ImprovementKind[] = improvementKinds,
): (choices: ImprovementChoices) => ImprovementsEvaluation {
  const offers = kinds.map((kind): CachedOffer => ({
    ...offerFactories[kind](surveyed, unitSystem),
    kind,
    loadsByTargetId: new Map(),
  }));
  return (choices) => {
    const improvements = offers.map((offer) => evaluateOffer(offer, surveyed, choices));
    const offered = improvements.filter((improvement) => 'target' in improvement);
    const selected = offered.filter((improvement) => improvement.isSelected);
    const improvedProject = selected.reduce(
      (project, { target }) => target.apply(project),
      updateSizingPlan(surveyed.project, { improvements: undefined }),
    );
    return {
      offered,
      unavailable: improvements.filter((improvement) => 'reason' in improvement),
      improvedProject,
      improvedLoads:
        selected.length > 1
          ? calculateEditedLoads(improvedProject, surveyed)
          : (selected[0] ?? surveyed).loads,
    };
  };
}

/** Evaluates only the improvements that `result.project` has switched on. */
export function evaluateSelectedImprovements(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): ImprovementsEvaluation {
  const { improvements } = result.project.sizing;
  const selectedKinds = improvementKinds.filter((kind) => improvements?.[kind]?.isSelected);
  return createImprovementEvaluator(result, unitSystem, selectedKinds)(improvements);
}
