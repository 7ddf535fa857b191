import { getUnitLabel, INCHES_PER_FOOT, toDisplayValue } from './conversions';
import { normalizeInput } from './normalizeInput';
import type { QuantityKind, UnitSystem } from './quantityKinds';
import { roundToDecimals } from './rounding';

export interface QuantityParts {
  number: string;
  /** Empty when the value has no unit, or `number` carries it, as in `13′ 6″` and `R-8`. */
  unit: string;
}

const MINUS_SIGN = '−';
const SIXTEENTHS_PER_INCH = 16;
const MAX_EDITABLE_DECIMAL_COUNT = 6;

const decimalCounts: Record<QuantityKind, Record<UnitSystem, number>> = {
  length: { IP: 1, SI: 2 },
  elevation: { IP: 0, SI: 0 },
  area: { IP: 0, SI: 1 },
  volume: { IP: 0, SI: 0 },
  temperature: { IP: 0, SI: 1 },
  temperatureDifference: { IP: 0, SI: 1 },
  heatFlow: { IP: 0, SI: 0 },
  capacity: { IP: 2, SI: 2 },
  heatFlowPerArea: { IP: 1, SI: 1 },
  areaPerCapacity: { IP: 0, SI: 1 },
  airflow: { IP: 0, SI: 0 },
  airChanges: { IP: 2, SI: 2 },
  uFactor: { IP: 3, SI: 3 },
  fFactor: { IP: 2, SI: 2 },
  rValue: { IP: 0, SI: 2 },
  humidityDifference: { IP: 0, SI: 1 },
  latitude: { IP: 1, SI: 1 },
  percent: { IP: 0, SI: 0 },
  ratio: { IP: 2, SI: 2 },
  count: { IP: 0, SI: 0 },
  year: { IP: 0, SI: 0 },
};

/** Kinds shown as integers, except that an input in exact tenths, such as 72.5°F, keeps them. */
const kindsKeepingTenths: readonly QuantityKind[] = [
  'area',
  'temperature',
  'temperatureDifference',
  'humidityDifference',
  'rValue',
  'percent',
];

export function getDecimalCount(kind: QuantityKind, unitSystem: UnitSystem): number {
  return decimalCounts[kind][unitSystem];
}

/** Formats with comma groups, exactly `decimalCount` decimals and a true minus sign. */
export function formatNumber(value: number, decimalCount: number): string {
  const rounded = roundToDecimals(value, decimalCount);
  const magnitude = Math.abs(rounded);
  const digits = magnitude.toFixed(decimalCount);
  const groupedDigits = magnitude < 1000 ? digits : digits.replace(/\d+/, groupThousands);
  return rounded < 0 ? MINUS_SIGN + groupedDigits : groupedDigits;
}

/** Like `formatNumber`, without trailing zeros. */
export function formatTrimmedNumber(value: number, maxDecimalCount: number): string {
  const text = formatNumber(value, maxDecimalCount);
  return maxDecimalCount === 0 ? text : text.replace(/\.?0+$/, '');
}

/** Like `formatTrimmedNumber`, without group separators. */
export function formatUngroupedNumber(value: number, maxDecimalCount: number): string {
  return formatTrimmedNumber(value, maxDecimalCount).replace(/,/g, '');
}

/** Joins a number and its unit. Degree and percent signs take no space. */
export function joinQuantityParts({ number, unit }: QuantityParts): string {
  return /^($|°|%)/.test(unit) ? `${number}${unit}` : `${number} ${unit}`;
}

/** Formats a stored IP value for display, with the number and the unit apart. */
export function formatQuantityParts(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): QuantityParts {
  if (kind === 'length' && unitSystem === 'IP') {
    return { number: formatFeetAndInches(roundToDecimals(value * INCHES_PER_FOOT, 0)), unit: '' };
  }
  if (kind === 'year') return { number: formatUngroupedNumber(value, 0), unit: '' };

  const displayValue = toDisplayValue(value, kind, unitSystem);
  const decimalCount = getDecimalCount(kind, unitSystem);
  const number =
    decimalCount === 0 && kindsKeepingTenths.includes(kind) && isExactAt(displayValue, 1)
      ? formatTrimmedNumber(displayValue, 1)
      : formatNumber(displayValue, decimalCount);

  if (kind === 'rValue') return { number: addResistancePrefix(number, unitSystem), unit: '' };
  const isUnitOmitted = kind === 'uFactor' || kind === 'fFactor';
  return { number, unit: isUnitOmitted ? '' : getUnitLabel(kind, unitSystem) };
}

/** Formats a stored IP value for display: `1,200 ft²`, `9°F`, `13′ 6″`. */
export function formatQuantity(value: number, kind: QuantityKind, unitSystem: UnitSystem): string {
  return joinQuantityParts(formatQuantityParts(value, kind, unitSystem));
}

