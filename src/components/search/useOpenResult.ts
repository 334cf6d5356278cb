import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../context/StoresContext';
import type { SearchResult } from '../../domain/search';
import { useStoryNavigation } from '../../hooks/useStoryNavigation';
import { readStoryContent } from '../../store/actions/entityActions';

export function useOpenResult(): (storyId: string, result: SearchResult) => void {
  const { navigate } = useNavigation();
  const stores = useStores();
  const { resumeStory, selectTab } = useStoryNavigation();

  return (storyId, { entityType, entityId, field, range }) => {
    switch (entityType) {
      case 'story':
        return resumeStory(readStoryContent(stores, storyId));
      case 'moment':
        selectTab(storyId, 'shape', 'chapters');
        return navigate('Story', { storyId }, { pop: true });
      case 'answer':
        return navigate('Answer', { storyId, answerId: entityId });
      case 'chapter':
        // Unlike the Chapter Writer, the Reader can scroll to the match and is never behind the Paywall.
        return navigate('Reader', {
          storyId,
          target: { chapterId: entityId, range: field === 'draft' ? range : undefined },
        });
    }
  };
}
