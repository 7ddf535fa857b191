import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createCheckHouse, type CheckHouseChanges } from '../../test/support/createCheckHouse';
import { createHouse } from '../../test/support/createHouse';
import { readCsvRows } from '../../test/support/readExports';
import { createLineItemsCsv, createRoomsCsv } from './loadCsv';

const calculate = (changes?: CheckHouseChanges) => calculateValidProject(createCheckHouse(changes));

describe('createRoomsCsv', () => {
  it('starts with a byte order mark and names each unit in the header', () => {
    expect(createRoomsCsv(calculate(), 'IP').split('\r\n')[0]).toBe(
      '\ufeffRoom,Floor area (ft²),Heating (Btuh),Sensible cooling (Btuh),Latent cooling (Btuh),Total cooling (Btuh),Heating airflow (CFM),Cooling airflow (CFM),Own glass peak (Btuh)',
    );
  });

  // (480 wall + 600 window + 660 leakage + 1,980 ventilation) × 1.1 for ducts = 4,092 Btuh.
  it.each([
    ['IP', 'Den,150,4092,'],
    ['SI', 'Den,13.9,1199,'],
  ] as const)('writes plain numbers in %s', (unitSystem, expectedStart) => {
    expect(createRoomsCsv(calculate(), unitSystem)).toContain(`\r\n${expectedStart}`);
  });

  it('sums the rooms into one row in block mode', () => {
    const result = calculateValidProject({ ...createHouse(), mode: 'block' });
    const rows = readCsvRows(createRoomsCsv(result, 'IP')).slice(1);
    expect(rows.map((row) => row.slice(0, 2))).toEqual([['Whole house', '2048']]);
  });

  it.each(['=SUM(A1)', '+1', '-1', '@A1', '=A1\n+A2'])('disarms the formula %j', (name) => {
    const rows = readCsvRows(createRoomsCsv(calculate({ room: { name } }), 'IP'));
    expect(rows[1]?.[0]).toBe(`'${name}`);
  });

  it('keeps accents, commas and quotes in one cell', () => {
    const csv = createRoomsCsv(calculate({ room: { name: 'Küche, "groß"' } }), 'IP');
    expect(csv).toContain('\r\n"Küche, ""groß""",150,');
  });
});

describe('createLineItemsCsv', () => {
  it('gives each item its location, formula, arithmetic and value', () => {
    expect(readCsvRows(createLineItemsCsv(calculate(), 'IP'))[1]).toEqual([
      'Den',
      'Heating',
      'Walls',
      'West · Frame wall',
      'U-factor × net area × temperature difference',
      '0.1 × 80 ft² × 60°F = 480 Btuh',
      '480',
    ]);
  });

  it('keeps a negative value a number', () => {
    // 0.68 × 30 CFM × −10 gr/lb
    const csv = createLineItemsCsv(calculate({ conditions: { grainsDiff: -10 } }), 'IP');
    expect(csv).toMatch(/^Den,Latent cooling,Ventilation,.*,-204\r?$/m);
  });

  it('disarms a formula in a type name', () => {
    const result = calculate({
      envelopeType: { name: '=A1' },
      surface: { orientation: 'horizontal', openings: [] },
    });
    expect(readCsvRows(createLineItemsCsv(result, 'IP'))[1]?.[3]).toBe("'=A1");
  });

  it.each([
    ['room', 'IP'],
    ['room', 'SI'],
    ['block', 'IP'],
    ['block', 'SI'],
  ] as const)('adds up to the Rooms file in %s mode and %s', (mode, unitSystem) => {
    const result = calculateValidProject({ ...createHouse(), mode });
    const items = readCsvRows(createLineItemsCsv(result, unitSystem));
    const sumItems = (name: string | undefined, load: string) =>
      items
        .filter((item) => item[0] === name && item[1] === load)
        .reduce((sum, item) => sum + Number(item[6]), 0);
    const rooms = readCsvRows(createRoomsCsv(result, unitSystem)).slice(
      1,
      mode === 'room' ? -1 : undefined,
    );
    const loads = ['Heating', 'Sensible cooling', 'Latent cooling'];

    expect(rooms.map(([name]) => loads.map((load) => sumItems(name, load)))).toEqual(
      rooms.map((room) => room.slice(2, 5).map(Number)),
    );
  });
});
