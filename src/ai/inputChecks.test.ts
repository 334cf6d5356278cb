import { buildAnswer, buildChapter, buildContent, generateWords, STORY_ID } from '../../test/builders';
import { findInputProblem } from './inputChecks';

function checkDraft(draft: string) {
  const chapter = buildChapter({ draft });
  return findInputProblem(buildContent({ chapters: [chapter] }), {
    type: 'proofread',
    storyId: STORY_ID,
    chapterId: chapter.id,
  });
}

it('allows proofreading 8,000 words', () => {
  expect(checkDraft(generateWords(8_000))).toBeUndefined();
});

it('refuses to proofread 8,001 words, and names the limit', () => {
  expect(checkDraft(generateWords(8_001))).toEqual({
    title: 'Chapter too long to proofread',
    message: expect.stringContaining('up to 8,000 words, and this chapter has 8,001'),
  });
});

it('refuses to proofread a draft with no words', () => {
  expect(checkDraft(' …\n')?.title).toBe('Nothing to proofread yet');
});

it('refuses to find gaps in a story with only blank text', () => {
  const content = buildContent({ answers: [buildAnswer({ text: ' ' })], chapters: [buildChapter()] });

  expect(findInputProblem(content, { type: 'findGaps', storyId: STORY_ID })?.title).toBe(
    'Answer a few questions first',
  );
});

it('allows finding gaps in a story with a draft and no answers', () => {
  const content = buildContent({ chapters: [buildChapter({ draft: 'We left.' })] });

  expect(findInputProblem(content, { type: 'findGaps', storyId: STORY_ID })).toBeUndefined();
});
