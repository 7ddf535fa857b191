import type { LocalConditions, Project } from '../domain/project';
import { refreshAssumedValues } from './typicalHouse';

export type LocalConditionsAction = 'keep' | 'discard';

export function hasLocalConditions(localConditions: LocalConditions): boolean {
  return Object.values(localConditions).some((value) => value !== undefined);
}

/** Returns the entered values that can apply in another city: all but the elevation. */
export function getTransferableConditions(localConditions: LocalConditions): LocalConditions {
  const { elevationFt, ...transferable } = localConditions;
  return transferable;
}

/** The elevation, and whatever a typical house assumed, follow the new city. */
export function changeCity(
  project: Project,
  cityId: string,
  action: LocalConditionsAction,
): Project {
  if (cityId === project.cityId) return project;
  return refreshAssumedValues({
    ...project,
    cityId,
    localConditions: action === 'keep' ? getTransferableConditions(project.localConditions) : {},
    // A refusal of the altitude correction applies only to the elevation that it was given for.
    includeAltitude: project.includeAltitude || undefined,
  });
}
