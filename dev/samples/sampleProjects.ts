import type { Project } from '../../src/domain/project';

export function createSampleProjects(_now: Date): Project[] {
  return [];
}
