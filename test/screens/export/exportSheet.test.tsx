import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Project } from '../../../src/domain/project';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createHouse } from '../../support/createHouse';
import {
  advanceTime,
  openProject,
  pressControl,
  renderApp,
  resizeWindow,
} from '../../support/renderApp';

async function openExportSheet(services = createFakeServices(), changes: Partial<Project> = {}) {
  await renderApp({ services, projects: [{ ...createHouse(1), ...changes }] });
  await openProject('14 Alder');
  await pressControl('Export');
  return services;
}

/** Makes printing wait, and returns the function that lets it finish. */
function deferPrinting({ printer }: ReturnType<typeof createFakeServices>) {
  const { printToPdf } = printer;
  let resumePrinting = () => {};
  const resumed = new Promise<void>((resolve) => (resumePrinting = resolve));
  printer.printToPdf = (html, layout) => resumed.then(() => printToPdf(html, layout));
  return async () => {
    await act(async () => resumePrinting());
    await advanceTime();
  };
}

const listTitles = (files: { name: string }[]) =>
  files.map(({ name }) => name.replace(/ [\d-]+ \d{4}\./, '.'));

describe('destinations', () => {
  it('emails each file as an attachment, under a subject', async () => {
    const { mailer } = await openExportSheet();
    await pressControl(/^HTML report/);
    await pressControl('Add line items');
    await pressControl('Email');

    expect(mailer.messages[0]?.subject).toBe('Load calculation: 14 Alder Street');
    expect(listTitles(mailer.messages[0]!.attachments)).toEqual([
      '14 Alder Street - Load report.html',
      '14 Alder Street - Rooms.csv',
      '14 Alder Street - Line items.csv',
    ]);
  });

  it('offers saving in place of email without a mail account', async () => {
    const services = createFakeServices();
    services.mailer.hasAccount = false;
    await openExportSheet(services);

    expect(screen.getByText(/no mail account/)).toBeTruthy();
    expect(screen.queryByLabelText('Email')).toBeNull();
    await pressControl('Save to files');
    expect(listTitles(services.fileSaver.savedFiles)).toEqual([
      '14 Alder Street - Load report.pdf',
    ]);
  });

  it('saves the HTML and the CSV as separate files', async () => {
    const { fileSaver } = await openExportSheet();
    await pressControl(/^HTML report/);
    await pressControl('Save to files');

    expect(fileSaver.savedFiles.map((file) => file.mimeType)).toEqual(['text/html', 'text/csv']);
    expect(screen.getByText(/^Saved/)).toBeTruthy();
  });

  it('points the share popover at a measured control', async () => {
    const { sharer } = await openExportSheet();
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementation((onMeasure) => onMeasure(10, 20, 30, 40));
    await pressControl('Share');
    jest.mocked(View.prototype.measureInWindow).mockReset();

    expect(sharer.sharedFiles[0]?.anchor).toEqual({ x: 10, y: 20, width: 30, height: 40 });
  });

  it('prints on A4 in Germany', async () => {
    const { printer } = await openExportSheet({ ...createFakeServices(), regionCode: 'DE' });
    await pressControl('Share');
    expect(printer.jobs[0]?.layout.paperSize).toBe('a4');
  });

  it('deletes an old export file', async () => {
    const { fileStore } = await openExportSheet();
    await fileStore.writeFile('exports', 'Old - Rooms 2020-01-01 0900.csv', '');
    await pressControl('Share');
    expect(await fileStore.listNames('exports')).toEqual([expect.stringMatching(/^14 Alder/)]);
  });
});

describe('progress and cancelling', () => {
  it('shows progress and blocks a second export', async () => {
    const services = await openExportSheet();
    const finishPrinting = deferPrinting(services);
    await pressControl('Share');

    expect(screen.getByText('Creating the report…')).toBeTruthy();
    expect(screen.getByLabelText('Email')).toBeDisabled();
    await finishPrinting();
    expect(screen.getByLabelText('Email')).toBeEnabled();
  });

  it('continues when a rotation changes the layout', async () => {
    const services = await openExportSheet();
    const finishPrinting = deferPrinting(services);
    await pressControl('Share');
    await resizeWindow('tablet');
    await finishPrinting();

    expect(services.sharer.sharedFiles).toHaveLength(1);
  });

  it('does not open the share sheet after the user closed the Export sheet', async () => {
    const services = await openExportSheet();
    const finishPrinting = deferPrinting(services);
    await pressControl('Share');
    await pressControl('Close');
    await finishPrinting();

    expect(services.sharer.sharedFiles).toEqual([]);
  });

  it.each(['Email', 'Save to files'])(
    'treats a cancelled "%s" as neither error nor success',
    async (label) => {
      const { mailer, fileSaver, errorReporter } = await openExportSheet();
      mailer.result = 'cancelled';
      fileSaver.result = 'cancelled';
      await pressControl(label);

      expect(errorReporter.errors).toEqual([]);
      expect(screen.queryByText(/could not|^Saved/)).toBeNull();
    },
  );
});

describe('failures', () => {
  it.each([
    ['printer', 'Share', 'The report could not be created'],
    ['sharer', 'Share', 'The report could not be shared'],
    ['mailer', 'Email', 'The mail app could not be opened'],
    ['fileSaver', 'Save to files', 'The report could not be saved'],
  ] as const)(
    'reports and explains a failure of the %s',
    async (serviceName, label, expectedTitle) => {
      const services = await openExportSheet();
      services[serviceName].faults.failMatching(/./);
      await pressControl(label);

      expect(screen.getByText(expectedTitle)).toBeTruthy();
      expect(services.errorReporter.errors).toHaveLength(1);
    },
  );

  it('retries the export that failed', async () => {
    const { fileStore, mailer } = await openExportSheet();
    fileStore.faults.failMatching(/^moveFile/);
    await pressControl('Email');
    fileStore.faults.reset();
    await pressControl('Retry');

    expect(mailer.messages).toHaveLength(1);
    expect(screen.queryByText(/could not/)).toBeNull();
  });
});

describe('an incomplete project', () => {
  it('exports a draft, named as one', async () => {
    const { sharer } = await openExportSheet(undefined, { ducts: undefined });
    expect(screen.getByText('The report will be marked as a draft')).toBeTruthy();
    await pressControl('Share');
    expect(listTitles(sharer.sharedFiles)).toEqual(['14 Alder Street - Load report (draft).pdf']);
  });

  it('offers to complete a draft', async () => {
    await openExportSheet(undefined, { ducts: undefined });
    await pressControl('Complete it first');
    expect(screen.queryByText('Export report')).toBeNull();
    expect(screen.getByLabelText(/^None or inside/)).toBeTruthy();
  });

  it.each([
    ['Pick a city first', { cityId: undefined }],
    ['Add a room first', { rooms: [] }],
  ])('says "%s" and offers no export', async (expectedTitle, changes) => {
    await renderApp({ projects: [{ ...createHouse(1), ...changes }], size: 'tablet' });
    await openProject('14 Alder');
    await pressControl('Export');
    expect(screen.getByText(expectedTitle)).toBeTruthy();
    expect(screen.queryByLabelText('Share')).toBeNull();
  });
});

it('leads to the company profile', async () => {
  await openExportSheet();
  await pressControl(/^Add your company/);
  expect(screen.getByLabelText('Report header preview')).toBeTruthy();
});
