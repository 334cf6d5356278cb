import type { Stores } from '../stores';
import { removeStoryFromDevice } from './storyActions';
import { moveToTrash } from './trashActions';

/** Deletes a story for good. */
export function purgeStory(stores: Stores, storyId: string): void {
  removeStoryFromDevice(stores, storyId);
}

/** Moves a story to Trash. */
export function trashStory(stores: Stores, storyId: string): void {
  moveToTrash(stores, 'story', storyId);
}
