import type { StoryRecords } from '../../domain/records';
import { isStoryInLibrary } from '../../export/isStoryInLibrary';
import type { Stores } from '../stores';
import { importStory } from './storyActions';

export interface RestorePlan {
  newStories: StoryRecords[];
  /** The stories whose content is already on the device. */
  skippedStories: StoryRecords[];
}

export function planRestore({ library }: Stores, backupStories: StoryRecords[]): RestorePlan {
  const deviceStories = Object.values(library.store.getState());
  const skippedStories = backupStories.filter(records => isStoryInLibrary(records, deviceStories));
  return { newStories: backupStories.filter(records => !skippedStories.includes(records)), skippedStories };
}

/** Resolves once every new story is in storage. `onProgress` receives the stored count before each story. */
export async function restoreStories(
  stores: Stores,
  { newStories }: RestorePlan,
  onProgress?: (storedCount: number) => void,
): Promise<void> {
  for (const [storedCount, records] of newStories.entries()) {
    onProgress?.(storedCount);
    importStory(stores, records);
    await stores.writeQueue.waitUntilStored();
  }
}
