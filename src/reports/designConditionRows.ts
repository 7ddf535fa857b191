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

/** Returns the outdoor and indoor conditions that the loads are for. */
export function createDesignConditionRows(
  { city, conditions, loads }: CalculatedProject,
  unitSystem: UnitSystem,
): ConditionRow[] {
  const format = (value: number, kind: QuantityKind): string =>
    formatQuantity(value, kind, unitSystem);

  function createSiteRow(field: keyof LocalConditions, kind: QuantityKind): ConditionRow {
    const isUserEntered = conditions.isUserEntered[field];
    return {
      label: localConditionLabels[field],
      value: format(conditions[field], kind),
      note: isUserEntered
        ? `Entered by user; the city has ${format(city[field], kind)}`
        : undefined,
      isUserEntered,
    };
  }

  return [
    { label: 'Weather', value: formatCityName(city), note: city.stationName },
    createSiteRow('heatDesignF', 'temperature'),
    { label: 'Indoor heating temperature', value: format(conditions.indoorHeatF, 'temperature') },
    { label: 'Heating difference', value: format(loads.basis.heatDeltaF, 'temperatureDifference') },
    createSiteRow('coolDesignF', 'temperature'),
    { label: 'Indoor cooling temperature', value: format(conditions.indoorCoolF, 'temperature') },
    { label: 'Cooling difference', value: format(loads.basis.coolDeltaF, 'temperatureDifference') },
    createSiteRow('dailyRangeF', 'temperatureDifference'),
    createSiteRow('grainsDiff', 'humidityDifference'),
    createSiteRow('lat', 'latitude'),
    createSiteRow('elevationFt', 'elevation'),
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
