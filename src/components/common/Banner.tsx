import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Tone, TONES } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BannerProps {
  icon: IconName;
  message: string;
  tone: Tone;
  trailing?: ReactNode;
}

/** An app-wide strip above every screen. */
export function Banner({ icon, message, tone, trailing }: BannerProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { backgroundClass, color } = TONES[tone];
  useAnnouncement(message);
  return (
    <View className={backgroundClass} style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-center gap-2 px-4">
        <Icon name={icon} size={18} color={color} />
        <AppText variant="captionStrong" color={color} className="shrink py-2">
          {message}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}
