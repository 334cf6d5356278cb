import { memo, type ReactElement, useEffect, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useColors } from '../../hooks/useColors';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useLibrary } from '../../hooks/useLibrary';
import { useProseClass } from '../../hooks/useProseClass';
import { createEditorSession } from '../../store/editorSession';

export interface ProseEditorProps {
  /** The id of an answer or a chapter. */
  entityId: string;
  /** Creates the entity at the first save, when it does not exist yet. Read once for each `entityId`. */
  createEntity?(): void;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
}

interface ProseInputProps extends ProseEditorProps {
  onBlur(): void;
  onStale(): void;
}

// The input is uncontrolled because setting `value` ends iOS dictation and slows long drafts. Its
// `defaultValue` never changes, since React Native would send a changed one to the native input.
function ProseInput({
  entityId,
  createEntity,
  label,
  placeholder,
  autoFocus,
  onBlur,
  onStale,
}: ProseInputProps): ReactElement {
  const stores = useStores();
  const colors = useColors();
  const proseClass = useProseClass();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [session] = useState(() => createEditorSession(stores, entityId, createEntity));
  const isStale = useLibrary(session.isStale);

  useAppStateChange(session.commitText);
  useEffect(() => session.commitText, [session]);
  useEffect(() => {
    if (isStale) {
      onStale();
    }
  }, [isStale, onStale]);

  function handleBlur(): void {
    session.commitText();
    onBlur();
  }

  // Out of the layout flow, the input cannot grow with its text. It scrolls instead, and keeps the caret in view.
  return (
    <View className={`grow ${isKeyboardVisible ? 'min-h-10' : 'min-h-40'}`}>
      <View className="absolute inset-0">
        <TextInput
          multiline
          aria-label={label}
          autoFocus={autoFocus}
          defaultValue={session.initialText}
          onChangeText={session.changeText}
          onBlur={handleBlur}
          placeholder={placeholder}
          placeholderTextColor={colors.mutedForeground}
          cursorColor={colors.primary}
          textAlignVertical="top"
          maxFontSizeMultiplier={2}
          className={`flex-1 p-0 ${proseClass}`}
          style={{ color: colors.foreground }}
        />
      </View>
    </View>
  );
}

/** An autosaving editor that fills its parent. Text changed from outside it remounts the input. */
export const ProseEditor = memo(function Editor(props: ProseEditorProps): ReactElement {
  const [revision, setRevision] = useState(0);
  const [autoFocus, setAutoFocus] = useState(props.autoFocus);
  // React Native writes `defaultValue` back to the native input when the text's colour or size changes,
  // which would undo all typing. Such a change therefore remounts the input with the current text.
  const appearance = [useColors().foreground, useWindowDimensions().fontScale, useProseClass()];
  return (
    <ProseInput
      key={[props.entityId, revision, ...appearance].join()}
      {...props}
      autoFocus={autoFocus}
      onBlur={() => setAutoFocus(false)}
      onStale={() => setRevision(revision + 1)}
    />
  );
});
