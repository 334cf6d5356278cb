import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AppText, type IconName, IconTile } from '../common';

export interface StepHeadingProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepHeading({ icon, title, children }: StepHeadingProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View className="gap-2 px-1 py-2">
      {!isKeyboardVisible && (
        <View className="flex-row pb-1">
          <IconTile symbol={icon} />
        </View>
      )}
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="mutedForeground">{children}</AppText>
    </View>
  );
}
