import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Story } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { useStoryNavigation } from '../../hooks/useStoryNavigation';
import { getThemeLabel } from '../../questions/questionBank';
import type { QuestionFilter } from '../../questions/questionSections';
import { Button, Card, EmptyState, ScreenBody } from '../common';
import type { CaptureFlow, Milestone } from './useCaptureFlow';

export interface MilestoneCardProps {
  story: Story;
  milestone: Milestone;
  flow: CaptureFlow;
}

function MilestoneMessage({ story, milestone, flow }: MilestoneCardProps): ReactElement {
  const navigation = useNavigation();
  const { selectTab } = useStoryNavigation();
  const { questions, answeredCount, getStatus } = flow.progress;
  const skippedCount = questions.filter(question => getStatus(question) === 'skipped').length;
  const openShape = (): void => selectTab(story.id, 'shape');

  function openQuestions(filter: QuestionFilter): void {
    navigation.navigate('AllQuestions', { storyId: story.id, filter });
    flow.dismissMilestone();
  }

  switch (milestone.type) {
    case 'shapeTip':
      return (
        <EmptyState
          artwork="star-outline"
          title="A book is taking shape"
          message={`With ${formatCount(answeredCount, 'answer')}, you can start picking the moments that matter. The questions will be here when you come back.`}
        >
          <Button label="Go to Shape" onPress={openShape} />
          <Button variant="text" label="Keep answering" onPress={flow.dismissMilestone} />
        </EmptyState>
      );
    case 'themeFinished':
      return (
        <EmptyState
          artwork="checkmark"
          tone="success"
          title={`You’ve finished “${getThemeLabel(story.kind, milestone.theme)}”`}
          message="That’s a whole thread of your book set down. This is a good place to rest, or to carry on."
        >
          <Button label="Next question" onPress={flow.dismissMilestone} />
          <Button variant="text" label="Go to Shape" onPress={openShape} />
        </EmptyState>
      );
    case 'lastCard':
      return (
        <EmptyState
          artwork="flag-outline"
          tone="success"
          title="That was the last question"
          message={`You’ve answered ${formatCount(answeredCount, 'question')}. Next, pick the moments your story rests on.`}
        >
          <Button label="Go to Shape" onPress={openShape} />
          {skippedCount > 0 && (
            <Button
              variant="tonal"
              label={`See ${formatCount(skippedCount, 'skipped question')}`}
              onPress={() => openQuestions('skipped')}
            />
          )}
          <Button variant="text" label="All questions" onPress={() => openQuestions('all')} />
        </EmptyState>
      );
  }
}

export function MilestoneCard(props: MilestoneCardProps): ReactElement {
  return (
    <ScreenBody>
      <Card className="mt-2 grow p-4">
        <MilestoneMessage {...props} />
      </Card>
    </ScreenBody>
  );
}
