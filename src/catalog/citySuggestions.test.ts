import { COLUMBUS_CITY_ID } from '../../test/support/createHouse';
import { suggestCities } from './citySuggestions';

const DENVER_CITY_ID = '725650';

function listNames(...parameters: Parameters<typeof suggestCities>) {
  return suggestCities(...parameters).map(({ city }) => city.name);
}

describe('suggestCities', () => {
  it('starts with the recent cities in their order', () => {
    const names = listNames([COLUMBUS_CITY_ID, DENVER_CITY_ID], 'CA');
    expect(names.slice(0, 3)).toEqual(['Columbus', 'Denver', 'Toronto']);
  });

  it('lists a repeated station once', () => {
    const suggestions = suggestCities([DENVER_CITY_ID, DENVER_CITY_ID], 'US');
    expect(suggestions.filter(({ city }) => city.id === DENVER_CITY_ID)).toMatchObject([
      { isRecent: true },
    ]);
  });

  it('skips projects without a bundled city', () => {
    expect(listNames([undefined, '000001'], 'CA')[0]).toBe('Toronto');
  });

  it('lists one station for each domestic city', () => {
    expect(listNames([], 'US').slice(1, 3)).toEqual(['Los Angeles', 'Chicago']);
  });

  it.each([null, 'ZZ'])(
    'lists the largest cities of the world for the country %s',
    (countryCode) => {
      expect(listNames([], countryCode)[0]).toBe('Shanghai');
    },
  );
});
