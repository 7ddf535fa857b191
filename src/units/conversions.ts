import type { QuantityKind, UnitSystem } from './quantityKinds';

export const INCHES_PER_FOOT = 12;
export const BTUH_PER_TON = 12_000;
const METERS_PER_FOOT = 0.3048;

const SECONDS_PER_HOUR = 3600;
/** International Table Btu. */
const JOULES_PER_BTU = 1055.05585262;
const BTUH_PER_WATT = SECONDS_PER_HOUR / JOULES_PER_BTU;
const FT_PER_M = 1 / METERS_PER_FOOT;
const F_PER_KELVIN = 1.8;
const IP_U_PER_SI_U = BTUH_PER_WATT / FT_PER_M ** 2 / F_PER_KELVIN;
const GRAINS_PER_POUND = 7000;

/** A unit relative to the stored IP unit of its kind: stored = value × scale + offset. */
export interface Unit {
  label: string;
  scale: number;
  offset?: number;
}

function defineUnits(ipLabel: string, siLabel = ipLabel, siScale = 1): Record<UnitSystem, Unit> {
  return { IP: { label: ipLabel, scale: 1 }, SI: { label: siLabel, scale: siScale } };
}

export const displayUnits: Record<QuantityKind, Record<UnitSystem, Unit>> = {
  length: defineUnits('ft', 'm', FT_PER_M),
  elevation: defineUnits('ft', 'm', FT_PER_M),
  area: defineUnits('ft²', 'm²', FT_PER_M ** 2),
  volume: defineUnits('ft³', 'm³', FT_PER_M ** 3),
  temperature: {
    IP: { label: '°F', scale: 1 },
    SI: { label: '°C', scale: F_PER_KELVIN, offset: 32 },
  },
  temperatureDifference: defineUnits('°F', '°C', F_PER_KELVIN),
  heatFlow: defineUnits('Btuh', 'W', BTUH_PER_WATT),
  capacity: {
    IP: { label: 'tons', scale: BTUH_PER_TON },
    SI: { label: 'kW', scale: 1000 * BTUH_PER_WATT },
  },
  heatFlowPerArea: defineUnits('Btuh/ft²', 'W/m²', BTUH_PER_WATT / FT_PER_M ** 2),
  areaPerCapacity: defineUnits(
    'ft²/ton',
    'm²/kW',
    (FT_PER_M ** 2 * BTUH_PER_TON) / (1000 * BTUH_PER_WATT),
  ),
  airflow: defineUnits('CFM', 'L/s', (FT_PER_M ** 3 / 1000) * 60),
  airChanges: defineUnits('ACH'),
  uFactor: defineUnits('Btuh/ft²·°F', 'W/m²·K', IP_U_PER_SI_U),
  fFactor: defineUnits('Btuh/ft·°F', 'W/m·K', BTUH_PER_WATT / FT_PER_M / F_PER_KELVIN),
  rValue: defineUnits('ft²·°F/Btuh', 'm²·K/W', 1 / IP_U_PER_SI_U),
  humidityDifference: defineUnits('gr/lb', 'g/kg', GRAINS_PER_POUND / 1000),
  latitude: defineUnits('°'),
  percent: defineUnits('%'),
  ratio: defineUnits(''),
  count: defineUnits(''),
  year: defineUnits(''),
};

/** Converts `value`, measured in `unit`, to the stored IP unit. */
export function convertToStoredValue(value: number, unit: Unit): number {
  return value * unit.scale + (unit.offset ?? 0);
}

/** Converts a stored IP value to the display unit of `unitSystem`. */
export function toDisplayValue(value: number, kind: QuantityKind, unitSystem: UnitSystem): number {
  const { scale, offset = 0 } = displayUnits[kind][unitSystem];
  return (value - offset) / scale;
}

/** Converts a value in the display unit of `unitSystem` to the stored IP value. */
export function fromDisplayValue(
  value: number,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): number {
  return convertToStoredValue(value, displayUnits[kind][unitSystem]);
}

export function getUnitLabel(kind: QuantityKind, unitSystem: UnitSystem): string {
  return displayUnits[kind][unitSystem].label;
}
