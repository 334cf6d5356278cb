import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A row whose children move to the next line when large text or a narrow screen leaves no room. */
export function WrappingRow({ className = '', ...viewProps }: ViewProps): ReactElement {
  return <View className={`flex-row flex-wrap items-center gap-2 ${className}`} {...viewProps} />;
}
