import { buildAnswer, buildContent, buildMoment, buildStory } from '../../test/builders';
import { BOOK_KINDS, type StoryContent } from '../domain/entities';
import { BUNDLED_QUESTIONS } from './bank';
import { createQuestionBank, getTheme } from './questionBank';
import { suggestGapQuestions } from './suggestGapQuestions';

const bank = createQuestionBank(BUNDLED_QUESTIONS);
const chapterId = 'chapter-id';

function listSuggested(content: Partial<StoryContent>) {
  return suggestGapQuestions(bank, buildContent(content), chapterId).map(({ question }) => question);
}

describe.each(BOOK_KINDS)('%s', kind => {
  const story = buildStory({ kind });
  const [firstQuestion] = bank.listQuestions(kind);
  const [theme, answeredFacet] = firstQuestion.tags;
  const answer = buildAnswer({ questionId: firstQuestion.id });
  const oneAnswer = { story, answers: [answer], moments: [buildMoment({ chapterId, answerIds: [answer.id] })] };

  it.each([
    ['one answer', oneAnswer, theme],
    ['a custom moment with a theme', { story, moments: [buildMoment({ chapterId, theme })] }, theme],
    ['a custom moment with no theme', { story, moments: [buildMoment({ chapterId })] }, 'scene'],
    ['nothing', { story }, 'scene'],
  ])('offers three fitting questions for a chapter with %s', (_description, content, expectedTheme) => {
    expect(listSuggested(content).map(getTheme)).toEqual(Array(3).fill(expectedTheme));
  });

  it('offers three different facets that the answers lack', () => {
    const facets = listSuggested(oneAnswer).map(question => question.tags[1]);

    expect(new Set([answeredFacet, ...facets]).size).toBe(4);
  });
});

it('names the missing facet as the reason', () => {
  const settingBank = createQuestionBank(BUNDLED_QUESTIONS.filter(question => question.tags[1] === 'setting'));

  expect(suggestGapQuestions(settingBank, buildContent(), chapterId)[0].reason).toBe('Nothing yet about the place');
});

it('does not offer a hidden question', () => {
  const [question] = listSuggested({});

  expect(listSuggested({ story: buildStory({ hiddenQuestionIds: [question.id] }) })).not.toContain(question);
});

it('does not offer a question of a hidden theme', () => {
  const content = {
    story: buildStory({ hiddenThemes: ['loss'] }),
    moments: [buildMoment({ chapterId, theme: 'loss' })],
  };

  expect(listSuggested(content).map(getTheme)).not.toContain('loss');
});

it('offers three other questions once every scene question is answered for the chapter', () => {
  const sceneQuestions = bank.listQuestions('memoir').filter(question => question.role === 'scene');
  const answers = sceneQuestions.map(question => buildAnswer({ questionId: question.id, chapterId }));

  expect(listSuggested({ answers }).map(question => question.role)).toEqual(Array(3).fill('followUp'));
});

it('offers a scene question that was answered for another chapter', () => {
  const [question] = listSuggested({});

  expect(listSuggested({ answers: [buildAnswer({ questionId: question.id, chapterId: 'other-id' })] })).toContain(
    question,
  );
});
