import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LoadingState, Screen, ScreenBody, ScreenHeader } from '../components/common';
import { RestoreMessage } from '../components/restore/RestoreMessage';
import { RestorePreview } from '../components/restore/RestorePreview';
import { useRestore } from '../components/restore/useRestore';
import { formatCount } from '../domain/format';
import type { StoryRecords } from '../domain/records';

function describeLocations(stories: StoryRecords[]): string {
  const trashedCount = stories.filter(({ story }) => story.entity.deletedAt !== null).length;
  const trashNote = ` ${formatCount(trashedCount, 'story is', 'stories are')} in Trash, as in the backup.`;
  return `Every word is saved on this phone.${trashedCount > 0 ? trashNote : ''}`;
}

function RestoreStep(): ReactElement {
  const { navigate } = useNavigation();
  const { state, pickBackup, applyPlan } = useRestore();

  switch (state.step) {
    case 'start':
      return (
        <RestoreMessage
          artwork="archive-outline"
          title="Bring your stories back"
          message="Choose the Quillstep backup whose name ends in .json. You’ll see what it holds before anything is added."
          action={{ icon: 'folder-open-outline', label: 'Choose a backup', onPress: pickBackup }}
        />
      );
    case 'reading':
      return (
        <ScreenBody>
          <LoadingState message="Checking your backup…" />
        </ScreenBody>
      );
    case 'failed':
      return (
        <RestoreMessage
          artwork="alert-circle-outline"
          tone="warning"
          title="Nothing was changed"
          message={state.message}
          action={{ icon: 'folder-open-outline', label: 'Choose another file', onPress: pickBackup }}
        />
      );
    case 'preview':
      return <RestorePreview plan={state.plan} onRestore={() => applyPlan(state.plan)} onPickBackup={pickBackup} />;
    case 'restoring':
      return (
        <ScreenBody>
          <LoadingState
            message={`Restoring story ${state.storedCount + 1} of ${state.storyCount}…\nPlease keep Quillstep open.`}
          />
        </ScreenBody>
      );
    case 'done':
      return (
        <RestoreMessage
          artwork="checkmark"
          tone="success"
          title={`${formatCount(state.plan.newStories.length, 'story', 'stories')} restored`}
          message={describeLocations(state.plan.newStories)}
          action={{ label: 'Go to Library', onPress: () => navigate('Main', { screen: 'Library' }, { pop: true }) }}
        />
      );
  }
}

export function RestoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Restore" />
      <RestoreStep />
    </Screen>
  );
}
