import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { ListRow, type ListRowProps } from '../common';
import { Sheet } from './Sheet';

export interface MenuItem extends ListRowProps {
  onPress(): void;
}

export interface MenuSheetProps {
  title: string;
  message?: string;
  /** `false` entries are left out, so that an item can be conditional. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, message, items }: MenuSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title} message={message}>
      <View className="-mx-3">
        {items
          .filter(item => item !== false)
          .map((item, index) => (
            <View key={index} className="-my-1">
              <ListRow
                trailing={item.selection ? undefined : null}
                {...item}
                onPress={() => {
                  closeSheet();
                  item.onPress();
                }}
              />
            </View>
          ))}
      </View>
    </Sheet>
  );
}
