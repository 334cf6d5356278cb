import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import type { StoryContent } from '../../domain/entities';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { groupMomentsByTheme } from '../../questions/momentThemes';
import { Button, EmptyState, ListGroup, ListRow, ScreenBody, ScreenFooter } from '../common';
import { NewChapterSheet } from '../story/ChapterSheets';
import { NewMomentSheet } from './MomentSheets';
import { Outline } from './Outline';

export interface ChaptersPaneProps {
  content: StoryContent;
}

export function ChaptersPane({ content }: ChaptersPaneProps): ReactElement {
  const storyId = content.story.id;
  const bank = useQuestionBank();
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();

  const groupingOffer = groupMomentsByTheme(bank, content).length > 0 && (
    <ListGroup>
      <ListRow
        symbol="layers-outline"
        title="Group by theme"
        subtitle="See chapters that fit your moments"
        onPress={() => navigate('ThemeGroups', { storyId })}
      />
    </ListGroup>
  );

  return (
    <>
      {content.chapters.length + content.moments.length === 0 ? (
        <ScreenBody>
          <EmptyState
            artwork="albums-outline"
            title="Your chapters start here"
            message="Star some answers or add a moment of your own, then gather them into chapters."
          />
        </ScreenBody>
      ) : (
        <Outline content={content} header={groupingOffer} />
      )}
      <ScreenFooter className="flex-row flex-wrap">
        <Button
          variant="tonal"
          icon="add"
          label="Moment"
          accessibilityLabel="New moment"
          className="grow"
          onPress={() => showSheet(<NewMomentSheet storyId={storyId} />)}
        />
        <Button
          icon="add"
          label="Chapter"
          accessibilityLabel="New chapter"
          className="grow"
          onPress={() => showSheet(<NewChapterSheet storyId={storyId} />)}
        />
      </ScreenFooter>
    </>
  );
}
