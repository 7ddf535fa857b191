import type { CalculatedProject } from '../calculation/calculateProject';
import type { DuctLoss, DuctLossSource } from '../calculation/ducts';
import type { InfiltrationSource, SeasonalInfiltration } from '../calculation/infiltration';
import { DEFAULT_HEATING_SUPPLY_DELTA_F } from '../calculation/totals';
import { formatCityName } from '../catalog/cities';
import { formatDuctLocation } from '../domain/ductLabels';
import { getPeopleCount, type LocalConditions } from '../domain/project';
import { formatNumber, formatQuantity } from '../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../units/quantityKinds';
import { roundToDecimals } from '../units/rounding';

export interface ConditionRow {
  label: string;
  value: string;
  /** Where the value comes from, or how it is used. */
  note?: string;
  /** True for a value that replaces the city's. Its `note` says so too. */
  isUserEntered?: boolean;
}

export const USER_ENTERED_NOTE = 'Entered by user';

export const localConditionLabels: Record<keyof LocalConditions, string> = {
  heatDesignF: 'Winter design temperature',
  coolDesignF: 'Summer design temperature',
  dailyRangeF: 'Summer daily range',
  grainsDiff: 'Moisture difference',
  lat: 'Latitude',
  elevationFt: 'Elevation',
};

const infiltrationNotes: Record<InfiltrationSource, string> = {
  seasonalAch: 'Entered for the season',
  blowerDoor: 'From the blower-door result',
  tightness: 'From the tightness class',
  ach: 'Entered',
  notEntered: 'Not entered',
};

const ductNotes: Record<DuctLossSource, string> = {
  entered: 'Entered',
  estimated: 'From location, insulation and sealing',
  ductLossPct: 'Entered',
  notEntered: 'Not entered',
};

const siteKinds: Record<keyof LocalConditions, QuantityKind> = {
  heatDesignF: 'temperature',
  coolDesignF: 'temperature',
  dailyRangeF: 'temperatureDifference',
  grainsDiff: 'humidityDifference',
  lat: 'latitude',
  elevationFt: 'elevation',
};

const seasons = [
  { label: 'Winter, outside / inside', outdoorField: 'heatDesignF', indoorField: 'indoorHeatF' },
  { label: 'Summer, outside / inside', outdoorField: 'coolDesignF', indoorField: 'indoorCoolF' },
] as const;

function createWeatherRow({ city }: CalculatedProject): ConditionRow {
  return { label: 'Weather', value: formatCityName(city), note: city.stationName };
}

function createSiteRow(
  { city, conditions }: CalculatedProject,
  field: keyof LocalConditions,
  unitSystem: UnitSystem,
): ConditionRow {
  const format = (value: number): string => formatQuantity(value, siteKinds[field], unitSystem);
  const isUserEntered = conditions.isUserEntered[field];
  return {
    label: localConditionLabels[field],
    value: format(conditions[field]),
    note: isUserEntered ? `${USER_ENTERED_NOTE}; the city has ${format(city[field])}` : undefined,
    isUserEntered,
  };
}

/** Returns a row for winter and one for summer, each with its outdoor and indoor temperature. */
export function createSeasonRows(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): ConditionRow[] {
  return seasons.map(({ label, outdoorField, indoorField }) => {
    const outdoorRow = createSiteRow(result, outdoorField, unitSystem);
    const indoorValue = formatQuantity(result.conditions[indoorField], 'temperature', unitSystem);
    return { ...outdoorRow, label, value: `${outdoorRow.value} / ${indoorValue}` };
  });
}

/** Returns the conditions that matter most, and every other one that the user entered. */
export function createKeyConditionRows(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): ConditionRow[] {
  const enteredRows = (['grainsDiff', 'lat', 'elevationFt'] as const)
    .filter((field) => result.conditions.isUserEntered[field])
    .map((field) => createSiteRow(result, field, unitSystem));
  return [
    createWeatherRow(result),
    ...createSeasonRows(result, unitSystem),
    createSiteRow(result, 'dailyRangeF', unitSystem),
    ...enteredRows,
  ];
}

