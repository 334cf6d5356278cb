import { BUNDLED_QUESTIONS } from './bank';
import { createQuestionBank } from './questionBank';
import { applyRemoteConfig } from './remoteConfig';

const NO_CHANGES = { addedQuestions: [], updatedQuestions: [], retiredQuestionIds: [] };
const memoirQuestions = createQuestionBank(BUNDLED_QUESTIONS).listQuestions('memoir');
const [firstQuestion, secondQuestion] = memoirQuestions;

const createBank = changes => createQuestionBank(applyRemoteConfig(BUNDLED_QUESTIONS, { ...NO_CHANGES, ...changes }));

it('rewords a question and keeps its other fields', () => {
  const bank = createBank({ updatedQuestions: [{ id: firstQuestion.id, text: 'What woke you?' }] });

  expect(bank.findQuestion(firstQuestion.id)).toEqual({ ...firstQuestion, text: 'What woke you?' });
});

it('reorders a question', () => {
  const bank = createBank({ updatedQuestions: [{ id: secondQuestion.id, order: -1 }] });

  expect(bank.listQuestions('memoir')[0].id).toBe(secondQuestion.id);
});

it.each([
  ['a new id', 'memoir-added', 1],
  ['an id that this release bundles', firstQuestion.id, 0],
])('adds a question with %s once', (_name, id, addedCount) => {
  const bank = createBank({ addedQuestions: [{ ...firstQuestion, id }] });

  expect(bank.listQuestions('memoir')).toHaveLength(memoirQuestions.length + addedCount);
});

it('stops asking a retired question, and keeps its tags for existing answers', () => {
  const bank = createBank({ retiredQuestionIds: [firstQuestion.id] });

  expect(bank.listQuestions('memoir')[0].id).toBe(secondQuestion.id);
  expect(bank.findQuestion(firstQuestion.id).tags).toEqual(firstQuestion.tags);
});

it.each([
  ['missing', null],
  ['empty', NO_CHANGES],
  ['invalid', { ...NO_CHANGES, addedQuestions: [{ id: 'memoir-added' }] }],
  ['retiring every question of a kind', { ...NO_CHANGES, retiredQuestionIds: memoirQuestions.map(({ id }) => id) }],
])('uses the bundled bank when the config is %s', (_name, body) => {
  expect(applyRemoteConfig(BUNDLED_QUESTIONS, body)).toBe(BUNDLED_QUESTIONS);
});
