import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { WrappingRow } from './WrappingRow';

export interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  onDismiss?(): void;
  /** Small text buttons. */
  children?: ReactNode;
}

/** A tinted message inside a screen. */
export function Notice({ icon, message, tone = 'primary', onDismiss, children }: NoticeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`flex-row rounded-card pl-4 ${onDismiss ? 'pr-1' : 'pr-4'} ${backgroundClass}`}>
      <View className="pt-3">
        <Icon name={icon} color={color} />
      </View>
      <View className={`flex-1 pt-3 ${children ? 'pb-0' : 'pb-3'}`}>
        <AppText variant="caption" className="pl-3">
          {message}
        </AppText>
        <WrappingRow>{children}</WrappingRow>
      </View>
      {onDismiss && <IconButton icon="close" size={18} color="mutedForeground" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}
