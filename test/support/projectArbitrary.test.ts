import fc from 'fast-check';

import { findProjectViolation } from '../../src/domain/projectValidation';
import { projectArbitrary } from './projectArbitrary';

test('projectArbitrary generates only valid projects', () => {
  fc.assert(
    fc.property(projectArbitrary, (project) => {
      expect(findProjectViolation(project)).toBeUndefined();
    }),
  );
});
