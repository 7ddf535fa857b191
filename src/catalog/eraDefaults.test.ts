import { listCities } from './cities';
import { findConstruction, getConstruction } from './constructions';
import { getEraDefaults } from './eraDefaults';

describe('getEraDefaults', () => {
  it('gives the median existing house for 1978 in zone 5A', () => {
    const { constructionNumbers, heatingAch } = getEraDefaults({ nearestClimateZone: '5A' }, 1978);
    expect({
      wallR: getConstruction(constructionNumbers.wall).insulationRValue,
      ceilingR: getConstruction(constructionNumbers.atticCeiling).insulationRValue,
      floorR: getConstruction(constructionNumbers.floorOverVentedCrawlspace).insulationRValue,
      window: getConstruction(constructionNumbers.window).name,
      heatingAch,
    }).toEqual({
      wallR: 7,
      ceilingR: 30,
      floorR: 0,
      window: 'Double pane, clear',
      heatingAch: 1.09,
    });
  });

  it('gives the energy code for a recent house, rounding R-20 down to the R-19 batt', () => {
    expect(getEraDefaults({ nearestClimateZone: '5A' }, 2023)).toMatchObject({
      basis: 'code',
      constructionNumbers: { wall: 'W12B-19+5-W', atticCeiling: 'C16A-60-24', slab: 'F22B-10-M' },
    });
  });

  it.each([
    [1600, 0],
    [1939, 0],
    [1940, 1940],
    [2009, 2000],
    [2010, 2010],
    [2020, 2012],
    [2100, 2021],
  ])('puts %i in the era from %i', (yearBuilt, expectedFromYear) => {
    expect(getEraDefaults({ nearestClimateZone: '4A' }, yearBuilt).fromYear).toBe(expectedFromYear);
  });

  it.each([
    ['0B', 1978, '1A'],
    ['3C', 1978, '3C'],
    ['5C', 1978, '5A'],
    ['8', 1978, '7A'],
    ['4C', 2015, '4C'],
    ['5B', 2015, '5'],
    ['8', 2015, '8'],
  ])(
    'uses for zone %s in %i the figures of zone %s',
    (nearestClimateZone, yearBuilt, expectedZone) => {
      expect(getEraDefaults({ nearestClimateZone }, yearBuilt).climateZone).toBe(expectedZone);
    },
  );

  it('resolves every city and era to library constructions of the right kind', () => {
    const years = [1600, 1945, 1955, 1965, 1978, 1985, 1995, 2005, 2010, 2015, 2100];
    const houses = new Set(
      listCities().flatMap((city) => years.map((year) => getEraDefaults(city, year))),
    );
    const kindsByPart: Record<string, string> = {
      wall: 'woodFrame',
      basementWall: 'basementConcrete',
    };

    const mismatches = [...houses]
      .flatMap((house) => Object.entries(house.constructionNumbers))
      .filter(([part, number]) => {
        const construction = findConstruction(number);
        return (construction?.family ?? construction?.category) !== (kindsByPart[part] ?? part);
      });

    expect(houses.size).toBeGreaterThan(100);
    expect(mismatches).toEqual([]);
  });
});