/** Returns all outdoor and indoor conditions that the loads are for. */
export function createDesignConditionRows(
  result: CalculatedProject,
  unitSystem: UnitSystem,
): ConditionRow[] {
  const { conditions, loads } = result;
  const format = (value: number, kind: QuantityKind): string =>
    formatQuantity(value, kind, unitSystem);
  return [
    createWeatherRow(result),
    createSiteRow(result, 'heatDesignF', unitSystem),
    { label: 'Indoor heating temperature', value: format(conditions.indoorHeatF, 'temperature') },
    { label: 'Heating difference', value: format(loads.basis.heatDeltaF, 'temperatureDifference') },
    createSiteRow(result, 'coolDesignF', unitSystem),
    { label: 'Indoor cooling temperature', value: format(conditions.indoorCoolF, 'temperature') },
    { label: 'Cooling difference', value: format(loads.basis.coolDeltaF, 'temperatureDifference') },
    createSiteRow(result, 'dailyRangeF', unitSystem),
    createSiteRow(result, 'grainsDiff', unitSystem),
    createSiteRow(result, 'lat', unitSystem),
    createSiteRow(result, 'elevationFt', unitSystem),
    {
      label: 'Altitude factor',
      value: conditions.isAltitudeApplied
        ? formatNumber(loads.basis.altitudeFactor, 3)
        : 'Not applied',
    },
  ];
}

/** Returns the whole-house figures that the loads rest on: air, people and ducts. */
export function createHouseFigureRows(
  { project, input, loads }: CalculatedProject,
  unitSystem: UnitSystem,
): ConditionRow[] {
  const format = (value: number, kind: QuantityKind): string =>
    formatQuantity(value, kind, unitSystem);
  const createLeakageRow = (label: string, season: SeasonalInfiltration): ConditionRow => ({
    label,
    value: format(season.cfm, 'airflow'),
    note:
      season.source === 'notEntered'
        ? infiltrationNotes.notEntered
        : `${infiltrationNotes[season.source]}: ${format(season.ach, 'airChanges')}`,
  });
  const createDuctRow = (label: string, loss: DuctLoss): ConditionRow => ({
    label,
    value: format(roundToDecimals(loss.value, loss.kind === 'percent' ? 1 : 0), loss.kind),
    note: ductNotes[loss.source],
  });
  const heatingSupplyDeltaF = project.heatingSupplyDeltaF ?? DEFAULT_HEATING_SUPPLY_DELTA_F;

  return [
    { label: 'Volume above grade', value: format(loads.infiltration.volumeFt3, 'volume') },
    createLeakageRow('Winter air leakage', loads.infiltration.winter),
    createLeakageRow('Summer air leakage', loads.infiltration.summer),
    { label: 'Ventilation', value: format(project.ventCfm, 'airflow') },
    { label: 'People', value: format(getPeopleCount(project), 'count') },
    {
      label: 'Appliances',
      value:
        project.applianceBtuh === undefined
          ? 'Not entered'
          : format(project.applianceBtuh, 'heatFlow'),
    },
    ...(project.ducts
      ? [{ label: 'Duct location', value: formatDuctLocation(project.ducts.location) }]
      : []),
    createDuctRow('Duct loss, heating', loads.ductLosses.heating),
    createDuctRow('Duct gain, sensible', loads.ductLosses.sensible),
    createDuctRow('Duct gain, latent', loads.ductLosses.latent),
    {
      label: 'Supply-air difference, cooling',
      value: format(input.settings.supplyDeltaF, 'temperatureDifference'),
    },
    {
      label: 'Supply-air difference, heating',
      value: format(heatingSupplyDeltaF, 'temperatureDifference'),
    },
  ];
}
