import type { CalculatedProject } from '../../calculation/calculateProject';
import { internalShadeLabels } from '../../domain/glazingLabels';
import type { GlazingKind, GlazingType } from '../../domain/glazingType';
import { orientationLabels } from '../../domain/orientation';
import { getPeopleCount, type LocalConditions, type Project } from '../../domain/project';
import { findRecord } from '../../domain/records';
import { formatNumber, formatQuantity } from '../../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../../units/quantityKinds';
import { sumValues } from '../../units/rounding';
import { USER_ENTERED_NOTE } from '../designConditionRows';
import { getDisplayTotals, type DisplayLoadColumn } from '../displayTotals';
import type { Fact } from '../html/blocks';
import { markAssumed } from './annotations';

/** Returns each opening of `kind` with its type. Types that no opening uses do not count. */
function listGlazing(project: Project, kind: GlazingKind): { type: GlazingType; count: number }[] {
  return project.rooms
    .flatMap((room) => room.surfaces)
    .flatMap((surface) => surface.openings)
    .flatMap(({ typeId, count }) => {
      const type = findRecord(project.glazingTypes, typeId);
      return type?.kind === kind ? [{ type, count }] : [];
    });
}

function createWindowFacts(project: Project, unitSystem: UnitSystem): Fact[] {
  const types = listGlazing(project, 'window').map(({ type }) => type);
  function createFact(label: string, describeType: (type: GlazingType) => string): Fact {
    const text = [...new Set(types.map(describeType))].join(', ') || 'No windows';
    return {
      label,
      value: markAssumed(
        text,
        types.some((type) => type.isAssumed),
      ),
    };
  }
  return [
    createFact('Eave overhang depth', ({ overhangDepthFt }) =>
      overhangDepthFt ? formatQuantity(overhangDepthFt, 'length', unitSystem) : 'None',
    ),
    createFact('Internal shade', ({ intShade }) => internalShadeLabels[intShade]),
  ];
}

/** Returns the load facts that a plans examiner's review form asks for, in the form's terms. */
export function createPlanReviewFacts(
  { project, conditions, loads }: CalculatedProject,
  unitSystem: UnitSystem,
): Fact[] {
  const totals = getDisplayTotals(loads.totals, unitSystem);
  const createFact = (label: string, value: number, kind: QuantityKind): Fact => ({
    label,
    value: formatQuantity(value, kind, unitSystem),
  });
  const createSiteFact = (
    label: string,
    field: keyof LocalConditions,
    kind: QuantityKind,
  ): Fact => ({
    ...createFact(label, conditions[field], kind),
    note: conditions.isUserEntered[field] && USER_ENTERED_NOTE,
  });
  const createLoadFact = (label: string, column: DisplayLoadColumn): Fact => ({
    label,
    value: `${formatNumber(totals[column], 0)} ${totals.unit}`,
  });
  const skylightCount = sumValues(listGlazing(project, 'skylight').map(({ count }) => count));

  return [
    createSiteFact('Winter outdoor temperature', 'heatDesignF', 'temperature'),
    createFact('Winter indoor temperature', conditions.indoorHeatF, 'temperature'),
    createSiteFact('Summer outdoor temperature', 'coolDesignF', 'temperature'),
    createFact('Summer indoor temperature', conditions.indoorCoolF, 'temperature'),
    createSiteFact('Grains difference', 'grainsDiff', 'humidityDifference'),
    createLoadFact('Total heat loss', 'heating'),
    createLoadFact('Sensible heat gain', 'sensible'),
    createLoadFact('Latent heat gain', 'latent'),
    createLoadFact('Total heat gain', 'cooling'),
    {
      label: 'Front door faces',
      value: project.frontOrientation ? orientationLabels[project.frontOrientation] : 'Not entered',
    },
    createFact('Bedrooms', project.bedrooms, 'count'),
    createFact('Conditioned floor area', loads.floorAreaFt2, 'area'),
    createFact('Occupants', getPeopleCount(project), 'count'),
    ...createWindowFacts(project, unitSystem),
    createFact('Skylights', skylightCount, 'count'),
  ];
}
