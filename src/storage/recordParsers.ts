import { equipmentSchema, type Equipment } from '../domain/equipment';
import { projectSchema, type Project } from '../domain/project';
import { findIntegrityViolation, findProjectViolation } from '../domain/projectValidation';

function throwViolation(project: Project, violation: string | undefined): void {
  if (violation === undefined) return;
  throw new TypeError(`Project ${project.id} is invalid: ${violation}`);
}

/** Throws unless `value` is a project with valid fields, unique ids and resolvable references. */
export function parseProject(value: unknown): Project {
  const project = projectSchema.parse(value);
  throwViolation(project, findIntegrityViolation(project));
  return project;
}

/** Records that `project` shares with the valid `previous` are not checked again. */
export function assertValidProject(project: Project, previous?: Project): void {
  throwViolation(project, findProjectViolation(project, previous));
}

/** Throws unless `value` is a unit with valid fields and unique maintenance entry ids. */
export function parseEquipment(value: unknown): Equipment {
  const unit = equipmentSchema.parse(value);
  if (new Set(unit.maintenanceEntries.map(({ id }) => id)).size < unit.maintenanceEntries.length) {
    throw new TypeError(`maintenanceEntries of equipment ${unit.id} must have unique ids`);
  }
  return unit;
}
