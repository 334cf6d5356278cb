import type { z } from 'zod';

import { deriveCorrections } from '../server/dev/fakeAiResults';
import { aiReviewSchema, type SuggestionStatus } from '../src/domain/aiReview';
import { STORY_ID } from './builders';

export function buildReview(overrides: Partial<z.input<typeof aiReviewSchema>> = {}) {
  return aiReviewSchema.parse({ target: { type: 'findGaps', storyId: STORY_ID }, suggestions: [], ...overrides });
}

/** Builds the fake model's corrections of `sentDraft`. One that `statuses` does not cover is accepted. */
export function buildProofread(sentDraft: string, statuses: SuggestionStatus[] = [], chapterId = 'chapter') {
  return buildReview({
    target: { type: 'proofread', storyId: STORY_ID, chapterId },
    sentDraft,
    suggestions: deriveCorrections(sentDraft).map((correction, id) => ({
      ...correction,
      id,
      kind: 'correction',
      status: statuses[id] ?? 'accepted',
    })),
  });
}
