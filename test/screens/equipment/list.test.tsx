import { act, screen } from '@testing-library/react-native';

import { createHouse } from '../../support/createHouse';
import { createEntry, createFurnace, createUnit } from '../../support/createUnit';
import {
  getListedMakes,
  openUnit,
  readStoredUnits,
  renderEquipmentTab,
  scanCode,
  startNewUnit,
} from '../../support/equipmentActions';
import {
  enterText,
  getInput,
  openProject,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';

const SEARCH_LABEL = 'Search make, model or serial';
const equipment = [createUnit(), createFurnace()];

const createLogDueOn = (nextDue: string) => ({ maintenanceEntries: [createEntry({ nextDue })] });

describe('the list', () => {
  it('says when no equipment is recorded', async () => {
    await renderEquipmentTab();
    expect(screen.getByText('No equipment recorded')).toBeOnTheScreen();
  });

  it('shows the type, name, location and last service of a unit', async () => {
    await renderEquipmentTab({ equipment: [createUnit(createLogDueOn('2027-12-15'))] });
    expect(screen.getByRole('button', { name: /^Open Carrier/ })).toHaveTextContent(
      /AC condenser.*Carrier 24ACC648Side yard · Serviced Dec 2025$/,
    );
  });

  it('renders only the start of a long list', async () => {
    const units = Array.from({ length: 100 }, (_, index) => createUnit({ id: `unit-${index}` }));
    await renderEquipmentTab({ equipment: units });
    expect(getListedMakes().length).toBeGreaterThan(0);
    expect(getListedMakes().length).toBeLessThanOrEqual(24);
  });

  it('loads on Retry after a failed read', async () => {
    const services = await renderEquipmentTab({ equipment });
    services.databaseFile.faults.failMatching(/FROM equipment/);
    await enterText(SEARCH_LABEL, 'g');
    services.databaseFile.faults.reset();
    await pressControl('Retry');
    expect(getListedMakes()).toEqual(['Goodman']);
  });
});

describe('filters', () => {
  it.each(['goodman', 'gms80', '554821'])('finds a unit by "%s"', async (search) => {
    await renderEquipmentTab({ equipment });
    await enterText(SEARCH_LABEL, search);
    expect(getListedMakes()).toEqual(['Goodman']);
  });

  it('offers all equipment when nothing matches', async () => {
    await renderEquipmentTab({ equipment });
    await enterText(SEARCH_LABEL, 'lennox');
    await pressControl('Show all equipment');
    expect(getListedMakes()).toEqual(['Carrier', 'Goodman']);
  });

  it('lists units that are overdue or due within 30 days, the earliest first', async () => {
    await renderEquipmentTab({
      equipment: [
        createUnit(createLogDueOn('2027-02-09')),
        createFurnace(createLogDueOn('2027-01-09')),
        createUnit({ id: 'later', make: 'Trane', ...createLogDueOn('2027-02-10') }),
      ],
    });
    await pressControl('Service due · 2');
    expect(getListedMakes()).toEqual(['Goodman', 'Carrier']);
  });

  it.each([
    ['2027-01-09', 'Overdue'],
    ['2027-01-31', 'Due in 3 weeks'],
  ])('marks a unit due on %s as "%s"', async (nextDue, expectedBadge) => {
    await renderEquipmentTab({ equipment: [createUnit(createLogDueOn(nextDue))] });
    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  it('filters by site', async () => {
    await renderEquipmentTab({ equipment });
    await pressControl('Project or site');
    await pressControl('220 Birch Lane, Site');
    expect(getListedMakes()).toEqual(['Goodman']);
  });

  it('filters by project', async () => {
    const project = { ...createHouse(), name: 'Miller' };
    await renderEquipmentTab({
      projects: [project],
      equipment: [createUnit(), createFurnace({ projectId: project.id })],
    });
    await pressControl('Project or site');
    await pressControl('Miller, Project');
    expect(getListedMakes()).toEqual(['Goodman']);
  });
});

describe('a filtered list', () => {
  it('shows a new unit that the search would hide', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    await enterText(SEARCH_LABEL, 'lennox');
    await startNewUnit();
    await enterText('Make', 'Amana');
    await pressControl('Save');
    expect(getListedMakes()).toContain('Amana');
  });

  it('starts a new unit at its site', async () => {
    await renderEquipmentTab({ equipment });
    await pressControl('Project or site');
    await pressControl('220 Birch Lane, Site');
    await startNewUnit();
    expect(getInput('Site')).toHaveDisplayValue('220 Birch Lane');
  });

  it('names its site once the last unit there is deleted', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    await pressControl('Project or site');
    await pressControl('220 Birch Lane, Site');
    await pressControl('More actions');
    await pressControl('Delete unit');
    await pressControl('Delete');
    expect(screen.getByText('No unit is recorded for “220 Birch Lane”.')).toBeOnTheScreen();
  });
});

describe('Scan to find', () => {
  it('opens the unit that has the scanned serial number', async () => {
    const services = await renderEquipmentTab({ equipment });
    await pressControl('Scan to find');
    await scanCode(services, '0910-554821');
    expect(screen.getByRole('heading', { name: 'Goodman GMS80804' })).toBeOnTheScreen();
  });

  it('lists the units of a scanned model number', async () => {
    const services = await renderEquipmentTab({ equipment });
    await pressControl('Scan to find');
    await scanCode(services, 'GMS80804');
    expect(getListedMakes()).toEqual(['Goodman']);
  });

  it('starts a new unit with an unknown serial number', async () => {
    const services = await renderEquipmentTab({ equipment });
    await pressControl('Scan to find');
    await scanCode(services, '5819X00412');
    await pressControl('Add with this serial');
    expect(getInput('Serial number')).toHaveDisplayValue('5819X00412');
  });

  it('links to the system settings when the camera is denied', async () => {
    const services = await renderEquipmentTab({ equipment });
    services.permissions.camera = 'denied';
    await pressControl('Scan to find');
    await pressControl('Open settings');
    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});

describe('list and detail', () => {
  const findFurnaceHeading = () => screen.queryByRole('heading', { name: 'Goodman GMS80804' });

  it('shows the first unit beside the list on a wide window', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    expect(screen.getByText('4006A17320')).toBeOnTheScreen();
    expect(getListedMakes()).toEqual(['Carrier', 'Goodman']);
  });

  it('pushes the selected unit when the window narrows', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    await openUnit('Goodman');
    await resizeWindow('tabletPortrait');
    expect(findFurnaceHeading()).toBeOnTheScreen();
    await pressControl('Back');
    expect(findFurnaceHeading()).toBeNull();
  });

  it('selects the pushed unit when the window widens', async () => {
    await renderEquipmentTab({ equipment, size: 'tabletPortrait' });
    await openUnit('Goodman');
    await resizeWindow('tablet');
    expect(findFurnaceHeading()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Open Goodman/ })).toBeSelected();
  });

  it('keeps a draft through a rotation', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    await openUnit('Goodman');
    await pressControl('Edit');
    await enterText('Make', 'Amana');
    await resizeWindow('tabletPortrait');
    expect(getInput('Make')).toHaveDisplayValue('Amana');
  });

  it('selects a new unit beside the list', async () => {
    await renderEquipmentTab({ equipment, size: 'tablet' });
    await openUnit('Goodman');
    await startNewUnit();
    await enterText('Make', 'Amana');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Open Amana/ })).toBeSelected();
  });

  it.each(['phone', 'tablet'] as const)(
    'returns to the list of a %s after a deletion',
    async (size) => {
      await renderEquipmentTab({ equipment, size });
      await openUnit('Goodman');
      await pressControl('More actions');
      await pressControl('Delete unit');
      await pressControl('Delete');
      expect(getListedMakes()).toEqual(['Carrier']);
      expect(findFurnaceHeading()).toBeNull();
    },
  );

  it('lets the user delete a damaged record', async () => {
    const services = await renderEquipmentTab({ equipment: [createUnit()] });
    await act(() => services.databaseFile.executeSql("UPDATE equipment SET type = 'unknown'"));
    await openUnit('Carrier');
    expect(screen.getByText('This record is damaged')).toBeOnTheScreen();
    await pressControl('Delete unit');
    await pressControl('Delete');
    expect(await readStoredUnits(services)).toEqual([]);
  });
});

describe('the linked equipment of a project', () => {
  const project = createHouse();

  async function renderLinkedEquipment() {
    const units = [createUnit(), createFurnace({ projectId: project.id })];
    await renderApp({ projects: [project], equipment: units, size: 'tablet' });
    await openProject(project.name);
    await pressControl('Project menu');
    await pressControl(/^Linked equipment/);
  }

  it('holds only the units of that project', async () => {
    await renderLinkedEquipment();
    expect(getListedMakes()).toEqual(['Goodman']);
  });

  it('opens a unit over the project', async () => {
    await renderLinkedEquipment();
    await openUnit('Goodman');
    expect(screen.getByText('0910554821')).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByLabelText('Project menu')).toBeOnTheScreen();
  });

  it('starts a new unit with the project and its site', async () => {
    await renderLinkedEquipment();
    await pressControl('Add equipment');
    expect(screen.getByLabelText('Project: 14 Alder Street')).toBeOnTheScreen();
    expect(getInput('Site')).toHaveDisplayValue('14 Alder Street, Columbus, OH');
  });
});
