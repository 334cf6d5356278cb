import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ColorName } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { Caption, Icon, type IconName } from '../common';

const STATES: Record<'saved' | 'saving' | 'failed', { label: string; icon: IconName; color: ColorName }> = {
  saved: { label: 'Saved', icon: 'checkmark-circle', color: 'success' },
  saving: { label: 'Saving', icon: 'ellipsis-horizontal-circle', color: 'mutedForeground' },
  failed: { label: 'Couldn’t save', icon: 'alert-circle', color: 'danger' },
};

export interface SaveIndicatorProps {
  /** "Saved" is not shown beside an empty editor. */
  hasText: boolean;
}

export function SaveIndicator({ hasText }: SaveIndicatorProps): ReactElement | null {
  const { editors, writeQueue } = useStores();
  const hasUnsavedText = useStore(editors.status, status => status.hasUnsavedText);
  const hasFailed = useStore(writeQueue.status, status => status.hasFailed);
  if (!hasText && !hasUnsavedText) {
    return null;
  }
  const progressState = hasUnsavedText ? STATES.saving : STATES.saved;
  const { label, icon, color } = hasFailed ? STATES.failed : progressState;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Caption color={color}>{label}</Caption>
    </View>
  );
}
