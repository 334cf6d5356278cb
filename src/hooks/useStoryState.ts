import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import { DEFAULT_STORY_STATE, type StoryState } from '../store/preferenceStores';

export function useStoryState<Field extends keyof StoryState>(storyId: string, field: Field): StoryState[Field] {
  return useStore(useStores().storyStates.store, states => (states[storyId] ?? DEFAULT_STORY_STATE)[field]);
}
