import type { CalculatedProject } from '../calculation/calculateProject';
import { DEFAULT_HEATING_SUPPLY_DELTA_F, SUPPLY_AIR_FACTOR } from '../calculation/totals';
import { getUnitLabel, toDisplayValue } from '../units/conversions';
import { formatNumber, formatQuantity, formatTrimmedNumber } from '../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../units/quantityKinds';
import type { DisplayLoads } from './displayTotals';
import type { LineItemText } from './lineItemText';
import type { DisplayAirflows } from './roomsTable';

const AIR_FACTOR_DECIMAL_COUNT = 3;

/** Returns the arithmetic behind an airflow: "7,020 Btuh ÷ (1.08 × 20°F) = 325 CFM". */
export function explainAirflow(
  { input, loads }: CalculatedProject,
  row: DisplayLoads & DisplayAirflows,
  column: keyof DisplayAirflows,
  unitSystem: UnitSystem,
): LineItemText {
  const isHeating = column === 'heatingAirflow';
  const load = isHeating ? 'heating' : 'sensible';
  const supplyDeltaF = isHeating
    ? (input.project.heatingSupplyDeltaF ?? DEFAULT_HEATING_SUPPLY_DELTA_F)
    : input.settings.supplyDeltaF;
  const convertUnit = (kind: QuantityKind): number => toDisplayValue(1, kind, unitSystem);
  const airFactor =
    (SUPPLY_AIR_FACTOR * loads.basis.altitudeFactor * convertUnit('heatFlow')) /
    (convertUnit('airflow') * convertUnit('temperatureDifference'));

  const loadText = `${formatNumber(row[load], 0)} ${getUnitLabel('heatFlow', unitSystem)}`;
  const factorText = formatTrimmedNumber(airFactor, AIR_FACTOR_DECIMAL_COUNT);
  const deltaText = formatQuantity(supplyDeltaF, 'temperatureDifference', unitSystem);
  const airflowText = `${formatNumber(row[column], 0)} ${getUnitLabel('airflow', unitSystem)}`;
  return {
    load,
    label: 'Supply air',
    location: '',
    formula: `${isHeating ? 'Heating' : 'Sensible'} load ÷ (air factor × supply-air difference)`,
    arithmetic: `${loadText} ÷ (${factorText} × ${deltaText}) = ${airflowText}`,
    value: row[column],
  };
}
