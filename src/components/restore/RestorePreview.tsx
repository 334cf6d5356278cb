import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../domain/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RestorePlan } from '../../store/actions/restoreActions';
import { AppText, Button, ScreenBody, ScreenFooter } from '../common';
import { BackupStoryList } from './BackupStoryList';

export interface RestorePreviewProps {
  plan: RestorePlan;
  onRestore(): void;
  onPickBackup(): void;
}

export function RestorePreview({ plan, onRestore, onPickBackup }: RestorePreviewProps): ReactElement {
  const { newStories, skippedStories } = plan;
  const hasNewStories = newStories.length > 0;
  const title = hasNewStories
    ? `${formatCount(newStories.length, 'story', 'stories')} to restore`
    : 'Everything is already here';
  useAnnouncement(title);

  return (
    <>
      <ScreenBody>
        <View className="gap-1 px-1">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="mutedForeground">
            {hasNewStories
              ? 'Nothing on this phone is replaced. If a story has changed since the backup, you’ll have both copies.'
              : 'This phone has every story in the backup, word for word.'}
          </AppText>
        </View>
        <BackupStoryList label="Will be added" stories={newStories} />
        <BackupStoryList label="Already here, so skipped" stories={skippedStories} />
        <Button variant="text" size="small" label="Choose another file" onPress={onPickBackup} />
      </ScreenBody>
      {hasNewStories && (
        <ScreenFooter>
          <Button label="Restore" onPress={onRestore} />
        </ScreenFooter>
      )}
    </>
  );
}
