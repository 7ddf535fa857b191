import { addCalendarMonths, type CalendarDate } from './calendarDate';
import { maintenanceEntrySchema, type MaintenanceEntry } from './equipment';
import { getServiceStatus } from './serviceStatus';

export const ANNUAL_SERVICE = 'Annual service';

export const commonWorkItems = [
  ANNUAL_SERVICE,
  'Filter change',
  'Coil cleaning',
  'Refrigerant check',
  'Repair',
  'Installation',
];

export const annualInterval = { label: '+1 year', monthCount: 12 };

export const serviceIntervals = [{ label: '+6 months', monthCount: 6 }, annualInterval];

/** Parses the form's values: applies the rules of `maintenanceEntrySchema`, and trims the text. */
export const maintenanceFormSchema = maintenanceEntrySchema
  .refine(({ date, nextDue }) => nextDue === undefined || nextDue > date, {
    path: ['nextDue'],
    message: 'Pick a date after the visit',
  })
  .transform((entry): MaintenanceEntry => ({
    ...entry,
    technician: entry.technician.trim(),
    work: entry.work.trim(),
    parts: entry.parts?.trim() || undefined,
  }));

/**
 * The first values of a visit on `today`. The latest entry alone sets a unit's due date, so a date
 * that is still far off carries over: a repair then does not erase the annual reminder.
 */
export function createMaintenanceDraft(
  draft: Pick<MaintenanceEntry, 'id' | 'technician'>,
  entries: readonly MaintenanceEntry[],
  today: CalendarDate,
): MaintenanceEntry {
  const { nextService } = getServiceStatus(entries, today);
  const nextDue = nextService?.state === 'scheduled' ? nextService.date : undefined;
  return { ...draft, date: today, work: '', parts: '', nextDue };
}

/** The due date once the visit moves to `date`. A service interval moves with it. */
export function getNextDueAfterMove(
  entry: Pick<MaintenanceEntry, 'date' | 'nextDue'>,
  date: CalendarDate,
): CalendarDate | undefined {
  const interval = serviceIntervals.find(
    ({ monthCount }) => addCalendarMonths(entry.date, monthCount) === entry.nextDue,
  );
  return interval ? addCalendarMonths(date, interval.monthCount) : entry.nextDue;
}

/** Adds `item` to the work description on a line of its own. */
export function appendWorkItem(work: string, item: string): string {
  return `${work.trimEnd()}\n${item}`.trimStart();
}
