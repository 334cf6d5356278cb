import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Caption } from '../common';
import { CODE_LENGTH, normalizeCode } from './signInInput';

// iOS sends no touches to a view whose opacity is 0.01 or less, which would prevent pasting.
const INVISIBLE_INPUT_STYLE = { color: 'transparent', opacity: 0.02 } as const;

export interface CodeFieldProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One box for each digit, drawn under a single input, so that pasting, autofill and screen readers work. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;
  const inactiveBorderClass = error ? 'border-danger' : 'border-border';
  useAnnouncement(error);

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-16 flex-1 items-center justify-center rounded-button border-2 bg-surface ${index === activeIndex ? 'border-primary' : inactiveBorderClass}`}
            >
              {index === activeIndex && index === code.length ? (
                <View className="h-6 w-0.5 bg-primary" />
              ) : (
                <AppText variant="title">{code[index]}</AppText>
              )}
            </View>
          ))}
        </View>
        {/* It has no `maxLength`, which would cut a pasted code that contains spaces. */}
        <TextInput
          autoFocus
          aria-label={`${CODE_LENGTH}-digit code`}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={text => onChange(normalizeCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute inset-0"
          style={INVISIBLE_INPUT_STYLE}
        />
      </View>
      {error !== undefined && (
        <Caption color="danger" className="px-1">
          {error}
        </Caption>
      )}
    </View>
  );
}
