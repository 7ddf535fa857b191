import { findCity, formatCityName, listCities } from './cities';

describe('findCity', () => {
  it('returns the published conditions, with design temperatures in whole degrees', () => {
    // Published for Columbus, Ohio: 10.4 °F at 99% and 89.1 °F at 1%.
    expect(findCity('724280')).toMatchObject({
      name: 'Columbus',
      region: 'OH',
      country: 'United States',
      heatDesignF: 10,
      coolDesignF: 89,
      dailyRangeF: 18.5,
      grainsDiff: 32.5,
      elevationFt: 817,
      lat: 39.99,
      lon: -82.88,
      climateZone: '4A',
    });
  });

  it.each([undefined, '', 'unknown'])('returns undefined for the id %j', (id) => {
    expect(findCity(id)).toBeUndefined();
  });

  it('returns the same object on each call', () => {
    expect(findCity('014920')).toBe(findCity('014920'));
  });
});

describe('listCities', () => {
  const cities = listCities();

  it('lists 6,256 stations with distinct ids', () => {
    expect(new Set(cities.map((city) => city.id)).size).toBe(6256);
  });

  it('has whole-degree design temperatures, heating below cooling', () => {
    const invalidCities = cities.filter(
      ({ heatDesignF, coolDesignF }) =>
        !Number.isInteger(heatDesignF) ||
        !Number.isInteger(coolDesignF) ||
        heatDesignF >= coolDesignF,
    );
    expect(invalidCities).toEqual([]);
  });

  it('gives the 197 stations without a climate zone that of another station', () => {
    const zones = cities.filter((city) => !city.climateZone).map((city) => city.nearestClimateZone);
    expect(zones).toEqual(Array(197).fill(expect.stringMatching(/^[0-8][ABC]?$/)));
  });
});

describe('formatCityName', () => {
  it.each([
    ['724280', 'Columbus, OH'],
    ['716220', 'London, ON'],
    ['014920', 'Oslo, Norway'],
  ])('formats station %s as %j', (id, expectedName) => {
    expect(formatCityName(findCity(id)!)).toBe(expectedName);
  });
});
