import type { ReactElement } from 'react';

import { getWrittenAnswers } from '../../domain/answers';
import { getUnassignedMoments } from '../../domain/chapters';
import type { StoryContent } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { useStoryNavigation } from '../../hooks/useStoryNavigation';
import { AiActionButton } from '../ai/AiActionButton';
import { Button, Caption, EmptyState, ScreenBody, ScreenFooter, ScreenList } from '../common';
import { AnswerCard } from './AnswerCard';
import { useStarring } from './useStarring';

export interface AnswersPaneProps {
  content: StoryContent;
  onOpenChapters(): void;
}

export function AnswersPane({ content, onOpenChapters }: AnswersPaneProps): ReactElement {
  const storyId = content.story.id;
  const { selectTab } = useStoryNavigation();
  const { isStarred, toggleStar } = useStarring(content);
  const answers = getWrittenAnswers(content.answers);
  const unassignedCount = getUnassignedMoments(content).length;

  if (answers.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          artwork="star-outline"
          title="Answer a few questions first"
          message="Your answers will gather here, ready for you to pick the ones your story rests on."
        >
          <Button label="Go to Capture" onPress={() => selectTab(storyId, 'capture')} />
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenList
        items={answers}
        getKey={answer => answer.id}
        renderItem={answer => (
          <AnswerCard answer={answer} isStarred={isStarred(answer)} onToggleStar={() => toggleStar(answer)} />
        )}
        header={<Caption className="px-1">Star the answers your story rests on. Each becomes a key moment.</Caption>}
      />
      <ScreenFooter>
        {unassignedCount > 0 && (
          <Button
            label={`Arrange ${formatCount(unassignedCount, 'moment')}`}
            trailingIcon="arrow-forward"
            onPress={onOpenChapters}
          />
        )}
        <AiActionButton
          type="suggestStructure"
          storyId={storyId}
          variant="tonal"
          size={unassignedCount > 0 ? 'small' : 'medium'}
        />
      </ScreenFooter>
    </>
  );
}
