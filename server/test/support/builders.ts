import { randomUUID } from 'node:crypto';

export const TIMESTAMP = '2026-01-05T09:00:00.000Z';

export function buildStory(fields = {}) {
  return {
    id: randomUUID(),
    title: 'The Ferry',
    kind: 'memoir',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildAnswer(story, fields = {}) {
  return { id: randomUUID(), storyId: story.id, text: 'Plums', source: 'bank', updatedAt: TIMESTAMP, ...fields };
}

export function buildMoment(story, fields = {}) {
  return { id: randomUUID(), storyId: story.id, title: 'Leaving', answerIds: [], order: 0, fromAI: false, ...fields };
}

export function buildChapter(story, fields = {}) {
  return {
    id: randomUUID(),
    storyId: story.id,
    title: 'Home',
    order: 0,
    draft: 'It snowed',
    done: false,
    wordCount: 2,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}
