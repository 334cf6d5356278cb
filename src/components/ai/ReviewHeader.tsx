import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countCredits } from '../../ai/credits';
import { MAX_AI_INPUT_WORDS } from '../../constants/limits';
import type { AiReview } from '../../domain/aiReview';
import { formatCount } from '../../domain/format';
import { useAccount } from '../../hooks/useAccount';
import { AppText, Badge, Caption, Notice, WrappingRow } from '../common';
import { ACTION_LABELS } from './actionLabels';

export interface ReviewHeaderProps {
  review: AiReview;
}

export function ReviewHeader({ review }: ReviewHeaderProps): ReactElement {
  const account = useAccount();
  return (
    <>
      <WrappingRow className="justify-between pl-1">
        <View className="max-w-full">
          <AppText role="heading" variant="heading">
            {formatCount(review.suggestions.length, ACTION_LABELS[review.target.type].headingNoun)}
          </AppText>
          <Caption>You decide on each one.</Caption>
        </View>
        {account && <Badge icon="sparkles" label={`${formatCount(countCredits(account), 'request')} left`} />}
      </WrappingRow>
      {review.wasExcerpted && (
        <Notice
          icon="information-circle-outline"
          message={`AI help reads up to ${formatCount(MAX_AI_INPUT_WORDS, 'word')}, so it saw only the start of your longest answers and drafts. Your story is unchanged.`}
        />
      )}
    </>
  );
}
