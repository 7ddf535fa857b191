import fc from 'fast-check';

import { listCities } from '../../src/catalog/cities';
import type { Project } from '../../src/domain/project';
import { projectArbitrary } from './projectArbitrary';

/** Valid projects with a bundled city and at least one room. */
export const calculableProjectArbitrary: fc.Arbitrary<Project> = fc
  .tuple(
    projectArbitrary.filter((project) => project.rooms.length > 0),
    fc.constantFrom(...listCities().map((city) => city.id)),
  )
  .map(([project, cityId]) => ({ ...project, cityId }));
