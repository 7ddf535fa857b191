import { calculateValidProject } from '../../test/support/calculateValidProject';
import { COLUMBUS_CITY_ID, createHouse } from '../../test/support/createHouse';
import { createTypicalHouse } from '../../test/support/createTypicalHouse';
import { changeCity } from './changeCity';

const DENVER_CITY_ID = '725650';
const PHOENIX_CITY_ID = '722780';

const house = { ...createHouse(), localConditions: { heatDesignF: 5, elevationFt: 900 } };

it('keeps every entered value but the elevation', () => {
  expect(changeCity(house, DENVER_CITY_ID, 'keep').localConditions).toEqual({ heatDesignF: 5 });
});

it('discards every entered value', () => {
  expect(changeCity(house, DENVER_CITY_ID, 'discard').localConditions).toEqual({});
});

it('changes nothing for the same city', () => {
  expect(changeCity(house, COLUMBUS_CITY_ID, 'discard')).toBe(house);
});

it('asks about altitude again after a refusal for the previous city', () => {
  const moved = changeCity({ ...house, includeAltitude: false }, DENVER_CITY_ID, 'keep');
  expect(calculateValidProject(moved).draftReasons).toMatchObject([
    { id: 'altitude', elevationFt: 5430 },
  ]);
});

it('keeps an accepted altitude correction', () => {
  const moved = changeCity({ ...house, includeAltitude: true }, DENVER_CITY_ID, 'keep');
  expect(moved.includeAltitude).toBe(true);
});

it('gives a typical house the assumed types of the new climate zone', () => {
  const moved = changeCity(createTypicalHouse({ yearBuilt: 2023 }), PHOENIX_CITY_ID, 'discard');
  const started = createTypicalHouse({ yearBuilt: 2023 }, { cityId: PHOENIX_CITY_ID });
  expect(moved.envelopeTypes.map(({ id, ...type }) => type)).toEqual(
    started.envelopeTypes.map(({ id, ...type }) => type),
  );
});
