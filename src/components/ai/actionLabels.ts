import type { AiActionType } from '../../domain/aiReview';

interface ActionLabels {
  button: string;
  progress: string;
  screenTitle: string;
  /** What one suggestion is called on the button, and in the review's heading. */
  noun: string;
  headingNoun: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const ACTION_LABELS: Record<AiActionType, ActionLabels> = {
  suggestStructure: {
    button: 'Suggest moments & chapters',
    progress: 'Finding key moments…',
    screenTitle: 'Suggestions',
    noun: 'chapter',
    headingNoun: 'suggested chapter',
    emptyTitle: 'No new chapters to suggest',
    emptyMessage: 'Try again when you’ve answered a few more questions.',
  },
  findGaps: {
    button: 'Find gaps',
    progress: 'Finding gaps…',
    screenTitle: 'Find gaps',
    noun: 'gap',
    headingNoun: 'possible gap',
    emptyTitle: 'No gaps found',
    emptyMessage: 'Nothing stood out as missing.',
  },
  suggestQuestions: {
    button: 'Suggest questions',
    progress: 'Finding questions…',
    screenTitle: 'Suggestions',
    noun: 'question',
    headingNoun: 'suggested question',
    emptyTitle: 'No new questions to suggest',
    emptyMessage: 'Try again when this chapter has a few more answers.',
  },
  proofread: {
    button: 'Proofread',
    progress: 'Proofreading…',
    screenTitle: 'Proofread',
    noun: 'change',
    headingNoun: 'suggested change',
    emptyTitle: 'No mistakes found',
    emptyMessage: 'Nothing stood out in the spelling, grammar or punctuation.',
  },
};
