import type { CalculatedProject } from '../../calculation/calculateProject';
import type { Project } from '../../domain/project';
import { duplicateProject } from '../duplicateProject';
import { evaluateSelectedImprovements } from './evaluateImprovements';
import { appendToName } from './improvementOffer';

/** Returns a new project in which the selected improvements of `result.project` are made. */
export function createImprovedCopy(result: CalculatedProject, id: string, now: Date): Project {
  const { improvedProject } = evaluateSelectedImprovements(result, 'IP');
  const name = appendToName(result.project.name, ' with improvements');
  return { ...duplicateProject(improvedProject, id, now), name };
}
