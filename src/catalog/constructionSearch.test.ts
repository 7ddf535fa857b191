import { type ConstructionCategory, listConstructions } from './constructions';
import { searchConstructions } from './constructionSearch';

function searchNumbers(category: ConstructionCategory, query: string): string[] {
  return searchConstructions({ category, query }).map((construction) => construction.number);
}

describe('searchConstructions', () => {
  it.each(['2x4 r13 brick', 'Brick R-13 2×4', '2 x 4, r 13, bri', '2x4 13 brick'])(
    'lists the plain R-13 brick veneer wall first for %j',
    (query) => {
      expect(searchNumbers('wall', query)[0]).toBe('W12A-13-B');
    },
  );

  it('excludes constructions that lack one of the words', () => {
    expect(searchNumbers('wall', '2x4 r13 brick')).toEqual([
      'W12A-13-B',
      'W12A-13+3-B',
      'W12A-13+5-B',
      'W12A-13+10-B',
    ]);
  });

  it('ranks a whole R-value above one that begins with it', () => {
    const [first] = searchConstructions({ category: 'wall', query: 'r3' });
    expect(first?.description).toContain('R-3 foam');
  });

  it('matches a partly typed R-value', () => {
    expect(searchNumbers('ceiling', 'r1')).toEqual(
      expect.arrayContaining(['C16A-11-24', 'C16A-19-24']),
    );
  });

  it.each([
    ['wall', 'cmu uninsulated', 'W13A-0-HS'],
    ['window', 'double lowe low-gain argon', 'G1A-2ELA-V'],
    ['floor', 'crawl space r19', 'F19A-19-C'],
  ] as const)('understands the %s trade terms %j', (category, query, expectedNumber) => {
    expect(searchNumbers(category, query).slice(0, 3)).toContain(expectedNumber);
  });

  it('lists each construction first for its own number', () => {
    const missed = listConstructions().filter(
      ({ category, number }) => searchNumbers(category, number)[0] !== number,
    );
    expect(missed).toEqual([]);
  });

  it('narrows to a group', () => {
    const logWalls = searchConstructions({ category: 'wall', group: 'Log', query: '' });
    expect(logWalls.map((wall) => wall.family)).toEqual(Array(6).fill('log'));
  });

  it('lists common constructions first for an empty query', () => {
    expect(searchNumbers('ceiling', '').slice(0, 2)).toEqual(['C16A-19-24', 'C16A-30-24']);
  });

  it('stays within the category', () => {
    expect(searchNumbers('door', 'brick')).toEqual([]);
  });
});
