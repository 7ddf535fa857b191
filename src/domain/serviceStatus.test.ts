import type { MaintenanceEntry } from './equipment';
import {
  describeDueDate,
  formatDueBadge,
  getServiceStatus,
  getDueSoonLimit,
  sortMaintenanceEntries,
} from './serviceStatus';

const TODAY = '2027-01-10';

function createEntry(date: string, nextDue?: string): MaintenanceEntry {
  return { id: date, date, technician: 'Sam', work: 'Replaced filter', nextDue };
}

function getStatusForDueDate(dueDate?: string) {
  return getServiceStatus([createEntry('2020-01-01', dueDate)], TODAY);
}

describe('getServiceStatus', () => {
  it('has no dates for an empty log', () => {
    expect(getServiceStatus([], TODAY)).toEqual({
      lastServiceDate: undefined,
      nextService: undefined,
    });
  });

  it('uses the entry with the latest date, whatever its index', () => {
    const entries = [
      createEntry('2026-10-01', '2027-04-01'),
      createEntry('2026-03-01', '2026-09-01'),
    ];
    expect(getServiceStatus(entries, TODAY)).toMatchObject({
      lastServiceDate: '2026-10-01',
      nextService: { date: '2027-04-01' },
    });
  });

  it('uses the last added of two entries on one day', () => {
    const entries = [
      createEntry('2026-10-01', '2027-04-01'),
      createEntry('2026-10-01', '2027-10-01'),
    ];
    expect(getServiceStatus(entries, TODAY).nextService?.date).toBe('2027-10-01');
  });

  it('has no next service when the latest entry has no due date', () => {
    const entries = [createEntry('2026-03-01', '2026-09-01'), createEntry('2026-10-01')];
    expect(getServiceStatus(entries, TODAY).nextService).toBeUndefined();
  });

  it.each([
    ['2027-01-09', 'overdue'],
    ['2027-01-10', 'dueSoon'],
    ['2027-02-09', 'dueSoon'],
    ['2027-02-10', 'scheduled'],
  ])('classifies the due date %s as %s', (dueDate, expectedState) => {
    expect(getStatusForDueDate(dueDate).nextService?.state).toBe(expectedState);
  });
});

describe('getDueSoonLimit', () => {
  it('is 30 days after today', () => {
    expect(getDueSoonLimit('2027-01-10')).toBe('2027-02-09');
  });
});

describe('describeDueDate', () => {
  it.each([
    ['2024-01-10', '3 years overdue'],
    ['2026-09-10', '4 months overdue'],
    ['2026-12-15', '26 days overdue'],
    ['2027-01-09', '1 day overdue'],
    ['2027-01-10', 'Due today'],
    ['2027-01-11', 'Due tomorrow'],
    ['2027-01-20', 'Due in 10 days'],
    ['2027-01-31', 'Due in 3 weeks'],
    ['2027-07-10', 'Due in 6 months'],
  ])('describes %s as %s', (dueDate, expectedText) => {
    expect(describeDueDate(getStatusForDueDate(dueDate).nextService!)).toBe(expectedText);
  });
});

describe('formatDueBadge', () => {
  it.each([
    ['2026-12-15', 'Overdue'],
    ['2027-01-31', 'Due in 3 weeks'],
  ])('labels %s as %s', (dueDate, expectedText) => {
    expect(formatDueBadge(getStatusForDueDate(dueDate).nextService!)).toBe(expectedText);
  });
});

describe('sortMaintenanceEntries', () => {
  it('orders by date and then by index, both descending', () => {
    const entries = [
      createEntry('2026-10-01', '2027-04-01'),
      createEntry('2026-03-01'),
      createEntry('2026-10-01'),
    ];
    expect(sortMaintenanceEntries(entries)).toEqual([entries[2], entries[0], entries[1]]);
  });
});
