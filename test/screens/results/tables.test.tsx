import { screen } from '@testing-library/react-native';

import { unitSystems } from '../../../src/units/quantityKinds';
import { createCheckHouse } from '../../support/createCheckHouse';
import { createHouse } from '../../support/createHouse';
import { pressControl, resizeWindow } from '../../support/renderApp';
import { parseLastNumber, readFigure, renderResults } from '../../support/results';

const loadColumns = ['heating', 'sensible cooling', 'latent cooling'];
const breakdownRows = [
  'Opaque',
  'Windows',
  'Skylights',
  'Infiltration',
  'Ventilation',
  'Internal',
  'Ducts',
];

const readCell = (row: string, column: string) => readFigure(new RegExp(`^${row}, ${column}:`));
const sumCells = (rows: string[], column: string) =>
  rows.reduce((sum, row) => sum + readCell(row, column), 0);

describe.each(unitSystems)('in %s', (units) => {
  const house = { ...createHouse(5), includeAedExcursion: false };

  it('adds the Breakdown rows up to the totals panel', async () => {
    await renderResults(house, 'Breakdown', { settings: { units } });

    for (const column of loadColumns) {
      const panelTotal = readFigure(new RegExp(`^${column} load:`, 'i'));
      expect(sumCells(breakdownRows, column)).toBe(panelTotal);
      expect(readCell('Whole house', column)).toBe(panelTotal);
    }
  });

  it('expands Opaque into parts that add up to it', async () => {
    await renderResults(house, 'Breakdown', { settings: { units } });
    await pressControl('Parts of Opaque');

    const parts = ['Walls', 'Doors', 'Ceilings', 'Floors'];
    expect(sumCells(parts, 'heating')).toBe(readCell('Opaque', 'heating'));
    expect(sumCells(parts, 'sensible cooling')).toBe(readCell('Opaque', 'sensible cooling'));
  });

  it('adds the rooms up to the whole house', async () => {
    await renderResults(house, 'Rooms', { settings: { units } });

    const roomNames = house.rooms.map((room) => room.name);
    for (const column of [...loadColumns, 'heating airflow', 'cooling airflow']) {
      expect(sumCells(roomNames, column)).toBe(readCell('Whole house', column));
    }
  });

  it('adds the line items of a room up to its figure', async () => {
    await renderResults(createCheckHouse(), 'Rooms', { settings: { units } });
    const figure = readCell('Den', 'heating');
    await pressControl(/^Den, heating:/);

    const products = screen.getAllByText(/ = /).map((text) => parseLastNumber(text.props.children));
    expect(products.reduce((sum, product) => sum + product, 0)).toBe(figure);
  });
});

describe('the arithmetic of a figure', () => {
  it('multiplies the factors of a Breakdown row', async () => {
    await renderResults(createCheckHouse(), 'Breakdown');
    await pressControl('Opaque, heating: 480 Btuh');

    expect(screen.getByText('0.1 × 80 ft² × 60°F = 480 Btuh')).toBeOnTheScreen();
  });

  it('derives an airflow from its load', async () => {
    await renderResults(createCheckHouse(), 'Rooms');
    await pressControl(/^Den, cooling airflow:/);

    expect(screen.getByText(/Btuh ÷ \(1\.08 × 20°F\) = 199 CFM$/)).toBeOnTheScreen();
  });

  it('derives the glass peak of a room', async () => {
    await renderResults(createCheckHouse(), 'Rooms');
    await pressControl('Den, own glass peak: 743 Btuh');

    expect(screen.getByText(/Btuh − .* = 743 Btuh$/)).toBeOnTheScreen();
  });

  it('says when a figure has no line items', async () => {
    await renderResults(createCheckHouse(), 'Breakdown');
    await pressControl('Skylights, heating: 0 Btuh');

    expect(screen.getByText('Nothing adds to this figure.')).toBeOnTheScreen();
  });
});

it('shows only the sum of the rooms in block mode', async () => {
  await renderResults({ ...createHouse(2), mode: 'block' }, 'Rooms');

  expect(screen.getByText('2 rooms · 516 ft²')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen')).toBeNull();
});

it('shows the total cooling of a block', async () => {
  await renderResults({ ...createCheckHouse(), mode: 'block' }, 'Rooms');

  expect(readCell('Whole house', 'total cooling')).toBe(
    readCell('Whole house', 'sensible cooling') + readCell('Whole house', 'latent cooling'),
  );
});

it('lists each room and the total of a short table on a tablet', async () => {
  await renderResults(createHouse(2), 'Rooms', { size: 'tablet' });

  expect(sumCells(['Living room', 'Kitchen'], 'heating')).toBe(readCell('Whole house', 'heating'));
});

it('renders only the rooms in view of a 120-room house', async () => {
  await renderResults(createHouse(120), 'Rooms');

  expect(screen.getAllByLabelText(/own glass peak:/).length).toBeLessThan(40);
});

it('keeps the chosen tab through a rotation', async () => {
  await renderResults(createCheckHouse(), 'Breakdown', { size: 'tabletPortrait' });
  await resizeWindow('tablet');

  expect(screen.getByRole('tab', { name: 'Breakdown' })).toBeSelected();
});

it('shows a negative latent load with its explanation', async () => {
  await renderResults(createCheckHouse({ conditions: { grainsDiff: -40 } }), 'Breakdown');

  // 0.68 × 30 CFM × −40 grains.
  expect(readCell('Ventilation', 'latent cooling')).toBe(-816);
  expect(readCell('Whole house', 'latent cooling')).toBe(0);
  expect(screen.getByText(/^Outside air here is drier/)).toBeOnTheScreen();
});

describe('Charts', () => {
  it('gives each chart a text equivalent', async () => {
    await renderResults(createCheckHouse(), 'Charts');

    // Wall 480, window 600, infiltration 660 and ventilation 1,980 Btuh, plus 10% for ducts.
    expect(screen.getByLabelText('Heating by source: 4,092 Btuh')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ventilation: 48%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Den: heating 4,092 Btuh/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Glass gain by hour: .* 743 Btuh more/)).toBeOnTheScreen();
  });

  it('says why the heating donut is empty', async () => {
    await renderResults(createCheckHouse({ conditions: { heatDesignF: 74 } }), 'Charts');

    expect(screen.getByText(/^No heating load/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Heating by source: 0 Btuh')).toBeOnTheScreen();
  });

  it('leads from the largest rooms to all rooms', async () => {
    await renderResults(createHouse(14), 'Charts');
    await pressControl(/^See all 14 rooms/);

    expect(screen.getByRole('tab', { name: 'Rooms' })).toBeSelected();
  });
});
