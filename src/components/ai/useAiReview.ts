import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { type AiReview, type AiTarget, getTargetKey } from '../../domain/aiReview';

export function useAiReview(target: AiTarget): AiReview | undefined {
  return useStore(useStores().aiReviews.store, reviews => reviews[getTargetKey(target)]);
}
