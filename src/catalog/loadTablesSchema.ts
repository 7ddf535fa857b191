import { z } from 'zod';

import { cltdGroups } from '../domain/envelopeType';
import { glassClasses, screenTypes, shadeColors } from '../domain/glazingType';
import { loadKinds } from '../domain/loadComponents';
import { compassOrientations, orientations } from '../domain/orientation';
import { ductLocations, ductSealings, tightnessClasses } from '../domain/systemInputs';

const dailyRanges = ['low', 'medium', 'high'] as const;
export type DailyRange = (typeof dailyRanges)[number];

const buildingTypes = ['detachedOneStory', 'detachedMultiStory', 'attached'] as const;
export type BuildingType = (typeof buildingTypes)[number];

const series = z.array(z.number()).min(1);
const loadFactors = z.object({ average: z.number(), hourly: series });

/**
 * The shape of `assets/data/load-tables.json`. The generator checks it; the app imports only the
 * type. A series has one value for each point of the axis that its table names.
 */
export const loadTablesSchema = z.object({
  cltd: z.object({
    deltasF: series,
    byGroup: z.record(z.enum(cltdGroups), z.record(z.enum(dailyRanges), series)),
  }),
  peakSolarFactors: z.object({
    latitudesDeg: series,
    byExposure: z.record(z.enum([...orientations, 'shade']), series),
  }),
  /** The hours of every `hourly` series, in solar time. */
  hours: series,
  hourlyOffsetsF: z.record(z.enum(dailyRanges), series),
  coolingLoadFactors: z.record(
    z.enum(orientations),
    z.object({ bare: loadFactors, shaded: loadFactors }),
  ),
  shadeLines: z.object({
    dailyLatitudesDeg: series,
    hourlyLatitudesDeg: series,
    byOrientation: z.record(
      z.enum(compassOrientations),
      z.object({ daily: series, hourly: z.array(series) }),
    ),
  }),
  closedShadeFactors: z.record(
    z.enum(glassClasses),
    z.record(z.enum(['blinds', 'drapes', 'shades']), z.record(z.enum(shadeColors), z.number())),
  ),
  externalShades: z.record(
    z.enum(['none', 'trees', ...screenTypes]),
    z.object({ solarFactor: z.number(), sunlitFactor: z.number() }),
  ),
  glassClasses: z.array(
    z.object({ glassClass: z.enum(glassClasses), minUFactor: z.number(), minShgc: z.number() }),
  ),
  airChanges: z.object({
    /** Each series has one more value, for floor areas above the last limit. */
    maxFloorAreasFt2: series,
    byBuilding: z.record(
      z.enum(buildingTypes),
      z.record(z.enum(tightnessClasses), z.object({ winter: series, summer: series })),
    ),
  }),
  ducts: z.object({
    floorAreasFt2: series,
    rValues: series,
    /** Winter design temperature, summer design temperature and grains difference. */
    conditions: z.record(z.enum(loadKinds), series),
    byLocation: z.record(
      z.enum(ductLocations),
      z.object({
        /** For each floor area, a series over `conditions`. */
        baseLoads: z.record(z.enum(loadKinds), z.array(series)),
        supplyAreasFt2: series,
        returnAreasFt2: series,
        corrections: z.record(
          z.enum(ductSealings),
          z.object({
            heatingInsulation: series,
            heatingLeakage: series,
            sensibleInsulation: series,
            sensibleLeakage: series,
            latentLeakage: series,
            supplyWeight: series,
            returnWeight: series,
          }),
        ),
      }),
    ),
  }),
});
export type LoadTables = z.infer<typeof loadTablesSchema>;
