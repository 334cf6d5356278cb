import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

export interface EntranceProps {
  children: ReactNode;
  fromX?: number;
  fromScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Springs its children into position on mount. Reanimated skips the motion under the reduce-motion setting. */
export function Entrance({ children, fromX = 0, fromScale = 1, style }: EntranceProps): ReactElement {
  const remaining = useSharedValue(1);
  useEffect(() => remaining.set(withSpring(0, { duration: 280, dampingRatio: 0.75 })), [remaining]);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fromX * remaining.value }, { scale: 1 + (fromScale - 1) * remaining.value }],
  }));
  return <Animated.View style={[style, motionStyle]}>{children}</Animated.View>;
}
