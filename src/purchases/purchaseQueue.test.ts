import { createSession } from '../../dev/fakes/fakeApi/accountRoutes';
import { seedStory } from '../../dev/seedStory';
import { buildContent, buildStory, STORY_ID } from '../../test/builders';
import { buildApiError } from '../../test/purchaseBuilders';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import { createApiClient } from '../api/apiClient';
import { accountSchema } from '../domain/account';
import type { ProductId } from '../domain/products';
import {
  assignPurchase,
  cacheAccountPurchases,
  isStoryUnlocked,
  listPurchases,
  releaseUnusedPurchase,
} from '../store/actions/purchaseActions';
import { startSession } from '../store/actions/sessionActions';
import { loadStores } from '../store/stores';
import { sendPurchases } from './sendPurchases';
import { buyProduct, refreshTransactions, restoreTransactions } from './storeTransactions';

async function loadApp(device: TestDevice = createTestDevice()) {
  const { billing, keyValueStorage, secretStorage } = device.services;
  const stores = await loadStores(keyValueStorage);
  seedStory(stores, buildContent());
  await stores.writeQueue.waitUntilStored();
  return {
    device,
    stores,
    billing,
    buyProduct: (productId: ProductId, storyId: string | null = null) =>
      buyProduct(stores, billing, productId, storyId),
    sendPurchases: () => sendPurchases(stores, createApiClient(device.services, stores)),
    /** Returns the fake API's own account object. */
    async signIn(email = 'writer@example.com') {
      const { token, account } = createSession(device.api.state, email, 'device');
      await secretStorage.setSecret('sessionToken', token);
      startSession(stores, accountSchema.parse(account), email);
      cacheAccountPurchases(stores);
      return account;
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('store transactions', () => {
  it('finishes a transaction only once its receipt is stored', async () => {
    const app = await loadApp();
    const setMany = jest.spyOn(app.device.services.keyValueStorage, 'setMany').mockRejectedValue(new Error('ENOSPC'));
    const finishTransaction = jest.spyOn(app.billing, 'finishTransaction');

    app.buyProduct('ai_pack_20');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(finishTransaction).not.toHaveBeenCalled();

    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('finishes at the next refresh a transaction that failed to finish, and keeps one purchase', async () => {
    const app = await loadApp();
    jest.spyOn(app.billing, 'finishTransaction').mockRejectedValueOnce(new Error('Store disconnected'));
    await app.buyProduct('story_slot');

    await refreshTransactions(app.stores, app.billing);

    expect(await app.billing.currentEntitlements()).toEqual([]);
    expect(listPurchases(app.stores)).toHaveLength(1);
  });

  it('unlocks the requested story when the app was killed during payment', async () => {
    const app = await loadApp();
    const completePayment = app.billing.purchase;
    jest.spyOn(app.billing, 'purchase').mockReturnValue(new Promise(() => {}));
    app.buyProduct('finish_first', STORY_ID);
    await app.stores.writeQueue.waitUntilStored();
    await completePayment('finish_first');

    const { stores, billing } = await loadApp(app.device.cloneStoredState());
    await refreshTransactions(stores, billing);

    expect(isStoryUnlocked(stores, STORY_ID)).toBe(true);
  });

  it('gives an approved payment to its own story after an attempt for another was cancelled', async () => {
    const app = await loadApp();
    seedStory(app.stores, buildContent({ story: buildStory({ id: 'other' }) }));
    app.billing.setOutcome('pending');
    await app.buyProduct('finish_first', STORY_ID);
    app.billing.setOutcome('cancelled');
    await app.buyProduct('finish_first', 'other');

    app.billing.approvePendingPurchases();
    await refreshTransactions(app.stores, app.billing);

    expect(listPurchases(app.stores)).toMatchObject([{ storyId: STORY_ID }]);
  });

  it('restores finish_first unassigned while signed out', async () => {
    const { stores, billing } = await loadApp();
    await billing.purchase('finish_first');

    await restoreTransactions(stores, billing);

    expect(listPurchases(stores)).toMatchObject([{ productId: 'finish_first', storyId: null }]);
  });

  it('keeps a story unlocked when the store lists nothing', async () => {
    const app = await loadApp();
    await app.buyProduct('full');
    jest.spyOn(app.billing, 'currentEntitlements').mockResolvedValue([]);

    await refreshTransactions(app.stores, app.billing);

    expect(isStoryUnlocked(app.stores, STORY_ID)).toBe(true);
  });
});

describe('sending receipts', () => {
  it('sends a purchase made while signed out, with its story, after sign-in', async () => {
    const app = await loadApp();
    await app.buyProduct('finish_first', STORY_ID);

    const account = await app.signIn();
    await app.sendPurchases();

    expect(account.purchases).toMatchObject([{ productId: 'finish_first', storyId: STORY_ID }]);
  });

  it('delivers a finished pack after an unreachable server and a kill', async () => {
    const app = await loadApp();
    const account = await app.signIn();
    await app.buyProduct('ai_pack_20');
    app.device.services.connectivity.setConnected(false);
    await expect(app.sendPurchases()).rejects.toThrow();

    await (await loadApp(app.device.cloneStoredState())).sendPurchases();

    expect(account.packCredits).toBe(20);
  });

  it('holds one slot after a lost reply', async () => {
    const app = await loadApp();
    await app.signIn();
    await app.buyProduct('story_slot');
    app.device.sendRequest.mockImplementationOnce(async config => {
      await app.device.api.adapter(config);
      throw new Error('Connection reset');
    });
    await expect(app.sendPurchases()).rejects.toThrow();

    await app.signIn();
    await app.sendPurchases();

    expect(listPurchases(app.stores)).toHaveLength(1);
  });

  it('sends a recorded receipt only once', async () => {
    const app = await loadApp();
    await app.signIn();
    await app.buyProduct('ai_monthly');
    await app.sendPurchases();

    await refreshTransactions(app.stores, app.billing);
    await app.sendPurchases();

    expect(app.device.sendRequest).toHaveBeenCalledTimes(1);
  });

  it.each(['store_unavailable', 'purchase_pending', 'internal_error'])(
    'sends the next receipt after %s, and retries',
    async code => {
      const app = await loadApp();
      const account = await app.signIn();
      await app.buyProduct('ai_pack_20');
      await app.buyProduct('ai_pack_100');
      app.device.sendRequest.mockRejectedValueOnce(buildApiError(code));

      await app.sendPurchases();
      expect(account.packCredits).toBe(100);

      await app.sendPurchases();
      expect(account.packCredits).toBe(120);
    },
  );

  it('keeps a receipt after purchase_invalid and sends it again only on restore', async () => {
    const app = await loadApp();
    const account = await app.signIn();
    await app.buyProduct('ai_pack_20');
    app.device.sendRequest.mockRejectedValueOnce(buildApiError('purchase_invalid'));
    await app.sendPurchases();
    await app.sendPurchases();
    expect(account.packCredits).toBe(0);

    await restoreTransactions(app.stores, app.billing);
    await app.sendPurchases();

    expect(account.packCredits).toBe(20);
  });

  it('keeps a story unlocked under an account that is refused its receipt', async () => {
    const app = await loadApp();
    await app.signIn();
    await app.buyProduct('story_slot', STORY_ID);
    await app.sendPurchases();

    const otherAccount = await app.signIn('other@example.com');
    await app.sendPurchases();

    expect(otherAccount.purchases).toEqual([]);
    expect(isStoryUnlocked(app.stores, STORY_ID)).toBe(true);
  });
});

describe('sending assignments', () => {
  it('sends a release', async () => {
    const app = await loadApp();
    const account = await app.signIn();
    await app.buyProduct('story_slot', STORY_ID);
    await app.sendPurchases();

    releaseUnusedPurchase(app.stores, STORY_ID);
    await app.sendPurchases();

    expect(account.purchases).toMatchObject([{ storyId: null }]);
  });

  it('gives a slot that two devices used to the story that reached the server first', async () => {
    const first = await loadApp();
    const account = await first.signIn();
    await first.buyProduct('story_slot');
    await first.sendPurchases();
    const second = await loadApp(createTestDevice({ api: first.device.api }));
    seedStory(second.stores, buildContent({ story: buildStory({ id: 'other' }) }));
    await second.signIn();

    assignPurchase(first.stores, listPurchases(first.stores)[0]!, STORY_ID);
    assignPurchase(second.stores, listPurchases(second.stores)[0]!, 'other');
    await first.sendPurchases();
    await second.sendPurchases();

    expect(account.purchases).toMatchObject([{ storyId: STORY_ID }]);
    expect(isStoryUnlocked(second.stores, 'other')).toBe(false);
  });
});
