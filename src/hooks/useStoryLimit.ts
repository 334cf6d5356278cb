import { MAX_ENTITIES_PER_STORY } from '../constants/limits';
import { useStores } from '../context/StoresContext';
import { formatCount } from '../domain/format';
import { type ChildType, hasCapacity } from '../domain/storyLimits';
import { useToast } from './useToast';

/** Returns a check of whether the story has room for more children, which names the limit when it has not. */
export function useStoryLimit(storyId: string): (childType: ChildType, addedCount?: number) => boolean {
  const { library } = useStores();
  const { showErrorToast } = useToast();
  return (childType, addedCount = 1) => {
    const isAllowed = hasCapacity(library.listRecords(storyId), childType, addedCount);
    if (!isAllowed) {
      const limit = formatCount(MAX_ENTITIES_PER_STORY[childType], childType);
      showErrorToast(`A story can hold ${limit}${childType === 'moment' ? '' : ', counting those in Trash'}.`);
    }
    return isAllowed;
  };
}
