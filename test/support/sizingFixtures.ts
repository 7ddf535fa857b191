import type { Equipment } from '../../src/domain/equipment';
import type { Project } from '../../src/domain/project';
import type { EquipmentOption, SizingPlan } from '../../src/domain/sizingPlan';
import { createHouse } from './createHouse';

export const heatPumpOption: EquipmentOption = {
  id: 'heat-pump',
  name: '2-ton variable heat pump',
  coolingKind: 'heatPump',
  compressor: 'variableSpeed',
  totalCoolingBtuh: 25_000,
  sensibleCoolingBtuh: 20_500,
  capacity47Btuh: 27_000,
  capacity17Btuh: 20_000,
  capacity5Btuh: 17_000,
};

export const furnaceAndAirConditionerOption: EquipmentOption = {
  id: 'pair',
  name: '80k furnace + 3-ton AC',
  coolingKind: 'airConditioner',
  heatingKind: 'furnace',
  totalCoolingBtuh: 35_000,
  sensibleCoolingBtuh: 26_000,
  heatingInputBtuh: 80_000,
  efficiencyPct: 96,
};

/** The house of `createHouse` with a sizing plan. Its first option is the chosen one. */
export function createSizedHouse(
  plan: Partial<SizingPlan>,
  fields: Partial<Project> = {},
): Project {
  const sizing = { options: [], chosenOptionId: plan.options?.[0]?.id, ...plan };
  return { ...createHouse(), ...fields, sizing };
}

export function createInstalledUnit(fields: Partial<Equipment>): Equipment {
  const { id: projectId, createdAt, updatedAt } = createHouse();
  return {
    id: fields.type ?? 'unit',
    projectId,
    type: 'acCondenser',
    make: 'Trane',
    model: '',
    serial: '',
    capacity: '',
    location: '',
    photoFileNames: [],
    maintenanceEntries: [],
    createdAt,
    updatedAt,
    ...fields,
  };
}
