import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { classifyFailure, describeFailure, type FailureMessages } from '../../api/failures';
import { SheetClosingContext, useSheet } from '../../context/SheetContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useToast } from '../../hooks/useToast';
import { Button, Notice } from '../common';
import { type ConfirmSheetProps, Sheet } from '../sheets';

export interface RequestSheetProps extends ConfirmSheetProps {
  onConfirm(): Promise<void>;
  successMessage: string;
  failureMessages?: FailureMessages;
  children?: ReactNode;
}

/** A confirmation that stays open while `onConfirm` runs, and shows its failure, in a toast if it was closed. */
export function RequestSheet(props: RequestSheetProps): ReactElement {
  const { title, message, confirmLabel, isDestructive, onConfirm, successMessage, failureMessages, children } = props;
  const { closeSheet } = useSheet();
  const isClosing = useContext(SheetClosingContext);
  const { showToast, showErrorToast } = useToast();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => showToast(successMessage),
    onError(requestError) {
      if (isClosing) {
        showErrorToast(describeFailure(requestError, failureMessages));
      }
    },
  });
  const errorMessage = error ? describeFailure(error, failureMessages) : undefined;
  useAnnouncement(errorMessage);

  function handleSettled(_result: unknown, requestError: Error | null): void {
    // After a 401 the sheet would cover the Sign in screen.
    if (!requestError || classifyFailure(requestError) === 'unauthorized') {
      closeSheet();
    }
  }

  return (
    <Sheet title={title} message={message} isScrimDisabled={isPending}>
      {children}
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      <View className="gap-2 pt-2">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isPending}
          onPress={() => mutate(undefined, { onSettled: handleSettled })}
        />
        <Button variant="neutral" label="Cancel" isDisabled={isPending} onPress={closeSheet} />
      </View>
    </Sheet>
  );
}
