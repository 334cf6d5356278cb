import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark } from '../components/app/AppMark';
import { AppText, Button, CoverFan, EmptyState, ListRow, Screen, ScreenBody, ScreenFooter } from '../components/common';
import { useStores } from '../context/StoresContext';
import { useSetting } from '../hooks/useSetting';

export function WelcomeScreen(): ReactElement {
  const { settings } = useStores();

  if (useSetting('ageAnswer') === 'minor') {
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            artwork="hourglass-outline"
            title="Quillstep is for adults"
            message="You need to be 18 or over to use it. Your story will keep until then."
          />
        </ScreenBody>
        <ScreenFooter>
          <Button
            variant="text"
            label="I tapped that by mistake"
            onPress={() => settings.updateRow({ ageAnswer: null })}
          />
        </ScreenFooter>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenBody className="justify-center">
        <View className="flex-row items-center justify-center gap-2 py-2">
          <AppMark />
          <AppText variant="heading">Quillstep</AppText>
        </View>
        <CoverFan />
        <AppText role="heading" variant="display" className="pt-4 text-center">
          {'Write your book,\none question at a time'}
        </AppText>
        <View className="w-full max-w-[360px] self-center">
          <ListRow symbol="chatbubble-ellipses-outline" title="No plan needed" subtitle="Type or speak your answers." />
          <View className="-my-2">
            <ListRow symbol="albums-outline" title="Watch it take shape" subtitle="Your answers become chapters." />
          </View>
          <ListRow symbol="lock-closed-outline" title="Your words stay yours" subtitle="No adverts. Never sold." />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label="I’m 18 or over" onPress={() => settings.updateRow({ ageAnswer: 'adult' })} />
        <Button
          variant="text"
          size="small"
          label="I’m under 18"
          onPress={() => settings.updateRow({ ageAnswer: 'minor' })}
        />
      </ScreenFooter>
    </Screen>
  );
}
