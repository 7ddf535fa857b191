import { compareInstalledCapacity, type InstalledUnit } from './installedCapacity';

const loads = {
  heatingBtuh: 40_000,
  sensibleBtuh: 20_000,
  latentBtuh: 4000,
  totalCoolingBtuh: 24_000,
  excludedBlowerBtuh: 0,
};
const condenser: InstalledUnit = { type: 'acCondenser', model: '', capacity: '4 tons' };

it('compares each service with its own load', () => {
  const furnace: InstalledUnit = { type: 'furnace', model: '', capacity: '100k' };
  expect(compareInstalledCapacity([furnace, condenser], loads)).toMatchObject([
    { service: 'cooling', loadRatio: 2 },
    { service: 'heating', loadRatio: 2.5 },
  ]);
});

it('reads the model number when the capacity is blank', () => {
  const units = [{ ...condenser, model: '4TTR4036L1000A', capacity: '' }];
  expect(compareInstalledCapacity(units, loads)).toMatchObject([{ nominalBtuh: 36_000 }]);
});

it('adds up two outdoor units', () => {
  const units = [condenser, { ...condenser, type: 'heatPump' as const, capacity: '1 ton' }];
  expect(compareInstalledCapacity(units, loads)).toMatchObject([{ nominalBtuh: 60_000 }]);
});

it.each(['airHandler', 'waterHeater', 'other'] as const)('ignores a unit of type %s', (type) => {
  expect(compareInstalledCapacity([{ ...condenser, type }], loads)).toEqual([]);
});

it('counts the units whose size cannot be read', () => {
  const units = [condenser, { ...condenser, capacity: 'big' }];
  expect(compareInstalledCapacity(units, loads)).toMatchObject([
    { nominalBtuh: 48_000, unreadableCount: 1 },
  ]);
});

it('has no ratio without a load', () => {
  const [cooling] = compareInstalledCapacity([condenser], { ...loads, totalCoolingBtuh: 0 });
  expect(cooling).toMatchObject({ nominalBtuh: 48_000, loadRatio: undefined });
});
