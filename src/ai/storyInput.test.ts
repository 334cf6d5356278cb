import { buildAnswer, buildChapter, buildContent, buildMoment, STORY_ID } from '../../test/builders';
import { buildStoryInput } from './storyInput';

const GAPS_TARGET = { type: 'findGaps', storyId: STORY_ID } as const;

it.each([
  { type: 'suggestStructure', chapterId: undefined, expectedDrafts: ['', ''] },
  { type: 'suggestQuestions', chapterId: 'second', expectedDrafts: ['', 'We danced.'] },
  { type: 'findGaps', chapterId: undefined, expectedDrafts: ['We left.', 'We danced.'] },
] as const)('sends only the drafts that $type needs', ({ type, chapterId, expectedDrafts }) => {
  const chapters = [buildChapter({ draft: 'We left.' }), buildChapter({ id: 'second', draft: 'We danced.' })];

  const input = buildStoryInput(buildContent({ chapters }), { type, storyId: STORY_ID, chapterId });

  expect(input.chapters.map(({ draft }) => draft)).toEqual(expectedDrafts);
});

it('lists the answers linked to a chapter through a moment or directly', () => {
  const content = buildContent({
    answers: [buildAnswer({ id: 'starred' }), buildAnswer({ id: 'direct', chapterId: 'leaving' }), buildAnswer()],
    moments: [buildMoment({ answerIds: ['starred'], chapterId: 'leaving' })],
    chapters: [buildChapter({ id: 'leaving' })],
  });

  expect(buildStoryInput(content, GAPS_TARGET).chapters[0]?.answerIds).toEqual(['starred', 'direct']);
});

describe('a story of 12 MB', () => {
  const longAnswers = Array.from({ length: 20 }, () => buildAnswer({ text: '海'.repeat(200_000) }));
  const input = buildStoryInput(
    buildContent({ answers: [buildAnswer({ text: 'Plums.' }), ...longAnswers] }),
    GAPS_TARGET,
  );

  it('is cut to fit a request of 4 MB', () => {
    expect(Buffer.byteLength(JSON.stringify(input))).toBeLessThan(4_000_000);
  });

  it('keeps its short answers whole', () => {
    expect(input.answers[0]?.text).toBe('Plums.');
  });
});
