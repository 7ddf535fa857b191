import type { FactorKind, LineItem, LineItemTerm } from '../calculation/lineItem';
import { adjacentSpaceLabels } from '../domain/adjacentSpaceLabels';
import { loadComponentLabels } from '../domain/loadComponentLabels';
import { opaqueComponents } from '../domain/loadComponents';
import { orientationLabels } from '../domain/orientation';
import type { Project } from '../domain/project';
import type { Room, Surface } from '../domain/room';
import { selectShownFactors } from './arithmeticText';

/** Terms that the component's name alone does not describe. */
const termLabels: Partial<Record<LineItemTerm, string>> = {
  slabEdge: 'Slab edge',
  belowGrade: 'Wall below grade',
  solar: 'Sun through glass',
  curb: 'Skylight curb',
  shaft: 'Skylight shaft',
  people: 'People',
  appliances: 'Appliances',
  dryAirOffset: 'Dry air from other rooms',
};

const factorNames: Record<FactorKind, string> = {
  uFactor: 'U-factor',
  fFactor: 'F-factor',
  area: 'area',
  length: 'exposed edge',
  temperatureDifference: 'temperature difference',
  humidityDifference: 'moisture difference',
  airflow: 'airflow',
  heatFlow: 'house total',
  heatFlowPerArea: 'solar gain',
  people: 'people',
  sensibleAirFactor: 'air constant',
  latentAirFactor: 'moisture constant',
  altitudeFactor: 'altitude factor',
  unrecoveredFraction: 'part not recovered',
  ductFraction: 'duct loss',
  roomShare: 'room’s share',
};

export function getLineItemLabel({ term, component }: LineItem): string {
  const isGlass = component === 'windows' || component === 'skylights';
  if (isGlass && term === 'conduction') return 'Heat through glass';
  return termLabels[term] ?? loadComponentLabels[component].label;
}

function getFactorName(kind: FactorKind, item: LineItem): string {
  const isOpaque = opaqueComponents.some((component) => component === item.component);
  if (kind === 'temperatureDifference' && isOpaque && item.load === 'sensible') {
    return 'temperature difference with sun (CLTD)';
  }
  if (kind === 'area' && isOpaque && item.component !== 'doors') return 'net area';
  if (kind === 'heatFlow' && item.term === 'people') return 'gain per person';
  if (kind === 'heatFlow' && item.term === 'ductLoss' && item.factors[1]?.kind === 'ductFraction') {
    return 'house load before ducts';
  }
  return factorNames[kind];
}

/** Names the factors: "U-factor × net area × temperature difference". Empty for a single one. */
export function describeFormula(item: LineItem): string {
  const factors = selectShownFactors(item.factors);
  if (factors.length < 2) return '';
  const formula = factors.map(({ kind }) => getFactorName(kind, item)).join(' × ');
  return formula.charAt(0).toUpperCase() + formula.slice(1);
}

function describeExposure({
  orientation,
  adjacentSpace = 'outdoors',
}: Surface): string | undefined {
  if (adjacentSpace !== 'outdoors') return adjacentSpaceLabels[adjacentSpace].label;
  return orientation === 'horizontal' ? undefined : orientationLabels[orientation];
}

/**
 * Returns the function that locates a line item of `rooms`: "Kitchen · North · Brick wall". It
 * leaves out the name of a single room, and its result is empty for a whole-house load.
 */
export function createLocationDescriber(
  project: Project,
  rooms: readonly Room[],
): (item: LineItem) => string {
  const typeNames = new Map<string | undefined, string>(
    [...project.envelopeTypes, ...project.glazingTypes].map((type) => [type.id, type.name]),
  );
  const surfaceLocations = new Map<string | undefined, (string | undefined)[]>(
    rooms.flatMap((room) =>
      room.surfaces.map((surface) => [
        surface.id,
        [rooms.length > 1 ? room.name : undefined, describeExposure(surface)],
      ]),
    ),
  );
  return (item) =>
    [...(surfaceLocations.get(item.surfaceId) ?? []), typeNames.get(item.typeId)]
      .filter((text) => text !== undefined)
      .join(' · ');
}
