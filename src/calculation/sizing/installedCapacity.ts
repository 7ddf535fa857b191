import type { Equipment, EquipmentType } from '../../domain/equipment';
import { findNominalCapacityBtuh } from '../../domain/modelNumber';
import { parseNameplateCapacityBtuh } from '../../domain/nameplateCapacity';
import { sumValues } from '../../units/rounding';
import { hasLoad, type SizingLoads } from './sizingLoads';

export type InstalledUnit = Pick<Equipment, 'type' | 'model' | 'capacity'>;

export interface InstalledCapacity {
  service: 'cooling' | 'heating';
  /** The units whose capacity could be read. */
  types: EquipmentType[];
  nominalBtuh: number;
  /** `nominalBtuh` ÷ load. Absent when there is no load. */
  loadRatio?: number;
  /** Units of this service that `nominalBtuh` leaves out. */
  unreadableCount: number;
}

/** An air handler is left out, because it repeats the size of its outdoor unit. */
const typesByService: Record<InstalledCapacity['service'], readonly EquipmentType[]> = {
  cooling: ['acCondenser', 'heatPump'],
  heating: ['furnace', 'boiler'],
};

function findUnitCapacityBtuh(unit: InstalledUnit): number | undefined {
  const isCoolingUnit = typesByService.cooling.includes(unit.type);
  const modelCapacityBtuh = isCoolingUnit ? findNominalCapacityBtuh(unit.model) : undefined;
  return parseNameplateCapacityBtuh(unit.capacity) ?? modelCapacityBtuh;
}

/** Sums the nominal sizes of each service that has a unit, and compares them with its load. */
export function compareInstalledCapacity(
  units: readonly InstalledUnit[],
  loads: SizingLoads,
): InstalledCapacity[] {
  return (['cooling', 'heating'] as const).flatMap((service) => {
    const serviceUnits = units.filter((unit) => typesByService[service].includes(unit.type));
    if (serviceUnits.length === 0) return [];
    const readableUnits = serviceUnits.filter((unit) => findUnitCapacityBtuh(unit) !== undefined);
    const nominalBtuh = sumValues(readableUnits.map((unit) => findUnitCapacityBtuh(unit) ?? 0));
    const loadBtuh = service === 'cooling' ? loads.totalCoolingBtuh : loads.heatingBtuh;
    return {
      service,
      types: readableUnits.map((unit) => unit.type),
      nominalBtuh,
      loadRatio: hasLoad(loadBtuh) ? nominalBtuh / loadBtuh : undefined,
      unreadableCount: serviceUnits.length - readableUnits.length,
    };
  });
}
