import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { useSyncEngine } from '../../context/SyncEngineContext';
import type { Story } from '../../domain/entities';
import { useToast } from '../../hooks/useToast';
import { disableStorySync, enableStorySync } from '../../store/actions/syncActions';
import { isAwaitingFirstUpload } from '../../sync/syncQueue';
import { BookCover, ListRow } from '../common';
import { RequestSheet } from './RequestSheet';
import { describeSyncState } from './syncLabels';
import { useManualSync } from './useManualSync';
import { useStorySyncState } from './useStorySyncState';

export interface StorySyncRowProps {
  story: Story;
  uid: string;
}

export function StorySyncRow({ story, uid }: StorySyncRowProps): ReactElement {
  const stores = useStores();
  const engine = useSyncEngine();
  const { showSheet } = useSheet();
  const { showErrorToast } = useToast();
  const manualSync = useManualSync(uid);
  const state = useStorySyncState(story.id);
  const isEnabled = state !== 'deviceOnly';

  async function disableSync(): Promise<void> {
    // Another device may have pushed while the sheet was open.
    await engine.runCycle();
    disableStorySync(stores, story.id);
  }

  function showConfirmation(): void {
    showSheet(
      <RequestSheet
        title="Stop syncing this story?"
        message={`“${story.title}” will be removed from your account. It stays on this device and any other that has it, but changes no longer pass between them.`}
        confirmLabel="Stop syncing"
        successMessage="This story is now on this device only"
        onConfirm={disableSync}
      />,
    );
  }

  function toggleSync(): void {
    if (!isEnabled) {
      enableStorySync(stores, story.id).catch(() => showErrorToast('Couldn’t turn on sync. Please try again.'));
    } else if (isAwaitingFirstUpload(stores, uid, story.id)) {
      // A cycle would upload the text that the writer is trying to keep on the device.
      disableStorySync(stores, story.id);
    } else {
      manualSync.mutate(undefined, { onSuccess: showConfirmation });
    }
  }

  return (
    <ListRow
      title={story.title}
      subtitle={manualSync.isPending ? 'Getting the latest changes…' : describeSyncState(state).text}
      leading={<BookCover kind={story.kind} width={30} />}
      selection={{ role: 'switch', isChecked: isEnabled }}
      isDisabled={manualSync.isPending}
      onPress={toggleSync}
    />
  );
}
