import { buildAnswer, buildContent, buildMoment, generateWords } from '../../test/builders';
import { getLinkedAnswers, getUnassignedMoments, isChapterThin } from './chapters';

const chapterId = 'chapter-id';

it.each([
  [[50, 50, 50], false],
  [[50, 50, 49], true],
  [[500, 500], true],
])('with answers of %j words, isChapterThin is %s', (wordCounts, expected) => {
  const answers = wordCounts.map(wordCount => buildAnswer({ text: generateWords(wordCount) }));

  expect(isChapterThin(answers)).toBe(expected);
});

it('links the answers of moments in moment order, then those linked directly', () => {
  const answers = [
    buildAnswer({ id: 'direct', chapterId }),
    buildAnswer({ id: 'second' }),
    buildAnswer({ id: 'first' }),
  ];
  const moments = ['first', 'second'].map(answerId => buildMoment({ chapterId, answerIds: [answerId] }));

  const linkedAnswers = getLinkedAnswers(buildContent({ answers, moments }), chapterId);

  expect(linkedAnswers.map(answer => answer.id)).toEqual(['first', 'second', 'direct']);
});

it('counts an answer once when it is linked in two ways', () => {
  const answer = buildAnswer({ chapterId });
  const content = buildContent({ answers: [answer], moments: [buildMoment({ chapterId, answerIds: [answer.id] })] });

  expect(getLinkedAnswers(content, chapterId)).toEqual([answer]);
});

it('does not link a blank answer', () => {
  expect(getLinkedAnswers(buildContent({ answers: [buildAnswer({ chapterId, text: ' \n' })] }), chapterId)).toEqual([]);
});

it('treats the moments of a deleted chapter as unassigned', () => {
  const moments = [buildMoment({ chapterId })];

  expect(getUnassignedMoments(buildContent({ moments, chapters: [] }))).toEqual(moments);
});
