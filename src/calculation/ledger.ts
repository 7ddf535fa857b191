import { getRow } from '../catalog/getRow';
import type { LoadComponent, LoadKind } from '../domain/loadComponents';
import { sumValues } from '../units/rounding';
import {
  createFactor,
  type Factor,
  type LineItem,
  type LineItemSource,
  type LineItemTerm,
} from './lineItem';
import type { RoomInput } from './loadInput';

/** The line items of one room, collected during one calculation. */
export interface RoomLedger {
  room: RoomInput;
  lineItems: LineItem[];
  /** The running sum of `lineItems` for each load. */
  sumsBtuh: Record<LoadKind, number>;
}

/** A load that is calculated once for the house: the product of `factors`. */
export interface HouseLoad {
  component: LoadComponent;
  load: LoadKind;
  term: LineItemTerm;
  factors: readonly Factor[];
}

export function createLedger(room: RoomInput): RoomLedger {
  return { room, lineItems: [], sumsBtuh: { heating: 0, sensible: 0, latent: 0 } };
}

function multiplyFactors(factors: readonly Factor[]): number {
  return factors.reduce((product, factor) => product * factor.value, 1);
}

/** The only way that heat enters a result, so every Btuh has its arithmetic on record. */
export function addLineItem(
  ledger: RoomLedger,
  source: LineItemSource,
  load: LoadKind,
  term: LineItemTerm,
  factors: readonly Factor[],
): void {
  const btuh = multiplyFactors(factors);
  if (btuh === 0) return;
  const { component, typeId, surfaceId, openingId } = source;
  const roomId = ledger.room.id;
  ledger.lineItems.push({
    roomId,
    component,
    typeId,
    surfaceId,
    openingId,
    load,
    term,
    factors,
    btuh,
  });
  ledger.sumsBtuh[load] += btuh;
}

/** Returns each room's sum of `load` so far. */
export function getRoomSums(ledgers: readonly RoomLedger[], load: LoadKind): number[] {
  return ledgers.map((ledger) => ledger.sumsBtuh[load]);
}

export function getFloorAreas(ledgers: readonly RoomLedger[]): number[] {
  return ledgers.map((ledger) => ledger.room.floorAreaFt2);
}

/** Splits `houseLoad` in proportion to `weights`, or to floor area when they sum to 0. */
export function allocateLoad(
  ledgers: readonly RoomLedger[],
  weights: readonly number[],
  { component, load, term, factors }: HouseLoad,
): void {
  if (multiplyFactors(factors) === 0) return;
  const usedWeights = sumValues(weights) > 0 ? weights : getFloorAreas(ledgers);
  const totalWeight = sumValues(usedWeights);
  const source = { component };
  ledgers.forEach((ledger, index) => {
    const share = createFactor('roomShare', getRow(usedWeights, index) / totalWeight);
    addLineItem(ledger, source, load, term, [...factors, share]);
  });
}
