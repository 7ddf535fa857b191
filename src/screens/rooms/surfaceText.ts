import { adjacentSpaceLabels } from '../../domain/adjacentSpaceLabels';
import { envelopeCategoryLabels } from '../../domain/envelopeLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { glazingKindLabels } from '../../domain/glazingLabels';
import { getOpeningSize, type OpeningKind } from '../../domain/openingEdits';
import { orientationLabels } from '../../domain/orientation';
import { countOpenings, getNetAreaFt2, type Opening, type Surface } from '../../domain/room';
import { formatCount } from '../../units/formatCount';
import { formatOpeningSize, formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';

export const openingKindLabels: Record<OpeningKind, string> = {
  ...glazingKindLabels,
  door: envelopeCategoryLabels.door,
};

/** "South wall", "Ceiling". */
export function getSurfaceName(surface: Surface, type: EnvelopeType | undefined): string {
  const category = type ? envelopeCategoryLabels[type.category] : 'Surface';
  if (surface.orientation === 'horizontal') return category;
  return `${orientationLabels[surface.orientation]} ${category.toLowerCase()}`;
}

/** "144 ft² gross · 94 ft² net", followed by the details that alter the load. */
export function describeSurface(surface: Surface, unitSystem: UnitSystem): string {
  const { exposedPerimeterFt, depthBelowGradeFt, adjacentSpace = 'outdoors' } = surface;
  const formatLength = (lengthFt: number): string => formatQuantity(lengthFt, 'length', unitSystem);
  const grossArea = formatQuantity(surface.grossAreaFt2, 'area', unitSystem);
  const netArea = formatQuantity(getNetAreaFt2(surface), 'area', unitSystem);
  const parts =
    surface.openings.length > 0 ? [`${grossArea} gross`, `${netArea} net`] : [grossArea];
  if (exposedPerimeterFt === 0) parts.push('no exposed edge');
  if (exposedPerimeterFt) parts.push(`${formatLength(exposedPerimeterFt)} exposed edge`);
  if (depthBelowGradeFt) parts.push(`${formatLength(depthBelowGradeFt)} below grade`);
  if (adjacentSpace !== 'outdoors' && !surface.layoutPart) {
    parts.push(adjacentSpaceLabels[adjacentSpace].label.toLowerCase());
  }
  if (surface.isRadiantFloor) parts.push('radiant');
  return parts.join(' · ');
}

/** Replaces the space after each number with a no-break space. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/([\d′]) (?=\d|m|ft)/g, '$1\u00A0');
}

/** "3′ × 5′", or "15 ft²" for an opening entered by area. */
export function describeOpeningSize(
  opening: Pick<Opening, 'areaFt2' | 'widthFt' | 'heightFt'>,
  unitSystem: UnitSystem,
): string {
  const size = getOpeningSize(opening);
  return size
    ? formatOpeningSize(size.widthFt, size.heightFt, unitSystem)
    : formatQuantity(opening.areaFt2, 'area', unitSystem);
}

export function describeOpeningLoss(openings: readonly Opening[]): string {
  return `Its ${formatCount(countOpenings(openings), 'opening')} will be removed too.`;
}
