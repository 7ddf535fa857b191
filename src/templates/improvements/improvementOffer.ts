import { MAX_NAME_LENGTH } from '../../domain/commonSchemas';
import type { Project } from '../../domain/project';
import { upsertRecord } from '../../domain/records';

/** One extent of an improvement, such as R-49 in the attic. */
export interface ImprovementTarget {
  /** Stored in the sizing plan, so it must not change. */
  id: string;
  label: string;
  /** What the edit changes, one line each. */
  changes: string[];
  /** Edits the surveyed project, or one that other improvements have already edited. */
  apply: (project: Project) => Project;
}

export interface ImprovementOffer {
  /** What the targets measure, such as "Insulate to". */
  targetLabel: string;
  /** From the least to the most thorough. Each changes the project. */
  targets: ImprovementTarget[];
  /** Applies until the user picks a target. Without a match, the first target applies. */
  suggestedTargetId?: string;
  /** The user's explanation for when `targets` is empty. */
  unavailableReason: string;
}

/** A smaller gain is within the difference between two descriptions of the same construction. */
const MIN_REDUCTION_FRACTION = 0.1;

export function isClearlyLower(nextValue: number, currentValue: number): boolean {
  return nextValue < (1 - MIN_REDUCTION_FRACTION) * currentValue;
}

/** Appends `suffix`, shortening `name` where the result would be too long to store. */
export function appendToName(name: string, suffix: string): string {
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Marks a name that the user typed, because it may state the old construction. */
export function markImproved<Type extends { name: string }>(improved: Type, current: Type): Type {
  if (improved.name !== current.name) return improved;
  return { ...improved, name: appendToName(improved.name, ' (improved)') };
}

/** Replaces each record that has the id of one of `replacements`. */
export function replaceTypes<Type extends { id: string }>(
  types: readonly Type[],
  replacements: readonly Type[],
): Type[] {
  return replacements.reduce((result, type) => upsertRecord(result, type), [...types]);
}

/** Returns the ids of the types that a surface or an opening uses. */
export function collectUsedTypeIds(project: Project): Set<string> {
  const surfaces = project.rooms.flatMap((room) => room.surfaces);
  return new Set(
    surfaces.flatMap((surface) => [
      surface.envelopeTypeId,
      ...surface.openings.map((opening) => opening.typeId),
    ]),
  );
}
