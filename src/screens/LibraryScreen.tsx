import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { Button, COLUMN_CLASS, IconButton, Screen, ScreenList, SectionLabel, TabHeader } from '../components/common';
import { EmptyLibrary } from '../components/library/EmptyLibrary';
import { BackupReminder, UnreadableRecordsNotice } from '../components/library/LibraryNotices';
import { StoryCard } from '../components/library/StoryCard';
import { SHADOWS } from '../constants/theme';
import { useStores } from '../context/StoresContext';
import type { StoryRecords } from '../domain/records';
import { getStoryContent, listActiveStories } from '../domain/storyContent';
import { useLibrary } from '../hooks/useLibrary';
import { useOpenNewStory } from '../hooks/useStoryAccess';

/** Lists the stories, the one opened last first. */
function useRecentStories(): StoryRecords[] {
  const stories = useLibrary(listActiveStories);
  return useStore(
    useStores().storyStates.store,
    useShallow(states => {
      const getOpenedAt = ({ story }: StoryRecords): number => states[story.entity.id]?.openedAt ?? 0;
      return [...stories].sort((first, second) => getOpenedAt(second) - getOpenedAt(first));
    }),
  );
}

function renderStory(records: StoryRecords, index: number): ReactElement {
  return (
    <View className="gap-3">
      {index === 1 && <SectionLabel>Your other stories</SectionLabel>}
      <StoryCard content={getStoryContent(records)} isFeatured={index === 0} />
      <BackupReminder records={records} />
    </View>
  );
}

export function LibraryScreen(): ReactElement {
  const { navigate } = useNavigation();
  const openNewStory = useOpenNewStory();
  const stories = useRecentStories();

  if (stories.length === 0) {
    return (
      <Screen hasTabBar>
        <TabHeader title="Library" />
        <EmptyLibrary />
      </Screen>
    );
  }

  return (
    <Screen hasTabBar>
      <TabHeader
        title="Library"
        trailing={<IconButton icon="search-outline" label="Search" onPress={() => navigate('Search', {})} />}
      />
      <View className={COLUMN_CLASS}>
        <UnreadableRecordsNotice />
      </View>
      <ScreenList
        items={stories}
        getKey={records => records.story.entity.id}
        renderItem={renderStory}
        footer={<View className="h-20" />}
      />
      <View className="absolute bottom-4 right-4 rounded-full" style={SHADOWS.raised}>
        <View className="overflow-hidden rounded-full bg-primary px-1">
          <Button icon="add" label="New story" onPress={openNewStory} />
        </View>
      </View>
    </Screen>
  );
}
