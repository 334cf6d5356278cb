import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLUMN_CLASS, SegmentedControl } from '../components/common';
import { AnswersPane } from '../components/shape/AnswersPane';
import { ChaptersPane } from '../components/shape/ChaptersPane';
import { getWrittenAnswers } from '../domain/answers';
import { useStoryNavigation } from '../hooks/useStoryNavigation';
import { useStoryState } from '../hooks/useStoryState';
import type { StoryTabProps } from '../navigation/routes';

export function ShapeScreen({ content }: StoryTabProps): ReactElement {
  const { selectTab } = useStoryNavigation();
  const pane = useStoryState(content.story.id, 'shapePane');
  const setPane = (nextPane: typeof pane): void => selectTab(content.story.id, 'shape', nextPane);
  return (
    <>
      <View className={`pb-1 pt-4 ${COLUMN_CLASS}`}>
        <SegmentedControl
          label="Show"
          options={[
            { value: 'answers', label: `Answers · ${getWrittenAnswers(content.answers).length}` },
            { value: 'chapters', label: `Chapters · ${content.chapters.length}` },
          ]}
          value={pane}
          onChange={setPane}
        />
      </View>
      {pane === 'answers' ? (
        <AnswersPane content={content} onOpenChapters={() => setPane('chapters')} />
      ) : (
        <ChaptersPane content={content} />
      )}
    </>
  );
}
