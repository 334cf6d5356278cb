import type { AiActionType } from '../../domain/aiReview';

interface ActionLabels {
  button: string;
  progress: string;
  screenTitle: string;
  /** What one suggestion is called. */
  noun: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const ACTION_LABELS: Record<AiActionType, ActionLabels> = {
  suggestStructure: {
    button: 'Suggest moments & chapters',
    progress: 'Finding key moments…',
    screenTitle: 'Moments & chapters',
    noun: 'chapter',
    emptyTitle: 'No new chapters to suggest',
    emptyMessage: 'Try again when you’ve answered a few more questions.',
  },
  findGaps: {
    button: 'Find gaps',
    progress: 'Finding gaps…',
    screenTitle: 'Gaps in your story',
    noun: 'question',
    emptyTitle: 'No gaps found',
    emptyMessage: 'Nothing stood out as missing.',
  },
  suggestQuestions: {
    button: 'Suggest questions',
    progress: 'Finding questions…',
    screenTitle: 'New questions',
    noun: 'question',
    emptyTitle: 'No new questions to suggest',
    emptyMessage: 'Try again when this chapter has a few more answers.',
  },
  proofread: {
    button: 'Proofread',
    progress: 'Proofreading…',
    screenTitle: 'Proofread',
    noun: 'change',
    emptyTitle: 'No mistakes found',
    emptyMessage: 'Nothing stood out in the spelling, grammar or punctuation.',
  },
};
