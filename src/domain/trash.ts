import type { Story } from './entities';
import { memoizeByIdentity } from './memoize';
import { compareStrings } from './ordering';
import type { AnswerRecord, ChapterRecord, StoryRecord, StoryRecords } from './records';
import type { LibraryState } from './storyContent';

export interface TrashItem {
  record: StoryRecord | AnswerRecord | ChapterRecord;
  story: Story;
  deletedAt: string;
}

/** A deleted story is one item. Its own deleted children are listed again once it is restored. */
function listStoryTrash({ story, answers, chapters }: StoryRecords): TrashItem[] {
  const records = story.entity.deletedAt ? [story] : [...answers, ...chapters].filter(({ entity }) => !entity.purgedAt);
  return records.flatMap(record => {
    const { deletedAt } = record.entity;
    return deletedAt ? { record, story: story.entity, deletedAt } : [];
  });
}

/** Lists what is in Trash, most recently deleted first. */
export const listTrashItems = memoizeByIdentity((library: LibraryState): TrashItem[] =>
  Object.values(library)
    .flatMap(listStoryTrash)
    .sort((first, second) => compareStrings(second.deletedAt, first.deletedAt)),
);
