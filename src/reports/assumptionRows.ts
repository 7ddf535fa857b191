import type { AssumableInput, Project } from '../domain/project';
import { formatCount } from '../units/formatCount';

export interface AssumptionRow {
  id: 'envelopeTypes' | 'windowTypes' | 'skylightTypes' | 'surfaces' | 'systems';
  label: string;
  /** What is assumed, such as the names of the types. */
  value: string;
}

const inputNames: Record<AssumableInput, string> = {
  airLeakage: 'Air leakage',
  ducts: 'Ducts',
  appliances: 'Appliances',
};

function listAssumedNames(types: readonly { name: string; isAssumed?: boolean }[]): string {
  return types
    .filter((type) => type.isAssumed)
    .map((type) => type.name)
    .join(' · ');
}

/** Returns the values that a template chose and the user has neither confirmed nor changed. */
export function createAssumptionRows(project: Project): AssumptionRow[] {
  const { envelopeTypes, glazingTypes, rooms, assumedInputs } = project;
  const windowTypes = glazingTypes.filter((type) => type.kind === 'window');
  const skylightTypes = glazingTypes.filter((type) => type.kind === 'skylight');
  const surfaceCount = rooms
    .flatMap((room) => room.surfaces)
    .filter((surface) => surface.isAssumed).length;
  const rows: AssumptionRow[] = [
    { id: 'envelopeTypes', label: 'Envelope types', value: listAssumedNames(envelopeTypes) },
    { id: 'windowTypes', label: 'Window types', value: listAssumedNames(windowTypes) },
    { id: 'skylightTypes', label: 'Skylight types', value: listAssumedNames(skylightTypes) },
    {
      id: 'surfaces',
      label: 'Measurements',
      value: surfaceCount > 0 ? `${formatCount(surfaceCount, 'surface')} estimated` : '',
    },
    {
      id: 'systems',
      label: 'Internal & ventilation',
      value: assumedInputs.map((input) => inputNames[input]).join(' · '),
    },
  ];
  return rows.filter((row) => row.value !== '');
}
