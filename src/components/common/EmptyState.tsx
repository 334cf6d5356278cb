import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type Tone, TONES } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** An icon's name, or a drawing. */
  artwork: IconName | ReactElement;
  tone?: Tone;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a `ScreenBody` with an empty, finished or failed state. */
export function EmptyState({ title, message, artwork, tone = 'primary', children }: EmptyStateProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className="grow items-center justify-center gap-3 px-2 py-6">
      {typeof artwork === 'string' ? (
        <View className={`h-24 w-24 items-center justify-center rounded-full ${backgroundClass}`}>
          <Icon name={artwork} size={42} color={color} />
        </View>
      ) : (
        artwork
      )}
      <AppText role="heading" variant="title" className="max-w-full pt-3 text-center">
        {title}
      </AppText>
      <AppText color="mutedForeground" className="w-full max-w-[420px] text-center">
        {message}
      </AppText>
      <View className="max-w-full gap-2 pt-3">{children}</View>
    </View>
  );
}

export interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator size="large" color={useColors().primary} aria-label={message} />
      <AppText color="mutedForeground" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
