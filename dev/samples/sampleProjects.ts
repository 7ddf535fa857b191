import { subMinutes } from 'date-fns/subMinutes';

import { createBlankProject, type Project } from '../../src/domain/project';
import { defaultSettings } from '../../src/domain/settings';
import { confirmTypes } from '../../src/domain/typeEdits';
import { applyTypicalHouse } from '../../src/templates/typicalHouse';
import { housePlans, type HousePlan } from './housePlans';
import { addStory } from './roomPlan';

function confirmAssumptions(project: Project): Project {
  const typeIds = [...project.envelopeTypes, ...project.glazingTypes].map(({ id }) => id);
  return { ...confirmTypes(project, typeIds), assumedInputs: [] };
}

function createSampleProject(plan: HousePlan, now: Date): Project {
  const { fields, answers, stories } = plan;
  let idCount = 0;
  const createId = (): string => `${fields.id}-${++idCount}`;

  const editedAt = subMinutes(now, plan.minutesSinceEdit);
  const blank = { ...createBlankProject(fields.id, defaultSettings, editedAt), ...fields };
  const surveyed = stories.reduce(
    (project, story) => addStory(project, story, createId),
    applyTypicalHouse(blank, answers, createId),
  );
  return { ...(plan.isConfirmed ? confirmAssumptions(surveyed) : surveyed), ...plan.finalFields };
}

/** Six fictional houses, the most recently edited first. */
export function createSampleProjects(now: Date): Project[] {
  return housePlans.map((plan) => createSampleProject(plan, now));
}
