import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

export interface ChoiceCardProps extends Omit<ListRowProps, 'selection'> {
  isSelected: boolean;
  onPress(): void;
}

export function getChoiceFrameClass(isSelected: boolean): string {
  return `rounded-card border-2 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-border/60 bg-surface'}`;
}

/** One outlined option of a radio group. */
export function ChoiceCard({ isSelected, ...rowProps }: ChoiceCardProps): ReactElement {
  return (
    <View className={getChoiceFrameClass(isSelected)}>
      <ListRow {...rowProps} selection={{ role: 'radio', isChecked: isSelected }} />
    </View>
  );
}
