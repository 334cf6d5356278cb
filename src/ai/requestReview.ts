import type { z } from 'zod';

import { aiAPI } from '../api/aiAPI';
import type { ApiClient } from '../api/apiClient';
import type { Account } from '../domain/account';
import { type AiReview, aiReviewSchema, type AiTarget, getTargetEntityId } from '../domain/aiReview';
import type { StoryContent } from '../domain/entities';
import { createId } from '../store/actions/entityActions';
import { buildStoryInput, findTargetChapter } from './storyInput';

type AiReply = Omit<z.input<typeof aiReviewSchema>, 'target'> & { account: Account };

async function fetchSuggestions(client: ApiClient, content: StoryContent, target: AiTarget): Promise<AiReply> {
  const commonFields = { requestId: createId(), storyId: content.story.id, kind: content.story.kind };

  if (target.type === 'proofread') {
    const text = findTargetChapter(content, target)?.draft ?? '';
    const { corrections, account } = await aiAPI.proofreadText(client, { ...commonFields, text });
    return {
      account,
      sentDraft: text,
      suggestions: corrections.map((correction, id) => ({ ...correction, id, kind: 'correction' })),
    };
  }

  const body = { ...commonFields, ...buildStoryInput(content, target) };
  switch (target.type) {
    case 'suggestStructure': {
      const { chapters, ...reply } = await aiAPI.suggestStructure(client, body);
      return { ...reply, suggestions: chapters.map((chapter, id) => ({ ...chapter, id, kind: 'chapter' })) };
    }
    case 'findGaps': {
      const { gaps, ...reply } = await aiAPI.findGaps(client, body);
      return { ...reply, suggestions: gaps.map((gap, id) => ({ ...gap, id, kind: 'question' })) };
    }
    case 'suggestQuestions': {
      const chapterId = getTargetEntityId(target);
      const { questions, ...reply } = await aiAPI.suggestQuestions(client, { ...body, chapterId });
      return {
        ...reply,
        suggestions: questions.map((question, id) => ({ question, chapterId, id, kind: 'question' })),
      };
    }
  }
}

export interface ReviewReply {
  review: AiReview;
  /** Holds the balance after the request. */
  account: Account;
}

/** Sends one AI request. A review with no suggestions has cost no credit. */
export async function requestReview(client: ApiClient, content: StoryContent, target: AiTarget): Promise<ReviewReply> {
  const { account, ...reply } = await fetchSuggestions(client, content, target);
  return { account, review: aiReviewSchema.parse({ ...reply, target }) };
}
