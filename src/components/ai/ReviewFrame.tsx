import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { findTargetChapter } from '../../ai/storyInput';
import { useStores } from '../../context/StoresContext';
import { type AiReview, type AiTarget, getTargetKey } from '../../domain/aiReview';
import type { StoryContent } from '../../domain/entities';
import { useStoryContent } from '../../hooks/useLibrary';
import { removeResolvedReview } from '../../store/actions/aiActions';
import { Button, EmptyState, MissingScreen, Screen, ScreenBody, ScreenHeader } from '../common';
import { ACTION_LABELS } from './actionLabels';
import { useAiReview } from './useAiReview';

export interface ReviewProps {
  review: AiReview;
  content: StoryContent;
}

export interface ReviewFrameProps {
  target: AiTarget;
  body: (props: ReviewProps) => ReactElement;
}

/** The screen around a stored review. A review with nothing left to decide is removed once the screen has closed. */
export function ReviewFrame({ target, body: ReviewBody }: ReviewFrameProps): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const content = useStoryContent(target.storyId);
  const review = useAiReview(target);
  const targetKey = getTargetKey(target);

  useEffect(() => () => removeResolvedReview(stores, targetKey), [stores, targetKey]);

  if (!content) {
    return <MissingScreen subject="story" />;
  }
  if (target.chapterId !== undefined && !findTargetChapter(content, target)) {
    return <MissingScreen subject="chapter" />;
  }
  return (
    <Screen>
      <ScreenHeader isModal title={ACTION_LABELS[target.type].screenTitle} />
      {review ? (
        <ReviewBody review={review} content={content} />
      ) : (
        <ScreenBody>
          <EmptyState
            artwork="checkmark-done"
            tone="success"
            title="Nothing left to review"
            message="You’ve decided on every suggestion."
          >
            <Button variant="tonal" label="Done" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
