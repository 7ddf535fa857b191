import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { createUnit } from '../../support/createUnit';
import {
  openUnit,
  readStoredUnits,
  renderEquipmentTab,
  startNewUnit,
} from '../../support/equipmentActions';
import { pressControl, relaunchApp, resizeWindow } from '../../support/renderApp';

async function addPhoto(services: FakeServices, sourceLabel = 'Take a photo') {
  services.imagePicker.queueImage('pixels');
  await pressControl('Add photo');
  await pressControl(sourceLabel);
}

async function deleteFirstPhoto() {
  await pressControl('View photo 1');
  await pressControl('Delete photo');
  await pressControl('Delete');
}

async function discardForm() {
  await pressControl('Cancel');
  await pressControl('Discard');
}

async function renderUnit() {
  const services = await renderEquipmentTab({ equipment: [createUnit()] });
  await openUnit('Carrier');
  return services;
}

async function renderUnitWithPhoto() {
  const services = await renderUnit();
  await addPhoto(services);
  return services;
}

const listImages = (services: FakeServices) => services.fileStore.listNames('images');

describe('adding a photo', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from library', 'library'],
  ])('requests a downscaled JPEG on "%s"', async (label, source) => {
    const services = await renderUnit();
    await addPhoto(services, label);
    expect(services.imagePicker.requests).toEqual([{ source, maxSidePx: 2048, format: 'jpeg' }]);
  });

  it('keeps the photo of a new unit after Save', async () => {
    const services = await renderEquipmentTab();
    await startNewUnit();
    await addPhoto(services);
    await pressControl('Save');
    const photoFileNames = await listImages(services);
    expect(photoFileNames).toHaveLength(1);
    expect(await readStoredUnits(services)).toMatchObject([{ photoFileNames }]);
  });

  it('saves the photo on Retry without taking it again', async () => {
    const services = await renderUnit();
    services.databaseFile.faults.failMatching(/INSERT/);
    await addPhoto(services);
    services.databaseFile.faults.reset();
    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
    expect(services.imagePicker.requests).toHaveLength(1);
  });

  it('points to the library when the camera is denied', async () => {
    const services = await renderUnit();
    services.permissions.camera = 'denied';
    await addPhoto(services);
    expect(screen.getByText('Choose a photo from the library instead.')).toBeOnTheScreen();
  });
});

describe('photo files', () => {
  it('are deleted with the photo', async () => {
    const services = await renderUnitWithPhoto();
    await deleteFirstPhoto();
    expect(await listImages(services)).toEqual([]);
  });

  it('are deleted with the unit', async () => {
    const services = await renderUnitWithPhoto();
    await pressControl('More actions');
    await pressControl('Delete unit');
    await pressControl('Delete');
    expect(await listImages(services)).toEqual([]);
  });

  it('are deleted when a new unit is abandoned', async () => {
    const services = await renderEquipmentTab();
    await startNewUnit();
    await addPhoto(services);
    expect(await listImages(services)).toHaveLength(1);
    await discardForm();
    expect(await listImages(services)).toEqual([]);
  });

  it('are as before when an edit is cancelled', async () => {
    const services = await renderUnitWithPhoto();
    const expectedFileNames = await listImages(services);
    await pressControl('Edit');
    await deleteFirstPhoto();
    await addPhoto(services);
    await discardForm();
    expect(expectedFileNames).toHaveLength(1);
    expect(await listImages(services)).toEqual(expectedFileNames);
  });

  it('are deleted when an edit that removed them is saved', async () => {
    const services = await renderUnitWithPhoto();
    await pressControl('Edit');
    await deleteFirstPhoto();
    await pressControl('Save');
    expect(await listImages(services)).toEqual([]);
  });

  it('are found after the documents directory moves', async () => {
    const services = await renderUnitWithPhoto();
    services.fileStore.moveContainer('updated');
    await relaunchApp(services);
    await pressControl('Equipment');
    await openUnit('Carrier');
    const [{ uri }] = screen.getByLabelText('Equipment photo').props.source;
    expect(services.fileStore.readText(uri)).toBe('pixels');
  });
});

describe('showing photos', () => {
  it('steps through them at full screen', async () => {
    const services = await renderUnitWithPhoto();
    await addPhoto(services);
    await pressControl('View photo 1');
    await pressControl('Next photo');
    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it.each([
    ['tabletPortrait', 'tablet'],
    ['tablet', 'tabletPortrait'],
  ] as const)('keeps a photo open on a rotation from %s to %s', async (size, nextSize) => {
    await renderEquipmentTab({ size, equipment: [createUnit({ photoFileNames: ['a.jpg'] })] });
    await openUnit('Carrier');
    await pressControl('View photo 1');
    await resizeWindow(nextSize);
    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
    await pressControl('Close');
    expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
  });

  it('shows a placeholder for a file that does not load', async () => {
    await renderUnitWithPhoto();
    fireEvent(screen.getByLabelText('Equipment photo'), 'error', { nativeEvent: { error: '' } });
    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
  });

  it('hides them behind a settings link while library access is denied', async () => {
    const services = createFakeServices();
    services.permissions.photos = 'denied';
    await renderEquipmentTab({ services, equipment: [createUnit({ photoFileNames: ['a.jpg'] })] });
    await openUnit('Carrier');
    expect(screen.queryByLabelText('View photo 1')).toBeNull();
    await pressControl('Open settings');
    expect(services.permissions.settingsOpenCount).toBe(1);
  });
});

describe('the PDF', () => {
  async function sharePdf(services: FakeServices) {
    await pressControl('Share');
    await pressControl(/^PDF/);
    return services.sharer.sharedFiles[0]?.text;
  }

  it('embeds the photos', async () => {
    const services = await renderUnitWithPhoto();
    expect(await sharePdf(services)).toContain(`src="data:image/jpeg;base64,${btoa('pixels')}"`);
  });

  it('marks a photo whose file is missing', async () => {
    const equipment = [createUnit({ photoFileNames: ['a.jpg'] })];
    const services = await renderEquipmentTab({ equipment });
    await openUnit('Carrier');
    expect(await sharePdf(services)).toContain('Photo missing');
  });

  it('marks a photo that cannot be decoded', async () => {
    const services = await renderUnitWithPhoto();
    services.imagePicker.faults.failMatching(/createDataUri/);
    expect(await sharePdf(services)).toContain('Photo missing');
  });

  it('omits the photos while library access is denied', async () => {
    const services = await renderUnitWithPhoto();
    services.permissions.photos = 'denied';
    expect(await sharePdf(services)).not.toContain('<img');
  });

  it('reports a printing failure', async () => {
    const services = await renderUnit();
    services.printer.faults.failMatching(/printToPdf/);
    await sharePdf(services);
    expect(screen.getByText('The PDF could not be shared.')).toBeOnTheScreen();
  });
});
