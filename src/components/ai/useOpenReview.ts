import { useNavigation } from '@react-navigation/native';

import { type AiTarget, getTargetEntityId } from '../../domain/aiReview';

export function useOpenReview(): (target: AiTarget) => void {
  const { navigate } = useNavigation();
  return target => {
    const { type, storyId, chapterId } = target;
    if (type === 'proofread') {
      navigate('Proofread', { storyId, chapterId: getTargetEntityId(target) });
    } else {
      navigate('AiSuggestions', { type, storyId, chapterId });
    }
  };
}
