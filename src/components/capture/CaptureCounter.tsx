import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CaptureProgress } from '../../questions/captureFlow';
import { Button, Caption, ProgressBar, WrappingRow } from '../common';

export function formatCounter({ answeredCount, questions }: CaptureProgress): string {
  return `${answeredCount}/${questions.length}`;
}

export interface CaptureCounterProps {
  storyId: string;
  progress: CaptureProgress;
}

export function CaptureCounter({ storyId, progress }: CaptureCounterProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <WrappingRow className="-mb-2 -mt-1">
      <ProgressBar
        label="Questions answered"
        value={progress.answeredCount}
        total={progress.questions.length}
        className="mr-1 min-w-16 flex-1"
      />
      <Caption variant="captionStrong">{formatCounter(progress)}</Caption>
      <Button
        variant="text"
        size="small"
        icon="list"
        label="All questions"
        className="-mr-3"
        onPress={() => navigate('AllQuestions', { storyId })}
      />
    </WrappingRow>
  );
}
