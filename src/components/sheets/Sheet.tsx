import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, type Text, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../context/ServicesContext';
import { SheetClosingContext, useSheet } from '../../context/SheetContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText, BottomInset, IconButton, TextColumn } from '../common';

export const SHEET_CLOSE_DURATION_MS = 160;

const PANEL_STYLE = { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export interface SheetProps {
  title: string;
  message?: string;
  /** A cover or an icon beside the title. */
  leading?: ReactNode;
  children: ReactNode;
  /** Replaces `closeSheet`, for a sheet that is a navigation route. */
  onClose?(): void;
  /** Keeps a stray tap outside the sheet, or on Android's back button, from discarding typed text. */
  isScrimDisabled?: boolean;
}

export function Sheet({
  title,
  message,
  leading,
  children,
  onClose,
  isScrimDisabled = false,
}: SheetProps): ReactElement {
  const { screenReader } = useServices();
  const { closeSheet } = useSheet();
  const isClosing = useContext(SheetClosingContext);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const titleRef = useRef<Text>(null);
  const progress = useSharedValue(0);
  const handleClose = onClose ?? closeSheet;

  useHardwareBack(isScrimDisabled);

  useEffect(() => {
    progress.set(
      isClosing
        ? withTiming(0, { duration: SHEET_CLOSE_DURATION_MS })
        : withSpring(1, { duration: 260, dampingRatio: 1 }),
    );
  }, [isClosing, progress]);

  useEffect(() => {
    if (titleRef.current) {
      screenReader.focusElement(titleRef.current);
    }
  }, [screenReader]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.value) * height }] }));

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-label={title}
      className="flex-1 justify-end overflow-hidden"
      style={{ paddingTop: top + 24 }}
      onAccessibilityEscape={handleClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={isScrimDisabled}
          onPress={() => handleClose()}
          className="flex-1 bg-scrim/50"
        />
      </Animated.View>
      <Animated.View style={[PANEL_STYLE, slideStyle]}>
        <View className="shrink rounded-t-sheet bg-surface">
          <View className="my-2 h-1 w-10 self-center rounded-full bg-border" />
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View className="gap-3 px-4 pb-4">
              <View className="-mr-2 flex-row">
                <View className="flex-1 flex-row flex-wrap gap-4 pl-1 pt-1.5">
                  {leading}
                  <TextColumn className="gap-1">
                    <AppText ref={titleRef} role="heading" variant="title" numberOfLines={4}>
                      {title}
                    </AppText>
                    {message !== undefined && <AppText color="mutedForeground">{message}</AppText>}
                  </TextColumn>
                </View>
                <IconButton icon="close" color="mutedForeground" label="Close" onPress={handleClose} />
              </View>
              {children}
            </View>
          </ScrollView>
          <BottomInset />
        </View>
      </Animated.View>
    </View>
  );
}
