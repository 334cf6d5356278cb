import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AiActionButton } from '../components/ai/AiActionButton';
import { AppText, Caption, ScreenFooter, ScreenList } from '../components/common';
import { GapCard } from '../components/gaps/GapCard';
import { NoChaptersState } from '../components/story/NoChaptersState';
import { getLinkedAnswers, isChapterThin } from '../domain/chapters';
import { formatCount } from '../domain/format';
import type { StoryTabProps } from '../navigation/routes';

export function GapsScreen({ content }: StoryTabProps): ReactElement {
  const { story, chapters } = content;
  const thinChapters = chapters.filter(chapter => isChapterThin(getLinkedAnswers(content, chapter.id)));
  const [expandedId, setExpandedId] = useState(thinChapters[0]?.id);
  const hasGaps = thinChapters.length > 0;

  if (chapters.length === 0) {
    return (
      <NoChaptersState
        storyId={story.id}
        message="Once you have chapters, we’ll show you which are thin and what to ask next."
      />
    );
  }
  return (
    <>
      <ScreenList
        items={chapters}
        getKey={chapter => chapter.id}
        renderItem={(chapter, index) => (
          <GapCard
            content={content}
            chapter={chapter}
            chapterNumber={index + 1}
            isExpanded={chapter.id === expandedId}
            onToggle={() => setExpandedId(chapter.id === expandedId ? undefined : chapter.id)}
          />
        )}
        header={
          <View className="px-1 pt-2">
            <AppText role="heading" variant="heading">
              {hasGaps ? `${formatCount(thinChapters.length, 'chapter')} could use more` : 'Every chapter is ready'}
            </AppText>
            <Caption>
              {hasGaps ? 'A few more answers make it easier to write.' : 'Tap one if you’d like more questions.'}
            </Caption>
          </View>
        }
      />
      <ScreenFooter>
        <AiActionButton type="findGaps" storyId={story.id} variant="tonal" />
      </ScreenFooter>
    </>
  );
}
