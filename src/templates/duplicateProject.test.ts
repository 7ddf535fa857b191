import { createHouse } from '../../test/support/createHouse';
import { MAX_NAME_LENGTH } from '../domain/commonSchemas';
import { findProjectViolation } from '../domain/projectValidation';
import { duplicateProject } from './duplicateProject';

const timestamp = '2027-01-10T12:00:00.000Z';

it('changes only the id, the name and the timestamps', () => {
  expect(duplicateProject(createHouse(), 'copy', new Date(timestamp))).toEqual({
    ...createHouse(),
    id: 'copy',
    name: '14 Alder Street (copy)',
    createdAt: timestamp,
    updatedAt: timestamp,
  });
});

it('gives a valid copy of a project with the longest name', () => {
  const project = { ...createHouse(), name: 'x'.repeat(MAX_NAME_LENGTH) };
  expect(findProjectViolation(duplicateProject(project, 'copy', new Date()))).toBeUndefined();
});
