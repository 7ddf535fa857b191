import { formatCityName, listCities } from './cities';
import { searchCities } from './citySearch';

function searchNames(query: string, limit?: number): string[] {
  return searchCities(query, limit).map((match) => formatCityName(match.city));
}

describe('searchCities', () => {
  it.each([
    ['columbus oh', 'Columbus, OH'],
    ['COLUMBUS, Ohio', 'Columbus, OH'],
    ['columbus ga', 'Columbus, GA'],
    ['ohio columbus', 'Columbus, OH'],
    ['st louis', 'St. Louis, MO'],
    ['saint louis', 'St. Louis, MO'],
    ['ft. worth', 'Fort Worth, TX'],
    ['paris france', 'Paris, France'],
    ['paris tx', 'Paris, TX'],
    ['london uk', 'London, United Kingdom'],
    ['new york', 'New York City, NY'],
    ['new york ny', 'New York City, NY'],
    ['washington d.c.', 'Washington, DC'],
    ['lodz', 'Łódź, Poland'],
    ['sao paulo', 'São Paulo, Brazil'],
    ["o'hare", 'Chicago, IL'],
  ])('lists for %j first %j', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('ranks a state code above a state name that begins with it', () => {
    expect(searchNames('jackson mi', 2)).toEqual(['Jackson, MI', 'Jackson, MS']);
  });

  it('ranks the larger of two cities with the same name first', () => {
    const names = searchNames('portland');
    expect(names.slice(0, names.indexOf('Portland, ME'))).toContain('Portland, OR');
  });

  it("ranks a city's primary station first", () => {
    expect(searchCities('houston')[0]?.city.stationName).toBe('Houston-Hobby Airport');
  });

  it('names the nearby city that matched', () => {
    expect(searchCities('gahanna')).toMatchObject([
      { city: { id: '724280' }, nearbyCityName: 'Gahanna' },
    ]);
  });

  it('finds a nearby city across a state line from its station', () => {
    expect(searchCities('hoboken nj')).toMatchObject([
      { city: { region: 'NY' }, nearbyCityName: 'Hoboken' },
    ]);
  });

  it("names no nearby city when the station's own city matches", () => {
    expect(searchCities('columbus oh').map((match) => match.nearbyCityName)).toEqual(
      Array(4).fill(undefined),
    );
  });

  it('lists a station once when several of its names match', () => {
    const ids = searchCities('east', 500).map((match) => match.city.id);
    expect(ids).toEqual([...new Set(ids)]);
  });

  it('lists the largest cities, once each, for an empty query', () => {
    expect(searchNames(' ', 2)).toEqual(['Shanghai, China', 'Istanbul, Türkiye']);
  });

  it('returns no more than the limit', () => {
    expect(searchCities('s', 7)).toHaveLength(7);
  });

  it('returns nothing when one word matches nothing', () => {
    expect(searchCities('columbus zzz')).toEqual([]);
  });

  it('finds every station by its displayed name', () => {
    const missingCities = listCities().filter(
      (city) => !searchCities(formatCityName(city)).some((match) => match.city === city),
    );
    expect(missingCities).toEqual([]);
  });
});
