import { z } from 'zod';

import { MAX_MOMENT_TITLE_LENGTH, MAX_QUESTION_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import type { ModelContext } from './languageModel';
import { prepareStory } from './modelStory';
import { MAX_GAPS, MAX_QUESTIONS, MAX_SUGGESTED_CHAPTERS } from './prompts';
import { queryModel } from './queryModel';
import type { GapsResult, QuestionsRequest, QuestionsResult, StoryRequest, StructureResult } from './schemas';

const MAX_DESCRIPTION_LENGTH = 500;

const structureOutputSchema = z.object({
  chapters: z.array(
    z.object({ title: z.string(), moments: z.array(z.object({ title: z.string(), answerIds: z.array(z.string()) })) }),
  ),
});
const gapsOutputSchema = z.object({
  gaps: z.array(z.object({ chapterId: z.string().nullable(), description: z.string(), question: z.string() })),
});
const questionsOutputSchema = z.object({ questions: z.array(z.string()) });

/** Returns `text` as one line, or null if it is blank or has more than `maxLength` code points. */
function parseLine(text: string, maxLength: number): string | null {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line !== '' && [...line].length <= maxLength ? line.toWellFormed() : null;
}

/** Creates a predicate that accepts each text once, and none of `existingTexts`, ignoring case and punctuation. */
function createDuplicateFilter(existingTexts: string[]): (text: string) => boolean {
  const getKey = (text: string): string => text.toLowerCase().replace(/[\s\p{P}]/gu, '');
  const seenKeys = new Set(existingTexts.map(getKey));
  return text => {
    const isNew = !seenKeys.has(getKey(text));
    seenKeys.add(getKey(text));
    return isNew;
  };
}

export async function suggestStructure(context: ModelContext, request: StoryRequest): Promise<StructureResult> {
  const { input, wasExcerpted, answerAliases } = prepareStory(request);
  const output = await queryModel(context, request.kind, { type: 'suggestStructure', input }, structureOutputSchema);

  const isNewTitle = createDuplicateFilter(request.chapters.map(chapter => chapter.title));
  const chapters = output.chapters.flatMap(chapter => {
    const moments = chapter.moments.flatMap(moment => {
      const title = parseLine(moment.title, MAX_MOMENT_TITLE_LENGTH);
      const answerIds = answerAliases.getIds(moment.answerIds);
      return title && answerIds.length > 0 ? { title, answerIds } : [];
    });
    const title = parseLine(chapter.title, MAX_TITLE_LENGTH);
    return title && moments.length > 0 && isNewTitle(title) ? { title, moments } : [];
  });
  return { chapters: chapters.slice(0, MAX_SUGGESTED_CHAPTERS), wasExcerpted };
}

export async function findGaps(context: ModelContext, request: StoryRequest): Promise<GapsResult> {
  const { input, wasExcerpted, chapterAliases } = prepareStory(request);
  const output = await queryModel(context, request.kind, { type: 'findGaps', input }, gapsOutputSchema);

  const isNewQuestion = createDuplicateFilter(request.answers.map(answer => answer.question));
  const gaps = output.gaps.flatMap(gap => {
    const chapterId = gap.chapterId === null ? null : chapterAliases.getIds([gap.chapterId])[0];
    const description = parseLine(gap.description, MAX_DESCRIPTION_LENGTH);
    const question = parseLine(gap.question, MAX_QUESTION_LENGTH);
    if (chapterId === undefined || !description || !question) {
      return [];
    }
    return isNewQuestion(question) ? { chapterId, description, question } : [];
  });
  return { gaps: gaps.slice(0, MAX_GAPS), wasExcerpted };
}

export async function suggestQuestions(context: ModelContext, request: QuestionsRequest): Promise<QuestionsResult> {
  const { input: story, wasExcerpted, chapterAliases } = prepareStory(request);
  const input = { ...story, chapterId: chapterAliases.getAlias(request.chapterId) };
  const output = await queryModel(context, request.kind, { type: 'suggestQuestions', input }, questionsOutputSchema);

  const questions = output.questions
    .flatMap(question => parseLine(question, MAX_QUESTION_LENGTH) ?? [])
    .filter(createDuplicateFilter(request.answers.map(answer => answer.question)));
  return { questions: questions.slice(0, MAX_QUESTIONS), wasExcerpted };
}
