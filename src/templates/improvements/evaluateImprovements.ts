import type { LoadResult } from '../../calculation/calculateLoads';
import { calculateProject, type CalculatedProject } from '../../calculation/calculateProject';
import { hasLoad } from '../../calculation/sizing/sizingLoads';
import type { Project } from '../../domain/project';
import { updateSizingPlan } from '../../domain/sizingEdits';
import { improvementKinds, type ImprovementKind } from '../../domain/sizingPlan';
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

export interface UnavailableImprovement {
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

/** Uses the first target that lowers the loads: the user's, the suggested one, then the rest. */
function evaluateImprovement(
  kind: ImprovementKind,
  result: CalculatedProject,
  unitSystem: UnitSystem,
): OfferedImprovement | UnavailableImprovement {
  const offer = offerFactories[kind](result, unitSystem);
  const { targetLabel, targets } = offer;
  const { isSelected = false, targetId } = result.project.sizing.improvements?.[kind] ?? {};
  const preferredTargets = [targetId, offer.suggestedTargetId].flatMap((id) =>
    targets.filter((target) => target.id === id),
  );
  for (const target of new Set([...preferredTargets, ...targets])) {
    const loads = calculateEditedLoads(target.apply(result.project), result);
    if (hasLoad(sumLoads(result.loads) - sumLoads(loads))) {
      return { kind, isSelected, targetLabel, targets, target, loads };
    }
  }
  return { kind, reason: targets.length === 0 ? offer.unavailableReason : NO_EFFECT_REASON };
}

/**
 * Recalculates the house once for each of `kinds`, and once for the selected ones together.
 * `unitSystem` affects only the labels.
 */
export function evaluateImprovements(
  result: CalculatedProject,
  unitSystem: UnitSystem,
  kinds: readonly ImprovementKind[] = improvementKinds,
): ImprovementsEvaluation {
  const improvements = kinds.map((kind) => evaluateImprovement(kind, result, unitSystem));
  const offered = improvements.filter((improvement) => 'target' in improvement);
  const selected = offered.filter((improvement) => improvement.isSelected);
  const improvedProject = selected.reduce(
    (project, { target }) => target.apply(project),
    updateSizingPlan(result.project, { improvements: undefined }),
  );
  return {
    offered,
    unavailable: improvements.filter((improvement) => 'reason' in improvement),
    improvedProject,
    improvedLoads:
      selected.length === 0 ? result.loads : calculateEditedLoads(improvedProject, result),
  };
}

/** Like `evaluateImprovements`, without the cost of those that are switched off. */
export function evaluateSelectedImprovements(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): ImprovementsEvaluation {
  const { improvements } = result.project.sizing;
  const selectedKinds = improvementKinds.filter((kind) => improvements?.[kind]?.isSelected);
  return evaluateImprovements(result, unitSystem, selectedKinds);
}
