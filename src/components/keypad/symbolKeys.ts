import type { QuantityKind, UnitSystem } from '../../units/quantityKinds';

export interface SymbolKey {
  /** What the key shows. */
  label: string;
  /** What a screen reader announces. */
  name: string;
  /** What the key types. */
  text: string;
}

function defineKey(label: string, name: string, text = label): SymbolKey {
  return { label, name, text };
}

const feet = defineKey('ft ′', 'Feet', '′ ');
const inches = defineKey('in ″', 'Inches', '″');
const meters = defineKey('m', 'Meters', ' m');
const centimeters = defineKey('cm', 'Centimeters', ' cm');
const times = defineKey('×', 'Times');
const plus = defineKey('+', 'Plus');
const minus = defineKey('−', 'Minus');
const half = defineKey('½', 'One half');
const millimeters = defineKey('mm', 'Millimeters', ' mm');

const measurementKeys = {
  IP: [feet, inches, times, half, plus],
  SI: [meters, centimeters, times, millimeters, plus],
};
const signKeys = { IP: [minus], SI: [minus] };

const symbolKeys: Partial<Record<QuantityKind, Record<UnitSystem, SymbolKey[]>>> = {
  length: measurementKeys,
  area: measurementKeys,
  temperature: signKeys,
  elevation: signKeys,
  latitude: signKeys,
  humidityDifference: signKeys,
  heatFlow: {
    IP: [defineKey('k', 'Thousand'), defineKey('tons', 'Tons', ' tons')],
    SI: [defineKey('kW', 'Kilowatts', ' kW')],
  },
  uFactor: { IP: [defineKey('R-', 'R-value')], SI: [defineKey('RSI', 'RSI value', 'RSI ')] },
};

/** Returns the at most five keys that a kind needs beside the digits. */
export function getSymbolKeys(kind: QuantityKind, unitSystem: UnitSystem): SymbolKey[] {
  return symbolKeys[kind]?.[unitSystem] ?? [];
}
