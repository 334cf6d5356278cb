import type { ReactElement } from 'react';

import { BookCover, Button, EmptyState, MissingScreen, Screen, ScreenBody, ScreenHeader } from '../components/common';
import { BookReader } from '../components/reader/BookReader';
import { useStoryContent } from '../hooks/useLibrary';
import { useStoryNavigation } from '../hooks/useStoryNavigation';
import type { RootScreenProps } from '../navigation/routes';

export function ReaderScreen({ route, navigation }: RootScreenProps<'Reader'>): ReactElement {
  const { storyId, target } = route.params;
  const content = useStoryContent(storyId);
  const { selectTab } = useStoryNavigation();

  function openShape(): void {
    selectTab(storyId, 'shape', 'chapters');
    navigation.popTo('Story', { storyId });
  }

  if (!content) {
    return <MissingScreen subject="story" />;
  }
  if (content.chapters.length > 0) {
    return <BookReader content={content} target={target} />;
  }
  return (
    <Screen background="surface">
      <ScreenHeader />
      <ScreenBody>
        <EmptyState
          artwork={<BookCover kind={content.story.kind} title={content.story.title} width={128} />}
          title="Nothing to read yet"
          message="Make your first chapter in Shape. As you write, your book takes form here."
        >
          <Button label="Go to Shape" onPress={openShape} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
