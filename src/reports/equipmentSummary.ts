import { formatCalendarDate, type CalendarDate } from '../domain/calendarDate';
import {
  equipmentFieldLabels,
  equipmentTypeLabels,
  formatEquipmentName,
  joinDetails,
  maintenanceFieldLabels,
  type Equipment,
  type MaintenanceEntry,
} from '../domain/equipment';
import { formatInstallDate } from '../domain/installDate';
import {
  describeDueDate,
  formatNextService,
  getServiceStatus,
  sortMaintenanceEntries,
} from '../domain/serviceStatus';
import type { Company } from '../domain/settings';

export const EMPTY_LOG_TEXT = 'No visits recorded.';

export interface SharedEquipment {
  unit: Equipment;
  projectName: string | undefined;
}

interface TextFact {
  label: string;
  value: string;
}

function listRecordedFacts<Key extends string>(
  labels: Record<NoInfer<Key>, string>,
  values: Record<Key, string | undefined>,
): TextFact[] {
  return (Object.keys(values) as Key[]).flatMap((key) => {
    const value = values[key];
    return value ? [{ label: labels[key], value }] : [];
  });
}

/** The fields of a unit that have a value, in the order of every shared document. */
export function listNameplateFacts({ unit, projectName }: SharedEquipment): TextFact[] {
  return listRecordedFacts(equipmentFieldLabels, {
    type: equipmentTypeLabels[unit.type],
    make: unit.make,
    model: unit.model,
    serial: unit.serial,
    capacity: unit.capacity,
    refrigerant: unit.refrigerant,
    installDate: unit.installDate && formatInstallDate(unit.installDate),
    site: unit.site,
    location: unit.location,
    projectId: projectName,
  });
}

function formatFact({ label, value }: TextFact): string {
  return `${label}: ${value}`;
}

function formatEntry(entry: MaintenanceEntry): string {
  const facts = listRecordedFacts(maintenanceFieldLabels, {
    parts: entry.parts,
    nextDue: entry.nextDue && formatCalendarDate(entry.nextDue),
  });
  const heading = joinDetails([formatCalendarDate(entry.date), entry.technician]);
  return [heading, entry.work, ...facts.map(formatFact)].join('\n');
}

/** Plain text for a message: the nameplate, the log from the newest visit, and the sender. */
export function createEquipmentSummaryText(
  equipment: SharedEquipment,
  company: Company,
  today: CalendarDate,
): string {
  const { unit } = equipment;
  const { nextService } = getServiceStatus(unit.maintenanceEntries, today);
  const entries = sortMaintenanceEntries(unit.maintenanceEntries).map(formatEntry);
  const paragraphs = [
    formatEquipmentName(unit),
    listNameplateFacts(equipment).map(formatFact).join('\n'),
    nextService && joinDetails([formatNextService(nextService), describeDueDate(nextService)]),
    'MAINTENANCE LOG',
    ...(entries.length > 0 ? entries : [EMPTY_LOG_TEXT]),
    [company.name, ...company.lines].filter(Boolean).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
