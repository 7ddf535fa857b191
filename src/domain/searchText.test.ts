import { normalizeSearchText, splitSearchWords } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['São Paulo', 'sao paulo'],
    ['Łódź', 'lodz'],
    ['Tromsø', 'tromso'],
    ['Gießen', 'giessen'],
    ['Đà Nẵng', 'da nang'],
    ['Diyarbakır', 'diyarbakir'],
    ['İzmir', 'izmir'],
    ['O’Hare', 'ohare'],
    ['  St. Louis,\tMO ', 'st louis mo'],
    ['Winston–Salem', 'winston salem'],
    ['2×4', '2x4'],
    ['Москва 東京', 'москва 東京'],
  ])('converts %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('splitSearchWords', () => {
  it('splits at punctuation', () => {
    expect(splitSearchWords('Columbus,OH')).toEqual(['columbus', 'oh']);
  });

  it('returns no words for punctuation alone', () => {
    expect(splitSearchWords(' (*) ')).toEqual([]);
  });
});
