import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { seedStory } from '../dev/seedStory';
import type { StoryContent } from '../src/domain/entities';
import { loadStores } from '../src/store/stores';

/** Opens stores on empty in-memory storage and stores `contents` in them. */
export async function openStores(...contents: StoryContent[]) {
  const storage = createMemoryStorage();
  const stores = await loadStores(storage);
  contents.forEach(content => seedStory(stores, content));
  await stores.writeQueue.waitUntilStored();
  return { stores, storage };
}
