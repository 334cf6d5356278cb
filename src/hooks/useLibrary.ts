import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { useStores } from '../context/StoresContext';
import type { StoryContent } from '../domain/entities';
import { findStoryContent, type LibraryState } from '../domain/storyContent';

/**
 * Selects from the library; `selector` must return the same value for the same state. A screen that is
 * covered by another does not re-render until it has focus again, so an autosave costs only the top screen.
 */
export function useLibrary<Selection>(selector: (library: LibraryState) => Selection): Selection {
  const { store } = useStores().library;
  const navigation = useContext(NavigationContext);

  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}

/** Returns undefined once the story is deleted, which a sync can do at any time. */
export function useStoryContent(storyId: string): StoryContent | undefined {
  return useLibrary(library => findStoryContent(library, storyId));
}
