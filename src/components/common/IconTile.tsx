import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  /** An icon's name, or a number such as a chapter's. */
  symbol: IconName | number;
  tone?: Tone;
}

export function IconTile({ symbol, tone = 'primary' }: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`min-h-10 min-w-10 items-center justify-center rounded-tile px-1 ${backgroundClass}`}>
      {typeof symbol === 'number' ? (
        <AppText variant="heading" color={color}>
          {symbol}
        </AppText>
      ) : (
        <Icon name={symbol} color={color} />
      )}
    </View>
  );
}
