import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import { canCreateStory, canWriteStory, isNextStoryUnlocked, type Ownership } from '../domain/purchaseRules';
import { readOwnership } from '../store/actions/purchaseActions';
import { useLibrary } from './useLibrary';

/** Re-renders on every change to the purchases or the library. */
export function useOwnership(): Ownership {
  const stores = useStores();
  useStore(stores.purchases.store);
  useLibrary(library => library);
  return readOwnership(stores);
}

/** Unlike `useOwnership`, an autosave causes no re-render. */
function useOwnershipRule(applyRule: (ownership: Ownership) => boolean): boolean {
  const stores = useStores();
  useStore(stores.purchases.store);
  return useLibrary(() => applyRule(readOwnership(stores)));
}

export function useCanWriteStory(storyId: string): boolean {
  return useOwnershipRule(ownership => canWriteStory(ownership, storyId));
}

export function useIsNextStoryUnlocked(): boolean {
  return useOwnershipRule(isNextStoryUnlocked);
}

/** Returns a function that opens New Story, or the Paywall when another story needs a purchase. */
export function useOpenNewStory(): () => void {
  const navigation = useNavigation();
  const stores = useStores();
  return () => {
    if (canCreateStory(readOwnership(stores))) {
      navigation.navigate('NewStory');
    } else {
      navigation.navigate('Paywall', { cause: 'newStory' });
    }
  };
}
