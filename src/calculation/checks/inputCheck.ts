import type { CreateId } from '../../domain/commonSchemas';
import type { Project } from '../../domain/project';
import type { QuantityKind } from '../../units/quantityKinds';
import type { CalculatedProject } from '../calculateProject';

/** Where the user can review the input that a check is about. */
export type CheckTarget =
  | { kind: 'section'; section: 'setup' | 'rooms' | 'internal' | 'breakdown' }
  | { kind: 'room'; roomId: string }
  | { kind: 'surface'; roomId: string; surfaceId: string }
  | { kind: 'envelopeType'; typeId: string }
  | { kind: 'glazingType'; typeId: string };

export interface CheckFix {
  label: string;
  apply: (project: Project, createId: CreateId) => Project;
}

/** A valid input that is probably a mistake, or a caveat about the result. */
export interface InputCheck {
  /** The same for the same rule and record, so that `dismissedCheckIds` can hold it. */
  id: string;
  /** A `note` asks for no change. */
  severity: 'warning' | 'note';
  title: string;
  message: string;
  target: CheckTarget;
  fix?: CheckFix;
}

export interface CheckContext extends CalculatedProject {
  /** Formats a stored value in the user's unit system. */
  format: (value: number, kind: QuantityKind) => string;
}

export function createFieldFix(label: string, changes: Partial<Project>): CheckFix {
  return { label, apply: (project) => ({ ...project, ...changes }) };
}
