import { type Answer, answerSchema } from '../../domain/entities';
import type { Stores } from '../stores';
import { createId, getTimestamp, insertEntity } from './entityActions';

export type NewAnswer = Pick<Answer, 'storyId' | 'source'> &
  Partial<Pick<Answer, 'id' | 'questionId' | 'questionText' | 'customPrompt' | 'subjectName' | 'chapterId'>>;

/** Creates a blank answer and returns its id. */
export function createAnswer(stores: Stores, fields: NewAnswer): string {
  const now = getTimestamp();
  const answer = answerSchema.parse({ id: createId(), text: '', createdAt: now, updatedAt: now, ...fields });
  insertEntity(stores, 'answer', answer);
  return answer.id;
}
