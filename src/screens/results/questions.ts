import type { DraftReason } from '../../calculation/draftReasons';
import { envelopeParts } from '../../domain/project';

/** In the order in which they are asked. The glass peak is last: the others change its effect. */
export const questionIds = [
  ...envelopeParts,
  'airLeakage',
  'ducts',
  'appliances',
  'altitude',
  'glassPeak',
] as const;
export type QuestionId = (typeof questionIds)[number];

/** The story count is a field of the air leakage question. */
export function getQuestionId({ id }: DraftReason): QuestionId {
  return id === 'storyCount' ? 'airLeakage' : id;
}
