import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.4;

/**
 * The text beside a picture in a wrapping row. It takes its own line when the system text is large.
 * It must not shrink: Yoga ignores the basis of a row's only child that both grows and shrinks.
 */
export function TextColumn({ className = '', ...viewProps }: ViewProps): ReactElement {
  const basisClass = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE ? 'basis-full' : 'basis-[9rem]';
  return <View className={`max-w-full grow ${basisClass} ${className}`} {...viewProps} />;
}
