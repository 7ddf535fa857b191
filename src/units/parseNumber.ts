import { InputError } from './inputError';

/** The separators that group thousands, when alone and followed by exactly three digits. */
export type GroupSeparators = readonly (',' | '.')[];

/** Matches a fraction with an optional whole part, or digits with separators. Has no groups. */
export const NUMBER_PATTERN = String.raw`(?:(?:\d+[ -]+)?\d+ ?/ ?\d+|\d{1,3}(?: \d{3})+(?:[.,]\d+)?(?!\d)|[.,]?\d[\d.,]*)`;

const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const THREE_DIGITS_AFTER_LONE_SEPARATOR = /^0*[1-9]\d*[.,]\d{3}$/;
const UNGROUPED = /^\d*[.,]?\d*$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** Parses unsigned `text` that matches `NUMBER_PATTERN`. Throws `InputError`. */
export function parseNumber(text: string, groupSeparators: GroupSeparators): number {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    if (Number(numerator) >= Number(denominator)) {
      throw new InputError(`In “${text}”, the top of the fraction must be less than the bottom`);
    }
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  if (THREE_DIGITS_AFTER_LONE_SEPARATOR.test(text)) {
    return parseLoneSeparator(text, groupSeparators);
  }

  const digits = text.replace(/ /g, '');
  if (UNGROUPED.test(digits)) return parseDecimal(digits);
  if (COMMA_GROUPED.test(digits)) return parseDecimal(digits.replace(/,/g, ''));
  if (POINT_GROUPED.test(digits)) return parseDecimal(digits.replace(/\./g, ''));
  throw new InputError(`“${text}” has a point or comma out of place`);
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseLoneSeparator(text: string, groupSeparators: GroupSeparators): number {
  const separator = text.includes(',') ? ',' : '.';
  const groupedValue = Number(text.replace(separator, ''));
  const decimalValue = parseDecimal(text);
  if (groupSeparators.includes(separator)) return groupedValue;
  if (separator === '.') return decimalValue;
  throw new InputError(`“${text}” could mean ${groupedValue} or ${decimalValue}`, {
    fragment: text,
    replacements: [String(groupedValue), String(decimalValue)],
  });
}
