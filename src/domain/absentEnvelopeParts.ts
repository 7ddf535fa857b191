import type { EnvelopePart, Project } from './project';

/** Records, or takes back, the user's confirmation that the home has no such part. */
export function setPartAbsence(project: Project, part: EnvelopePart, isAbsent: boolean): Project {
  const otherParts = project.absentEnvelopeParts.filter((absentPart) => absentPart !== part);
  return { ...project, absentEnvelopeParts: isAbsent ? [...otherParts, part] : otherParts };
}
