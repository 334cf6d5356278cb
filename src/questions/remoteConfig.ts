import { z } from 'zod';

import { BOOK_KINDS } from '../domain/entities';
import { FACETS, type Question } from '../domain/questions';

const questionSchema = z.object({
  id: z.string().min(1),
  kinds: z.array(z.enum(BOOK_KINDS)),
  role: z.enum(['core', 'followUp', 'scene']),
  text: z.string().min(1),
  hint: z.string(),
  label: z.string().min(1),
  tags: z.tuple([z.string(), z.enum(FACETS)]),
  order: z.int(),
  isSensitive: z.boolean().optional(),
  isRepeatable: z.boolean().optional(),
});

const questionUpdateSchema = questionSchema
  .pick({ text: true, hint: true, label: true, order: true })
  .partial()
  .extend({ id: z.string() });

export const remoteConfigSchema = z.object({
  addedQuestions: z.array(questionSchema),
  updatedQuestions: z.array(questionUpdateSchema),
  retiredQuestionIds: z.array(z.string()),
});

/** Returns `bundledQuestions` itself when `body` is invalid, changes nothing or leaves a kind with no core question. */
export function applyRemoteConfig(bundledQuestions: Question[], body: unknown): Question[] {
  const config = remoteConfigSchema.safeParse(body).data;
  if (!config || Object.values(config).every(changes => changes.length === 0)) {
    return bundledQuestions;
  }
  const questionsById = new Map(
    [...bundledQuestions, ...config.addedQuestions].map(question => [question.id, question]),
  );
  const updatesById = new Map(config.updatedQuestions.map(update => [update.id, update]));
  const retiredIds = new Set(config.retiredQuestionIds);

  // A retired question stays in the bank with no kind, so that it is not asked but its answers keep their theme.
  const questions = [...questionsById.values()].map(question => ({
    ...question,
    ...updatesById.get(question.id),
    kinds: retiredIds.has(question.id) ? [] : question.kinds,
  }));
  const coreKinds = new Set(questions.flatMap(({ role, kinds }) => (role === 'core' ? kinds : [])));
  return coreKinds.size === BOOK_KINDS.length ? questions : bundledQuestions;
}
