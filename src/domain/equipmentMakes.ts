import { splitSearchWords } from './searchText';

const MAX_SUGGESTION_COUNT = 3;

/** Common North American brands, in the order in which they are suggested. */
const commonMakes = [
  'Amana',
  'American Standard',
  'A. O. Smith',
  'Armstrong Air',
  'Bryant',
  'Bosch',
  'Bradford White',
  'Burnham',
  'Carrier',
  'Coleman',
  'Comfortmaker',
  'Daikin',
  'Ducane',
  'Fujitsu',
  'Goodman',
  'Gree',
  'Heil',
  'Lennox',
  'LG',
  'Lochinvar',
  'Luxaire',
  'Mitsubishi',
  'Midea',
  'Navien',
  'Payne',
  'Rheem',
  'Ruud',
  'Rinnai',
  'Samsung',
  'Trane',
  'Tempstar',
  'Weil-McLain',
  'York',
];

function createMakeKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Returns the brands that start with `text`; none for blank text or once `text` is a brand. */
export function suggestMakes(text: string): string[] {
  const key = createMakeKey(text);
  if (key === '' || commonMakes.includes(text.trim())) return [];
  return commonMakes
    .filter((make) => createMakeKey(make).startsWith(key))
    .slice(0, MAX_SUGGESTION_COUNT);
}
