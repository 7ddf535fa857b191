import { act, screen } from '@testing-library/react-native';

import { createHouse } from '../../support/createHouse';
import { createEntry, createUnit } from '../../support/createUnit';
import {
  emitFrames,
  openUnit,
  pickDate,
  readStoredUnits,
  renderEquipmentTab,
  scanCode,
  startNewUnit,
} from '../../support/equipmentActions';
import { enterText, getInput, pressControl } from '../../support/renderApp';

const project = { ...createHouse(), name: 'Miller', client: undefined, siteText: '9 Elm Road' };

async function renderNewUnit(options?: Parameters<typeof renderEquipmentTab>[0]) {
  const services = await renderEquipmentTab(options);
  await startNewUnit('Heat pump');
  return services;
}

async function renderEditor(unit = createUnit()) {
  const services = await renderEquipmentTab({ projects: [project], equipment: [unit] });
  await openUnit(unit.make);
  await pressControl('Edit');
  return services;
}

describe('saving', () => {
  it('stores every field', async () => {
    const services = await renderNewUnit();
    await enterText('Make', 'Trane ');
    await enterText('Model', '4TWR4036');
    await enterText('Serial number', '21153KL42F');
    await enterText('Capacity', '3 tons');
    await pressControl('Use R-454B');
    await enterText('Install date', '2021');
    await enterText('Site', '220 Birch Lane');
    await pressControl('Use Roof');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([
      {
        type: 'heatPump',
        make: 'Trane',
        model: '4TWR4036',
        serial: '21153KL42F',
        capacity: '3 tons',
        refrigerant: 'R-454B',
        installDate: '2021',
        site: '220 Birch Lane',
        location: 'Roof',
      },
    ]);
  });

  it('stores a make that was completed from its first letters', async () => {
    const services = await renderNewUnit();
    await enterText('Make', 'Mi');
    await pressControl('Use Mitsubishi');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ make: 'Mitsubishi' }]);
  });

  it('refuses a unit without a type', async () => {
    const services = await renderEquipmentTab();
    await pressControl('Add');
    await pressControl('Save');
    expect(screen.getAllByText('Choose the type of unit')).not.toHaveLength(0);
    expect(await readStoredUnits(services)).toEqual([]);
  });

  it('asks for a missing type on Save', async () => {
    const services = await renderEquipmentTab();
    await pressControl('Add');
    await pressControl('Save');
    expect(screen.getByText('What type of unit is it?')).toBeOnTheScreen();
    await pressControl('Boiler');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ type: 'boiler' }]);
  });

  it('stores an install date from the calendar', async () => {
    const services = await renderNewUnit();
    await pickDate(services, 'Pick the install date', '2019-03-01');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ installDate: '2019-03-01' }]);
  });

  it('offers both readings of an ambiguous install date', async () => {
    const services = await renderNewUnit();
    await enterText('Install date', '3/4/2021');
    await pressControl('Save');
    await pressControl('Use Apr 3, 2021');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ installDate: '2021-04-03' }]);
  });

  it('keeps the input after a failed write, and saves it on the next attempt', async () => {
    const services = await renderNewUnit();
    await enterText('Make', 'Trane');
    services.databaseFile.faults.failMatching(/INSERT/);
    await pressControl('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    services.databaseFile.faults.reset();
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ make: 'Trane' }]);
  });

  it('asks before it discards input', async () => {
    await renderNewUnit();
    await enterText('Make', 'Trane');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(getInput('Make')).toHaveDisplayValue('Trane');
  });

  it('closes without a question when nothing changed', async () => {
    await renderEditor();
    await pressControl('Cancel');
    expect(screen.queryByText('Edit equipment')).toBeNull();
  });

  it('keeps the log when the nameplate is edited', async () => {
    const maintenanceEntries = [createEntry()];
    const services = await renderEditor(createUnit({ maintenanceEntries }));
    await enterText('Make', 'Bryant');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([{ make: 'Bryant', maintenanceEntries }]);
  });

  it('removes optional values that the user cleared', async () => {
    const services = await renderEditor();
    for (const label of ['Refrigerant', 'Install date', 'Site']) await enterText(label, '');
    await pressControl('Save');
    const [unit] = await readStoredUnits(services);
    expect([unit?.refrigerant, unit?.installDate, unit?.site].filter(Boolean)).toEqual([]);
  });
});

