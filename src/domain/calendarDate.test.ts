import { execFileSync } from 'node:child_process';

import { addCalendarMonths } from './calendarDate';

describe('addCalendarMonths', () => {
  it.each([
    ['2026-10-15', 6, '2027-04-15'],
    ['2026-08-31', 6, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('adds to %s %d months', (calendarDate, monthCount, expectedDate) => {
    expect(addCalendarMonths(calendarDate, monthCount)).toBe(expectedDate);
  });
});

// Jest cannot change the time zone of its own process.
describe.each([
  ['America/Chicago', 360],
  ['Pacific/Auckland', -780],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  const script = `
    const dates = require('./calendarDate.ts');
    console.log(JSON.stringify({
      offsetMinutes: new Date(2026, 0, 1).getTimezoneOffset(),
      displayedDate: dates.formatCalendarDate('2026-01-01'),
      earlyDate: dates.toCalendarDate(new Date(2026, 0, 1, 0, 1)),
      lateDate: dates.toCalendarDate(new Date(2026, 0, 1, 23, 59)),
      laterDate: dates.addCalendarMonths('2026-01-01', 6),
      dayCount: dates.countDaysBetween('2026-03-01', '2026-05-01'),
    }));`;
  let results: Record<string, unknown>;

  beforeAll(() => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    results = JSON.parse(output);
  });

  it('runs the child process in that time zone', () => {
    expect(results.offsetMinutes).toBe(januaryOffsetMinutes);
  });

  it('displays the stored day', () => {
    expect(results.displayedDate).toBe('Jan 1, 2026');
  });

  it('stores the local day at both ends of it', () => {
    expect([results.earlyDate, results.lateDate]).toEqual(['2026-01-01', '2026-01-01']);
  });

  it('adds months across a daylight saving change', () => {
    expect(results.laterDate).toBe('2026-07-01');
  });

  it('counts days across a daylight saving change', () => {
    expect(results.dayCount).toBe(61);
  });
});
