import type { Project } from './project';
import { findRecord, removeRecord, upsertRecord } from './records';
import type { EquipmentOption, ImprovementChoice, ImprovementKind, SizingPlan } from './sizingPlan';

export function updateSizingPlan(project: Project, changes: Partial<SizingPlan>): Project {
  return { ...project, sizing: { ...project.sizing, ...changes } };
}

export function findChosenOption(plan: SizingPlan): EquipmentOption | undefined {
  return findRecord(plan.options, plan.chosenOptionId);
}

/** Adds or replaces `option`. A project's first option becomes the chosen one. */
export function saveOption(project: Project, option: EquipmentOption): Project {
  const { options, chosenOptionId } = project.sizing;
  return updateSizingPlan(project, {
    options: upsertRecord(options, option),
    chosenOptionId: options.length === 0 ? option.id : chosenOptionId,
  });
}

export function deleteOption(project: Project, optionId: string): Project {
  const { options, chosenOptionId } = project.sizing;
  return updateSizingPlan(project, {
    options: removeRecord(options, optionId),
    chosenOptionId: chosenOptionId === optionId ? undefined : chosenOptionId,
  });
}

export function updateImprovement(
  project: Project,
  kind: ImprovementKind,
  changes: ImprovementChoice,
): Project {
  const { improvements } = project.sizing;
  return updateSizingPlan(project, {
    improvements: { ...improvements, [kind]: { ...improvements?.[kind], ...changes } },
  });
}
