import { createEntry } from '../../test/support/createUnit';
import {
  createMaintenanceDraft,
  getNextDueAfterMove,
  maintenanceFormSchema,
} from './maintenanceForm';

describe('maintenanceFormSchema', () => {
  it('rejects a due date on the day of the visit', () => {
    const entry = createEntry({ date: '2026-05-01', nextDue: '2026-05-01' });
    expect(maintenanceFormSchema.safeParse(entry).error?.issues).toMatchObject([
      { path: ['nextDue'], message: 'Pick a date after the visit' },
    ]);
  });

  it('drops blank parts', () => {
    expect(maintenanceFormSchema.parse(createEntry({ parts: '  ' })).parts).toBeUndefined();
  });
});

describe('createMaintenanceDraft', () => {
  it.each([
    ['keeps a due date that is far off', '2027-10-01', '2027-10-01'],
    ['drops a due date that is near', '2027-01-20', undefined],
    ['drops a due date that has passed', '2026-12-15', undefined],
  ])('%s', (_title, nextDue, expectedNextDue) => {
    const entries = [createEntry({ nextDue })];
    const draft = createMaintenanceDraft({ id: 'new', technician: '' }, entries, '2027-01-10');
    expect(draft.nextDue).toBe(expectedNextDue);
  });
});

describe('getNextDueAfterMove', () => {
  it('keeps a due date that is not a service interval', () => {
    const entry = { date: '2027-01-10', nextDue: '2027-04-01' };
    expect(getNextDueAfterMove(entry, '2027-01-05')).toBe('2027-04-01');
  });
});
