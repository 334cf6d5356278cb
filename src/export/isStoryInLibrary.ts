import type { Entity } from '../domain/entities';
import type { StoryRecords } from '../domain/records';

function serializeFields(entity: Entity, fields: unknown[]): string {
  const isInTrash = entity.deletedAt !== null;
  return JSON.stringify([isInTrash, ...fields]);
}

/** Serialises text and structure. A reference is replaced by its target's content, so that no id remains. */
function serializeContent(records: StoryRecords): string {
  const story = records.story.entity;
  const chapters = records.chapters.filter(({ entity }) => entity.purgedAt === null);
  const answers = records.answers.filter(({ entity }) => entity.purgedAt === null);
  const chapterKeyById = new Map<string | null, string>(
    chapters.map(({ entity }) => [entity.id, `${entity.order} ${entity.title}`]),
  );
  const answerTextById = new Map(answers.map(({ entity }) => [entity.id, entity.text]));

  const chapterLines = chapters.map(({ entity, conflictingDraft }) =>
    serializeFields(entity, [entity.order, entity.title, entity.done, entity.draft, conflictingDraft?.text]),
  );
  const answerLines = answers.map(({ entity }) => {
    const question = [entity.questionId, entity.customPrompt, entity.subjectName];
    return serializeFields(entity, [question, chapterKeyById.get(entity.chapterId), entity.text]);
  });
  const momentLines = records.moments.map(({ entity }) => {
    const answerTexts = entity.answerIds.flatMap(id => answerTextById.get(id) ?? []);
    return serializeFields(entity, [entity.order, entity.title, chapterKeyById.get(entity.chapterId), answerTexts]);
  });
  const storyLine = serializeFields(story, [story.title, story.kind, story.authorName]);
  return [storyLine, ...chapterLines.sort(), ...answerLines.sort(), ...momentLines.sort()].join('\n');
}

/** True when a story of `library` has the same text, structure and Trash as `story`, whatever its ids and timestamps. */
export function isStoryInLibrary(story: StoryRecords, library: StoryRecords[]): boolean {
  return library.some(
    candidate =>
      // Comparing titles first avoids serialising every book.
      candidate.story.entity.title === story.story.entity.title &&
      serializeContent(candidate) === serializeContent(story),
  );
}
