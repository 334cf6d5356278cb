import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Caption, EmptyState, Icon, Screen, ScreenBody, ScreenHeader } from '../components/common';
import { ExportFooter } from '../components/export/ExportFooter';
import { FormatSection } from '../components/export/FormatSection';
import { ScopeSection } from '../components/export/ScopeSection';
import { TitlePageSection } from '../components/export/TitlePageSection';
import { useExportSelection } from '../components/export/useExportSelection';
import { useOpenNewStory } from '../hooks/useStoryAccess';
import type { RootScreenProps } from '../navigation/routes';

export function ExportScreen({ route }: RootScreenProps<'Export'>): ReactElement {
  const { scopeProps, formatProps, titlePageStories, request } = useExportSelection(route.params.storyId);
  const openNewStory = useOpenNewStory();

  if (request.stories.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Export" />
        <ScreenBody>
          <EmptyState
            artwork="share-outline"
            title="Nothing to export yet"
            message="Once you’ve started a story, you can take a copy of every word from here."
          >
            <Button icon="add" label="New story" onPress={openNewStory} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Export" />
      <ScreenBody>
        <ScopeSection {...scopeProps} />
        <FormatSection {...formatProps} />
        {titlePageStories.length > 0 && <TitlePageSection stories={titlePageStories} />}
        <View className="flex-row items-center gap-2 px-1">
          <Icon name="lock-closed-outline" size={16} color="mutedForeground" />
          <Caption className="flex-1">Your writing is yours. Exporting is always free.</Caption>
        </View>
      </ScreenBody>
      <ExportFooter request={request} />
    </Screen>
  );
}