describe('site and project', () => {
  it('suggests the site of an earlier record', async () => {
    await renderNewUnit({ equipment: [createUnit()] });
    await enterText('Site', 'ald');
    await pressControl('Use 14 Alder Street');
    expect(getInput('Site')).toHaveDisplayValue('14 Alder Street');
  });

  it('fills an empty site from the linked project', async () => {
    const services = await renderNewUnit({ projects: [project] });
    await pressControl(/^Project:/);
    await pressControl('Miller');
    await pressControl('Save');
    expect(await readStoredUnits(services)).toMatchObject([
      { projectId: project.id, site: '9 Elm Road' },
    ]);
  });

  it('keeps an entered site when a project is linked', async () => {
    await renderEditor();
    await pressControl(/^Project:/);
    await pressControl('Miller');
    expect(getInput('Site')).toHaveDisplayValue('14 Alder Street');
  });

  it('unlinks a project', async () => {
    const services = await renderEditor(createUnit({ projectId: project.id }));
    await pressControl('Project: Miller');
    await pressControl('Not linked');
    expect(screen.getByLabelText('Project: Not linked')).toBeOnTheScreen();
    await pressControl('Save');
    const [unit] = await readStoredUnits(services);
    expect(unit).not.toHaveProperty('projectId');
  });

  it('carries the site and project over to another unit', async () => {
    const equipment = [createUnit({ projectId: project.id })];
    await renderEquipmentTab({ projects: [project], equipment });
    await openUnit('Carrier');
    await pressControl('More actions');
    await pressControl('Add another at this site');
    expect(getInput('Site')).toHaveDisplayValue('14 Alder Street');
    expect(screen.getByLabelText('Project: Miller')).toBeOnTheScreen();
    expect(getInput('Serial number')).toHaveDisplayValue('');
  });
});

describe('a serial number that is already recorded', () => {
  it.each(['phone', 'tablet'] as const)('opens that unit over the draft on a %s', async (size) => {
    await renderNewUnit({ equipment: [createUnit()], size });
    await enterText('Serial number', '4006a-17320');
    await pressControl('Open that unit');
    expect(screen.getByRole('heading', { name: 'Carrier 24ACC648' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(getInput('Serial number')).toHaveDisplayValue('4006a-17320');
  });

  it('is not reported for the unit itself', async () => {
    await renderEditor();
    expect(screen.queryByText(/already recorded/)).toBeNull();
  });
});

describe('the capacity suggestion', () => {
  it('applies only when the user confirms it', async () => {
    await renderNewUnit();
    await enterText('Model', 'GSH130241AC');
    expect(getInput('Capacity')).toHaveDisplayValue('');
    await pressControl('Use 2 tons');
    expect(getInput('Capacity')).toHaveDisplayValue('2 tons');
  });

  it('is absent for an unknown model number', async () => {
    await renderNewUnit();
    await enterText('Model', 'XG40T06');
    expect(screen.queryByText(/model number suggests/)).toBeNull();
  });
});

describe('scanning', () => {
  async function renderScanner() {
    const services = await renderNewUnit();
    await pressControl('Scan barcode');
    return services;
  }

  it('does not ask for the camera before the first scan', async () => {
    const services = await renderNewUnit();
    expect(services.permissions.cameraPromptCount).toBe(0);
  });

  it('offers a code only after three equal frames in a row', async () => {
    const services = await renderScanner();
    await emitFrames(services, ['A100', 'A100', 'A180', 'A100', 'A100']);
    expect(screen.queryByText('A100')).toBeNull();
    await emitFrames(services, ['A100']);
    expect(screen.getByText('A100')).toBeOnTheScreen();
  });

  it.each([
    ['Use as serial', 'A100', ''],
    ['Use as model', '', 'A100'],
  ])('fills one field on "%s"', async (label, expectedSerial, expectedModel) => {
    const services = await renderScanner();
    await scanCode(services, 'A100');
    await pressControl(label);
    expect(getInput('Serial number')).toHaveDisplayValue(expectedSerial);
    expect(getInput('Model')).toHaveDisplayValue(expectedModel);
  });

  it('holds the offered code while other codes pass the camera', async () => {
    const services = await renderScanner();
    await scanCode(services, 'A100');
    await scanCode(services, 'B200');
    expect(screen.getByText('A100')).toBeOnTheScreen();
  });

  it('accepts another code after Scan again', async () => {
    const services = await renderScanner();
    await scanCode(services, 'A100');
    await pressControl('Scan again');
    await scanCode(services, 'B200');
    expect(screen.getByText('B200')).toBeOnTheScreen();
  });

  it('takes the serial number out of GS1 data', async () => {
    const services = await renderScanner();
    await scanCode(services, '(01)09506000134352(21)4006A17320');
    await pressControl('Use as serial');
    expect(getInput('Serial number')).toHaveDisplayValue('4006A17320');
  });

  it('turns the torch on', async () => {
    const services = await renderScanner();
    await pressControl('Turn light on');
    expect(services.barcodeScanner.getMountedProps()?.isTorchOn).toBe(true);
  });

  it('releases the camera on Close', async () => {
    const services = await renderScanner();
    await pressControl('Close');
    expect(services.barcodeScanner.getMountedProps()).toBeUndefined();
  });

  it('returns to the form with a settings link when the camera is absent', async () => {
    const services = await renderScanner();
    await act(async () => services.barcodeScanner.emitMountError());
    expect(screen.getByText('The camera is not available')).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});
