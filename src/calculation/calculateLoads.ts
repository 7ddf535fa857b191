import { getRow } from '../catalog/getRow';
import { getTotalFloorAreaFt2 } from '../domain/room';
import { sumValues } from '../units/rounding';
import { addBlowerHeat } from './blowerHeat';
import { calculateDesignBasis, type DesignBasis } from './designBasis';
import { addDuctLoads, selectDuctLosses, type DuctLosses } from './ducts';
import { addEnvelopeLoads } from './envelope';
import { addGlassPeak, createGlassCurve, type GlassCurve } from './glassCurve';
import { addInfiltrationLoads, calculateInfiltration, type Infiltration } from './infiltration';
import { addInternalGains } from './internalGains';
import { createLedger, getRoomSums } from './ledger';
import type { LineItem } from './lineItem';
import type { LoadInput } from './loadInput';
import { adjustNegativeLatent } from './negativeLatent';
import {
  calculateChecksums,
  calculateTotals,
  sumComponents,
  type Checksums,
  type ComponentLoads,
  type LoadTotals,
} from './totals';
import { addVentilationLoads } from './ventilation';

/** The loads of one room or of the whole house, unrounded and in IP units. */
export interface SpaceLoads {
  floorAreaFt2: number;
  lineItems: readonly LineItem[];
  totals: LoadTotals;
  glassCurve: GlassCurve;
}

export interface RoomLoads extends SpaceLoads {
  id: string;
  name: string;
}

export interface LoadResult extends SpaceLoads {
  /** Of the whole house. `sumComponents` gives the same for the line items of a room. */
  components: ComponentLoads;
  /** In the order of the input. They sum to the block. */
  rooms: readonly RoomLoads[];
  checksums: Checksums;
  basis: DesignBasis;
  infiltration: Infiltration;
  ductLosses: DuctLosses;
  /** The amount that raised a negative latent total to 0; otherwise 0. */
  raisedLatentBtuh: number;
}

/**
 * Calculates design loads by the method of docs/method.md. The order of the steps matters: each
 * of the last four works on the loads before it.
 *
 * @throws RangeError when there is no room, a type is unknown, or openings fill their surface.
 */
export function calculateLoads(input: LoadInput): LoadResult {
  const { project: house, rooms } = input;
  if (rooms.length === 0) throw new RangeError('rooms must not be empty');
  const basis = calculateDesignBasis(input.city, house);
  const ledgers = rooms.map(createLedger);

  const envelopes = addEnvelopeLoads(ledgers, input, basis);

  const infiltration = calculateInfiltration(house, rooms, basis);
  const exposedWallAreasFt2 = envelopes.map((envelope) => envelope.exposedWallAreaFt2);
  addInfiltrationLoads(ledgers, exposedWallAreasFt2, infiltration, basis);

  addInternalGains(ledgers, house);

  const roomCurves = envelopes.map((envelope) => envelope.glassCurve);
  const glassCurve = createGlassCurve(roomCurves.map((curve) => curve.hourlyBtuh));
  if (house.includeAedExcursion) addGlassPeak(ledgers, glassCurve, roomCurves);

  addVentilationLoads(ledgers, house, basis);
  const ductLosses = selectDuctLosses(input);
  addDuctLoads(ledgers, ductLosses);
  addBlowerHeat(ledgers, house);
  const raisedLatentBtuh = adjustNegativeLatent(ledgers);

  const blockSumsBtuh = {
    heating: sumValues(getRoomSums(ledgers, 'heating')),
    sensible: sumValues(getRoomSums(ledgers, 'sensible')),
    latent: sumValues(getRoomSums(ledgers, 'latent')),
  };
  const totals = calculateTotals(blockSumsBtuh, input, basis);
  const floorAreaFt2 = getTotalFloorAreaFt2(rooms);
  const lineItems = ([] as LineItem[]).concat(...ledgers.map((ledger) => ledger.lineItems));
  return {
    floorAreaFt2,
    lineItems,
    components: sumComponents(lineItems),
    totals,
    glassCurve,
    rooms: ledgers.map((ledger, index) => ({
      id: ledger.room.id,
      name: ledger.room.name,
      floorAreaFt2: ledger.room.floorAreaFt2,
      lineItems: ledger.lineItems,
      totals: calculateTotals(ledger.sumsBtuh, input, basis),
      glassCurve: getRow(roomCurves, index),
    })),
    checksums: calculateChecksums(totals, floorAreaFt2),
    basis,
    infiltration,
    ductLosses,
    raisedLatentBtuh,
  };
}
