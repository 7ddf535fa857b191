import type { CalculatedProject } from '../calculation/calculateProject';
import type { UnitSystem } from '../units/quantityKinds';
import { createBreakdownTable } from './breakdownTable';
import { explainBreakdownFigure, explainRoomFigure, type LineItemText } from './lineItemText';
import type { RoomRow } from './roomsTable';

/** Returns the heating, sensible and latent line items of a row of `createExportedRoomsTable`. */
export function listExportedLineItems(
  result: CalculatedProject,
  row: RoomRow,
  unitSystem: UnitSystem,
): LineItemText[] {
  const columns = ['heating', 'cooling'] as const;
  if (result.project.mode === 'room') {
    return columns.flatMap((column) => explainRoomFigure(result, row, column, unitSystem));
  }
  const { rows } = createBreakdownTable(result.loads, unitSystem);
  return columns.flatMap((column) => explainBreakdownFigure(result, rows, column, unitSystem));
}
