import { MAX_PROOFREAD_WORDS } from '../constants/limits';
import type { AiTarget } from '../domain/aiReview';
import { countWords } from '../domain/countWords';
import type { StoryContent } from '../domain/entities';
import { formatCount, formatNumber } from '../domain/format';
import { isBlank } from '../domain/text';
import { buildStoryInput, findTargetChapter } from './storyInput';

export const CHAPTER_TOO_LONG = 'Chapter too long to proofread';

export interface InputProblem {
  title: string;
  message: string;
}

function findDraftProblem(draft: string): InputProblem | undefined {
  const wordCount = countWords(draft);
  if (wordCount === 0) {
    return { title: 'Nothing to proofread yet', message: 'Write some of this chapter first, then try again.' };
  }
  if (wordCount > MAX_PROOFREAD_WORDS) {
    return {
      title: CHAPTER_TOO_LONG,
      message: `Proofreading takes up to ${formatCount(MAX_PROOFREAD_WORDS, 'word')}, and this chapter has ${formatNumber(wordCount)}. You could move part of it to a new chapter.`,
    };
  }
  return undefined;
}

/** Returns why the action cannot run on `content`, in the writer's words. */
export function findInputProblem(content: StoryContent, target: AiTarget): InputProblem | undefined {
  if (target.type === 'proofread') {
    return findDraftProblem(findTargetChapter(content, target)?.draft ?? '');
  }
  const { answers, chapters } = buildStoryInput(content, target);
  if (answers.every(({ text }) => isBlank(text)) && chapters.every(({ draft = '' }) => isBlank(draft))) {
    return { title: 'Answer a few questions first', message: 'AI help works from what you’ve written so far.' };
  }
  return undefined;
}
