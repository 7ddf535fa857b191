import { defaultSettings } from '../../domain/settings';
import { createFieldFix, type CheckContext, type CheckTarget, type InputCheck } from './inputCheck';

/** Code offices often require a few degrees more than the nearest station has. */
const MAX_WINTER_MARGIN_F = 5;
const MAX_SUMMER_MARGIN_F = 3;
const MAX_INDOOR_HEAT_F = 72;
const MIN_INDOOR_COOL_F = 74;
const TROPIC_LATITUDE_DEG = 23.5;

const PADDING_ADVICE = 'Extra margin leads to oversized equipment.';
const conditionsTarget: CheckTarget = { kind: 'inputGroup', group: 'designConditions' };

export function checkOutdoorTemperatures({ city, conditions, format }: CheckContext): InputCheck[] {
  const seasons = [
    {
      field: 'heatDesignF',
      title: 'Winter design temperature looks padded',
      isPadded: city.heatDesignF - conditions.heatDesignF > MAX_WINTER_MARGIN_F,
    },
    {
      field: 'coolDesignF',
      title: 'Summer design temperature looks padded',
      isPadded: conditions.coolDesignF - city.coolDesignF > MAX_SUMMER_MARGIN_F,
    },
  ] as const;
  return seasons
    .filter((season) => season.isPadded)
    .map(({ field, title }) => ({
      id: `padded:${field}`,
      severity: 'warning',
      title,
      message: `You entered ${format(conditions[field], 'temperature')}, and the weather station has ${format(city[field], 'temperature')}. ${PADDING_ADVICE}`,
      target: conditionsTarget,
      fix: {
        label: `Use ${format(city[field], 'temperature')}`,
        apply: (project) => ({
          ...project,
          localConditions: { ...project.localConditions, [field]: undefined },
        }),
      },
    }));
}

export function checkIndoorTemperatures({ project, format }: CheckContext): InputCheck[] {
  const seasons = [
    {
      field: 'indoorHeatF',
      title: 'Indoor heating temperature is high',
      usualF: defaultSettings.defaultHeatF,
      isPadded: project.indoorHeatF > MAX_INDOOR_HEAT_F,
    },
    {
      field: 'indoorCoolF',
      title: 'Indoor cooling temperature is low',
      usualF: defaultSettings.defaultCoolF,
      isPadded: project.indoorCoolF < MIN_INDOOR_COOL_F,
    },
  ] as const;
  return seasons
    .filter((season) => season.isPadded)
    .map(({ field, title, usualF }) => ({
      id: `padded:${field}`,
      severity: 'warning',
      title,
      message: `Loads are usually calculated for ${format(usualF, 'temperature')}, not ${format(project[field], 'temperature')}. ${PADDING_ADVICE}`,
      target: conditionsTarget,
      fix: createFieldFix(`Use ${format(usualF, 'temperature')}`, { [field]: usualF }),
    }));
}

export function checkTropics({ conditions }: CheckContext): InputCheck[] {
  if (Math.abs(conditions.lat) >= TROPIC_LATITUDE_DEG) return [];
  return [
    {
      id: 'tropics',
      severity: 'note',
      title: 'This house is in the tropics',
      message: `The sun tables are for late summer. Glass that faces ${conditions.lat < 0 ? 'north' : 'south'} gets more sun in other months than these loads allow for.`,
    },
  ];
}
