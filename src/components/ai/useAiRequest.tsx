import { useMutation } from '@tanstack/react-query';

import { CHAPTER_TOO_LONG } from '../../ai/inputChecks';
import { requestReview, type ReviewReply } from '../../ai/requestReview';
import { classifyFailure, describeFailure, type FailureMessages } from '../../api/failures';
import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { type AiTarget, getTargetKey } from '../../domain/aiReview';
import type { StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { useApiClient } from '../../hooks/useApiClient';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';
import { useToast } from '../../hooks/useToast';
import { clearCachedCredits, finishAiRequest, saveAiReview, startAiRequest } from '../../store/actions/aiActions';
import { storeAccount } from '../../store/actions/sessionActions';
import { ACTION_LABELS } from './actionLabels';
import { AiMessageSheet, AiProgressSheet } from './AiSheets';
import { useOpenReview } from './useOpenReview';

const NO_CHARGE_MESSAGE = 'This didn’t use one of your requests.';

const FAILURE_MESSAGES: FailureMessages = {
  ai_failed: 'The request failed. You weren’t charged for it, so please try again.',
  ai_unavailable: 'The request failed because AI help isn’t available just now. You weren’t charged for it.',
  chapter_too_long: CHAPTER_TOO_LONG,
  offline: 'The request failed. Check your connection and try again.',
};

interface AiRequest {
  content: StoryContent;
  target: AiTarget;
}

/**
 * Returns a function that sends a request and reports its outcome, also after the caller has unmounted.
 * `onInsufficientCredits` handles a 402.
 */
export function useAiRequest(onInsufficientCredits: (target: AiTarget) => void): (request: AiRequest) => void {
  const stores = useStores();
  const client = useApiClient();
  const refreshAccount = useRefreshAccount();
  const openReview = useOpenReview();
  const { showSheet, closeSheet } = useSheet();
  const { showToast, showErrorToast } = useToast();

  function reportEmptyResult({ type }: AiTarget, isForeground: boolean): void {
    const { emptyTitle, emptyMessage } = ACTION_LABELS[type];
    if (isForeground) {
      showSheet(<AiMessageSheet title={emptyTitle} message={`${emptyMessage} ${NO_CHARGE_MESSAGE}`} />);
    } else {
      showToast(`${emptyTitle}. ${NO_CHARGE_MESSAGE}`);
    }
  }

  function handleReply({ account, review }: ReviewReply): void {
    const { target, suggestions } = review;
    const isForeground = finishAiRequest(stores, getTargetKey(target));
    storeAccount(stores, account);
    if (suggestions.length === 0) {
      reportEmptyResult(target, isForeground);
      return;
    }
    const isSaved = saveAiReview(stores, review);
    if (isForeground) {
      closeSheet();
      openReview(target);
    } else if (isSaved) {
      const message = `${formatCount(suggestions.length, ACTION_LABELS[target.type].noun)} ready to review`;
      showToast(message, { label: 'Review', onPress: () => openReview(target) });
    }
  }

  function handleFailure(error: Error, { target }: AiRequest): void {
    const failure = classifyFailure(error);
    if (finishAiRequest(stores, getTargetKey(target))) {
      closeSheet();
    }
    if (failure === 'insufficient_credits') {
      clearCachedCredits(stores);
      onInsufficientCredits(target);
    } else if (failure !== 'unauthorized') {
      showErrorToast(describeFailure(error, FAILURE_MESSAGES));
      refreshAccount();
    }
  }

  const { mutate } = useMutation({
    mutationFn: ({ content, target }: AiRequest) => requestReview(client, content, target),
    onSuccess: handleReply,
    onError: handleFailure,
  });

  return request => {
    if (startAiRequest(stores, getTargetKey(request.target))) {
      showSheet(<AiProgressSheet target={request.target} />);
      mutate(request);
    }
  };
}
