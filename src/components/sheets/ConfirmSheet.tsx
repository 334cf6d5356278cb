import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { Button } from '../common';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { closeSheet } = useSheet();

  function handleConfirm(): void {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title} message={message}>
      <View className="gap-2 pt-2">
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
        <Button variant="neutral" label="Cancel" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}
