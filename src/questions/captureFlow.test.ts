import { buildAnswer, buildContent, buildStory } from '../../test/builders';
import type { Story } from '../domain/entities';
import type { Question } from '../domain/questions';
import { BUNDLED_QUESTIONS } from './bank';
import { findCurrentQuestion, getCaptureProgress, getNextStep } from './captureFlow';
import { createQuestionBank, getTheme } from './questionBank';

const bank = createQuestionBank(BUNDLED_QUESTIONS);
const { questions } = getCaptureProgress(bank, buildContent());
const [first, second, third] = questions;

function getProgress(answeredQuestions: Question[], storyFields: Partial<Story> = {}) {
  const answers = answeredQuestions.map(question => buildAnswer({ questionId: question.id }));
  return getCaptureProgress(bank, buildContent({ story: buildStory(storyFields), answers }));
}

it('counts several answers to one question once', () => {
  expect(getProgress([first, first]).answeredCount).toBe(1);
});

it('does not count the answer to a follow-up', () => {
  expect(getProgress([bank.findQuestion('memoir.home.f1')!]).answeredCount).toBe(0);
});

it('leaves a hidden theme out of both sides of the counter', () => {
  const progress = getProgress([first], { hiddenThemes: [getTheme(first)] });

  expect([progress.answeredCount, progress.questions.length]).toEqual([0, 110]);
});

it('starts a new device at the first question that is neither answered nor skipped', () => {
  expect(findCurrentQuestion(getProgress([first], { skippedQuestionIds: [second.id] }), undefined)).toBe(third);
});

it('passes over answered questions after a new answer', () => {
  expect(getNextStep(getProgress([first, second]), first, 'skipped').nextQuestion).toBe(third);
});

it('goes to the adjacent question after rereading an answer', () => {
  expect(getNextStep(getProgress([first, second]), first, 'answered').nextQuestion).toBe(second);
});

it.each([
  ['unanswered', true],
  ['answered', false],
] as const)('after a complete theme’s card that opened %s, isThemeFinished is %s', (initialStatus, expected) => {
  const themeQuestions = questions.filter(question => getTheme(question) === 'home');

  expect(getNextStep(getProgress(themeQuestions), themeQuestions[9], initialStatus).isThemeFinished).toBe(expected);
});
