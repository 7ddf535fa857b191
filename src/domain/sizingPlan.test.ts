import { createHouse } from '../../test/support/createHouse';
import { createSizedHouse, heatPumpOption } from '../../test/support/sizingFixtures';
import { deleteOption, saveOption, setMainUnit } from './sizingEdits';
import { equipmentOptionSchema } from './sizingPlan';

it.each([
  [{ coolingKind: undefined }, 'coolingKind'],
  [{ totalCoolingBtuh: 20_000, sensibleCoolingBtuh: 20_001 }, 'sensibleCoolingBtuh'],
  [{ capacity47Btuh: 30_000, capacity17Btuh: 30_001 }, 'capacity17Btuh'],
  [{ capacity47Btuh: 30_000, capacity5Btuh: 30_001 }, 'capacity5Btuh'],
  [{ capacity17Btuh: 0 }, 'capacity17Btuh'],
])('rejects an option with %j at %s', (fields, expectedField) => {
  const { error } = equipmentOptionSchema.safeParse({ ...heatPumpOption, ...fields });
  expect(error?.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});

it('chooses the first option and keeps it when a second is added', () => {
  const withFirst = saveOption(createHouse(), heatPumpOption);
  const withSecond = saveOption(withFirst, { ...heatPumpOption, id: 'second' });
  expect(withSecond.sizing.chosenOptionId).toBe(heatPumpOption.id);
});

it('leaves no option chosen when the chosen one is deleted', () => {
  const project = createSizedHouse({ options: [heatPumpOption, { ...heatPumpOption, id: 'b' }] });
  expect(deleteOption(project, heatPumpOption.id).sizing.chosenOptionId).toBeUndefined();
});

it('keeps a pairing when one cooling unit replaces another', () => {
  const option = setMainUnit({ coolingKind: 'heatPump', heatingKind: 'boiler' }, 'airConditioner');
  expect(option).toEqual({ coolingKind: 'airConditioner', heatingKind: 'boiler' });
});

it('drops a lone furnace when a cooling unit replaces it', () => {
  expect(setMainUnit({ heatingKind: 'furnace' }, 'heatPump')).toEqual({ coolingKind: 'heatPump' });
});
