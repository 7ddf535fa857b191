import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { createUnit } from '../support/createUnit';
import {
  openUnit,
  readStoredUnits,
  renderEquipmentTab,
  startNewUnit,
} from '../support/equipmentActions';
import { enterText, pressControl } from '../support/renderApp';

test('check 11: with the camera denied, a typed serial number is saved', async () => {
  const services = createFakeServices();
  services.permissions.cameraPromptAnswer = 'denied';
  await renderEquipmentTab({ services });

  await startNewUnit('Heat pump');
  await pressControl('Scan barcode');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await enterText('Serial number', '21153KL42F');
  await pressControl('Save');

  expect(await readStoredUnits(services)).toMatchObject([
    { type: 'heatPump', serial: '21153KL42F' },
  ]);
});

test('check 12: the shared text and PDF hold the nameplate and a new log entry', async () => {
  const services = await renderEquipmentTab({ equipment: [createUnit()] });
  await openUnit('Carrier');
  await pressControl('Add entry');
  await enterText('Technician', 'Sam Whitfield');
  await enterText('Work done', 'Replaced contactor');
  await enterText('Parts', '30 A two-pole');
  await pressControl('+6 months');
  await pressControl('Save');

  await pressControl('Share');
  await pressControl(/^Text summary/);
  await pressControl('Share');
  await pressControl(/^PDF/);

  const nameplate = ['AC condenser', 'Carrier', '24ACC648', '4006A17320', '4 tons', 'R-410A'];
  const installation = ['2006', '14 Alder Street', 'Side yard'];
  const visit = ['Jan 10, 2027', 'Sam Whitfield', 'Replaced contactor', '30 A two-pole'];
  const [sharedText] = services.sharer.sharedTexts;
  const [sharedFile] = services.sharer.sharedFiles;
  expect(sharedFile?.mimeType).toBe('application/pdf');
  for (const expectedText of [...nameplate, ...installation, ...visit, 'Jul 10, 2027']) {
    expect(sharedText?.text).toContain(expectedText);
    expect(sharedFile?.text).toContain(expectedText);
  }
});
