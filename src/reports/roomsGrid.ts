import type { CalculatedProject } from '../calculation/calculateProject';
import type { CalculationMode } from '../domain/project';
import { WHOLE_HOUSE_ROOM_NAME } from '../domain/roomNames';
import type { ColorRole } from '../theme/colors';
import { getUnitLabel } from '../units/conversions';
import { formatNumber, formatQuantityParts } from '../units/formatQuantity';
import type { UnitSystem } from '../units/quantityKinds';
import { figureColumns, loadColumns, type FigureColumn } from './figureColumns';
import { createRoomsTable, type RoomRow, type RoomsTable } from './roomsTable';

/** A room, or the whole house, which has no glass peak of its own. */
type RoomFigures = Omit<RoomRow, 'id' | 'glassPeak'> & { glassPeak?: number };

interface RoomColumn {
  label: string;
  unit: string;
  color: ColorRole;
  /** Returns the displayed number without its unit, or empty text where there is none. */
  formatValue: (figures: RoomFigures) => string;
}

/** The Rooms table as text, for both the HTML report and the CSV. */
interface RoomsGrid {
  /** The columns after the name. */
  columns: RoomColumn[];
  /** The last row is the whole house. In block mode it is the only one. */
  rows: { name: string; values: string[] }[];
}

/** Returns the Rooms table that exports show. In block mode its one row sums the rooms. */
export function createExportedRoomsTable(
  { project, loads }: CalculatedProject,
  unitSystem: UnitSystem,
): RoomsTable {
  if (project.mode === 'room') return createRoomsTable(loads, unitSystem);
  const wholeHouse = { ...loads, id: project.id, name: WHOLE_HOUSE_ROOM_NAME };
  return createRoomsTable({ ...loads, rooms: [wholeHouse] }, unitSystem);
}

function createColumns(mode: CalculationMode, unitSystem: UnitSystem): RoomColumn[] {
  const createColumn = (field: FigureColumn): RoomColumn => ({
    label: figureColumns[field].label,
    color: figureColumns[field].color,
    unit: getUnitLabel(figureColumns[field].kind, unitSystem),
    formatValue: ({ [field]: value }) => (value === undefined ? '' : formatNumber(value, 0)),
  });
  return [
    {
      label: 'Floor area',
      color: 'secondaryText',
      unit: getUnitLabel('area', unitSystem),
      formatValue: ({ floorAreaFt2 }) =>
        formatQuantityParts(floorAreaFt2, 'area', unitSystem).number,
    },
    ...loadColumns.map(createColumn),
    createColumn('heatingAirflow'),
    createColumn('coolingAirflow'),
    ...(mode === 'room' ? [createColumn('glassPeak')] : []),
  ];
}

/** Formats a table from `createExportedRoomsTable`. */
export function createRoomsGrid(
  { rows, totals }: RoomsTable,
  mode: CalculationMode,
  unitSystem: UnitSystem,
): RoomsGrid {
  const columns = createColumns(mode, unitSystem);
  const wholeHouse = { ...totals, name: WHOLE_HOUSE_ROOM_NAME };
  return {
    columns,
    rows: [...(mode === 'room' ? rows : []), wholeHouse].map((row) => ({
      name: row.name,
      values: columns.map((column) => column.formatValue(row)),
    })),
  };
}
