import type { InvalidInput } from '../units/inputError';
import { formatCalendarDate, type CalendarDate } from './calendarDate';
import { calendarDateSchema } from './commonSchemas';

/** `installDate` is `YYYY` or `YYYY-MM-DD`, and undefined for blank text. */
export type ParsedInstallDate = { isValid: true; installDate: string | undefined } | InvalidInput;

const MIN_YEAR = 1900;
const YEAR = /^\d{4}$/;
const DAY_OR_MONTH = /^\d{1,2}$/;
const monthNames =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Formats as `2019` or `Mar 8, 2019`. `parseInstallDate` accepts the result. */
export function formatInstallDate(installDate: string): string {
  return YEAR.test(installDate) ? installDate : formatCalendarDate(installDate);
}

/**
 * Parses a year or a date with one reading: `2019-03-08`, `Mar 8, 2019`, `3/25/2019`, `25.3.2019`.
 * The year may be at most one after that of `today`, which allows for a scheduled installation.
 */
export function parseInstallDate(text: string, today: CalendarDate): ParsedInstallDate {
  const parts = text.toLowerCase().match(/[^\s,./-]+/g) ?? [];
  if (text.trim() === '') return { isValid: true, installDate: undefined };

  const year = parts.find((part) => YEAR.test(part));
  if (year === undefined)
    return createFailure('Enter a year such as 2019, or a date with its year');
  const maxYear = Number(today.slice(0, 4)) + 1;
  if (Number(year) < MIN_YEAR || Number(year) > maxYear) {
    return createFailure(`Enter a year from ${MIN_YEAR} to ${maxYear}`);
  }
  if (parts.length === 1) return { isValid: true, installDate: year };
  if (parts.length !== 3) return createFailure('Enter the year alone, or a full date', [year]);

  const [installDate, otherDate] = listReadings(parts, year);
  if (installDate === undefined) return createFailure('That date is not on the calendar', [year]);
  if (otherDate === undefined) return { isValid: true, installDate };
  const readings = [installDate, otherDate].map(formatCalendarDate);
  return createFailure(`That could be ${readings.join(' or ')}`, readings);
}

function createFailure(message: string, suggestions: string[] = []): InvalidInput {
  return { isValid: false, message, suggestions };
}

/** Lists the distinct dates that three `parts` can mean. After a leading year the month is first. */
function listReadings(parts: readonly string[], year: string): CalendarDate[] {
  const [first = '', second = ''] = parts.filter((part) => part !== year);
  const candidates = [joinDate(year, first, second)];
  if (parts[0] !== year) candidates.push(joinDate(year, second, first));
  return [...new Set(candidates)].filter((date) => calendarDateSchema.safeParse(date).success);
}

/** The result is not a valid date when `monthText` or `dayText` is not a month or a day. */
function joinDate(year: string, monthText: string, dayText: string): string {
  const month = DAY_OR_MONTH.test(monthText)
    ? monthText
    : String(
        monthNames.findIndex((name) => monthText.length >= 3 && name.startsWith(monthText)) + 1,
      );
  const day = dayText.replace(/(st|nd|rd|th)$/, '');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
