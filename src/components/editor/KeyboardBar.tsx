import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, WrappingRow } from '../common';

export interface KeyboardBarProps {
  status: ReactNode;
  action?: ReactNode;
}

/** The row between an editor and the open keyboard. */
export function KeyboardBar({ status, action }: KeyboardBarProps): ReactElement {
  return (
    <View className="w-full max-w-column flex-row items-center gap-2 self-center py-1.5 pl-2 pr-4">
      <IconButton icon="chevron-down" color="mutedForeground" label="Hide keyboard" onPress={Keyboard.dismiss} />
      <WrappingRow className="flex-1 justify-between">
        <View className="min-w-20 flex-1 flex-row flex-wrap items-center gap-x-2">{status}</View>
        {action}
      </WrappingRow>
    </View>
  );
}
