import type { ReactElement } from 'react';

import { CaptureQuestion } from '../components/capture/CaptureQuestion';
import { MilestoneCard } from '../components/capture/MilestoneCard';
import { useCaptureFlow } from '../components/capture/useCaptureFlow';
import type { StoryTabProps } from '../navigation/routes';

export function CaptureScreen({ content }: StoryTabProps): ReactElement {
  const flow = useCaptureFlow(content);
  const { question, milestone } = flow;
  if (milestone || !question) {
    return <MilestoneCard story={content.story} milestone={milestone ?? { type: 'lastCard' }} flow={flow} />;
  }
  return <CaptureQuestion key={question.id} content={content} question={question} flow={flow} />;
}
