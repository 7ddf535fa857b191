import { z } from 'zod';

import {
  idSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
} from './commonSchemas';
import { envelopeTypeSchema, type EnvelopeCategory } from './envelopeType';
import { glazingTypeSchema } from './glazingType';
import type { OptionLabel } from './optionLabel';
import { compassOrientations } from './orientation';
import { createQuantitySchema, quantityRules } from './quantityRules';
import { roomSchema } from './room';
import type { Settings } from './settings';
import { sizingPlanSchema } from './sizingPlan';
import { systemInputsSchema } from './systemInputs';
import { typicalHouseSchema } from './typicalHouse';

export const calculationModes = ['block', 'room'] as const;
export type CalculationMode = (typeof calculationModes)[number];

export const calculationModeLabels: Record<CalculationMode, OptionLabel> = {
  block: { label: 'Whole house', help: 'One block load. Any rooms are added together.' },
  room: { label: 'Room by room', help: 'The load and airflow of each room, and their total.' },
};

/** Parts of the envelope that a complete house has, unless the user confirms their absence. */
export const envelopeParts = ['walls', 'ceilingOrRoof', 'floor'] as const;
export type EnvelopePart = (typeof envelopeParts)[number];

export const categoriesByEnvelopePart: Record<EnvelopePart, readonly EnvelopeCategory[]> = {
  walls: ['wall'],
  ceilingOrRoof: ['ceiling', 'roof'],
  floor: ['floor'],
};

/** Whole-house inputs that a template can assume. */
export const assumableInputs = ['airLeakage', 'ducts', 'appliances'] as const;
export type AssumableInput = (typeof assumableInputs)[number];

/** Values that the user entered in place of the city's. */
export const localConditionsSchema = z.object({
  heatDesignF: createQuantitySchema(quantityRules.temperature).optional(),
  coolDesignF: createQuantitySchema(quantityRules.temperature).optional(),
  dailyRangeF: createQuantitySchema(quantityRules.dailyRange).optional(),
  grainsDiff: createQuantitySchema(quantityRules.grains).optional(),
  lat: createQuantitySchema(quantityRules.latitude).optional(),
  elevationFt: createQuantitySchema(quantityRules.elevation).optional(),
});
export type LocalConditions = z.infer<typeof localConditionsSchema>;

/** Every field of a project except its lists of types and rooms. */
export const projectFieldsSchema = z.object({
  id: idSchema,
  name: nameSchema,
  client: shortTextSchema.optional(),
  siteText: longTextSchema.optional(),
  /** A weather station id. Absent or unknown gives "Pick a city". */
  cityId: shortTextSchema.optional(),
  localConditions: localConditionsSchema,
  indoorHeatF: createQuantitySchema(quantityRules.temperature),
  indoorCoolF: createQuantitySchema(quantityRules.temperature),
  mode: z.enum(calculationModes),
  /** Absent until the user sets it; see `getPeopleCount`. */
  people: createQuantitySchema(quantityRules.people).optional(),
  bedrooms: createQuantitySchema(quantityRules.bedrooms),
  frontOrientation: z.enum(compassOrientations).optional(),
  ...systemInputsSchema.shape,
  /** Whether the elevation corrects air density. Absent means that the user has not answered. */
  includeAltitude: z.boolean().optional(),
  /** Whether the glass peak is added to the load. Absent means that the user has not answered. */
  includeAedExcursion: z.boolean().optional(),
  absentEnvelopeParts: z.array(z.enum(envelopeParts)),
  assumedInputs: z.array(z.enum(assumableInputs)),
  dismissedCheckIds: z.array(shortTextSchema),
  typicalHouse: typicalHouseSchema.optional(),
  sizing: sizingPlanSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** The shape of a project. `findProjectViolation` also checks its ids and references. */
export const projectSchema = projectFieldsSchema.extend({
  envelopeTypes: z.array(envelopeTypeSchema),
  glazingTypes: z.array(glazingTypeSchema),
  rooms: z.array(roomSchema),
});

/** An immutable aggregate. An edit returns a new value and shares every unchanged record. */
export type Project = z.infer<typeof projectSchema>;

const DEFAULT_BEDROOM_COUNT = 3;

/** Returns a project with no inputs beyond the defaults. Its empty name is not yet valid. */
export function createBlankProject(id: string, settings: Settings, now: Date): Project {
  return {
    id,
    name: '',
    localConditions: {},
    indoorHeatF: settings.defaultHeatF,
    indoorCoolF: settings.defaultCoolF,
    mode: 'room',
    bedrooms: DEFAULT_BEDROOM_COUNT,
    ventCfm: 0,
    absentEnvelopeParts: [],
    assumedInputs: [],
    dismissedCheckIds: [],
    sizing: { options: [] },
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    envelopeTypes: [],
    glazingTypes: [],
    rooms: [],
  };
}

export function getDefaultPeopleCount(bedrooms: number): number {
  return bedrooms + 1;
}

export function getPeopleCount(project: Pick<Project, 'people' | 'bedrooms'>): number {
  return project.people ?? getDefaultPeopleCount(project.bedrooms);
}
