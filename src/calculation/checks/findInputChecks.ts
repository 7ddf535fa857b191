import type { Project } from '../../domain/project';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import type { CalculatedProject } from '../calculateProject';
import { checkIndoorTemperatures, checkOutdoorTemperatures, checkTropics } from './conditionChecks';
import { checkFootprintCoverage, checkRoofOverCeiling } from './envelopeChecks';
import type { CheckContext, InputCheck } from './inputCheck';
import { checkAreaPerTon, checkGlassArea, checkRaisedLatent } from './resultChecks';
import {
  checkDuctPercentages,
  checkDuctTableLimits,
  checkPeopleCount,
  checkRoomGains,
} from './systemChecks';
import { checkInchesAsFeet, checkUFactors } from './unitChecks';

/** Causes come before their symptoms, and notes last. */
const rules: readonly ((context: CheckContext) => InputCheck[])[] = [
  checkInchesAsFeet,
  checkUFactors,
  checkDuctPercentages,
  checkRoofOverCeiling,
  checkFootprintCoverage,
  checkOutdoorTemperatures,
  checkIndoorTemperatures,
  checkPeopleCount,
  checkRoomGains,
  checkDuctTableLimits,
  checkGlassArea,
  checkAreaPerTon,
  checkTropics,
  checkRaisedLatent,
];

export interface InputChecks {
  active: InputCheck[];
  /** Checks that still apply, but are in the project's `dismissedCheckIds`. */
  dismissed: InputCheck[];
}

/** A fix is an ordinary edit: validate its result, since a shorter wall may not hold its openings. */
export function findInputChecks(result: CalculatedProject, unitSystem: UnitSystem): InputChecks {
  const context: CheckContext = {
    ...result,
    format: (value, kind) => formatQuantity(value, kind, unitSystem),
  };
  const checks = rules.flatMap((rule) => rule(context));
  const isDismissed = (check: InputCheck): boolean =>
    result.project.dismissedCheckIds.includes(check.id);
  return {
    active: checks.filter((check) => !isDismissed(check)),
    dismissed: checks.filter(isDismissed),
  };
}

export function dismissCheck(project: Project, checkId: string): Project {
  return { ...project, dismissedCheckIds: [...new Set([...project.dismissedCheckIds, checkId])] };
}

export function restoreCheck(project: Project, checkId: string): Project {
  return {
    ...project,
    dismissedCheckIds: project.dismissedCheckIds.filter((id) => id !== checkId),
  };
}