/** Formats a stored IP value as the text of an input field. `parseQuantity` accepts the result. */
export function formatEditableQuantity(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): string {
  if (kind === 'length' && unitSystem === 'IP' && !isExactAt(value, 0)) {
    const inches = value * INCHES_PER_FOOT;
    if (isExactAt(inches * SIXTEENTHS_PER_INCH, 0)) return formatFeetAndInches(inches);
  }
  const displayValue = toDisplayValue(value, kind, unitSystem);
  const decimalCount = getEditableDecimalCount(displayValue, getDecimalCount(kind, unitSystem));
  const text = formatUngroupedNumber(displayValue, decimalCount);
  // In a heat flow, `1.234` would parse as 1234; `1.2340` does not.
  return isPointGrouped(text, kind) ? `${text}0` : text;
}

export function formatOpeningSize(
  widthFt: number,
  heightFt: number,
  unitSystem: UnitSystem,
): string {
  const width = formatQuantityParts(widthFt, 'length', unitSystem).number;
  return `${width} × ${formatQuantity(heightFt, 'length', unitSystem)}`;
}

/** States how `text` was parsed to `value`, such as `= 192 ft²`. Undefined for a plain number. */
export function describeReading(
  text: string,
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): string | undefined {
  const normalizedText = normalizeInput(text);
  const isPlainNumber = /^[+-]?\d*[.,]?\d*$/.test(normalizedText);
  if (isPlainNumber && !isPointGrouped(normalizedText, kind)) return undefined;

  const decimalCount = kind === 'heatFlow' ? 0 : Math.max(2, getDecimalCount(kind, unitSystem));
  const number = formatTrimmedNumber(toDisplayValue(value, kind, unitSystem), decimalCount);
  if (kind === 'uFactor') return `= U ${number}`;
  if (kind === 'fFactor') return `= F ${number}`;
  if (kind === 'rValue') return `= ${addResistancePrefix(number, unitSystem)}`;
  return `= ${joinQuantityParts({ number, unit: getUnitLabel(kind, unitSystem) })}`;
}

/** Formats an R-value number as `R-8` or `RSI 1.41`. */
export function addResistancePrefix(number: string, unitSystem: UnitSystem): string {
  return unitSystem === 'IP' ? `R-${number}` : `RSI ${number}`;
}

function groupThousands(wholeDigits: string): string {
  return wholeDigits.replace(/\B(?=(\d{3})+$)/g, ',');
}

function isPointGrouped(text: string, kind: QuantityKind): boolean {
  return kind === 'heatFlow' && /[1-9]\d*\.\d{3}$/.test(text);
}

function isExactAt(value: number, decimalCount: number): boolean {
  return (
    Math.abs(value - roundToDecimals(value, decimalCount)) <
    1e-9 * Math.max(1, Math.abs(value) / 1000)
  );
}

/** A typed value keeps its decimals. A converted one gets at least four significant digits. */
function getEditableDecimalCount(displayValue: number, displayDecimalCount: number): number {
  const typedDecimalCount = Math.max(4, displayDecimalCount + 3);
  if (isExactAt(displayValue, typedDecimalCount)) return typedDecimalCount;
  const significantDecimalCount = 3 - Math.floor(Math.log10(Math.abs(displayValue)));
  return Math.min(
    MAX_EDITABLE_DECIMAL_COUNT,
    Math.max(displayDecimalCount + 1, significantDecimalCount),
  );
}

/** Formats to the nearest sixteenth of an inch: `13′`, `6″`, `12′ 6 1/2″`. */
function formatFeetAndInches(totalInches: number): string {
  const sixteenthCount = Math.round(Math.abs(totalInches) * SIXTEENTHS_PER_INCH);
  const sixteenthsPerFoot = SIXTEENTHS_PER_INCH * INCHES_PER_FOOT;
  const feet = Math.floor(sixteenthCount / sixteenthsPerFoot);
  const inchesText = formatInches(sixteenthCount % sixteenthsPerFoot);
  const feetText = feet > 0 || inchesText === '' ? `${feet}′` : '';
  const sign = totalInches < 0 && sixteenthCount > 0 ? MINUS_SIGN : '';
  return sign + `${feetText} ${inchesText}`.trim();
}

function formatInches(sixteenthCount: number): string {
  if (sixteenthCount === 0) return '';
  const wholeInches = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  let numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  if (numerator === 0) return `${wholeInches}″`;

  let denominator = SIXTEENTHS_PER_INCH;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${wholeInches > 0 ? `${wholeInches} ` : ''}${numerator}/${denominator}″`;
}
