import type { CalculatedProject } from '../../calculation/calculateProject';
import { calculateSolarMultipliers } from '../../calculation/solar';
import { getConstruction } from '../../catalog/constructions';
import { applyGlazingConstruction } from '../../catalog/typeFactories';
import type { GlazingType } from '../../domain/glazingType';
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

/** Each is low-gain low-e glass with argon, as a window and as a glass door. */
const replacements = [
  { id: 'double', label: 'Double pane', windowNo: 'G1A-2ELA-V', doorNo: 'G2C-2ELA-V' },
  { id: 'bestDouble', label: 'Best double pane', windowNo: 'G1A-2ELA-I', doorNo: 'G2C-2ELA-I' },
  { id: 'triple', label: 'Triple pane', windowNo: 'G1A-3ELA-I', doorNo: 'G2C-3ELA-V' },
];
type Replacement = (typeof replacements)[number];

const GLASS_DOOR_NUMBER_PREFIX = 'G2';

/** Includes the effect of blinds, which depends on the glass. All orientations rank alike. */
function calculateSolarGain(type: GlazingType, lat: number): number {
  return calculateSolarMultipliers(type, 'W', lat).average;
}

/** Returns undefined unless the new glass is clearly better in one season and no worse in either. */
function replaceWindow(
  current: GlazingType,
  { windowNo, doorNo }: Replacement,
  lat: number,
): GlazingType | undefined {
  const isDoor = current.constructionNo?.startsWith(GLASS_DOOR_NUMBER_PREFIX);
  const improved = applyGlazingConstruction(current, getConstruction(isDoor ? doorNo : windowNo));
  const currentGain = calculateSolarGain(current, lat);
  const improvedGain = calculateSolarGain(improved, lat);
  const isWorse = improved.uFactor > current.uFactor || improvedGain > currentGain;
  const isBetter =
    isClearlyLower(improved.uFactor, current.uFactor) || isClearlyLower(improvedGain, currentGain);
  return isBetter && !isWorse ? markImproved(improved, current) : undefined;
}

function describeChange(
  current: GlazingType,
  improved: GlazingType,
  unitSystem: UnitSystem,
): string {
  const [oldUFactor, newUFactor] = [current, improved].map((type) =>
    formatQuantity(type.uFactor, 'uFactor', unitSystem),
  );
  const [oldShgc, newShgc] = [current, improved].map((type) =>
    formatQuantity(type.shgc, 'ratio', unitSystem),
  );
  return `${current.name}: U-factor from ${oldUFactor} to ${newUFactor}, SHGC from ${oldShgc} to ${newShgc}`;
}

export function createWindowOffer(
  { project, conditions }: CalculatedProject,
  unitSystem: UnitSystem,
): ImprovementOffer {
  const usedTypeIds = collectUsedTypeIds(project);
  const types = project.glazingTypes.filter(
    (type) => type.kind === 'window' && usedTypeIds.has(type.id),
  );

  function createTarget(replacement: Replacement): ImprovementTarget {
    const edits = types.flatMap((current) => {
      const improved = replaceWindow(current, replacement, conditions.lat);
      return improved ? { current, improved } : [];
    });
    const improvedTypes = edits.map(({ improved }) => improved);
    return {
      id: replacement.id,
      label: replacement.label,
      changes: edits.map(({ current, improved }) => describeChange(current, improved, unitSystem)),
      apply: (base) => ({ ...base, glazingTypes: replaceTypes(base.glazingTypes, improvedTypes) }),
    };
  }

  return {
    targetLabel: 'Replace with low-e',
    targets: replacements.map(createTarget).filter((target) => target.changes.length > 0),
    unavailableReason:
      types.length === 0
        ? 'This home has no windows.'
        : 'New windows would not beat these in both winter and summer.',
  };
}
