import { z } from 'zod';

import type { CreateId } from '../../domain/commonSchemas';
import { projectSchema, type Project } from '../../domain/project';
import {
  applyTypicalHouse,
  typicalHouseAnswersSchema,
  type TypicalHouseAnswers,
} from '../../templates/typicalHouse';
import { MISSING_CITY_MESSAGE } from './typicalHouseText';

export interface NewProjectDraft {
  project: Project;
  isTypical: boolean;
  /** Kept while `isTypical` is false, so that switching it back on loses nothing. */
  answers: Partial<TypicalHouseAnswers>;
}

export const newProjectSchema = z.discriminatedUnion('isTypical', [
  z.object({ isTypical: z.literal(false), project: projectSchema }),
  z.object({
    isTypical: z.literal(true),
    project: projectSchema.extend({
      cityId: z.string(MISSING_CITY_MESSAGE),
    }),
    answers: typicalHouseAnswersSchema,
  }),
]);

export function createProjectFromDraft(
  draft: z.infer<typeof newProjectSchema>,
  createId: CreateId,
  now: Date,
): Project {
  const timestamp = now.toISOString();
  const name = draft.project.name.trim();
  const project = { ...draft.project, name, createdAt: timestamp, updatedAt: timestamp };
  return draft.isTypical ? applyTypicalHouse(project, draft.answers, createId) : project;
}
