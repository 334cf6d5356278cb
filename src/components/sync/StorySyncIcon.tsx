import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../common';
import { describeSyncState } from './syncLabels';
import { useStorySyncState } from './useStorySyncState';

export interface StorySyncIconProps {
  storyId: string;
}

export function StorySyncIcon({ storyId }: StorySyncIconProps): ReactElement {
  const { text, icon, color } = describeSyncState(useStorySyncState(storyId));
  return (
    <View role="img" aria-label={text}>
      <Icon name={icon} size={16} color={color} />
    </View>
  );
}
