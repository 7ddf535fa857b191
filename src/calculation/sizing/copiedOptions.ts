import { findCity } from '../../catalog/cities';
import type { Project } from '../../domain/project';
import type { CapacityConditions, EquipmentOption } from '../../domain/sizingPlan';
import { resolveDesignConditions } from '../designConditions';

/** Smaller differences change a capacity by less than the rounding of a manufacturer's table. */
const minDifferences: CapacityConditions = { coolDesignF: 1, indoorCoolF: 1, elevationFt: 1000 };

export interface ConditionDifference {
  condition: keyof CapacityConditions;
  sourceValue: number;
  siteValue: number;
}

function findCapacityConditions(project: Project): CapacityConditions | undefined {
  const city = findCity(project.cityId);
  if (!city) return undefined;
  const { coolDesignF, indoorCoolF, elevationFt } = resolveDesignConditions(project, city);
  return { coolDesignF, indoorCoolF, elevationFt };
}

/** Copies an option of `source`, along with the conditions that its capacities were entered for. */
export function copyOption(option: EquipmentOption, source: Project, id: string): EquipmentOption {
  const sourceConditions = option.sourceConditions ?? findCapacityConditions(source);
  return { ...option, id, sourceConditions };
}

/** Lists the conditions that affect the capacities of a copied option and differ at `site`. */
export function findConditionDifferences(
  { coolingKind, sourceConditions }: Partial<EquipmentOption>,
  site: CapacityConditions,
): ConditionDifference[] {
  if (!sourceConditions) return [];
  const conditions: (keyof CapacityConditions)[] = coolingKind
    ? ['coolDesignF', 'indoorCoolF', 'elevationFt']
    : ['elevationFt'];
  return conditions
    .map((condition) => ({
      condition,
      sourceValue: sourceConditions[condition],
      siteValue: site[condition],
    }))
    .filter(
      ({ condition, sourceValue, siteValue }) =>
        Math.abs(sourceValue - siteValue) >= minDifferences[condition],
    );
}
