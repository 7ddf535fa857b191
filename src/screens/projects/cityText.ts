import type { City } from '../../catalog/cities';
import type { LocalConditions } from '../../domain/project';
import type { ColorRole } from '../../theme/colors';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';

/** "Port Columbus Intl · 817 ft". */
export function formatStation(city: City, unitSystem: UnitSystem): string {
  return `${city.stationName} · ${formatQuantity(city.elevationFt, 'elevation', unitSystem)}`;
}

interface WeatherFigure {
  label: string;
  text: string;
  color: ColorRole;
}

const weatherFigures = [
  { key: 'heatDesignF', label: 'Winter', kind: 'temperature', color: 'heatingText' },
  { key: 'coolDesignF', label: 'Summer', kind: 'temperature', color: 'coolingText' },
  { key: 'dailyRangeF', label: 'Daily range', kind: 'temperatureDifference', color: 'text' },
] as const;

/** A value in `localConditions` replaces that of `city`, and says so. */
export function listWeatherFigures(
  city: City,
  unitSystem: UnitSystem,
  localConditions: LocalConditions = {},
): WeatherFigure[] {
  return weatherFigures.map(({ key, label, kind, color }) => {
    const text = formatQuantity(localConditions[key] ?? city[key], kind, unitSystem);
    return { label, color, text: localConditions[key] === undefined ? text : `${text} (yours)` };
  });
}
