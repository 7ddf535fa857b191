import { randomUUID } from 'node:crypto';

import { createBlankProject, type Project } from '../../src/domain/project';
import { defaultSettings } from '../../src/domain/settings';
import { applyTypicalHouse, type TypicalHouseAnswers } from '../../src/templates/typicalHouse';
import { COLUMBUS_CITY_ID } from './createHouse';

export const typicalAnswers: TypicalHouseAnswers = {
  yearBuilt: 1978,
  foundation: 'slab',
  storyCount: 1,
  ductLocation: 'attic130Trunk',
};

/** A project in Columbus that has `fields`, and then starts from a typical house. */
export function createTypicalHouse(
  answers: Partial<TypicalHouseAnswers> = {},
  fields: Partial<Project> = {},
): Project {
  const blank = createBlankProject('typical', defaultSettings, new Date('2026-01-05T12:00:00Z'));
  const project = { ...blank, name: 'Typical house', cityId: COLUMBUS_CITY_ID, ...fields };
  return applyTypicalHouse(project, { ...typicalAnswers, ...answers }, randomUUID);
}
