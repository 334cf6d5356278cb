import {
  type AiReview,
  countUnresolved,
  getTargetEntityId,
  getTargetKey,
  replaceReviewIds,
} from '../../domain/aiReview';
import type { Stores } from '../stores';
import { getAccount, storeAccount } from './sessionActions';

/** Registers a request, and returns false if the same one is already in progress. */
export function startAiRequest({ aiRequests }: Stores, targetKey: string): boolean {
  const isIdle = aiRequests.getState()[targetKey] === undefined;
  if (isIdle) {
    aiRequests.setState({ [targetKey]: 'foreground' });
  }
  return isIdle;
}

export function moveAiRequestToBackground({ aiRequests }: Stores, targetKey: string): void {
  if (aiRequests.getState()[targetKey] === 'foreground') {
    aiRequests.setState({ [targetKey]: 'background' });
  }
}

/** Unregisters a request, and returns whether it was in the foreground. */
export function finishAiRequest({ aiRequests }: Stores, targetKey: string): boolean {
  const wasForeground = aiRequests.getState()[targetKey] === 'foreground';
  aiRequests.setState({ [targetKey]: undefined });
  return wasForeground;
}

/** Records the balance of 0 that a 402 reports, so that closing the Paywall does not send the request again. */
export function clearCachedCredits(stores: Stores): void {
  const account = getAccount(stores);
  if (account) {
    storeAccount(stores, { ...account, planCredits: 0, freeCredits: 0, packCredits: 0 });
  }
}

/** Stores `review` and returns true, unless its story or chapter was erased while the request ran. */
export function saveAiReview({ aiReviews, library }: Stores, review: AiReview): boolean {
  const record = library.getRecord(getTargetEntityId(review.target));
  const isErased = !record || (record.entityType === 'chapter' && record.entity.purgedAt !== null);
  if (!isErased) {
    aiReviews.setRow(getTargetKey(review.target), review);
  }
  return !isErased;
}

/** Erases the reviews of a story or a chapter, since they quote its text. */
export function removeAiReviews({ aiReviews }: Stores, entityId: string): void {
  for (const [key, { target }] of Object.entries(aiReviews.store.getState())) {
    if (target.storyId === entityId || target.chapterId === entityId) {
      aiReviews.removeRow(key);
    }
  }
}

export function removeResolvedReview({ aiReviews }: Stores, targetKey: string): void {
  if (countUnresolved(aiReviews.getRow(targetKey)) === 0) {
    aiReviews.removeRow(targetKey);
  }
}

/** Makes the reviews of a story follow it to new ids. `newIds` holds each new id by old id. */
export function moveAiReviews({ aiReviews }: Stores, newIds: Map<string, string>): void {
  for (const [key, review] of Object.entries(aiReviews.store.getState())) {
    if (newIds.has(review.target.storyId)) {
      const movedReview = replaceReviewIds(review, newIds);
      aiReviews.removeRow(key);
      aiReviews.setRow(getTargetKey(movedReview.target), movedReview);
    }
  }
}
