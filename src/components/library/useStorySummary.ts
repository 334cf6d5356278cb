import type { BadgeProps, ProgressBarProps } from '../common';
import { KIND_LABELS } from '../../constants/labels';
import { countDoneChapters, sumDraftWords } from '../../domain/chapters';
import type { StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { getStage, type Stage } from '../../domain/stage';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { getCaptureProgress } from '../../questions/captureFlow';
import type { QuestionBank } from '../../questions/questionBank';

const STAGE_BADGES: Record<Stage, BadgeProps> = {
  capture: { label: 'Capturing' },
  shape: { label: 'Shaping' },
  write: { label: 'Writing' },
  complete: { label: 'Complete', tone: 'success' },
};

export interface StorySummary {
  badge: BadgeProps;
  details: string;
  progress: ProgressBarProps;
}

export function getChapterProgress(content: StoryContent): ProgressBarProps {
  const value = countDoneChapters(content.chapters);
  const total = content.chapters.length;
  const color = value === total ? 'success' : 'primary';
  return { value, total, color, label: `${value} of ${formatCount(total, 'chapter')} done` };
}

function getQuestionProgress(bank: QuestionBank, content: StoryContent): ProgressBarProps {
  const { answeredCount, questions } = getCaptureProgress(bank, content);
  return { value: answeredCount, total: questions.length, label: `${formatCount(answeredCount, 'question')} answered` };
}

export function useStorySummary(content: StoryContent): StorySummary {
  const bank = useQuestionBank();
  const kindLabel = KIND_LABELS[content.story.kind];
  const wordCount = sumDraftWords(content.chapters);
  return {
    badge: STAGE_BADGES[getStage(content)],
    details: wordCount > 0 ? `${kindLabel} · ${formatCount(wordCount, 'word')}` : kindLabel,
    progress: content.chapters.length > 0 ? getChapterProgress(content) : getQuestionProgress(bank, content),
  };
}
