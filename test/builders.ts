import { randomUUID } from 'node:crypto';

import { countWords } from '../src/domain/countWords';
import {
  type Answer,
  answerSchema,
  type Chapter,
  chapterSchema,
  type Moment,
  momentSchema,
  type Story,
  type StoryContent,
  storySchema,
} from '../src/domain/entities';

export const STORY_ID = '5a1e0000-0000-4000-8000-000000000001';
export const TIMESTAMP = '2027-01-04T09:00:00.000Z';

const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
const buildChildFields = () => ({ id: randomUUID(), storyId: STORY_ID, ...timestamps });

export function generateWords(wordCount: number): string {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`).join(' ');
}

export function buildStory(overrides: Partial<Story> = {}): Story {
  return storySchema.parse({ id: STORY_ID, title: 'Alder Lane', kind: 'memoir', ...timestamps, ...overrides });
}

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  const fields = { questionText: 'What could you hear at night?', text: 'The goods train.', source: 'bank' };
  return answerSchema.parse({ ...buildChildFields(), ...fields, ...overrides });
}

export function buildMoment(overrides: Partial<Moment> = {}): Moment {
  const fields = { title: 'The red coat', answerIds: [], order: 0, fromAI: false };
  return momentSchema.parse({ ...buildChildFields(), ...fields, ...overrides });
}

export function buildChapter(overrides: Partial<Chapter> = {}): Chapter {
  const fields = { title: 'Leaving', order: 0, draft: '', done: false, wordCount: countWords(overrides.draft ?? '') };
  return chapterSchema.parse({ ...buildChildFields(), ...fields, ...overrides });
}

/** Builds a story and assigns the given children to it. */
export function buildContent({
  story = buildStory(),
  answers = [],
  moments = [],
  chapters = [],
}: Partial<StoryContent> = {}): StoryContent {
  const assignToStory = <T>(child: T) => ({ ...child, storyId: story.id });
  return {
    story,
    answers: answers.map(assignToStory),
    moments: moments.map(assignToStory),
    chapters: chapters.map(assignToStory),
  };
}
