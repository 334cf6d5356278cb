import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-card px-3 py-1 ${backgroundClass}`}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
