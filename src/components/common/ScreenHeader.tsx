import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { COLUMN_CLASS } from './Screen';

export interface ScreenHeaderProps {
  title?: string;
  /** A modal screen has a Close button in place of Back. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, isModal = false, onBack, trailing }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-13 flex-row items-center gap-1 px-1.5">
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText role="heading" variant="bodyStrong" numberOfLines={1} className="text-center">
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-11 flex-row">{trailing}</View>
    </View>
  );
}

export interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The large title of a bottom tab. */
export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <View className={`min-h-16 flex-row items-center pt-3 ${COLUMN_CLASS}`}>
      <AppText role="heading" variant="display" className="flex-1 px-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
