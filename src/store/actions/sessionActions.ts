import isEqual from 'fast-deep-equal';

import type { Account } from '../../domain/account';
import type { Stores } from '../stores';

/** Returns the cached account, or null while signed out. */
export function getAccount({ session }: Stores): Account | null {
  return session.store.getState().account;
}

/** Returns the uid of the story's owner, if it has one and that account is not signed in. */
export function findSignedOutOwner(stores: Stores, storyId: string): string | undefined {
  const ownerUid = stores.library.store.getState()[storyId]?.story.ownerUid;
  return ownerUid === getAccount(stores)?.uid ? undefined : ownerUid;
}

/** Caches an account that a route returned. Does nothing if it is unchanged or no longer signed in. */
export function storeAccount(stores: Stores, account: Account): void {
  const cachedAccount = getAccount(stores);
  if (cachedAccount?.uid === account.uid && !isEqual(cachedAccount, account)) {
    stores.session.updateRow({ account });
  }
}

export function startSession({ session }: Stores, account: Account, email: string): void {
  session.updateRow({ account, email, isExpired: false });
}

/** Saves typed text and signs out. Every story and queued change stays on the device. */
export function endSession({ session, editors, hasPulled }: Stores, { isExpired = false } = {}): void {
  editors.flushEditors();
  hasPulled.setState(false);
  session.updateRow({ account: null, isExpired });
}
