export const unitSystems = ['IP', 'SI'] as const;
export type UnitSystem = (typeof unitSystems)[number];

/** What a number measures. Each comment gives the stored IP unit, then the SI display unit. */
export const quantityKinds = [
  'length', // ft, m
  'elevation', // ft, m; never shown in inches
  'area', // ft², m²
  'volume', // ft³, m³
  'temperature', // °F, °C
  'temperatureDifference', // °F, °C, without the offset
  'heatFlow', // Btuh, W
  'capacity', // Btuh shown as tons, kW
  'heatFlowPerArea', // Btuh/ft², W/m²
  'areaPerCapacity', // ft²/ton, m²/kW
  'airflow', // CFM, L/s
  'airChanges', // per hour
  'uFactor', // Btuh/ft²·°F, W/m²·K
  'fFactor', // Btuh/ft·°F, W/m·K
  'rValue', // ft²·°F/Btuh, m²·K/W
  'humidityDifference', // gr/lb, g/kg
  'latitude', // degrees, north positive
  'percent', // 0 to 100
  'ratio', // dimensionless, such as SHGC
  'count', // whole number
  'year', // whole number, never grouped
] as const;
export type QuantityKind = (typeof quantityKinds)[number];
