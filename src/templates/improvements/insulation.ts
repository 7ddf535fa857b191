import type { CalculatedProject } from '../../calculation/calculateProject';
import { listConstructions, type Construction } from '../../catalog/constructions';
import { getRow } from '../../catalog/getRow';
import { applyEnvelopeConstruction, refreshCltdGroup } from '../../catalog/typeFactories';
import type { EnvelopeFamily, EnvelopeType } from '../../domain/envelopeType';
import type { Project } from '../../domain/project';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import {
  collectUsedTypeIds,
  isClearlyLower,
  markImproved,
  replaceTypes,
  type ImprovementOffer,
  type ImprovementTarget,
} from './improvementOffer';

const targetRValues = { ceiling: [30, 38, 49, 60], wall: [13, 19, 25] };
const SUGGESTED_ATTIC_R_VALUE = 49;

type InsulatedCategory = keyof typeof targetRValues;

function listRatedConstructions(family: EnvelopeFamily | undefined): Construction[] {
  return listConstructions().filter(
    (construction) => construction.family === family && construction.insulationRValue !== undefined,
  );
}

/** A construction number reads series-insulation-variant, as in `W12A-13-V`. */
function scoreSimilarity(number: string, currentNumber = ''): number {
  const [series, , variant] = number.split('-');
  const [currentSeries, , currentVariant] = currentNumber.split('-');
  return (series === currentSeries ? 2 : 0) + (variant === currentVariant ? 1 : 0);
}

/**
 * Selects the construction most like `currentNumber` that reaches `rValue` with the least
 * insulation. When none of `candidates` reaches it, their highest rating is the target.
 */
function selectConstruction(
  candidates: readonly Construction[],
  rValue: number,
  currentNumber: string | undefined,
): Construction {
  const getRValue = (construction: Construction): number => construction.insulationRValue ?? 0;
  const reachableRValue = Math.min(rValue, Math.max(...candidates.map(getRValue)));
  const ranked = candidates
    .filter((construction) => getRValue(construction) >= reachableRValue)
    .sort(
      (first, second) =>
        scoreSimilarity(second.number, currentNumber) -
          scoreSimilarity(first.number, currentNumber) || getRValue(first) - getRValue(second),
    );
  return getRow(ranked, 0);
}

/**
 * Returns `type` with insulation rated `rValue`, or undefined when it is about that good already.
 * A type whose family has no rated construction takes the U-factor of a wood-framed one.
 */
export function insulateType(type: EnvelopeType, rValue: number): EnvelopeType | undefined {
  const relatives = listRatedConstructions(type.family);
  const referenceFamily = type.category === 'wall' ? 'woodFrame' : 'atticCeiling';
  const candidates = relatives.length > 0 ? relatives : listRatedConstructions(referenceFamily);
  const construction = selectConstruction(candidates, rValue, type.constructionNo);
  if (!isClearlyLower(construction.uFactor, type.uFactor)) return undefined;
  if (relatives.length > 0) return applyEnvelopeConstruction(type, construction);
  const { constructionNo, isAssumed, ...customType } = type;
  return refreshCltdGroup({ ...customType, uFactor: construction.uFactor });
}

function createInsulationTarget(
  types: readonly EnvelopeType[],
  rValue: number,
  unitSystem: UnitSystem,
): ImprovementTarget {
  const formatUFactor = (type: EnvelopeType): string =>
    formatQuantity(type.uFactor, 'uFactor', unitSystem);
  const edits = types.flatMap((current) => {
    const improved = insulateType(current, rValue);
    return improved ? { current, improved: markImproved(improved, current) } : [];
  });
  const improvedTypes = edits.map(({ improved }) => improved);
  return {
    id: `r${rValue}`,
    label: formatQuantity(rValue, 'rValue', unitSystem),
    changes: edits.map(
      ({ current, improved }) =>
        `${current.name}: U-factor from ${formatUFactor(current)} to ${formatUFactor(improved)}`,
    ),
    apply: (project) => ({
      ...project,
      envelopeTypes: replaceTypes(project.envelopeTypes, improvedTypes),
    }),
  };
}

function createInsulationOffer(
  project: Project,
  category: InsulatedCategory,
  unitSystem: UnitSystem,
  reasons: Record<'absent' | 'insulated', string>,
): ImprovementOffer {
  const usedTypeIds = collectUsedTypeIds(project);
  const types = project.envelopeTypes.filter(
    (type) => type.category === category && usedTypeIds.has(type.id),
  );
  return {
    targetLabel: 'Insulate to',
    targets: targetRValues[category]
      .map((rValue) => createInsulationTarget(types, rValue, unitSystem))
      .filter((target) => target.changes.length > 0),
    unavailableReason: types.length === 0 ? reasons.absent : reasons.insulated,
  };
}

export function createAtticOffer(
  { project }: CalculatedProject,
  unitSystem: UnitSystem,
): ImprovementOffer {
  const offer = createInsulationOffer(project, 'ceiling', unitSystem, {
    absent: 'This home has no ceiling under an attic.',
    insulated: 'The attic is already well insulated.',
  });
  return { ...offer, suggestedTargetId: `r${SUGGESTED_ATTIC_R_VALUE}` };
}

export function createWallOffer(
  { project }: CalculatedProject,
  unitSystem: UnitSystem,
): ImprovementOffer {
  return createInsulationOffer(project, 'wall', unitSystem, {
    absent: 'This home has no outside walls.',
    insulated: 'The walls are already well insulated.',
  });
}
