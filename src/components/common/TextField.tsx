import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { Caption } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Sets the text in the book face, for titles. */
  isSerif?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, isSerif = false, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  // These sizes set no line height, which would misalign a single-line input on iOS.
  const fontClass = isSerif ? 'font-serif-semibold text-[1.125rem]' : 'font-sans text-[1rem]';
  return (
    <View className="gap-2">
      <Caption variant="captionStrong" className="px-1" aria-hidden>
        {label}
      </Caption>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedForeground}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-h-14 rounded-button border-2 bg-surface px-4 py-3 text-foreground ${fontClass} ${error ? 'border-danger' : validBorderClass}`}
        {...inputProps}
      />
      {error !== undefined && (
        <Caption color="danger" className="px-1">
          {error}
        </Caption>
      )}
    </View>
  );
}
