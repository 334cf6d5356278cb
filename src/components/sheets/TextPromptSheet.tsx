import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useContext } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { SheetClosingContext, useSheet } from '../../context/SheetContext';
import type { LineSchema } from '../../domain/inputSchemas';
import { Button, TextField } from '../common';
import { Sheet } from './Sheet';

export interface TextPromptSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  schema: LineSchema;
  submitLabel?: string;
  onSubmit(text: string): void;
}

export function TextPromptSheet({
  title,
  message,
  label,
  placeholder,
  initialText = '',
  schema,
  submitLabel = 'Save',
  onSubmit,
}: TextPromptSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const isClosing = useContext(SheetClosingContext);
  const { control, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  const submitForm = handleSubmit(({ text }) => {
    // The Return key still works while the sheet slides away.
    if (!isClosing) {
      closeSheet();
      onSubmit(text);
    }
  });

  return (
    <Sheet title={title} message={message} isScrimDisabled={fieldState.isDirty}>
      <TextField
        autoFocus
        isSerif
        ref={field.ref}
        label={label}
        placeholder={placeholder}
        value={field.value}
        error={fieldState.error?.message}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </Sheet>
  );
}
