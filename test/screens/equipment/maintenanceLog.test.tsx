import { screen } from '@testing-library/react-native';

import type { MaintenanceEntry } from '../../../src/domain/equipment';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createEntry, createFurnace, createUnit } from '../../support/createUnit';
import {
  openUnit,
  pickDate,
  readStoredUnits,
  renderEquipmentTab,
} from '../../support/equipmentActions';
import { enterText, getInput, pressControl } from '../../support/renderApp';

async function renderLog(maintenanceEntries: MaintenanceEntry[] = []) {
  const services = await renderEquipmentTab({ equipment: [createUnit({ maintenanceEntries })] });
  await openUnit('Carrier');
  return services;
}

async function renderNewEntry(workItem = 'Annual service') {
  const services = await renderLog();
  await pressControl('Add entry');
  await pressControl(workItem);
  return services;
}

async function saveAndReadLog(services: FakeServices) {
  await pressControl('Save');
  const [unit] = await readStoredUnits(services);
  return unit?.maintenanceEntries;
}

describe('a new entry', () => {
  it('appears in the timeline with the date of today', async () => {
    await renderNewEntry();
    await pressControl('Save');
    expect(screen.getByText('Jan 10, 2027 · Annual service')).toBeOnTheScreen();
  });

  it('needs a description of the work', async () => {
    const services = await renderLog();
    await pressControl('Add entry');
    await pressControl('Save');
    expect(screen.getAllByText('Describe the work done')).not.toHaveLength(0);
    expect(await readStoredUnits(services)).toMatchObject([{ maintenanceEntries: [] }]);
  });

  it('starts with the technician last recorded on any unit', async () => {
    const furnace = createFurnace({ maintenanceEntries: [createEntry({ technician: 'Sam' })] });
    await renderEquipmentTab({ equipment: [createUnit(), furnace] });
    await openUnit('Carrier');
    await pressControl('Add entry');
    expect(getInput('Technician')).toHaveDisplayValue('Sam');
  });

  it('adds each chip on its own line', async () => {
    const services = await renderNewEntry();
    await pressControl('Filter change');
    expect(await saveAndReadLog(services)).toMatchObject([
      { work: 'Annual service\nFilter change' },
    ]);
  });

  it('keeps the input after a failed write', async () => {
    const services = await renderNewEntry();
    services.databaseFile.faults.failMatching(/INSERT/);
    await pressControl('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(getInput('Work done')).toHaveDisplayValue('Annual service');
  });
});

describe('the next due date', () => {
  it.each([
    ['+6 months', '2027-07-10'],
    ['+1 year', '2028-01-10'],
  ])('is set by "%s"', async (label, nextDue) => {
    const services = await renderNewEntry('Repair');
    await pressControl(label);
    expect(await saveAndReadLog(services)).toMatchObject([{ nextDue }]);
  });

  it.each([
    ['Annual service', '2028-01-10'],
    ['Repair', '2027-03-01'],
  ])('after "%s" is %s on a unit that was due on 2027-03-01', async (workItem, nextDue) => {
    const services = await renderLog([createEntry({ nextDue: '2027-03-01' })]);
    await pressControl('Add entry');
    await pressControl(workItem);
    expect((await saveAndReadLog(services))?.at(-1)).toMatchObject({ work: workItem, nextDue });
  });

  it('keeps an interval chosen before "Annual service"', async () => {
    const services = await renderLog();
    await pressControl('Add entry');
    await pressControl('+6 months');
    await pressControl('Annual service');
    expect(await saveAndReadLog(services)).toMatchObject([{ nextDue: '2027-07-10' }]);
  });

  it('stays as stored when "Annual service" is added to an earlier entry', async () => {
    const services = await renderLog([createEntry({ work: 'Repair', nextDue: '2026-03-01' })]);
    await pressControl(/^Edit entry/);
    await pressControl('Annual service');
    expect(await saveAndReadLog(services)).toMatchObject([{ nextDue: '2026-03-01' }]);
  });

  it('is picked from the calendar', async () => {
    const services = await renderNewEntry();
    await pickDate(services, /^Next due:/, '2027-04-01');
    expect(await saveAndReadLog(services)).toMatchObject([{ nextDue: '2027-04-01' }]);
  });

  it('follows the visit date when it is an interval', async () => {
    const services = await renderNewEntry();
    await pressControl('+1 year');
    await pickDate(services, /^Date:/, '2026-12-01');
    expect(await saveAndReadLog(services)).toMatchObject([
      { date: '2026-12-01', nextDue: '2027-12-01' },
    ]);
  });

  it('says that an empty date ends an overdue reminder', async () => {
    await renderLog([createEntry({ nextDue: '2026-12-15' })]);
    await pressControl('Add entry');
    expect(screen.getByText(/ends the reminder for Dec 15, 2026/)).toBeOnTheScreen();
  });

  it('is cleared by None', async () => {
    const services = await renderLog([createEntry({ nextDue: '2026-12-15' })]);
    await pressControl(/^Edit entry/);
    await pressControl('None');
    expect(screen.getByLabelText('Next due: Not scheduled')).toBeOnTheScreen();
    expect(await saveAndReadLog(services)).toEqual([createEntry()]);
  });

  it('heads the timeline', async () => {
    await renderLog([createEntry({ nextDue: '2026-12-15' })]);
    expect(screen.getByText('Next service was due Dec 15, 2026')).toBeOnTheScreen();
    expect(screen.getByText('26 days overdue')).toBeOnTheScreen();
  });
});

describe('a stored entry', () => {
  it('is replaced by its edit', async () => {
    const services = await renderLog([createEntry()]);
    await pressControl(/^Edit entry/);
    await enterText('Parts', 'Filter');
    expect(await saveAndReadLog(services)).toEqual([createEntry({ parts: 'Filter' })]);
  });

  it('is deleted after a confirmation', async () => {
    const repair = createEntry({ id: 'repair', date: '2024-07-02', work: 'Repair' });
    const services = await renderLog([repair, createEntry()]);
    await pressControl(/^Edit entry Dec 15, 2025/);
    await pressControl('Delete entry');
    await pressControl('Delete');
    expect(await readStoredUnits(services)).toMatchObject([{ maintenanceEntries: [repair] }]);
  });

  it('is shown on request when five visits are newer', async () => {
    const years = [2020, 2021, 2022, 2023, 2024, 2025];
    await renderLog(years.map((year) => createEntry({ id: `${year}`, date: `${year}-05-01` })));
    expect(screen.queryByText(/May 1, 2020/)).toBeNull();
    await pressControl('Show 1 earlier visit');
    expect(screen.getByText(/May 1, 2020/)).toBeOnTheScreen();
  });
});
