import type { ApiSchemas } from '../api/types';
import type { AiTarget } from '../domain/aiReview';
import { getAnswerHeading } from '../domain/answers';
import { getLinkedAnswers } from '../domain/chapters';
import type { Chapter, StoryContent } from '../domain/entities';

// Keeps a request under the server's 4 MB. It is twice what the server passes to the model, so the server
// excerpts every text that is cut here, and reports `wasExcerpted`.
const MAX_TOTAL_LENGTH = 800_000;

type StoryInput = Pick<ApiSchemas['AiStoryRequest'], 'answers' | 'moments' | 'chapters'>;

export function findTargetChapter({ chapters }: StoryContent, target: AiTarget): Chapter | undefined {
  return chapters.find(chapter => chapter.id === target.chapterId);
}

/** Halves the limit for each text until together they fit `MAX_TOTAL_LENGTH`. */
function computeLengthLimit(texts: string[], lengthLimit = MAX_TOTAL_LENGTH): number {
  const totalLength = texts.reduce((total, text) => total + Math.min(text.length, lengthLimit), 0);
  return totalLength <= MAX_TOTAL_LENGTH ? lengthLimit : computeLengthLimit(texts, Math.ceil(lengthLimit / 2));
}

/** Selects the text that an action other than proofreading sends. The consent sheet must name all of it. */
export function buildStoryInput(content: StoryContent, target: AiTarget): StoryInput {
  const { answers, moments, chapters } = content;
  const getSentDraft = ({ id, draft }: Chapter): string =>
    target.type === 'findGaps' || id === target.chapterId ? draft : '';
  const lengthLimit = computeLengthLimit([...answers.map(answer => answer.text), ...chapters.map(getSentDraft)]);

  return {
    // A blank answer is included so that its open question is not suggested again.
    answers: answers.map(answer => ({
      id: answer.id,
      question: getAnswerHeading(answer),
      text: answer.text.slice(0, lengthLimit),
    })),
    moments: moments.map(({ id, title, answerIds, chapterId }) => ({ id, title, answerIds, chapterId })),
    chapters: chapters.map(chapter => ({
      id: chapter.id,
      title: chapter.title,
      answerIds: getLinkedAnswers(content, chapter.id).map(answer => answer.id),
      draft: getSentDraft(chapter).slice(0, lengthLimit),
    })),
  };
}
