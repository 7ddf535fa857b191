import { getPeopleCount, type Project } from '../../domain/project';
import { getTotalFloorAreaFt2 } from '../../domain/room';
import type { LiveResult } from '../../store/openProjectStore';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import type { SectionRoute } from './sections';

function describeTypes(types: readonly { isAssumed?: boolean }[]): string {
  if (types.length === 0) return 'None';
  const assumedCount = types.filter((type) => type.isAssumed).length;
  const total = formatCount(types.length, 'type');
  return assumedCount > 0 ? `${total} · ${assumedCount} assumed` : total;
}

function describeRooms({ rooms }: Project, unitSystem: UnitSystem): string {
  if (rooms.length === 0) return 'None';
  const area = formatQuantity(getTotalFloorAreaFt2(rooms), 'area', unitSystem);
  return `${formatCount(rooms.length, 'room')} · ${area}`;
}

function describeSystems(project: Project): string {
  const people = formatCount(getPeopleCount(project), 'person', 'people');
  const assumedCount = project.assumedInputs.length;
  return assumedCount > 0 ? `${people} · ${assumedCount} assumed` : people;
}

function describeResults(result: LiveResult, unitSystem: UnitSystem): string {
  if (result.status !== 'calculated') return 'No loads yet';
  const { checksums, totals } = result.loads;
  const airflow = formatQuantity(totals.coolingCfm, 'airflow', unitSystem);
  if (checksums.ft2PerTon === undefined) return airflow;
  return `${formatQuantity(checksums.ft2PerTon, 'areaPerCapacity', unitSystem)} · ${airflow}`;
}

/** Returns the line under each section's title in the narrow layout. */
export function describeSections(
  project: Project,
  result: LiveResult,
  unitSystem: UnitSystem,
): Record<SectionRoute, string> {
  const optionCount = project.sizing.options.length;
  return {
    EnvelopeTypes: describeTypes(project.envelopeTypes),
    WindowTypes: describeTypes(project.glazingTypes.filter((type) => type.kind === 'window')),
    SkylightTypes: describeTypes(project.glazingTypes.filter((type) => type.kind === 'skylight')),
    Rooms: describeRooms(project, unitSystem),
    Systems: describeSystems(project),
    Results: describeResults(result, unitSystem),
    Sizing: optionCount > 0 ? formatCount(optionCount, 'option') : 'Sizes and improvements',
  };
}
