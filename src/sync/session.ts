import { accountAPI } from '../api/accountAPI';
import type { ApiClient } from '../api/apiClient';
import { authAPI } from '../api/authAPI';
import type { SecretStorage, Services } from '../services/types';
import { createId } from '../store/actions/entityActions';
import { storeAccountWithPurchases } from '../store/actions/purchaseActions';
import { endSession, startSession } from '../store/actions/sessionActions';
import { removeLocalCopy, setStoryOwner } from '../store/actions/syncActions';
import type { Stores } from '../store/stores';
import { confirmWrites } from './confirmWrites';
import type { SyncEngine } from './syncEngine';
import { listAccountStories, listDirtyRecords, listRemovals } from './syncQueue';

export interface SessionContext {
  services: Pick<Services, 'httpClient' | 'secretStorage'>;
  stores: Stores;
  client: ApiClient;
  engine: SyncEngine;
}

async function getOrCreateDeviceId(secretStorage: SecretStorage): Promise<string> {
  const storedId = await secretStorage.getSecret('deviceId');
  if (storedId) {
    return storedId;
  }
  const deviceId = createId();
  await secretStorage.setSecret('deviceId', deviceId);
  return deviceId;
}

export async function signIn(
  { services: { secretStorage }, stores, client }: SessionContext,
  email: string,
  code: string,
): Promise<{ isNewAccount: boolean }> {
  const deviceId = await getOrCreateDeviceId(secretStorage);
  const { token, account, isNewAccount } = await authAPI.createSession(client, { email, code, deviceId });
  await secretStorage.setSecret('sessionToken', token);
  startSession(stores, account, email);
  return { isNewAccount };
}

/** Works offline: a token that cannot be revoked is no longer stored anywhere, and expires. */
export async function signOut({ services: { httpClient, secretStorage }, stores }: SessionContext): Promise<void> {
  endSession(stores);
  const token = await secretStorage.getSecret('sessionToken');
  await secretStorage.removeSecret('sessionToken');
  authAPI.deleteSession(httpClient, token).catch(() => {});
}

export function listFullySyncedStoryIds(stores: Stores, uid: string): string[] {
  return listAccountStories(stores, uid)
    .filter(records => listDirtyRecords(records).length === 0)
    .map(records => records.story.entity.id);
}

/** Syncs first, which shows that the server still has each story that is removed. */
export async function signOutAndRemoveStories(context: SessionContext, uid: string): Promise<void> {
  const { stores, engine } = context;
  await engine.runCycle();
  stores.editors.flushEditors();
  listFullySyncedStoryIds(stores, uid).forEach(storyId => removeLocalCopy(stores, storyId));
  await signOut(context);
}

/** Erases the account once this device has stored all of its stories, which become device-only. */
export async function deleteAccount({ services, stores, client, engine }: SessionContext, uid: string): Promise<void> {
  await engine.runCycle();
  // The device keeps the purchases that it has seen, those made on other devices included.
  storeAccountWithPurchases(stores, await accountAPI.getAccount(client));
  if (!(await confirmWrites(stores.writeQueue))) {
    throw new Error(`The stories of uid ${uid} are not stored on the device`);
  }
  await accountAPI.deleteAccount(client);

  listAccountStories(stores, uid).forEach(({ story }) => setStoryOwner(stores, story.entity.id, undefined));
  listRemovals(stores, uid).forEach(([storyId]) => stores.storyRemovals.removeRow(storyId));
  stores.pullCursors.removeRow(uid);
  endSession(stores);
  stores.session.updateRow({ email: '' });
  await services.secretStorage.removeSecret('sessionToken');
}
