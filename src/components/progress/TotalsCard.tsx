import type { ReactElement } from 'react';

import { getWrittenAnswers } from '../../domain/answers';
import { countDoneChapters } from '../../domain/chapters';
import { getStoryContent, listActiveStories } from '../../domain/storyContent';
import { useLibrary } from '../../hooks/useLibrary';
import { StatsCard } from '../common';

export interface TotalsCardProps {
  writingDayCount: number;
}

export function TotalsCard({ writingDayCount }: TotalsCardProps): ReactElement {
  const stories = useLibrary(listActiveStories).map(getStoryContent);
  const answerCount = stories.flatMap(({ answers }) => getWrittenAnswers(answers)).length;
  const doneChapterCount = countDoneChapters(stories.flatMap(({ chapters }) => chapters));
  return (
    <StatsCard
      stats={[
        { count: writingDayCount, singular: 'writing day', plural: 'writing days' },
        { count: answerCount, singular: 'answer', plural: 'answers' },
        { count: doneChapterCount, singular: 'chapter done', plural: 'chapters done' },
      ]}
    />
  );
}
