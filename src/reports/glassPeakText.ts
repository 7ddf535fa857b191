import type { CalculatedProject } from '../calculation/calculateProject';
import { findRecord } from '../domain/records';
import { getUnitLabel, toDisplayValue } from '../units/conversions';
import { formatNumber } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import { roundToDecimals } from '../units/rounding';
import type { LineItemText } from './lineItemText';
import type { RoomRow } from './roomsTable';

/** Returns the arithmetic behind a room's own glass peak, which must be greater than 0. */
export function explainGlassPeak(
  result: CalculatedProject,
  row: RoomRow,
  unitSystem: UnitSystem,
): LineItemText {
  const room = findRecord(result.loads.rooms, row.id);
  if (!room) throw new RangeError(`row.id must name a room of the result, received ${row.id}`);
  const peak = roundToDecimals(toDisplayValue(room.glassCurve.peakBtuh, 'heatFlow', unitSystem), 0);
  const formatLoad = (value: number): string =>
    `${formatNumber(value, 0)} ${getUnitLabel('heatFlow', unitSystem)}`;
  // The limit is derived from the rounded terms, so that the displayed subtraction is exact.
  const limit = peak - row.glassPeak;
  return {
    load: 'sensible',
    label: 'This room’s glass alone',
    location: '',
    formula: 'Sunniest hour − (daily average + 30%)',
    arithmetic: `${formatLoad(peak)} − ${formatLoad(limit)} = ${formatLoad(row.glassPeak)}`,
    value: row.glassPeak,
  };
}
