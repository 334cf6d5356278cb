import type { StoryContent } from '../src/domain/entities';
import { UNSYNCED } from '../src/domain/records';
import { insertStoryRecords } from '../src/store/actions/storyActions';
import type { Stores } from '../src/store/stores';

/** Stores `content` under its own ids, as a story that has never been synced. */
export function seedStory(stores: Stores, content: StoryContent, ownerUid?: string): void {
  insertStoryRecords(stores, {
    story: { entityType: 'story', entity: content.story, ownerUid, ...UNSYNCED },
    answers: content.answers.map(entity => ({ entityType: 'answer', entity, ...UNSYNCED })),
    moments: content.moments.map(entity => ({ entityType: 'moment', entity, ...UNSYNCED })),
    chapters: content.chapters.map(entity => ({ entityType: 'chapter', entity, ...UNSYNCED })),
  });
}
