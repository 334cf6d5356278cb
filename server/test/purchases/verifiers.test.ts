import { beforeEach, describe, expect, it } from 'vitest';

import { postProofread } from '../ai/support';
import { fetchAccount } from '../credits/support';
import { getDate, startStoreFixture } from './support';

describe.each(['apple', 'google'])('the %s verifier', storeName => {
  let store;

  beforeEach(async () => {
    store = await startStoreFixture(storeName);
  });

  it('grants a valid purchase', async () => {
    const { body } = await store.sendReceipt(store.addPurchase('full')).expect(200);

    expect(body.account.entitlements).toEqual(['full']);
  });

  it.each(['paid', 'gracePeriod'])('grants a plan in state %s until its end date', async state => {
    const { body } = await store.sendReceipt(store.addPurchase('ai_monthly', { state, expiresAt: getDate(7) }));

    expect(body.account).toMatchObject({ planCredits: 100, planRenewsAt: getDate(7).toISOString() });
  });

  it.each([
    ['an unknown receipt', () => ({ productId: 'full', receipt: store.mock.generateReceipt() })],
    ["the fake store's receipt", () => ({ productId: 'full', receipt: 'fake-1' })],
    [
      'a receipt with URL syntax appended',
      () => ({ productId: 'full', receipt: `${store.addPurchase('full').receipt}?a` }),
    ],
    ["another app's purchase", () => store.addPurchase('full', { appId: 'com.example.other' })],
    ['a purchase of another product', () => ({ ...store.addPurchase('ai_pack_20'), productId: 'ai_pack_100' })],
    ['a refunded purchase', () => store.addPurchase('full', { state: 'refunded' })],
    ['a refunded plan', () => store.addPurchase('ai_monthly', { state: 'refunded' })],
    ['an expired plan', () => store.addPurchase('ai_monthly', { state: 'expired', expiresAt: getDate(-1) })],
    ['a plan whose payment failed', () => store.addPurchase('ai_monthly', { state: 'onHold' })],
  ])('grants nothing for %s', async (_description, createPurchase) => {
    const { body } = await store.sendReceipt(createPurchase()).expect(422);

    expect(body.code).toBe('purchase_invalid');
    expect((await fetchAccount(store.client)).purchases).toEqual([]);
  });

  it('resets a renewed plan to 100 credits', async () => {
    const plan = store.addPurchase('ai_monthly');
    await store.sendReceipt(plan);
    await postProofread(store.client).expect(200);
    Object.assign(plan, { periodIndex: 1, expiresAt: getDate(60) });

    const { body } = await store.sendReceipt(plan).expect(200);

    expect(body.account).toMatchObject({ planCredits: 100, planRenewsAt: getDate(60).toISOString() });
  });

  it.each(['full', 'ai_pack_20', 'ai_monthly'])('revokes %s when it is sent again after a refund', async productId => {
    const purchase = store.addPurchase(productId);
    await store.sendReceipt(purchase).expect(200);
    purchase.state = 'refunded';

    await store.sendReceipt(purchase).expect(422);

    expect(await fetchAccount(store.client)).toMatchObject({ entitlements: [], packCredits: 0, planActive: false });
  });

  it.each(['full', 'ai_pack_20', 'ai_monthly'])('refuses %s replayed by a second account', async productId => {
    const purchase = store.addPurchase(productId);
    await store.sendReceipt(purchase).expect(200);

    const { body } = await store.sendReceipt(purchase, await store.server.signIn()).expect(409);

    expect(body.code).toBe('purchase_owned_by_another_account');
  });

  it.each([401, 429, 500])('answers 503 when the store returns %i, and logs no receipt', async status => {
    const purchase = store.addPurchase('full');
    store.mock.failureStatus = status;

    const { body } = await store.sendReceipt(purchase).expect(503);

    expect(body.code).toBe('store_unavailable');
    expect(store.server.logLines.join()).toContain(`"status":${status}`);
    expect(store.server.logLines.join()).not.toContain(purchase.receipt);
  });
});

describe('App Store cases', () => {
  it.each([
    ['does not know it', null],
    ['answers 401', 401],
  ])('finds a sandbox purchase when production %s', async (_description, failureStatus) => {
    const store = await startStoreFixture('apple');
    store.mock.failureStatus = failureStatus;

    const { body } = await store.sendReceipt(store.addPurchase('ai_monthly', { environment: 'sandbox' })).expect(200);

    expect(body.account.planActive).toBe(true);
  });

  it.each(['finish_first', 'ai_monthly'])(
    'treats a new transaction id of %s as the original purchase',
    async productId => {
      const store = await startStoreFixture('apple');
      const purchase = store.addPurchase(productId);
      const firstResponse = await store.sendReceipt(purchase);

      const { body } = await store
        .sendReceipt(store.addPurchase(productId, { originalReceipt: purchase.receipt }))
        .expect(200);

      expect(body).toEqual(firstResponse.body);
    },
  );

  it("keeps a plan's balance when a restore gives it a new transaction id", async () => {
    const store = await startStoreFixture('apple');
    const plan = store.addPurchase('ai_monthly');
    await store.sendReceipt(plan);
    await postProofread(store.client);

    const { body } = await store.sendReceipt(store.addPurchase('ai_monthly', { originalReceipt: plan.receipt }));

    expect(body.account.planCredits).toBe(99);
  });
});

describe('Google Play cases', () => {
  it('grants a purchase that the app has already consumed', async () => {
    const store = await startStoreFixture('google');

    const { body } = await store.sendReceipt(store.addPurchase('ai_pack_20', { isConsumed: true })).expect(200);

    expect(body.account.packCredits).toBe(20);
  });

  it.each(['ai_pack_20', 'ai_monthly'])('grants a pending %s only once it is paid', async productId => {
    const store = await startStoreFixture('google');
    const purchase = store.addPurchase(productId, { state: 'pending' });
    expect((await store.sendReceipt(purchase).expect(409)).body.code).toBe('purchase_pending');
    expect((await fetchAccount(store.client)).purchases).toEqual([]);
    purchase.state = 'paid';

    const { body } = await store.sendReceipt(purchase).expect(200);

    expect(body.account.purchases).toMatchObject([{ productId }]);
  });

  it('runs a cancelled plan to its end date', async () => {
    const store = await startStoreFixture('google');

    const { body } = await store.sendReceipt(store.addPurchase('ai_monthly', { state: 'cancelled' })).expect(200);

    expect(body.account.planActive).toBe(true);
  });

  it('keeps one balance when a token replaces another in the same period', async () => {
    const store = await startStoreFixture('google');
    const replacedPlan = store.addPurchase('ai_monthly');
    await store.sendReceipt(replacedPlan);
    await postProofread(store.client);

    await store.sendReceipt(store.addPurchase('ai_monthly', { linkedPurchaseToken: replacedPlan.receipt })).expect(200);
    replacedPlan.state = 'expired';
    await store.sendReceipt(replacedPlan);

    expect((await fetchAccount(store.client)).planCredits).toBe(99);
  });

  it('answers 503 when Google does not know the package name', async () => {
    const store = await startStoreFixture('google');
    Object.assign(store.mock, { failureStatus: 404, failureReason: 'applicationNotFound' });

    const { body } = await store.sendReceipt(store.addPurchase('full')).expect(503);

    expect(body.code).toBe('store_unavailable');
  });
});
