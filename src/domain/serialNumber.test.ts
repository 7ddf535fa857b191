import { extractSerial, normalizeSerial } from './serialNumber';

const GS = '\u001d';
const GTIN_ELEMENT = '0109506000134352';

describe('extractSerial', () => {
  it.each([
    ['a GS1-128 prefix', ']C1010950600013435221SERIAL7'],
    ['a DataMatrix prefix', `]d2${GTIN_ELEMENT}21SERIAL7`],
    ['no prefix', `${GTIN_ELEMENT}21SERIAL7`],
    ['a leading FNC1', `${GS}21SERIAL7`],
    ['a date that contains 21', `]C1${GTIN_ELEMENT}1121032121SERIAL7`],
    ['a lot number that contains 21', `]C1${GTIN_ELEMENT}10LOT21A${GS}21SERIAL7`],
    ['an element after the serial', `]Q3${GTIN_ELEMENT}21SERIAL7${GS}10LOT1`],
    ['parentheses', '(01)09506000134352(21)SERIAL7(11)210321'],
    ['parentheses and spaces', '(01) 09506000134352 (21) SERIAL7'],
    ['a Digital Link', 'https://example.com/01/09506000134352/21/SERIAL7?11=210321'],
    ['a prefix of another symbology', ']A0SERIAL7'],
    ['surrounding whitespace', ' SERIAL7\r\n'],
  ])('extracts the serial from data with %s', (_description, data) => {
    expect(extractSerial(data)).toBe('SERIAL7');
  });

  it.each(['2119E12345', '0119X54321', '1121032121345', '010950600013435321ABC', 'W(21)5'])(
    'keeps the plain serial %s',
    (serial) => {
      expect(extractSerial(serial)).toBe(serial);
    },
  );

  it('returns GS1 data that has no serial without its prefix', () => {
    expect(extractSerial(`]C1${GTIN_ELEMENT}`)).toBe(GTIN_ELEMENT);
  });
});

describe('normalizeSerial', () => {
  it('drops letter case, spaces and punctuation', () => {
    expect(normalizeSerial(' 2119e-123 45')).toBe('2119E12345');
  });
});
