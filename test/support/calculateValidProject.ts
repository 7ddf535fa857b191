import { calculateProject, type CalculatedProject } from '../../src/calculation/calculateProject';
import type { Project } from '../../src/domain/project';
import { defaultSettings } from '../../src/domain/settings';

/** Calculates a project that has a city and a room. */
export function calculateValidProject(
  project: Project,
  supplyDeltaF = defaultSettings.supplyDeltaF,
): CalculatedProject {
  const result = calculateProject(project, supplyDeltaF);
  if (result.status !== 'calculated') {
    throw new Error(`status must be calculated, received ${result.status}`);
  }
  return result;
}
