import { suggestMakes } from './equipmentMakes';

describe('suggestMakes', () => {
  it.each([
    ['mits', ['Mitsubishi']],
    ['ao sm', ['A. O. Smith']],
    ['weil mc', ['Weil-McLain']],
    ['lg', ['LG']],
  ])('completes "%s"', (text, expectedMakes) => {
    expect(suggestMakes(text)).toEqual(expectedMakes);
  });

  it('offers at most three brands', () => {
    expect(suggestMakes('a')).toHaveLength(3);
  });

  it.each(['', ' ', 'Trane', 'Trane ', 'Acme'])('offers nothing for "%s"', (text) => {
    expect(suggestMakes(text)).toEqual([]);
  });
});
