import { copyStoryRecords } from '../../domain/copyStory';
import { listChildRecords } from '../../domain/records';
import type { StoryState } from '../preferenceStores';
import type { Stores } from '../stores';
import { moveAiReviews } from './aiActions';
import { createId } from './entityActions';
import { getStoryState, insertStoryRecords } from './storyActions';

/** The new id of a story and of each of its children, by old id. */
export type IdMap = Map<string, string>;

function mapStoryState(state: StoryState, newIds: IdMap): StoryState {
  const { chapterId, readerPosition } = state;
  const getNewId = (oldId: string): string => newIds.get(oldId) ?? oldId;
  return {
    ...state,
    chapterId: chapterId && getNewId(chapterId),
    readerPosition: readerPosition && { ...readerPosition, chapterId: getNewId(readerPosition.chapterId) },
  };
}

/**
 * Stores a device-only copy of a story under new ids, with its History, state and AI suggestions.
 * `onCopy` runs in the same storage batch, and does not run if the story no longer exists.
 */
export async function copyStoryWithHistory(
  stores: Stores,
  storyId: string,
  onCopy: (newStoryId: string, newIds: IdMap) => void,
): Promise<IdMap> {
  const { library, history, editors, storyStates } = stores;
  const source = library.store.getState()[storyId];
  if (!source) {
    return new Map();
  }
  const histories = await Promise.all(
    listChildRecords(source).map(async ({ entity: { id } }) => ({ id, versions: await history.loadVersions(id) })),
  );
  editors.flushEditors();
  // A change during the read may have added a version.
  if (library.store.getState()[storyId] !== source) {
    return copyStoryWithHistory(stores, storyId, onCopy);
  }

  const { records, newIds } = copyStoryRecords(source, createId);
  const newStoryId = records.story.entity.id;
  histories.forEach(({ id, versions }) => history.importVersions(newIds.get(id) as string, versions));
  storyStates.setRow(newStoryId, mapStoryState(getStoryState(stores, storyId), newIds));
  insertStoryRecords(stores, records);
  moveAiReviews(stores, newIds);
  onCopy(newStoryId, newIds);
  return newIds;
}
