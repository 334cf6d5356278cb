import type { ReactElement } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = { primary: 'bg-primary', success: 'bg-success', star: 'bg-star' };

export interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  color?: keyof typeof FILL_CLASSES;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  total,
  color = 'primary',
  className = '',
}: ProgressBarProps): ReactElement {
  const percentage = total > 0 ? Math.min(100, Math.ceil((value / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`h-1.5 overflow-hidden rounded-full bg-border ${className}`}
    >
      <View className={`h-full rounded-full ${FILL_CLASSES[color]}`} style={{ width: `${percentage}%` }} />
    </View>
  );
}
