import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useOpenNewStory } from '../../hooks/useStoryAccess';
import { Button, CoverFan, EmptyState, Notice, ScreenBody } from '../common';
import { UnreadableRecordsNotice } from './LibraryNotices';

export function EmptyLibrary(): ReactElement {
  const { navigate } = useNavigation();
  const openNewStory = useOpenNewStory();
  const account = useAccount();
  const hasPulled = useStore(useStores().hasPulled);
  return (
    <ScreenBody>
      <UnreadableRecordsNotice />
      {account && !hasPulled && (
        <Notice
          icon="cloud-download-outline"
          message="Checking your account for stories. Any you’ve saved there will appear here."
        />
      )}
      <EmptyState
        artwork={<CoverFan />}
        title="Start your first story"
        message="You don’t need an outline or an opening line. We’ll begin with one easy question."
      >
        <Button icon="add" label="New story" className="mb-2 self-center" onPress={openNewStory} />
        <View>
          <Button variant="text" size="small" label="Restore from a backup" onPress={() => navigate('Restore')} />
          {!account && (
            <Button variant="text" size="small" label="I already have an account" onPress={() => navigate('SignIn')} />
          )}
        </View>
      </EmptyState>
    </ScreenBody>
  );
}
