import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createCheckHouse } from '../../test/support/createCheckHouse';
import type { UnitSystem } from '../units/quantityKinds';
import { explainAirflow } from './airflowText';
import { createRoomsTable } from './roomsTable';

it.each<[UnitSystem, string]>([
  ['IP', '4,092 Btuh ÷ (1.08 × 50°F) = 76 CFM'],
  ['SI', '1,199 W ÷ (1.207 × 27.8°C) = 36 L/s'],
])('explains the heating airflow in %s', (unitSystem, expectedArithmetic) => {
  const result = calculateValidProject(createCheckHouse());
  const { totals } = createRoomsTable(result.loads, unitSystem);

  const { arithmetic } = explainAirflow(result, totals, 'heatingAirflow', unitSystem);

  expect(arithmetic).toBe(expectedArithmetic);
});
