import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

export function buildProofreadRequest(overrides = {}) {
  return { requestId: randomUUID(), storyId: randomUUID(), kind: 'memoir', text: 'We took teh ferry.', ...overrides };
}

export function buildStoryRequest(overrides = {}) {
  return {
    requestId: randomUUID(),
    storyId: randomUUID(),
    kind: 'memoir',
    answers: [
      { id: 'ferry-id', question: 'How did you leave?', text: 'The ferry was late, and it rained.' },
      { id: 'bees-id', question: 'Who raised you?', text: 'Gran kept bees behind the house.' },
    ],
    moments: [{ id: 'moment-id', title: 'The crossing', answerIds: ['ferry-id'], chapterId: 'chapter-id' }],
    chapters: [{ id: 'chapter-id', title: 'Leaving', answerIds: ['ferry-id'] }],
    ...overrides,
  };
}

export function postProofread(client, overrides) {
  return client.http.post('/ai/proofread').send(buildProofreadRequest(overrides));
}

/** Builds a `ModelContext` whose model returns `output` for every request. */
export function buildModelContext(output) {
  const generateOutput = vi.fn(async ({ outputSchema }) => outputSchema.parse(output));
  return { languageModel: { generateOutput }, signal: new AbortController().signal };
}
