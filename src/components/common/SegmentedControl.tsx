import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../constants/theme';
import { AppText } from './AppText';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-button bg-muted p-0.5">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow items-center justify-center rounded-tile px-3 active:opacity-70 ${isSelected ? 'bg-surface dark:bg-mutedForeground/25' : 'bg-muted'}`}
            style={isSelected ? SHADOWS.card : undefined}
          >
            <AppText variant="captionStrong" color={isSelected ? 'foreground' : 'mutedForeground'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
