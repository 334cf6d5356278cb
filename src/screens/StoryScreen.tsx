import type { ComponentType, ReactElement } from 'react';

import { formatCounter } from '../components/capture/CaptureCounter';
import { MenuButton, MissingScreen, Screen, ScreenHeader } from '../components/common';
import { StoryMenuSheet } from '../components/story/StoryMenuSheet';
import { StoryTabs } from '../components/story/StoryTabs';
import { useSheet } from '../context/SheetContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useStoryContent } from '../hooks/useLibrary';
import { useQuestionBank } from '../hooks/useQuestionBank';
import { getResumeTab, useStoryNavigation } from '../hooks/useStoryNavigation';
import { useStoryState } from '../hooks/useStoryState';
import type { RootScreenProps, StoryTabProps } from '../navigation/routes';
import { getCaptureProgress } from '../questions/captureFlow';
import type { StoryTab } from '../store/preferenceStores';
import { CaptureScreen } from './CaptureScreen';
import { GapsScreen } from './GapsScreen';
import { ShapeScreen } from './ShapeScreen';
import { WriteScreen } from './WriteScreen';

const TAB_SCREENS: Record<StoryTab, ComponentType<StoryTabProps>> = {
  capture: CaptureScreen,
  shape: ShapeScreen,
  gaps: GapsScreen,
  write: WriteScreen,
};

export function StoryScreen({ route }: RootScreenProps<'Story'>): ReactElement {
  const { storyId } = route.params;
  const content = useStoryContent(storyId);
  const storedTab = useStoryState(storyId, 'tab');
  const bank = useQuestionBank();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { selectTab } = useStoryNavigation();
  const { showSheet } = useSheet();

  if (!content) {
    return <MissingScreen subject="story" />;
  }
  const { story } = content;
  const tab = getResumeTab(content, storedTab);
  const TabScreen = TAB_SCREENS[tab];

  return (
    <Screen>
      {tab === 'capture' && isKeyboardVisible ? (
        <ScreenHeader title={formatCounter(getCaptureProgress(bank, content))} />
      ) : (
        <>
          <ScreenHeader
            title={story.title}
            trailing={<MenuButton subject="this story" onPress={() => showSheet(<StoryMenuSheet story={story} />)} />}
          />
          <StoryTabs selectedTab={tab} onSelect={nextTab => selectTab(storyId, nextTab)} />
        </>
      )}
      <TabScreen content={content} />
    </Screen>
  );
}
