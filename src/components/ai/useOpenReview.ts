import { useNavigation } from '@react-navigation/native';

import { type AiTarget, getTargetEntityId } from '../../domain/aiReview';
import { useToast } from '../../hooks/useToast';

export function useOpenReview(): (target: AiTarget) => void {
  const { navigate } = useNavigation();
  const { hideToast } = useToast();
  return target => {
    hideToast();
    const { type, storyId, chapterId } = target;
    if (type === 'proofread') {
      navigate('Proofread', { storyId, chapterId: getTargetEntityId(target) });
    } else {
      navigate('AiSuggestions', { type, storyId, chapterId });
    }
  };
}
