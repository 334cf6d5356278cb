import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { STORY_TABS, type StoryTab } from '../../store/preferenceStores';
import { AppText } from '../common';

const TAB_LABELS: Record<StoryTab, string> = { capture: 'Capture', shape: 'Shape', gaps: 'Gaps', write: 'Write' };

export interface StoryTabsProps {
  selectedTab: StoryTab;
  onSelect(tab: StoryTab): void;
}

export function StoryTabs({ selectedTab, onSelect }: StoryTabsProps): ReactElement {
  return (
    <View className="border-b border-border">
      <View role="tablist" className="w-full max-w-column flex-row self-center px-2">
        {STORY_TABS.map(tab => {
          const isSelected = tab === selectedTab;
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              className="min-h-11 grow items-center justify-end active:opacity-60"
            >
              <View className="gap-2">
                <AppText
                  variant={isSelected ? 'bodyStrong' : 'body'}
                  color={isSelected ? 'primary' : 'mutedForeground'}
                  maxFontSizeMultiplier={1.3}
                >
                  {TAB_LABELS[tab]}
                </AppText>
                <View className={`h-[3px] rounded-t-mark ${isSelected ? 'bg-primary' : 'bg-primary/0'}`} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
