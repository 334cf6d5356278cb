import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createFakeApi, type FakeApi } from '../../dev/fakes/fakeApi';
import { createSession } from '../../dev/fakes/fakeApi/accountRoutes';
import { createMemorySecretStorage, createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { seedStory } from '../../dev/seedStory';
import { createApiClient } from '../../src/api/apiClient';
import { createHttpClient } from '../../src/api/httpClient';
import { accountSchema } from '../../src/domain/account';
import type { StoryContent } from '../../src/domain/entities';
import { getRecordText } from '../../src/domain/records';
import { createId } from '../../src/store/actions/entityActions';
import { startSession } from '../../src/store/actions/sessionActions';
import { loadStores } from '../../src/store/stores';
import { createSyncEngine } from '../../src/sync/syncEngine';

export const EMAIL = 'writer@example.com';

export function createNetworkError(code = AxiosError.ERR_NETWORK) {
  return new AxiosError(`Request failed with code ${code}`, code);
}

/** The app's stores and sync engine without React, signed out. `faults` injects network and disk failures. */
export async function createSyncDevice(
  api: FakeApi,
  storage = createMemoryStorage(),
  secretStorage = createMemorySecretStorage(),
) {
  const faults = { isDiskFull: false, adapter: undefined as AxiosAdapter | undefined };
  const log = { requests: [] as InternalAxiosRequestConfig[], writeCount: 0 };
  const stores = await loadStores({
    ...storage,
    async setMany(entries) {
      if (faults.isDiskFull) {
        throw new Error('The disk is full');
      }
      log.writeCount += 1;
      await storage.setMany(entries);
    },
  });
  const httpClient = createHttpClient('https://api.example.com', config => {
    log.requests.push(config);
    return (faults.adapter ?? api.adapter)(config);
  });
  const services = { httpClient, secretStorage };
  const client = createApiClient(services, stores);
  const engine = createSyncEngine({ stores, client, appVersion: '1.0.0' });

  return {
    api,
    services,
    stores,
    client,
    engine,
    faults,
    log,
    runCycle: engine.runCycle,
    getText: (entityId: string) => getRecordText(stores.library.getRecord(entityId)),
    listStories: () => Object.values(stores.library.store.getState()),
    loadHistoryTexts: async (entityId: string) => (await stores.history.loadVersions(entityId)).map(({ text }) => text),

    /** Returns the account's uid. */
    async signIn(email = EMAIL) {
      const deviceId = (await secretStorage.getSecret('deviceId')) ?? createId();
      const { token, account } = createSession(api.state, email, deviceId);
      await secretStorage.setSecret('deviceId', deviceId);
      await secretStorage.setSecret('sessionToken', token);
      startSession(stores, accountSchema.parse(account), email);
      return account.uid;
    },

    /** Runs `onReply` after the server has handled the next request of `method`. If it throws, the reply is lost. */
    interceptReply(method: string, onReply: () => unknown) {
      faults.adapter = async config => {
        const response = await api.adapter(config);
        if (config.method === method) {
          faults.adapter = undefined;
          await onReply();
        }
        return response;
      };
    },

    /** Returns a device that holds what a killed app would have left. */
    relaunchApp: () => createSyncDevice(api, createMemoryStorage(Object.fromEntries(storage.values)), secretStorage),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export async function runCycles(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.runCycle();
  }
}

/** Returns a signed-in device that has pulled everything in the account. */
export async function createSyncedDevice(api: FakeApi) {
  const device = await createSyncDevice(api);
  const uid = await device.signIn();
  await device.runCycle();
  return { ...device, uid };
}

/** Returns two devices of one account that both hold `content`. */
export async function createSyncedPair(content: StoryContent) {
  const api = createFakeApi();
  const deviceA = await createSyncedDevice(api);
  seedStory(deviceA.stores, content, deviceA.uid);
  await runCycles(deviceA, deviceA);
  return { api, deviceA, deviceB: await createSyncedDevice(api), uid: deviceA.uid };
}

/** Returns a function that restores the account's present records and changes the epoch, as an operator would. */
export function backUpServer({ state }: FakeApi) {
  const user = state.usersByEmail.get(EMAIL)!;
  const { syncCounter } = user;
  const records = [...user.records];
  return () => {
    Object.assign(user, { syncCounter, records: new Map(records) });
    state.epoch = createId();
  };
}
