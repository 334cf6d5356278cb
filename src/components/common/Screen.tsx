import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInset } from './BottomInset';

/** Centres content in a readable column on tablets, inside the screen margin. */
export const COLUMN_CLASS = 'w-full max-w-column self-center px-4';

export interface ScreenProps {
  children: ReactNode;
  background?: 'background' | 'surface';
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
}

/** The root of every screen. It keeps its children inside the safe area and above the keyboard. */
export function Screen({ children, background = 'background', hasTabBar = false }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'surface' ? 'bg-surface' : 'bg-background'}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
      {!hasTabBar && <BottomInset />}
    </View>
  );
}

export interface ScreenSectionProps {
  children: ReactNode;
  className?: string;
}

/** The scrolling part of a screen. */
export function ScreenBody({ children, className = '' }: ScreenSectionProps): ReactElement {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow" keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View className={`grow gap-3 pb-4 pt-2 ${COLUMN_CLASS} ${className}`}>{children}</View>
    </ScrollView>
  );
}

/** Pins a screen's main actions below its body. */
export function ScreenFooter({ children, className = '' }: ScreenSectionProps): ReactElement {
  return <View className={`gap-2 pb-3 pt-2 ${COLUMN_CLASS} ${className}`}>{children}</View>;
}
