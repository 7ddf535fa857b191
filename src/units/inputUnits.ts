import { displayUnits, INCHES_PER_FOOT, type Unit } from './conversions';
import type { GroupSeparators } from './parseNumber';
import type { QuantityKind, UnitSystem } from './quantityKinds';

/** A unit that a user can type. */
export interface InputUnit extends Unit {
  /** Spellings other than `label`, in the form that `toUnitKey` returns. */
  aliases: readonly string[];
  groupSeparators: GroupSeparators;
}

function defineUnit(unit: Unit, aliases = '', groupSeparators: GroupSeparators = []): InputUnit {
  return { ...unit, aliases: aliases.split(' ').filter(Boolean), groupSeparators };
}

function scaleUnit(unit: Unit, label: string, multiplier: number): Unit {
  return { label, scale: unit.scale * multiplier };
}

const { length, area, volume, heatFlow, capacity, airflow, latitude } = displayUnits;

export const foot = defineUnit(length.IP, '′ foot feet');
export const inch = defineUnit(scaleUnit(foot, 'in', 1 / INCHES_PER_FOOT), '″ inch inches');
export const meter = defineUnit(length.SI, 'meter meters metre metres');
export const centimeter = defineUnit(
  scaleUnit(meter, 'cm', 0.01),
  'centimeter centimeters centimetre centimetres',
);
const millimeter = defineUnit(
  scaleUnit(meter, 'mm', 0.001),
  'millimeter millimeters millimetre millimetres',
);
const lengthUnits = [foot, inch, meter, centimeter, millimeter];

const heatFlowUnits = [
  defineUnit(heatFlow.IP, 'btu btus btu/h btu/hr btuhr btus/hr btu/hour', [',', '.']),
  defineUnit(heatFlow.SI, 'watt watts', [',', '.']),
  defineUnit(scaleUnit(heatFlow.IP, 'MBH', 1000), 'mbtuh kbtu kbtus kbtuh kbtu/h kbtu/hr'),
  defineUnit(capacity.IP, 'ton t tr'),
  defineUnit(capacity.SI, 'kilowatt kilowatts'),
];

function defineTemperatureUnits(kind: 'temperature' | 'temperatureDifference'): InputUnit[] {
  const kelvinAlias = kind === 'temperatureDifference' ? 'k' : '';
  return [
    defineUnit(displayUnits[kind].IP, 'f f° fahrenheit °fahrenheit'),
    defineUnit(displayUnits[kind].SI, `c c° celsius °celsius ${kelvinAlias}`),
  ];
}

function defineDisplayUnits(kind: QuantityKind, ipAliases = '', siAliases = ''): InputUnit[] {
  const { IP, SI } = displayUnits[kind];
  return [defineUnit(IP, ipAliases), defineUnit(SI, siAliases)];
}

/** Each list contains both display units of its kind. */
const inputUnits: Record<QuantityKind, readonly InputUnit[]> = {
  length: lengthUnits,
  elevation: lengthUnits,
  area: [
    defineUnit(area.IP, 'sf sqft sqfeet squarefeet squarefoot squareft', [',']),
    defineUnit(area.SI, 'sqm squaremeter squaremeters squaremetre squaremetres'),
    defineUnit(scaleUnit(area.IP, 'in²', inch.scale ** 2), 'sqin squareinches', [',']),
    defineUnit(scaleUnit(area.IP, 'cm²', centimeter.scale ** 2), 'sqcm'),
  ],
  volume: [defineUnit(volume.IP, 'cf cuft cubicfeet'), defineUnit(volume.SI, 'cum cubicmeters')],
  temperature: defineTemperatureUnits('temperature'),
  temperatureDifference: defineTemperatureUnits('temperatureDifference'),
  heatFlow: heatFlowUnits,
  capacity: heatFlowUnits,
  heatFlowPerArea: defineDisplayUnits('heatFlowPerArea', 'btuh/sqft btu/hft2 btu/h/ft2'),
  areaPerCapacity: defineDisplayUnits('areaPerCapacity', 'sqft/ton sf/ton'),
  airflow: [
    defineUnit(airflow.IP, 'cfm50 ft3/min', [',']),
    defineUnit(airflow.SI, 'lps l/sec'),
    defineUnit(scaleUnit(airflow.SI, 'm³/h', 1000 / 3600), 'm3/hr m3h cmh'),
    defineUnit(scaleUnit(airflow.SI, 'm³/s', 1000)),
  ],
  airChanges: defineDisplayUnits('airChanges', '/h /hr'),
  uFactor: defineDisplayUnits('uFactor', 'btu/hft2°f btu/hrft2°f btu/hft2f', 'w/m2°c'),
  fFactor: defineDisplayUnits('fFactor', 'btu/hft°f btu/hrft°f btu/hftf', 'w/m°c'),
  rValue: defineDisplayUnits('rValue', 'hft2°f/btu'),
  humidityDifference: defineDisplayUnits('humidityDifference', 'gr grain grains grains/lb'),
  latitude: [
    defineUnit(latitude.IP, 'n °n north °north'),
    defineUnit(scaleUnit(latitude.IP, '°S', -1), 's south °south'),
  ],
  percent: defineDisplayUnits('percent', 'percent pct afue %afue'),
  ratio: [...defineDisplayUnits('ratio'), defineUnit({ label: '%', scale: 0.01 }, 'percent')],
  count: defineDisplayUnits('count'),
  year: defineDisplayUnits('year'),
};

/** Drops case, spaces and punctuation: `Sq. Ft.` gives `sqft`, and `W/(m²·K)` gives `w/m2k`. */
function toUnitKey(unitText: string): string {
  return unitText
    .toLowerCase()
    .replace(/([a-z])[.-]/g, '$1')
    .replace(/^-(?=[a-z])|[ ·^()]/g, '')
    .replace(/^deg(rees?)?/, '°')
    .replace(/²/g, '2')
    .replace(/³/g, '3');
}

/** Replaces a key whose meaning depends on the unit system with the label that it stands for. */
function resolveUnitKey(key: string, kind: QuantityKind, unitSystem: UnitSystem): string {
  const isTemperature = kind === 'temperature' || kind === 'temperatureDifference';
  if (key === '' || (key === '°' && isTemperature)) {
    return toUnitKey(displayUnits[kind][unitSystem].label);
  }
  if (key === 'k' && (kind === 'heatFlow' || kind === 'capacity')) {
    return unitSystem === 'IP' ? 'mbh' : 'kw';
  }
  return key;
}

/** Finds the unit of `kind` that `unitText` spells. Empty text is the display unit. */
export function findInputUnit(
  unitText: string,
  kind: QuantityKind,
  unitSystem: UnitSystem,
): InputUnit | undefined {
  const typedKey = toUnitKey(unitText);
  if (typedKey === '' && unitText !== '') return undefined;
  const key = resolveUnitKey(typedKey, kind, unitSystem);
  return inputUnits[kind].find(
    (unit) => toUnitKey(unit.label) === key || unit.aliases.includes(key),
  );
}
