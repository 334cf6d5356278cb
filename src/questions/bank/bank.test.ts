import { countWords } from '../../domain/countWords';
import { BOOK_KINDS } from '../../domain/entities';
import { FACETS, SCENE_THEME, THEME_LABELS } from '../../domain/questions';
import { createQuestionBank, getTheme } from '../questionBank';
import { BUNDLED_QUESTIONS } from '.';

const bank = createQuestionBank(BUNDLED_QUESTIONS);

it.each(['id', 'text', 'hint'] as const)('holds 760 questions, each with its own %s', field => {
  expect(BUNDLED_QUESTIONS).toHaveLength(760);
  expect(new Set(BUNDLED_QUESTIONS.map(question => question[field])).size).toBe(760);
});

it('asks each question in at most 20 words', () => {
  expect(BUNDLED_QUESTIONS.filter(({ text }) => countWords(text) > 20)).toEqual([]);
});

it('opens no question with a verb that invites a yes or a no', () => {
  expect(
    BUNDLED_QUESTIONS.filter(({ text }) => /^(Is|Are|Was|Were|Do|Does|Did|Has|Have|Can|Could|Would) /.test(text)),
  ).toEqual([]);
});

it('gives each question a label of 1 to 40 characters', () => {
  expect(BUNDLED_QUESTIONS.filter(({ label }) => !/^.{1,40}$/.test(label))).toEqual([]);
});

it('has no two questions whose words have a Jaccard similarity of 0.7 or more', () => {
  const entries = BUNDLED_QUESTIONS.map(({ text }) => ({ text, words: new Set(text.toLowerCase().match(/[a-z’]+/g)) }));

  const similarPairs = entries.flatMap((first, index) =>
    entries.slice(index + 1).flatMap(second => {
      const sharedCount = [...first.words].filter(word => second.words.has(word)).length;
      return sharedCount / (first.words.size + second.words.size - sharedCount) >= 0.7
        ? [[first.text, second.text]]
        : [];
    }),
  );

  expect(similarPairs).toEqual([]);
});

describe.each(BOOK_KINDS)('%s', kind => {
  const questions = bank.listQuestions(kind);
  const coreQuestions = questions.filter(question => question.role === 'core');
  const themes = Object.keys(THEME_LABELS[kind]);
  const countQuestions = (role: string, theme: string) =>
    questions.filter(question => question.role === role && getTheme(question) === theme).length;

  it('has 10 core questions and 5 follow-ups in each of 12 themes', () => {
    expect(themes.map(theme => [countQuestions('core', theme), countQuestions('followUp', theme)])).toEqual(
      Array(12).fill([10, 5]),
    );
  });

  it('has 20 scene questions', () => {
    expect(countQuestions('scene', SCENE_THEME)).toBe(20);
  });

  it('tags each question with one known theme and one known facet', () => {
    const validTags = [...themes, SCENE_THEME].flatMap(theme => FACETS.map(facet => `${theme},${facet}`));

    expect(questions.filter(({ tags }) => !validTags.includes(tags.join()))).toEqual([]);
  });

  it('opens with ten questions that are not sensitive, from ten themes', () => {
    const openingQuestions = coreQuestions.slice(0, 10).filter(question => !question.isSensitive);

    expect(new Set(openingQuestions.map(getTheme)).size).toBe(10);
  });

  it('never asks two sensitive questions in a row', () => {
    expect(
      coreQuestions.filter((question, index) => question.isSensitive && coreQuestions[index + 1]?.isSensitive),
    ).toEqual([]);
  });
});
