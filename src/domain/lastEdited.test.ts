import { formatLastEdited } from './lastEdited';

const now = new Date(2027, 0, 10, 15, 30);

it.each([
  [new Date(2027, 0, 10, 15, 29, 30), 'Edited just now'],
  [new Date(2027, 0, 10, 15, 29), 'Edited 1 minute ago'],
  [new Date(2027, 0, 10, 14, 31), 'Edited 59 minutes ago'],
  [new Date(2027, 0, 10, 9, 5), 'Edited today at 9:05 AM'],
  [new Date(2027, 0, 9, 23, 59), 'Edited yesterday'],
  [new Date(2027, 0, 6), 'Edited Jan 6'],
  [new Date(2026, 11, 18), 'Edited Dec 18, 2026'],
  [new Date(2027, 0, 12), 'Edited Jan 12'],
])('formats %s as "%s"', (editedDate, expectedText) => {
  expect(formatLastEdited(editedDate.toISOString(), now)).toBe(expectedText);
});
