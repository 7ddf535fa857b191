import type { LoadResult } from '../calculation/calculateLoads';
import { getRow } from '../catalog/getRow';
import { getUnitLabel, toDisplayValue } from '../units/conversions';
import type { UnitSystem } from '../units/quantityKinds';
import { roundPreservingSum, roundToDecimals, sumValues } from '../units/rounding';
import { roundLoadRows } from './displayRounding';
import { getDisplayTotals, type DisplayLoads, type DisplayTotals } from './displayTotals';

/** Whole numbers in CFM or L/s. */
export interface DisplayAirflows {
  coolingAirflow: number;
  heatingAirflow: number;
}

export interface RoomRow extends DisplayLoads, DisplayAirflows {
  id: string;
  name: string;
  /** Unrounded, for `formatQuantity`. */
  floorAreaFt2: number;
  /** The excursion of the room's own glass curve. It is a note, and part of no sum. */
  glassPeak: number;
}

export interface RoomsTable {
  rows: RoomRow[];
  totals: DisplayTotals & DisplayAirflows & { floorAreaFt2: number };
  airflowUnit: string;
}

/** Returns each room's loads and airflows. Every column but `glassPeak` adds up to its total. */
export function createRoomsTable(loads: LoadResult, unitSystem: UnitSystem): RoomsTable {
  const { rooms } = loads;
  const totals = getDisplayTotals(loads.totals, unitSystem);
  const roomLoads = roundLoadRows(
    rooms,
    (room, load) => room.totals[`${load}Btuh`],
    totals,
    unitSystem,
  );

  const roundAirflows = (field: 'coolingCfm' | 'heatingCfm'): number[] =>
    roundPreservingSum(
      rooms.map((room) => toDisplayValue(room.totals[field], 'airflow', unitSystem)),
    );
  const coolingAirflows = roundAirflows('coolingCfm');
  const heatingAirflows = roundAirflows('heatingCfm');

  return {
    rows: rooms.map(({ id, name, floorAreaFt2, glassCurve }, index) => ({
      id,
      name,
      floorAreaFt2,
      ...getRow(roomLoads, index),
      coolingAirflow: getRow(coolingAirflows, index),
      heatingAirflow: getRow(heatingAirflows, index),
      glassPeak: roundToDecimals(
        toDisplayValue(glassCurve.excursionBtuh, 'heatFlow', unitSystem),
        0,
      ),
    })),
    totals: {
      ...totals,
      floorAreaFt2: loads.floorAreaFt2,
      coolingAirflow: sumValues(coolingAirflows),
      heatingAirflow: sumValues(heatingAirflows),
    },
    airflowUnit: getUnitLabel('airflow', unitSystem),
  };
}
