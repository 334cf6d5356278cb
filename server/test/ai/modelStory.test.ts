import { expect, it } from 'vitest';

import { countWords } from '../../src/ai/countWords';
import { prepareStory } from '../../src/ai/modelStory';
import { buildStoryRequest } from './support';

function prepareAnswers(texts) {
  const answers = texts.map((text, index) => ({ id: `answer-${index}`, question: '', text }));
  const { input, wasExcerpted } = prepareStory(buildStoryRequest({ answers, moments: [], chapters: [] }));
  return { texts: input.answers.map(answer => answer.text), wasExcerpted };
}

function generateWords(wordCount) {
  return 'word '.repeat(wordCount);
}

it('sends 30,000 words whole', () => {
  const texts = [100, 29_900].map(generateWords);

  expect(prepareAnswers(texts)).toEqual({ texts, wasExcerpted: false });
});

it.each([
  { wordCounts: [100, 29_901], expectedCounts: [100, 29_900] },
  { wordCounts: [40_000, 100, 20_000], expectedCounts: [14_950, 100, 14_950] },
])('excerpts only the longest of answers with $wordCounts words', ({ wordCounts, expectedCounts }) => {
  const { texts, wasExcerpted } = prepareAnswers(wordCounts.map(generateWords));

  expect(texts.map(countWords)).toEqual(expectedCounts);
  expect(wasExcerpted).toBe(true);
});

it('excerpts a long draft', () => {
  const chapters = [{ id: 'chapter-id', title: 'Leaving', answerIds: [], draft: generateWords(35_000) }];

  const { input } = prepareStory(buildStoryRequest({ answers: [], moments: [], chapters }));

  expect(countWords(input.chapters[0].draft)).toBe(29_999);
});

it('ends an excerpt with a whole character and a marker', () => {
  expect(prepareAnswers(['𠮷'.repeat(30_001)]).texts).toEqual([`${'𠮷'.repeat(30_000)} […]`]);
});

it('excerpts a text of more than 400,000 characters that has few words', () => {
  expect(prepareAnswers(['a'.repeat(500_000)])).toEqual({ texts: [`${'a'.repeat(400_000)} […]`], wasExcerpted: true });
});

it('leaves out blank answers and references to missing entities', () => {
  const request = buildStoryRequest({ answers: [{ id: 'ferry-id', question: 'Why?', text: ' \n' }], chapters: [] });

  expect(prepareStory(request).input).toEqual({
    answers: [],
    moments: [{ title: 'The crossing', answerIds: [], chapterId: null }],
    chapters: [],
  });
});
