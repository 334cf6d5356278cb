import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { useDebouncedCallback } from '../../hooks/useDebouncedCallback';
import { Icon, IconButton } from '../common';

const QUERY_DELAY_MS = 150;

export interface SearchBarProps {
  label: string;
  onQueryChange(query: string): void;
}

/** The input is uncontrolled and its query debounced, so that a keystroke never waits for a search. */
export function SearchBar({ label, onQueryChange }: SearchBarProps): ReactElement {
  const { goBack } = useNavigation();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);
  const scheduleQuery = useDebouncedCallback(onQueryChange, QUERY_DELAY_MS);

  function changeText(text: string): void {
    setHasText(text !== '');
    scheduleQuery(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    changeText('');
  }

  return (
    <View className="w-full max-w-column flex-row items-center gap-1 self-center py-1 pl-1.5 pr-4">
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <View className="flex-1 flex-row items-center rounded-button border border-border bg-surface pl-3">
        <Icon name="search-outline" color="mutedForeground" />
        <TextInput
          autoFocus
          ref={inputRef}
          aria-label={label}
          placeholder="Search"
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxFontSizeMultiplier={2}
          onChangeText={changeText}
          className="min-h-11 min-w-0 flex-1 p-2 font-sans text-[1rem] text-foreground"
        />
        {hasText && (
          <IconButton icon="close-circle" size={20} color="mutedForeground" label="Clear search" onPress={clearText} />
        )}
      </View>
    </View>
  );
}
