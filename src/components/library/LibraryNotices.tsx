import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { useStores } from '../../context/StoresContext';
import { isBackupDue } from '../../domain/backupReminder';
import { formatCount } from '../../domain/format';
import type { StoryRecords } from '../../domain/records';
import { getStoryContent } from '../../domain/storyContent';
import { useAccount } from '../../hooks/useAccount';
import { useStoryState } from '../../hooks/useStoryState';
import { resetBackupReminder } from '../../store/actions/storyActions';
import { Button, Notice } from '../common';

export function UnreadableRecordsNotice(): ReactElement | null {
  const { unreadableKeys } = useStores();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || unreadableKeys.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={`${formatCount(unreadableKeys.length, 'item')} on this phone couldn’t be read. Nothing was deleted, and everything else is here.`}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

export interface BackupReminderProps {
  records: StoryRecords;
}

export function BackupReminder({ records }: BackupReminderProps): ReactElement | null {
  const storyId = records.story.entity.id;
  const stores = useStores();
  const { navigate } = useNavigation();
  const account = useAccount();
  const backupWordCount = useStoryState(storyId, 'backupWordCount');
  // Counting every answer's words can wait until the Library has been drawn.
  const isReady = useDeferredValue(true, false);
  const isSynced = account !== null && records.story.ownerUid === account.uid;

  if (!isReady || isSynced || !isBackupDue(getStoryContent(records), backupWordCount)) {
    return null;
  }
  return (
    <Notice
      icon="shield-checkmark-outline"
      message="This story has grown, and its newest words are only on this phone."
      onDismiss={() => resetBackupReminder(stores, storyId)}
    >
      <Button variant="text" size="small" label="Export" onPress={() => navigate('Export', { storyId })} />
      <Button variant="text" size="small" label="Set up sync" onPress={() => navigate('Main', { screen: 'Account' })} />
    </Notice>
  );
}
