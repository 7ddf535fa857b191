import type { CalculatedProject } from '../../calculation/calculateProject';
import { explainAirflow } from '../../reports/airflowText';
import { createBreakdownTable } from '../../reports/breakdownTable';
import { WHOLE_HOUSE_ROOM_NAME } from '../../domain/roomNames';
import type { FigureColumn } from '../../reports/figureColumns';
import { explainGlassPeak } from '../../reports/glassPeakText';
import { explainBreakdownFigure, explainRoomFigure } from '../../reports/lineItemText';
import type { RoomRow, RoomsTable } from '../../reports/roomsTable';
import type { UnitSystem } from '../../units/quantityKinds';
import type { FigureExplanation } from './LineItemSheet';

export type HouseColumn = Exclude<FigureColumn, 'glassPeak'>;

export function createRoomExplanation(
  result: CalculatedProject,
  row: RoomRow,
  column: FigureColumn,
  unitSystem: UnitSystem,
): FigureExplanation {
  const figure = { rowName: row.name, column, value: row[column] };
  if (column === 'glassPeak') {
    const items = row.glassPeak > 0 ? [explainGlassPeak(result, row, unitSystem)] : [];
    return { ...figure, items, note: 'Allow for it if this room is a zone of its own.' };
  }
  if (column === 'heatingAirflow' || column === 'coolingAirflow') {
    return { ...figure, items: [explainAirflow(result, row, column, unitSystem)] };
  }
  return { ...figure, items: explainRoomFigure(result, row, column, unitSystem) };
}

export function createHouseExplanation(
  result: CalculatedProject,
  totals: RoomsTable['totals'],
  column: HouseColumn,
  unitSystem: UnitSystem,
): FigureExplanation {
  const figure = { rowName: WHOLE_HOUSE_ROOM_NAME, column, value: totals[column] };
  if (column === 'heatingAirflow' || column === 'coolingAirflow') {
    return { ...figure, items: [explainAirflow(result, totals, column, unitSystem)] };
  }
  const { rows } = createBreakdownTable(result.loads, unitSystem);
  return { ...figure, items: explainBreakdownFigure(result, rows, column, unitSystem) };
}
