import { ductLocationParts, getDuctLocation, type DuctSpace } from './ductLabels';
import type { AssumableInput, Project } from './project';
import { suggestedInputs, type SystemInputs } from './systemInputs';

export function confirmInput(project: Project, input: AssumableInput): Project {
  if (!project.assumedInputs.includes(input)) return project;
  return { ...project, assumedInputs: project.assumedInputs.filter((each) => each !== input) };
}

/** The ways to state air leakage, in the calculation's order of precedence. */
const leakageMethods = ['seasonalAch', 'cfm50', 'ach50', 'tightness', 'ach'] as const;
export type LeakageMethod = (typeof leakageMethods)[number];

const leakageFields = {
  seasonalAch: ['heatingAch', 'coolingAch'],
  cfm50: ['blowerDoorCfm50'],
  ach50: ['blowerDoorAch50'],
  tightness: ['tightness'],
  ach: ['infiltrationAch'],
} as const satisfies Record<LeakageMethod, readonly (keyof SystemInputs)[]>;

/** Returns the method that has a value, or else `chosenMethod`, whose fields are still empty. */
export function resolveLeakageMethod(
  inputs: SystemInputs,
  chosenMethod?: LeakageMethod,
): LeakageMethod | undefined {
  const hasValue = (method: LeakageMethod): boolean =>
    leakageFields[method].some((field) => inputs[field] !== undefined);
  return leakageMethods.find(hasValue) ?? chosenMethod;
}

/**
 * Clears the values of every other method. One air change rate carries over to both seasons, and
 * back when the two are equal.
 */
export function selectLeakageMethod(project: Project, method: LeakageMethod): Project {
  const next = { ...project };
  for (const other of leakageMethods.filter((each) => each !== method)) {
    for (const field of leakageFields[other]) delete next[field];
  }
  const { infiltrationAch, heatingAch, coolingAch } = project;
  if (method === 'seasonalAch' && infiltrationAch !== undefined) {
    next.heatingAch ??= infiltrationAch;
    next.coolingAch ??= infiltrationAch;
  }
  if (method === 'ach' && heatingAch !== undefined && heatingAch === coolingAch) {
    next.infiltrationAch = heatingAch;
  }
  return next;
}

export const ductMethods = ['none', 'location', 'percent'] as const;
export type DuctMethod = (typeof ductMethods)[number];

export function hasDuctOverride(inputs: SystemInputs): boolean {
  const overrides = [inputs.ductHeatingPct, inputs.ductSensiblePct, inputs.ductLatentBtuh];
  return overrides.some((value) => value !== undefined);
}

export function hasDuctAreaDetail({ ducts }: SystemInputs): boolean {
  if (!ducts) return false;
  const { servedFloorAreaFt2, exposedFraction, supplyAreaFt2, returnAreaFt2 } = ducts;
  const details = [servedFloorAreaFt2, exposedFraction, supplyAreaFt2, returnAreaFt2];
  return details.some((value) => value !== undefined);
}

/**
 * Returns the method that the values imply, or else `chosenMethod`. A loss of 0 means no ducts,
 * unless the user chose a percentage and may be on the way to typing 0.5.
 */
export function resolveDuctMethod(
  inputs: SystemInputs,
  chosenMethod?: DuctMethod,
): DuctMethod | undefined {
  if (inputs.ducts) return 'location';
  if (inputs.ductLossPct || hasDuctOverride(inputs)) return 'percent';
  if (inputs.ductLossPct === 0) return chosenMethod === 'percent' ? 'percent' : 'none';
  return chosenMethod === 'none' ? undefined : chosenMethod;
}

/** Clears every duct input. `none` is itself the answer; the others then wait for theirs. */
export function resetDucts(project: Project, method: DuctMethod): Project {
  const { ducts, ductLossPct, ductHeatingPct, ductSensiblePct, ductLatentBtuh, ...rest } = project;
  return method === 'none' ? { ...rest, ductLossPct: 0 } : rest;
}

/** Moves the ducts to `space`. New ducts start with the suggested insulation and sealing. */
export function setDuctSpace(project: Project, space: DuctSpace): Project {
  const { ducts } = project;
  const location = getDuctLocation(space, ducts && ductLocationParts[ducts.location].layout);
  const suggestedDucts = {
    rValue: suggestedInputs.ductRValue,
    sealing: suggestedInputs.ductSealing,
  };
  return { ...project, ducts: { ...(ducts ?? suggestedDucts), location } };
}
