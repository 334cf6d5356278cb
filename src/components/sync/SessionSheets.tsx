import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Account } from '../../domain/account';
import { formatCount } from '../../domain/format';
import { useLibrary } from '../../hooks/useLibrary';
import { useSessionContext } from '../../hooks/useSessionContext';
import { deleteAccount, listFullySyncedStoryIds, signOut, signOutAndRemoveStories } from '../../sync/session';
import { listAccountStories } from '../../sync/syncQueue';
import { getChoiceFrameClass, ListRow, Notice } from '../common';
import { ManagePlanButton } from '../purchases/ManagePlanButton';
import { RequestSheet } from './RequestSheet';

const STORAGE_FAILURE_MESSAGE =
  'Your stories couldn’t be saved to this device, so your account wasn’t deleted. Free up some space and try again.';

export interface SessionSheetProps {
  account: Account;
}

export function SignOutSheet({ account: { uid } }: SessionSheetProps): ReactElement {
  const context = useSessionContext();
  const storyCount = useLibrary(() => listAccountStories(context.stores, uid).length);
  const syncedCount = useLibrary(() => listFullySyncedStoryIds(context.stores, uid).length);
  const [shouldRemoveStories, setShouldRemoveStories] = useState(false);

  return (
    <RequestSheet
      title="Sign out?"
      message="You can keep writing on this device. Your stories sync again when you sign back in."
      confirmLabel={shouldRemoveStories ? 'Sign out and remove' : 'Sign out'}
      successMessage="Signed out"
      onConfirm={() => (shouldRemoveStories ? signOutAndRemoveStories(context, uid) : signOut(context))}
    >
      {storyCount > syncedCount && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={`${formatCount(storyCount - syncedCount, 'story has', 'stories have')} changes that aren’t in your account yet. They stay safe on this device.`}
        />
      )}
      {syncedCount > 0 && (
        <View className={getChoiceFrameClass(shouldRemoveStories)}>
          <ListRow
            title={`Remove ${formatCount(syncedCount, 'synced story', 'synced stories')} from this device`}
            subtitle="Your account keeps the writing. History and any waiting AI suggestions are erased."
            selection={{ role: 'checkbox', isChecked: shouldRemoveStories }}
            onPress={() => setShouldRemoveStories(!shouldRemoveStories)}
          />
        </View>
      )}
    </RequestSheet>
  );
}

export function DeleteAccountSheet({ account }: SessionSheetProps): ReactElement {
  const context = useSessionContext();

  return (
    <RequestSheet
      isDestructive
      title="Delete your account?"
      message="Your stories are saved to this device first, and stay here. Everything on our server is then erased, and any AI requests you have left are lost. This can’t be undone."
      confirmLabel="Delete my account"
      successMessage="Account deleted. Your stories are still on this device."
      failureMessages={{ unknown: STORAGE_FAILURE_MESSAGE }}
      onConfirm={() => deleteAccount(context, account.uid)}
    >
      <Notice
        tone="warning"
        icon="card-outline"
        message="This doesn’t stop a monthly AI plan. If you have one, cancel it in your phone’s app store."
      >
        {account.planActive && <ManagePlanButton />}
      </Notice>
    </RequestSheet>
  );
}
