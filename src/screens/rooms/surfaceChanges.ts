import { DEFAULT_CRAWLSPACE_WALL_U_FACTOR } from '../../calculation/opaque';
import { adjacentSpaceLabels } from '../../domain/adjacentSpaceLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { findRecord } from '../../domain/records';
import { isCrawlspace, type Surface } from '../../domain/room';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { sumValues } from '../../units/rounding';

export interface SurfaceChange {
  label: string;
  before: string;
  after: string;
}

/** Returns each input of the load that differs when `replacement` stands in for `replaced`. */
export function listSurfaceChanges(
  replaced: readonly Surface[],
  replacement: Surface,
  types: readonly EnvelopeType[],
  unitSystem: UnitSystem,
): SurfaceChange[] {
  const formatLength = (lengthFt: number): string => formatQuantity(lengthFt, 'length', unitSystem);

  function compareTotal(
    label: string,
    field: 'grossAreaFt2' | 'exposedPerimeterFt',
    kind: 'area' | 'length',
  ): SurfaceChange {
    const total = sumValues(replaced.map((surface) => surface[field] ?? 0));
    const after = formatQuantity(replacement[field] ?? 0, kind, unitSystem);
    return { label, before: formatQuantity(total, kind, unitSystem), after };
  }

  function compareEach(label: string, describe: (surface: Surface) => string): SurfaceChange {
    const before = [...new Set(replaced.map(describe))].join(' and ');
    return { label, before, after: describe(replacement) };
  }

  function describeAdjacentSpace(surface: Surface): string {
    const { adjacentSpace = 'outdoors', crawlspaceWallUFactor } = surface;
    const { label } = adjacentSpaceLabels[adjacentSpace];
    if (!isCrawlspace(adjacentSpace)) return label;
    const uFactor = crawlspaceWallUFactor ?? DEFAULT_CRAWLSPACE_WALL_U_FACTOR;
    return `${label}, walls U ${formatQuantity(uFactor, 'uFactor', unitSystem)}`;
  }

  return [
    compareEach('Type', ({ envelopeTypeId }) => findRecord(types, envelopeTypeId)?.name ?? ''),
    compareTotal('Gross area', 'grossAreaFt2', 'area'),
    compareTotal('Exposed slab edge', 'exposedPerimeterFt', 'length'),
    compareEach('Depth below grade', (surface) => formatLength(surface.depthBelowGradeFt ?? 0)),
    compareEach('On the other side', describeAdjacentSpace),
    compareEach('Radiant floor', (surface) => (surface.isRadiantFloor ? 'Yes' : 'No')),
  ].filter(({ before, after }) => before !== after);
}
