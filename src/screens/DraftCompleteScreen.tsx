import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  BookCover,
  Button,
  Entrance,
  Icon,
  MissingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  StatsCard,
} from '../components/common';
import { getWrittenAnswers } from '../domain/answers';
import { sumDraftWords } from '../domain/chapters';
import { useStoryContent } from '../hooks/useLibrary';
import type { RootScreenProps } from '../navigation/routes';

const TILT_STYLE = { transform: [{ rotate: '-4deg' }] };

export function DraftCompleteScreen({ route, navigation }: RootScreenProps<'DraftComplete'>): ReactElement {
  const { storyId } = route.params;
  const content = useStoryContent(storyId);
  if (!content) {
    return <MissingScreen subject="story" />;
  }
  const { story, answers, chapters } = content;
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenBody className="justify-center">
        <View className="h-[280px] w-[280px] items-center justify-center self-center rounded-full bg-primaryContainer">
          <Entrance fromScale={1.25}>
            <View style={TILT_STYLE}>
              <BookCover kind={story.kind} title={story.title} width={158} />
            </View>
          </Entrance>
          <View className="absolute right-3 top-6">
            <Icon name="sparkles" size={36} color="star" />
          </View>
          <View className="absolute bottom-13 left-4">
            <Icon name="sparkles" size={24} color="primary" />
          </View>
        </View>
        <AppText role="heading" variant="display" className="text-center">
          You wrote a book
        </AppText>
        <AppText color="mutedForeground" className="px-4 pb-2 text-center">
          {`The first draft of ${story.title} is complete.`}
        </AppText>
        <StatsCard
          stats={[
            { count: chapters.length, singular: 'chapter', plural: 'chapters' },
            { count: sumDraftWords(chapters), singular: 'word', plural: 'words' },
            { count: getWrittenAnswers(answers).length, singular: 'answer', plural: 'answers' },
          ]}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button icon="share-outline" label="Export" onPress={() => navigation.navigate('Export', { storyId })} />
        <Button variant="tonal" label="Read your book" onPress={() => navigation.navigate('Reader', { storyId })} />
      </ScreenFooter>
    </Screen>
  );
}
