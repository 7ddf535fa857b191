import { screen, within } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/createFakeServices';
import { createHouse } from '../../support/createHouse';
import {
  closeAppAndOpenStorage,
  enterText,
  getInput,
  openProject,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';

const STORED_LOGO_NAME = 'logo-stored.png';

async function openProfile() {
  const company = { name: 'Maple Air', lines: [], logoFileName: STORED_LOGO_NAME };
  const services = await renderApp({ company, projects: [createHouse(1)] });
  await services.fileStore.writeFile('images', STORED_LOGO_NAME, 'stored logo');
  await pressControl('Settings');
  await pressControl(/^Company profile/);
  return services;
}

async function replaceLogo(services: FakeServices, content: string) {
  services.imagePicker.queueImage(content);
  await pressControl('Replace logo');
}

async function readImages({ fileStore }: FakeServices) {
  const names = await fileStore.listNames('images');
  return names.map((name) => fileStore.readText(fileStore.getUri('images', name)));
}

async function printReportAfterRelaunch(services: FakeServices) {
  await relaunchApp(services);
  await openProject('14 Alder');
  await pressControl('Export');
  await pressControl('Share');
  return services.printer.jobs[0]!.html;
}

describe('text', () => {
  it('stores the name, the license and the contact lines that are not blank', async () => {
    const services = await openProfile();
    await enterText('Company name', 'Oak Air ');
    await enterText('License number', 'OH 1');
    await enterText('Contact line 2', '555');
    await pressControl('Add line');
    await enterText('Contact line 4', 'a@b.c');
    await pressControl('Save');

    const { preferences } = await closeAppAndOpenStorage(services);
    expect(await preferences.loadCompany()).toMatchObject({
      name: 'Oak Air',
      licenseNumber: 'OH 1',
      lines: ['555', 'a@b.c'],
    });
  });

  it('previews the header while the user types', async () => {
    await openProfile();
    await enterText('Contact line 1', '555');
    await enterText('License number', 'OH 1');
    expect(
      within(screen.getByLabelText('Report header preview')).getByText('555 · License OH 1'),
    ).toBeTruthy();
  });

  it('asks before it discards typed text', async () => {
    await openProfile();
    await enterText('Company name', 'Oak');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(getInput('Company name')).toHaveDisplayValue('Oak');
  });

  it('keeps the text and the stored logo when saving fails', async () => {
    const services = await openProfile();
    await enterText('Company name', 'Oak');
    await replaceLogo(services, 'new logo');
    services.keyValueStore.faults.failMatching(/setItem/);
    await pressControl('Save');

    expect(screen.getByText(/could not be saved/)).toBeTruthy();
    expect(getInput('Company name')).toHaveDisplayValue('Oak');
    expect(await readImages(services)).toContain('stored logo');
  });
});

describe('the logo', () => {
  it('is requested as a downscaled PNG', async () => {
    const services = await openProfile();
    await replaceLogo(services, 'new logo');
    expect(services.imagePicker.requests).toEqual([
      { source: 'library', format: 'png', maxSidePx: 480 },
    ]);
  });

  it('leaves only the last file after being replaced twice', async () => {
    const services = await openProfile();
    await replaceLogo(services, 'second logo');
    await replaceLogo(services, 'third logo');
    await pressControl('Save');
    expect(await readImages(services)).toEqual(['third logo']);
  });

  it('leaves no file after being removed', async () => {
    const services = await openProfile();
    await pressControl('Remove logo');
    await pressControl('Save');
    expect(await readImages(services)).toEqual([]);
  });

  it('stays the stored one when the edit is discarded', async () => {
    const services = await openProfile();
    await replaceLogo(services, 'new logo');
    await pressControl('Back');
    await pressControl('Discard');
    await relaunchApp(services);
    expect(await readImages(services)).toEqual(['stored logo']);
  });

  it('is embedded in the report after the documents directory has moved', async () => {
    const services = await openProfile();
    await replaceLogo(services, 'new logo');
    await pressControl('Save');
    services.fileStore.moveContainer('after-update');
    expect(await printReportAfterRelaunch(services)).toContain(
      `src="data:image/png;base64,${btoa('new logo')}"`,
    );
  });

  it('is left out of the report when its file is gone', async () => {
    const services = await openProfile();
    await services.fileStore.deleteFile('images', STORED_LOGO_NAME);
    expect(await printReportAfterRelaunch(services)).not.toContain('<img');
  });

  it('links to the system settings when photo access is denied', async () => {
    const services = await openProfile();
    services.permissions.photos = 'denied';
    await pressControl('Replace logo');
    expect(screen.getByLabelText('Open settings')).toBeTruthy();
  });
});
