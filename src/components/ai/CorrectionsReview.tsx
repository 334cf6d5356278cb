import type { ReactElement } from 'react';
import { View } from 'react-native';

import { findTargetChapter } from '../../ai/storyInput';
import { useStores } from '../../context/StoresContext';
import type { Correction } from '../../domain/aiReview';
import { buildCorrectionDiff, listCorrections, listStaleCorrections } from '../../domain/corrections';
import { formatCount } from '../../domain/format';
import { useToast } from '../../hooks/useToast';
import { applyCorrections, setSuggestionStatus } from '../../store/actions/suggestionActions';
import { Caption, DiffText, ScreenList } from '../common';
import { ReviewFooter } from './ReviewFooter';
import type { ReviewProps } from './ReviewFrame';
import { ReviewHeader } from './ReviewHeader';
import { SuggestionCard } from './SuggestionCard';

const STALE_MESSAGE = 'This paragraph has changed since, so we’ve left it as it is.';

export function CorrectionsReview({ review, content }: ReviewProps): ReactElement {
  const stores = useStores();
  const { showToast } = useToast();
  const corrections = listCorrections(review);
  const staleCorrections = new Set(
    listStaleCorrections(review, findTargetChapter(content, review.target)?.draft ?? ''),
  );
  const currentCorrections = corrections.filter(correction => !staleCorrections.has(correction));
  const acceptedCount = currentCorrections.filter(({ status }) => status === 'accepted').length;

  const acceptCorrections = (selection: Correction[]): void =>
    setSuggestionStatus(stores, review.target, selection, 'accepted');

  function applyAccepted(): void {
    const appliedCount = applyCorrections(stores, review);
    showToast(`${formatCount(appliedCount, 'change')} made. The earlier draft is in History.`);
  }

  return (
    <>
      <ScreenList
        items={corrections}
        getKey={correction => String(correction.id)}
        header={<ReviewHeader review={review} />}
        renderItem={correction => (
          <SuggestionCard
            target={review.target}
            suggestion={correction}
            subject={`${correction.original} to ${correction.replacement}`}
            appliedLabel="Changed"
            staleMessage={staleCorrections.has(correction) ? STALE_MESSAGE : undefined}
            onAccept={() => acceptCorrections([correction])}
          >
            <View className="gap-1">
              <DiffText segments={buildCorrectionDiff(review.sentDraft, correction)} />
              <Caption>{correction.reason}</Caption>
            </View>
          </SuggestionCard>
        )}
      />
      <ReviewFooter
        review={review}
        suggestions={currentCorrections}
        onAcceptAll={acceptCorrections}
        mainAction={
          acceptedCount > 0
            ? { label: `Apply ${formatCount(acceptedCount, 'change')}`, onPress: applyAccepted }
            : undefined
        }
      />
    </>
  );
}
