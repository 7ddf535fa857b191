import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

/** Returns the start of that day in local time. `new Date(calendarDate)` would use UTC. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

/** Returns the local day of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** Clamps to the end of a shorter month: 31 August plus 6 months is the last day of February. */
export function addCalendarMonths(calendarDate: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(calendarDate), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Formats as `Mar 8, 2026`. */
export function formatCalendarDate(calendarDate: CalendarDate): string {
  return format(parseCalendarDate(calendarDate), 'MMM d, yyyy');
}

/** Formats as `Mar 2026`. */
export function formatCalendarMonth(calendarDate: CalendarDate): string {
  return format(parseCalendarDate(calendarDate), 'MMM yyyy');
}
