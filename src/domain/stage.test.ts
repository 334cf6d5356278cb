import { buildAnswer, buildChapter, buildContent, buildMoment } from '../../test/builders';
import { getStage } from './stage';

it.each([
  ['capture', 'only answers', { answers: [buildAnswer()] }],
  ['shape', 'a moment', { moments: [buildMoment()] }],
  ['shape', 'a chapter with a blank draft', { chapters: [buildChapter({ draft: '\n' })] }],
  ['write', 'draft text', { chapters: [buildChapter({ draft: 'We left.', done: true }), buildChapter()] }],
  ['complete', 'every chapter done', { chapters: [buildChapter({ done: true })] }],
])('is %s with %s', (expectedStage, _description, children) => {
  expect(getStage(buildContent(children))).toBe(expectedStage);
});
