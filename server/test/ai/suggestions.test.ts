import { describe, expect, it } from 'vitest';

import { findGaps, suggestQuestions, suggestStructure } from '../../src/ai/suggestions';
import { buildModelContext, buildStoryRequest } from './support';

const request = buildStoryRequest({ chapterId: 'chapter-id' });

describe('suggestStructure', () => {
  it('maps aliases to answer ids, and drops unknown and repeated ones', async () => {
    const context = buildModelContext({
      chapters: [{ title: ' Gran’s\nhouse ', moments: [{ title: 'The hives', answerIds: ['a2', 'a9', 'a2', 'c1'] }] }],
    });

    expect(await suggestStructure(context, request)).toEqual({
      chapters: [{ title: 'Gran’s house', moments: [{ title: 'The hives', answerIds: ['bees-id'] }] }],
      wasExcerpted: false,
    });
  });

  it.each([
    ['whose moments name no existing answer', 'Home', 'a9'],
    ['with a blank title', ' ', 'a1'],
    ['with a title of 121 characters', 'x'.repeat(121), 'a1'],
    ['that the story already has', 'leaving', 'a1'],
  ])('drops a chapter %s', async (_description, title, answerAlias) => {
    const context = buildModelContext({
      chapters: [{ title, moments: [{ title: 'Rain', answerIds: [answerAlias] }] }],
    });

    expect((await suggestStructure(context, request)).chapters).toEqual([]);
  });
});

describe('findGaps', () => {
  it('keeps gaps of an existing chapter or the whole book, and drops the rest', async () => {
    const gaps = ['c1', 'c7', null].map(chapterId => ({
      chapterId,
      description: 'A gap.',
      question: `Why ${chapterId}?`,
    }));

    const result = await findGaps(buildModelContext({ gaps }), request);

    expect(result.gaps.map(gap => gap.chapterId)).toEqual(['chapter-id', null]);
  });

  it.each([
    ['memoir', true],
    ['familyHistory', true],
    ['livedExperience', true],
    ['novel', false],
  ])('forbids invented facts for kind %s: %s', async (kind, isForbidden) => {
    const context = buildModelContext({ gaps: [] });

    await findGaps(context, buildStoryRequest({ kind }));

    const [{ instructions }] = context.languageModel.generateOutput.mock.lastCall;
    expect(instructions.includes('Never invent')).toBe(isForbidden);
  });
});

describe('suggestQuestions', () => {
  it('drops blank, repeated and already answered questions', async () => {
    const context = buildModelContext({ questions: ['Who waved?', '', 'who waved', 'How did you leave?'] });

    expect((await suggestQuestions(context, request)).questions).toEqual(['Who waved?']);
  });

  it('keeps at most 6 questions', async () => {
    const questions = Array.from({ length: 10 }, (_, index) => `Who lived at number ${index}?`);

    expect((await suggestQuestions(buildModelContext({ questions }), request)).questions).toEqual(
      questions.slice(0, 6),
    );
  });
});
