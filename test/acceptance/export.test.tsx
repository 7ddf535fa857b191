import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { createHouse } from '../support/createHouse';
import {
  hostileNames,
  readCsvRows,
  readHtmlTable,
  readHtmlText,
  readZipFiles,
} from '../support/readExports';
import { enterText, openProject, openSection, pressControl, renderApp } from '../support/renderApp';

/** The columns of the Rooms tab, by their index in the exported table. */
const columnIndexesByLabel = {
  heating: 2,
  'sensible cooling': 3,
  'latent cooling': 4,
  'heating airflow': 6,
  'cooling airflow': 7,
  'own glass peak': 8,
};

async function shareHtmlReport(services: FakeServices) {
  await pressControl('Export');
  await pressControl(/^HTML report/);
  await pressControl('Share');
  await pressControl('Close');
  const files = readZipFiles(services.sharer.sharedFiles[0]!.bytes);
  return {
    names: files.map((file) => file.name),
    htmlRows: readHtmlTable(files[0]!.text, 'Rooms and airflow</h2>').slice(1),
    csvRows: readCsvRows(files[1]!.text).slice(1),
  };
}

/** Describes each figure of exported rows as "Kitchen, heating: 5362". */
function describeFigures(rows: string[][]) {
  return rows.flatMap((row) =>
    Object.entries(columnIndexesByLabel)
      .filter(([, index]) => row[index] !== '')
      .map(([label, index]) => `${row[0]}, ${label}: ${row[index]!.replace(/,/g, '')}`),
  );
}

/** Describes each figure of the Rooms tab as `describeFigures` does. */
async function readRoomsTab() {
  await openSection('Results');
  await pressControl('Rooms');
  return screen.getAllByHintText('Shows the arithmetic').map((cell) => {
    const [name, figure = ''] = String(cell.props.accessibilityLabel).split(': ');
    return `${name}: ${parseInt(figure.replace(/,/g, ''), 10)}`;
  });
}

it('check 8: exporting a PDF opens the share sheet, and its header shows the company name', async () => {
  const services = await renderApp({ projects: [createHouse(2)] });
  await pressControl('Settings');
  await pressControl(/^Company profile/);
  await enterText('Company name', 'Maple Air');
  await pressControl('Save');
  await pressControl('Projects');
  await openProject('14 Alder');
  await openSection('Results');

  await pressControl('Export');
  await pressControl('Share');

  const [pdf] = services.sharer.sharedFiles;
  expect(pdf).toMatchObject({
    mimeType: 'application/pdf',
    name: expect.stringMatching(/^14 Alder Street - Load report .*\.pdf$/),
  });
  expect(readHtmlText(/<header>.*<\/header>/s.exec(pdf!.text)![0])).toContain('Maple Air');
});

it('check 9: exporting HTML shares an HTML file and a CSV whose rows match the Rooms table', async () => {
  const services = await renderApp({ projects: [createHouse(4)], size: 'tablet' });
  await openProject('14 Alder');
  const screenFigures = await readRoomsTab();

  const { names, csvRows } = await shareHtmlReport(services);

  expect(names).toEqual([expect.stringMatching(/\.html$/), expect.stringMatching(/\.csv$/)]);
  expect(csvRows).toHaveLength(5);
  expect(describeFigures(csvRows)).toEqual(screenFigures);
});

it.each(['IP', 'SI'] as const)(
  'screen, HTML and CSV agree in %s straight after an edit',
  async (units) => {
    const services = await renderApp({
      projects: [createHouse(4)],
      settings: { units },
      size: 'tablet',
    });
    await openProject('14 Alder');
    const figuresBeforeEdit = await readRoomsTab();
    await openSection('Internal & ventilation');

    // Less time passes between the edit and the export than the calculation's debounce.
    await enterText('People', '9');
    const { htmlRows, csvRows } = await shareHtmlReport(services);

    const screenFigures = await readRoomsTab();
    expect(screenFigures).not.toEqual(figuresBeforeEdit);
    expect(describeFigures(htmlRows)).toEqual(screenFigures);
    expect(describeFigures(csvRows)).toEqual(screenFigures);
  },
);

it('hostile names stay text in the HTML, the CSV and the file names', async () => {
  const house = createHouse(hostileNames.length);
  const rooms = house.rooms.map((room, index) => ({ ...room, name: hostileNames[index]! }));
  const services = await renderApp({ projects: [{ ...house, name: '../x', rooms }] });
  await openProject('\\.\\./x');

  const { names, htmlRows, csvRows } = await shareHtmlReport(services);

  expect(names).toEqual([
    expect.stringMatching(/^x - Load report/),
    expect.stringMatching(/^x - Rooms/),
  ]);
  expect(htmlRows.map(([name]) => name)).toEqual([...hostileNames, 'Whole house']);
  expect(csvRows.map(([name]) => name)).toEqual([
    '<img src=x onerror=alert(1)>',
    "'=SUM(A1)",
    'Küche, "groß"',
    '../x',
    'Whole house',
  ]);
});
