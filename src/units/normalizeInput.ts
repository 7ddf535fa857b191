import type { InvalidInput } from './inputError';

/** Bounds the work of every pattern in the parsers. */
const MAX_INPUT_LENGTH = 200;

const fractionsByCharacter: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

/** Returns the failure for blank or over-long `text`. `blankMessage` says what to enter. */
export function checkInputLength(text: string, blankMessage: string): InvalidInput | undefined {
  if (text.length > MAX_INPUT_LENGTH) {
    const message = `That is too long. Use at most ${MAX_INPUT_LENGTH} characters`;
    return { isValid: false, message, suggestions: [] };
  }
  return text.trim() === ''
    ? { isValid: false, message: blankMessage, suggestions: [] }
    : undefined;
}

/** Maps equivalent characters to one spelling each: `′`, `″`, `-`, `×`, `/`, `°` and one space. */
export function normalizeInput(text: string): string {
  return text
    .replace(/[½⅓⅔¼¾⅛⅜⅝⅞]/g, (character) => ` ${fractionsByCharacter[character]}`)
    .replace(/['‘’`´]/g, '′')
    .replace(/["“”]|′′/g, '″')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/\*/g, '×')
    .replace(/(\d.*?)(?:x|by)(?![a-z])/gi, '$1×')
    .replace(/⁄/g, '/')
    .replace(/[º˚]/g, '°')
    .replace(/℉/g, '°F')
    .replace(/℃/g, '°C')
    .replace(/\s+/g, ' ')
    .replace(/ ?× ?/g, '×')
    .trim();
}
