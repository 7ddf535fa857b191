import type { City } from '../../catalog/cities';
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

export function listWeatherFigures(city: City, unitSystem: UnitSystem): WeatherFigure[] {
  const winter = formatQuantity(city.heatDesignF, 'temperature', unitSystem);
  const summer = formatQuantity(city.coolDesignF, 'temperature', unitSystem);
  const range = formatQuantity(city.dailyRangeF, 'temperatureDifference', unitSystem);
  return [
    { label: 'Winter', text: winter, color: 'heatingText' },
    { label: 'Summer', text: summer, color: 'coolingText' },
    { label: 'Daily range', text: range, color: 'text' },
  ];
}
