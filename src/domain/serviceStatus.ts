import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  type CalendarDate,
} from './calendarDate';
import type { MaintenanceEntry } from './equipment';
import { findLatestMaintenanceEntry } from './latestMaintenance';

export const DUE_SOON_DAY_COUNT = 30;

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

export type DueState = 'overdue' | 'dueSoon' | 'scheduled';

export interface NextService {
  date: CalendarDate;
  state: DueState;
  /** 0 on the due date, negative when overdue. */
  daysUntilDue: number;
}

export interface ServiceStatus {
  lastServiceDate: CalendarDate | undefined;
  /** From the most recent entry only: a later visit supersedes an earlier due date. */
  nextService: NextService | undefined;
}

/** Returns a copy with the newest entry first. Of entries on one day, the last added is first. */
export function sortMaintenanceEntries(entries: readonly MaintenanceEntry[]): MaintenanceEntry[] {
  return entries
    .map((entry, index) => ({ entry, index }))
    .sort((a, b) => a.entry.date.localeCompare(b.entry.date) || a.index - b.index)
    .reverse()
    .map(({ entry }) => entry);
}

export function getServiceStatus(
  entries: readonly MaintenanceEntry[],
  today: CalendarDate,
): ServiceStatus {
  const latestEntry = findLatestMaintenanceEntry(entries);
  const dueDate = latestEntry?.nextDue;
  return {
    lastServiceDate: latestEntry?.date,
    nextService: dueDate === undefined ? undefined : createNextService(dueDate, today),
  };
}

/** The short label of a list card: `Overdue`, `Due today`, `Due in 3 weeks`. */
export function formatDueBadge(nextService: NextService): string {
  return nextService.state === 'overdue' ? 'Overdue' : describeDueDate(nextService);
}

/** The label of a unit's detail: `26 days overdue`, `Due tomorrow`, `Due in 5 months`. */
export function describeDueDate({ daysUntilDue }: NextService): string {
  if (daysUntilDue < 0) return `${formatDuration(-daysUntilDue)} overdue`;
  if (daysUntilDue === 0) return 'Due today';
  if (daysUntilDue === 1) return 'Due tomorrow';
  if (daysUntilDue >= 2 * DAYS_PER_WEEK && daysUntilDue < 2 * DAYS_PER_MONTH) {
    return `Due in ${Math.round(daysUntilDue / DAYS_PER_WEEK)} weeks`;
  }
  return `Due in ${formatDuration(daysUntilDue)}`;
}

/** `Next service was due Dec 15, 2026`, or `is due` until that day has passed. */
export function formatNextService({ date, state }: NextService): string {
  return `Next service ${state === 'overdue' ? 'was' : 'is'} due ${formatCalendarDate(date)}`;
}

/** The latest due date that counts as overdue or due soon. */
export function getDueSoonLimit(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, DUE_SOON_DAY_COUNT);
}

export function createNextService(date: CalendarDate, today: CalendarDate): NextService {
  const daysUntilDue = countDaysBetween(today, date);
  if (daysUntilDue < 0) return { date, daysUntilDue, state: 'overdue' };
  return {
    date,
    daysUntilDue,
    state: daysUntilDue <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'scheduled',
  };
}

function formatDuration(dayCount: number): string {
  if (dayCount === 1) return '1 day';
  if (dayCount < 2 * DAYS_PER_MONTH) return `${dayCount} days`;
  if (dayCount < 2 * DAYS_PER_YEAR) return `${Math.round(dayCount / DAYS_PER_MONTH)} months`;
  return `${Math.round(dayCount / DAYS_PER_YEAR)} years`;
}
