import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Card,
  type IconName,
  IconTile,
  LegalLinks,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../components/common';

const TOPICS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'ribbon-outline',
    title: 'You own what you write',
    text: 'There are no adverts, and your writing is never sold or used for advertising. You can read and export all of it at any time, for free.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Stories on this device',
    text: 'They leave this phone only when you export them. They aren’t in your phone’s cloud backup, so export a copy now and then. History and Progress always stay here.',
  },
  {
    icon: 'cloud-outline',
    title: 'Stories in your account',
    text: 'They’re encrypted on their way to our server, and kept there so that your other devices can have them. We use your email address to send your sign-in code, and keep only a scrambled form of it.',
  },
  {
    icon: 'sparkles-outline',
    title: 'AI help',
    text: 'Nothing is sent until you ask for help and agree, story by story. Then that story’s text goes to our AI provider, without your account details. Nothing changes unless you accept it.',
  },
  {
    icon: 'swap-vertical-outline',
    title: 'What else is sent',
    text: 'Quillstep checks our server for new questions. When you’re signed in, it also sends your purchase receipts, the app’s version and a random number for this device.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your account',
    text: 'It erases your data from our server at once, and from our backups within 30 days. The stories on this phone stay.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Your words and privacy" />
      <ScreenBody>
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title}>
            <View className="flex-row items-center gap-3">
              <IconTile symbol={icon} />
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
            </View>
            <AppText color="mutedForeground">{text}</AppText>
          </Card>
        ))}
        <LegalLinks />
      </ScreenBody>
    </Screen>
  );
}
