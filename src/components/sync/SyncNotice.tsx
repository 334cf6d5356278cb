import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStores } from '../../context/StoresContext';
import { useLibrary } from '../../hooks/useLibrary';
import { getBlockingReason } from '../../sync/syncQueue';
import { Button, Notice } from '../common';
import { REJECTION_MESSAGES } from './syncLabels';
import { useStorySyncState } from './useStorySyncState';

export interface SyncNoticeProps {
  storyId: string;
  entityId: string;
}

/** Says what keeps an answer or a chapter from syncing, if anything does. */
export function SyncNotice({ storyId, entityId }: SyncNoticeProps): ReactElement | null {
  const { navigate } = useNavigation();
  const { library } = useStores();
  const isDeviceOnly = useStorySyncState(storyId) === 'deviceOnly';
  const reason = useLibrary(() => {
    const record = library.getRecord(entityId);
    return record && getBlockingReason(record);
  });

  if (reason === 'conflict') {
    return (
      <Notice
        tone="warning"
        icon="copy-outline"
        message="This chapter was also changed on another device. Both versions are safe."
      >
        <Button
          variant="text"
          size="small"
          label="Compare versions"
          onPress={() => navigate('Conflict', { storyId, chapterId: entityId })}
        />
      </Notice>
    );
  }
  if (!reason || isDeviceOnly) {
    return null;
  }
  const message = `Saved on this device, but not synced. ${REJECTION_MESSAGES[reason]}`;
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}
