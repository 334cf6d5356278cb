import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listActiveStories } from '../../domain/storyContent';
import { useLibrary } from '../../hooks/useLibrary';
import { AppText, Button, Caption, Card, IconTile, TextColumn } from '../common';

export function SignInCard(): ReactElement {
  const { navigate } = useNavigation();
  const hasAccountStory = useLibrary(library => listActiveStories(library).some(({ story }) => story.ownerUid));
  return (
    <Card>
      <View className="flex-row flex-wrap items-start gap-3">
        <IconTile symbol={hasAccountStory ? 'pause-circle-outline' : 'cloud-done-outline'} />
        <TextColumn className="gap-1">
          <AppText role="heading" variant="heading">
            {hasAccountStory ? 'Sync is paused' : 'Keep your stories safe'}
          </AppText>
          <Caption>
            {hasAccountStory
              ? 'Your writing is saved on this device. Sign in again to bring your account up to date.'
              : 'With a free account, your writing outlasts this phone and you can carry on from another device.'}
          </Caption>
        </TextColumn>
      </View>
      <Button label="Sign in" onPress={() => navigate('SignIn')} />
    </Card>
  );
}
