import { publishedHouses } from '../../test/fixtures/houses/publishedHouses';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createHouse } from '../../test/support/createHouse';
import { unitSystems } from '../units/quantityKinds';
import { createBreakdownTable } from './breakdownTable';
import { explainBreakdownFigure, explainRoomFigure } from './lineItemText';
import { createRoomsTable } from './roomsTable';

/** Multiplies the numbers left of the equals sign, as a reviewer with a calculator would. */
function recalculate(arithmetic: string): number {
  const terms = arithmetic.split(' = ')[0]!.replace(/,/g, '').replace(/−/g, '-').split(' × ');
  return terms.reduce(
    (product, term) => product * parseFloat(term) * (term.endsWith('%') ? 0.01 : 1),
    1,
  );
}

describe('the sample house', () => {
  const result = calculateValidProject(createHouse());
  const { rows } = createBreakdownTable(result.loads, 'IP');

  test('explains a wall with its location, formula and numbers', () => {
    expect(explainBreakdownFigure(result, rows, 'heating', 'IP')[0]).toEqual({
      load: 'heating',
      label: 'Walls',
      location: 'Living room · South · 2×4 wall, R-13',
      formula: 'U-factor × net area × temperature difference',
      arithmetic: '0.089 × 130 ft² × 60°F = 694 Btuh',
      value: 694,
    });
  });

  test('explains a whole-house load in one line', () => {
    const ventilationRows = rows.filter((row) => row.id === 'ventilation');
    expect(
      explainBreakdownFigure(result, ventilationRows, 'heating', 'IP').map(
        (line) => line.arithmetic,
      ),
    ).toEqual(['1.1 × 60 CFM × 60°F = 3,960 Btuh']);
  });

  test('explains a room’s part of it with its share', () => {
    const livingRoom = createRoomsTable(result.loads, 'IP').rows[0]!;
    const people = explainRoomFigure(result, livingRoom, 'latent', 'IP').find(
      (line) => line.label === 'People',
    );
    expect(people?.arithmetic).toBe('200 Btuh × 4 people × 15.63% = 125 Btuh');
  });
});

describe.each(unitSystems)('in %s', (unitSystem) => {
  const dryHouse = { ...createHouse(), localConditions: { grainsDiff: -36, elevationFt: 5430 } };
  const projects = [...Object.values(publishedHouses).map((house) => house.project), dryHouse];

  test.each(projects)('every line of $name can be recalculated from its text', (project) => {
    const result = calculateValidProject(project);
    const { rows } = createBreakdownTable(result.loads, unitSystem);
    const lines = (['heating', 'cooling'] as const).flatMap((column) => [
      ...explainBreakdownFigure(result, rows, column, unitSystem),
      ...createRoomsTable(result.loads, unitSystem).rows.flatMap((row) =>
        explainRoomFigure(result, row, column, unitSystem),
      ),
    ]);
    // Half a unit is from the shown digits, and one from rounding the lines so that they add up.
    const wrongLines = lines.filter(
      (line) => !(Math.abs(recalculate(line.arithmetic) - line.value) <= 1.5),
    );
    expect(lines.length).toBeGreaterThan(20);
    expect(wrongLines).toEqual([]);
  });
});
