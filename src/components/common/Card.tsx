import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from '../../constants/theme';

/** `className` replaces the default padding and gap. */
export function Card({ className = 'gap-3 p-4', ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return <View className={`rounded-card bg-surface ${className}`} style={SHADOWS.card} {...viewProps} />;
}
