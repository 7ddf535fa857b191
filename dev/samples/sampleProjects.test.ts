import { findInputChecks } from '../../src/calculation/checks/findInputChecks';
import { findProjectViolation } from '../../src/domain/projectValidation';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { createSampleProjects } from './sampleProjects';

const projects = createSampleProjects(new Date('2027-01-10T12:00:00Z'));

describe.each(projects)('$name', (project) => {
  it('is valid', () => {
    expect(findProjectViolation(project)).toBeUndefined();
  });

  it('raises no input warning', () => {
    const { active } = findInputChecks(calculateValidProject(project), 'IP');
    expect(active.filter((check) => check.severity === 'warning')).toEqual([]);
  });
});

it('has one draft among six projects', () => {
  const draftFlags = projects.map(
    (project) => calculateValidProject(project).draftReasons.length > 0,
  );
  expect(draftFlags).toEqual([false, false, false, true, false, false]);
});
