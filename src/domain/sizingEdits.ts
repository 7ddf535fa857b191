import type { Project } from './project';
import { findRecord, removeRecord, upsertRecord } from './records';
import {
  isAtMost,
  type CoolingKind,
  type EquipmentOption,
  type HeatingKind,
  type ImprovementChoice,
  type ImprovementKind,
  type SizingPlan,
} from './sizingPlan';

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

/** A cooling unit keeps the furnace or boiler that the previous cooling unit was paired with. */
export function setMainUnit(
  option: Partial<EquipmentOption>,
  kind: CoolingKind | HeatingKind,
): Partial<EquipmentOption> {
  if (kind === 'furnace' || kind === 'boiler') {
    return { ...option, coolingKind: undefined, heatingKind: kind };
  }
  return { ...option, coolingKind: kind, heatingKind: option.coolingKind && option.heatingKind };
}

function clearAboveLimit(
  capacityBtuh: number | undefined,
  limitBtuh: number | undefined,
): number | undefined {
  return isAtMost(capacityBtuh, limitBtuh) ? capacityBtuh : undefined;
}

/** Clears a higher sensible capacity, so that a smaller unit can be entered in form order. */
export function setTotalCooling(
  option: Partial<EquipmentOption>,
  totalCoolingBtuh: number | undefined,
): Partial<EquipmentOption> {
  const sensibleCoolingBtuh = clearAboveLimit(option.sensibleCoolingBtuh, totalCoolingBtuh);
  return { ...option, totalCoolingBtuh, sensibleCoolingBtuh };
}

/** Like `setTotalCooling`, for the capacities at 17 °F and 5 °F. */
export function setCapacity47(
  option: Partial<EquipmentOption>,
  capacity47Btuh: number | undefined,
): Partial<EquipmentOption> {
  return {
    ...option,
    capacity47Btuh,
    capacity17Btuh: clearAboveLimit(option.capacity17Btuh, capacity47Btuh),
    capacity5Btuh: clearAboveLimit(option.capacity5Btuh, capacity47Btuh),
  };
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
