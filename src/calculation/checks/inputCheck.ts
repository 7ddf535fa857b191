import type { CreateId } from '../../domain/commonSchemas';
import type { Project } from '../../domain/project';
import type { QuantityKind } from '../../units/quantityKinds';
import type { CalculatedProject } from '../calculateProject';

/** Project inputs that are far down a long page, so that a review shows them on their own. */
export type InputGroup = 'designConditions' | 'internalGains' | 'ducts' | 'ductArea';

/** Where the user can review the input that a check is about. */
export type CheckTarget =
  | { kind: 'section'; section: 'rooms' | 'breakdown' }
  | { kind: 'inputGroup'; group: InputGroup }
  | { kind: 'room'; roomId: string }
  | { kind: 'surface'; roomId: string; surfaceId: string }
  | { kind: 'opening'; roomId: string; surfaceId: string; openingId: string }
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
  /** Absent for a note that has nothing to review. */
  target?: CheckTarget;
  fix?: CheckFix;
}

export interface CheckContext extends CalculatedProject {
  /** Formats a stored value in the user's unit system. */
  format: (value: number, kind: QuantityKind) => string;
}

export function createFieldFix(label: string, changes: Partial<Project>): CheckFix {
  return { label, apply: (project) => ({ ...project, ...changes }) };
}
