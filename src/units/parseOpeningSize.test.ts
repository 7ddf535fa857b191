import { parseOpeningSize } from './parseOpeningSize';
import type { UnitSystem } from './quantityKinds';

describe('parseOpeningSize', () => {
  describe.each<[UnitSystem, widthInches: number, heightInches: number, texts: string[]]>([
    ['IP', 36, 80, ['3068', '3/0 x 6/8', '3-0 X 6-8', '3/0 6/8', '3-0 6-8', '3′ × 6′ 8″']],
    ['IP', 34, 46, ['210310', '2/10 x 3/10']],
    ['IP', 34, 80, ['21068']],
    ['IP', 36, 46, ['30310']],
    ['IP', 192, 84, ['16070', '16x7']],
    ['IP', 36, 60, ['3x5', '36" x 60"', '36x60"', '36"W x 60"H', '3w x 5h']],
    ['IP', 30, 48, ['2 1/2 x 4']],
    ['IP', 288, 96, [`24' x 8'`]],
    ['SI', 36, 80, ['3068']],
    ['SI', 35.43, 47.24, ['0,9 x 1,2', '0.90 × 1.20 m', '900x1200mm']],
  ])('in %s, %d by %d inches', (unitSystem, widthInches, heightInches, texts) => {
    it.each(texts)('parses %s', (text) => {
      expect(parseOpeningSize(text, unitSystem)).toEqual({
        isValid: true,
        widthFt: expect.closeTo(widthInches / 12, 2),
        heightFt: expect.closeTo(heightInches / 12, 2),
      });
    });
  });

  describe.each<[string, UnitSystem, string[]]>([
    ['36x60', 'IP', ['36″ × 60″']],
    ['12x18', 'IP', ['12″ × 18″', '12′ × 18′']],
    ['11068', 'IP', ['1′ 10″ × 6′ 8″', '11′ × 6′ 8″']],
    ['900x1200', 'SI', ['900 mm × 1200 mm']],
    ['90x210', 'SI', ['90 cm × 210 cm']],
  ])('ambiguous %s in %s', (text, unitSystem, suggestions) => {
    it('is rejected with its likely readings', () => {
      expect(parseOpeningSize(text, unitSystem)).toMatchObject({ isValid: false, suggestions });
    });

    it.each(suggestions)('has the valid reading %s', (suggestion) => {
      expect(parseOpeningSize(suggestion, unitSystem).isValid).toBe(true);
    });
  });

  it.each([
    ['', 'width × height'],
    ['15', 'width × height'],
    ['0068', 'width × height'],
    ['3x5x7', 'width × height'],
    ['3x', 'missing'],
    ['0x5', 'greater than 0'],
    ['-3x5', 'negative'],
    ['3x5 apples', '“apples” is not a unit'],
    ['3'.repeat(1000), 'too long'],
  ])('rejects malformed text %#', (text, expectedMessagePart) => {
    expect(parseOpeningSize(text, 'IP')).toMatchObject({
      isValid: false,
      message: expect.stringContaining(expectedMessagePart),
    });
  });
});
