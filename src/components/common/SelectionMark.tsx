import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';

export interface Selection {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
}

const ICONS: Record<'radio' | 'checkbox', { checked: IconName; unchecked: IconName }> = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
};

const THUMB_TRAVEL = 20;

function SwitchMark({ isChecked }: Pick<Selection, 'isChecked'>): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View className={`h-8 w-13 flex-row rounded-full p-1 ${isChecked ? 'bg-primary' : 'bg-mutedForeground/40'}`}>
      <Animated.View style={thumbStyle}>
        <View className={`h-6 w-6 rounded-full ${isChecked ? 'bg-onPrimary' : 'bg-onCover'}`} />
      </Animated.View>
    </View>
  );
}

/** Draws the state of a choice. The pressable row around it carries the role and the label. */
export function SelectionMark({ role, isChecked }: Selection): ReactElement {
  if (role === 'switch') {
    return <SwitchMark isChecked={isChecked} />;
  }
  const { checked, unchecked } = ICONS[role];
  return <Icon name={isChecked ? checked : unchecked} size={24} color={isChecked ? 'primary' : 'mutedForeground'} />;
}
