import { z } from 'zod';

import { lookUpAch } from '../calculation/infiltration';
import { findCity } from '../catalog/cities';
import { getEraDefaults } from '../catalog/eraDefaults';
import type { CreateId } from '../domain/commonSchemas';
import { assumableInputs, type AssumableInput, type Project } from '../domain/project';
import { createQuantitySchema, quantityRules } from '../domain/quantityRules';
import { getTotalFloorAreaFt2 } from '../domain/room';
import {
  suggestedInputs,
  tightnessClasses,
  type SystemInputs,
  type Tightness,
} from '../domain/systemInputs';
import { typicalHouseSchema, type Foundation } from '../domain/typicalHouse';
import {
  ensureEnvelopeType,
  ensureWindowType,
  refreshAssumedTypes,
  type EnvelopeRole,
} from './defaultTypes';
import {
  applyQuickEstimate,
  canApplyQuickEstimate,
  estimateFloorAreaRule,
  findEstimatedFloorAreaFt2,
  floorRolesByFoundation,
} from './quickEstimate';

/** `inside` is ducts within the conditioned space, or no ducts. */
const typicalDuctLocations = [
  'attic130Trunk',
  'openCrawlspaceTrunk',
  'closedCrawlspace',
  'underSlab',
  'inside',
] as const;
export type TypicalDuctLocation = (typeof typicalDuctLocations)[number];

export const typicalHouseAnswersSchema = typicalHouseSchema.extend({
  storyCount: createQuantitySchema(quantityRules.stories),
  ductLocation: z.enum(typicalDuctLocations),
  /** Above grade, over all stories. In block mode it generates a quick estimate. */
  floorAreaFt2: createQuantitySchema(estimateFloorAreaRule).optional(),
});
export type TypicalHouseAnswers = z.infer<typeof typicalHouseAnswersSchema>;

/** Selects the column of the air-change table while the size of the house is not known. */
const REFERENCE_FLOOR_AREA_FT2 = 2000;

/** The fields that answer each input. */
const fieldsByInput: Record<AssumableInput, (keyof SystemInputs)[]> = {
  airLeakage: [
    'tightness',
    'infiltrationAch',
    'heatingAch',
    'coolingAch',
    'blowerDoorCfm50',
    'blowerDoorAch50',
  ],
  ducts: ['ducts', 'ductLossPct', 'ductHeatingPct', 'ductSensiblePct', 'ductLatentBtuh'],
  appliances: ['applianceBtuh'],
};

/** False once the user has entered or confirmed `input`. */
export function canAssumeInput(project: Project, input: AssumableInput): boolean {
  return (
    project.assumedInputs.includes(input) ||
    fieldsByInput[input].every((field) => project[field] === undefined)
  );
}

/** Returns what the form starts with: the project's own values, or else the most common ones. */
export function getInitialAnswers(project: Project): Partial<TypicalHouseAnswers> {
  const currentLocation = project.ductLossPct === 0 ? 'inside' : project.ducts?.location;
  return {
    foundation: 'slab',
    ...project.typicalHouse,
    storyCount: project.storyCount ?? 1,
    ductLocation:
      typicalDuctLocations.find((location) => location === currentLocation) ?? 'attic130Trunk',
    floorAreaFt2: findEstimatedFloorAreaFt2(project),
  };
}

/** Returns the class whose winter air change rate in this house is nearest `heatingAch`. */
function findNearestTightness(project: Project, heatingAch: number): Tightness {
  const isSizeKnown = project.mode === 'block' && project.rooms.length > 0;
  const floorAreaFt2 = isSizeKnown ? getTotalFloorAreaFt2(project.rooms) : REFERENCE_FLOOR_AREA_FT2;
  const getDistance = (tightness: Tightness): number =>
    Math.abs(lookUpAch(tightness, project, floorAreaFt2, 'winter') - heatingAch);
  return tightnessClasses.reduce((nearest, tightness) =>
    getDistance(tightness) < getDistance(nearest) ? tightness : nearest,
  );
}

/** Makes the assumed types and tightness of a typical house match its city and year built. */
export function refreshAssumedValues(project: Project): Project {
  const city = findCity(project.cityId);
  if (!city || !project.typicalHouse) return project;
  const refreshed = refreshAssumedTypes(project);
  if (!project.assumedInputs.includes('airLeakage')) return refreshed;
  const { heatingAch } = getEraDefaults(city, project.typicalHouse.yearBuilt);
  return { ...refreshed, tightness: findNearestTightness(project, heatingAch) };
}

function createDuctInputs(location: TypicalDuctLocation): Pick<Project, 'ducts' | 'ductLossPct'> {
  if (location === 'inside') return { ducts: undefined, ductLossPct: 0 };
  const { ductRValue: rValue, ductSealing: sealing } = suggestedInputs;
  return { ducts: { location, rValue, sealing }, ductLossPct: undefined };
}

function ensureTypicalTypes(project: Project, foundation: Foundation, createId: CreateId): Project {
  const roles: EnvelopeRole[] = [
    'wall',
    'atticCeiling',
    floorRolesByFoundation[foundation],
    'door',
  ];
  if (foundation === 'heatedBasement') roles.push('basementWall');
  return roles.reduce(
    (current, role) => ensureEnvelopeType(current, role, createId).project,
    ensureWindowType(project, createId).project,
  );
}

/**
 * Fills in the types, tightness, ducts and appliances of a typical house, each marked as assumed.
 * Values that the user entered or confirmed are kept. `project` must have a city.
 */
export function applyTypicalHouse(
  project: Project,
  { yearBuilt, foundation, storyCount, ductLocation, floorAreaFt2 }: TypicalHouseAnswers,
  createId: CreateId,
): Project {
  if (!findCity(project.cityId)) {
    throw new RangeError(`cityId must be a bundled city, received ${project.cityId}`);
  }
  const assumedInputs = assumableInputs.filter((input) => canAssumeInput(project, input));
  const answered: Project = {
    ...project,
    ...(assumedInputs.includes('ducts') && createDuctInputs(ductLocation)),
    applianceBtuh: project.applianceBtuh ?? suggestedInputs.applianceBtuh,
    typicalHouse: { yearBuilt, foundation },
    storyCount,
    assumedInputs,
    includeAltitude: project.includeAltitude ?? true,
    includeAedExcursion: project.includeAedExcursion ?? true,
  };
  const typed = ensureTypicalTypes(answered, foundation, createId);
  const estimated =
    floorAreaFt2 !== undefined && canApplyQuickEstimate(project)
      ? applyQuickEstimate(typed, { floorAreaFt2, storyCount, foundation }, createId)
      : typed;
  return refreshAssumedValues(estimated);
}
