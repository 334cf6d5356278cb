import type { Answer, Entity, StoryContent } from './entities';
import { memoizeByIdentity } from './memoize';
import { compareByOrder, compareStrings } from './ordering';
import type { AnswerRecord, ChapterRecord, MomentRecord, StoryRecords } from './records';

function listActiveEntities<T extends Entity>(records: { entity: T }[]): T[] {
  return records.map(record => record.entity).filter(entity => entity.deletedAt === null);
}

function compareByCreation(first: Answer, second: Answer): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

// Each list is cached separately, so saving a chapter keeps the identity of `answers` and `moments`.
const getAnswers = memoizeByIdentity((records: AnswerRecord[]) => listActiveEntities(records).sort(compareByCreation));
const getMoments = memoizeByIdentity((records: MomentRecord[]) => listActiveEntities(records).sort(compareByOrder));
const getChapters = memoizeByIdentity((records: ChapterRecord[]) => listActiveEntities(records).sort(compareByOrder));

export const getStoryContent = memoizeByIdentity((records: StoryRecords): StoryContent => ({
  story: records.story.entity,
  answers: getAnswers(records.answers),
  moments: getMoments(records.moments),
  chapters: getChapters(records.chapters),
}));

/** The records of every story on the device, by story id. */
export type LibraryState = Record<string, StoryRecords>;

/** Lists the stories that are not in Trash, oldest first. */
export const listActiveStories = memoizeByIdentity((library: LibraryState): StoryRecords[] =>
  Object.values(library)
    .filter(records => records.story.entity.deletedAt === null)
    .sort((first, second) => compareStrings(first.story.entity.createdAt, second.story.entity.createdAt)),
);

/** Returns undefined when the story is missing or in Trash. */
export function findStoryContent(library: LibraryState, storyId: string): StoryContent | undefined {
  const records = library[storyId];
  return records?.story.entity.deletedAt === null ? getStoryContent(records) : undefined;
}
