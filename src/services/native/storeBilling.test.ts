import { Platform } from 'react-native';

import { createStoreBilling } from './storeBilling';

function buildTransaction(overrides = {}) {
  return { productId: 'full', receipt: 'receipt-1', state: 'purchased', isAcknowledged: false, ...overrides };
}

function buildStoreError(code) {
  return Object.assign(new Error(`Store error ${code}`), { code });
}

function setUpBilling(transactions = []) {
  const matchesType = (productId, isSubscription) => (productId === 'ai_monthly') === isSubscription;
  const nativeModule = {
    getProducts: jest.fn(async (productIds, isSubscription) =>
      productIds.filter(id => matchesType(id, isSubscription)).map(productId => ({ productId, displayPrice: '£4.99' })),
    ),
    purchaseProduct: jest.fn(async (productId, isSubscription) =>
      matchesType(productId, isSubscription) ? buildTransaction({ productId }) : Promise.reject(buildStoreError('4')),
    ),
    getTransactions: async isSubscription =>
      transactions.filter(({ productId }) => matchesType(productId, isSubscription)),
    syncTransactions: jest.fn(async () => {}),
    finishTransaction: jest.fn(async () => {}),
  };
  return { nativeModule, billing: createStoreBilling(nativeModule) };
}

afterEach(() => jest.restoreAllMocks());

describe('getProducts', () => {
  it('lists the five one-time products and the subscription', async () => {
    const products = await setUpBilling().billing.getProducts();

    expect(products).toHaveLength(6);
    expect(products).toContainEqual({ productId: 'ai_monthly', displayPrice: '£4.99' });
  });

  it('rejects when the store returns no product', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getProducts()).rejects.toThrow('none of the productIds');
  });
});

describe('purchase', () => {
  it.each([
    ['ios', 'apple'],
    ['android', 'google'],
  ])('returns a transaction on %s from the store "%s"', async (platform, store) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await setUpBilling().billing.purchase('ai_monthly')).toEqual({
      status: 'success',
      transaction: { store, productId: 'ai_monthly', receipt: 'receipt-1', isFinished: false },
    });
  });

  it('leaves the transaction unfinished', async () => {
    const { billing, nativeModule } = setUpBilling();

    await billing.purchase('story_slot');

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    [null, { status: 'pending' }],
    [buildTransaction({ state: 'pending' }), { status: 'pending' }],
    [buildTransaction({ state: 'unverified' }), { status: 'failed', reason: 'unknown' }],
  ])('maps the transaction %j to %j', async (transaction, expectedResult) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchaseProduct.mockResolvedValue(transaction);

    expect(await billing.purchase('full')).toEqual(expectedResult);
  });

  it.each([
    ['userCancelled', { status: 'cancelled' }],
    ['1', { status: 'cancelled' }],
    ['networkError', { status: 'failed', reason: 'unavailable' }],
    ['12', { status: 'failed', reason: 'unavailable' }],
    ['purchaseNotAllowed', { status: 'failed', reason: 'refused' }],
    ['3', { status: 'failed', reason: 'refused' }],
    ['7', { status: 'failed', reason: 'unknown' }],
    [undefined, { status: 'failed', reason: 'unknown' }],
  ])('maps the error code %s to %j', async (code, expectedResult) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchaseProduct.mockRejectedValue(buildStoreError(code));

    expect(await billing.purchase('full')).toEqual(expectedResult);
  });

  it('returns the existing transaction on ITEM_ALREADY_OWNED', async () => {
    const { billing, nativeModule } = setUpBilling([buildTransaction({ productId: 'story_slot', receipt: 'earlier' })]);
    nativeModule.purchaseProduct.mockRejectedValue(buildStoreError('7'));

    expect(await billing.purchase('story_slot')).toMatchObject({ transaction: { receipt: 'earlier' } });
  });

  it('starts one purchase flow for a double tap', async () => {
    const { billing, nativeModule } = setUpBilling();

    await Promise.all([billing.purchase('ai_pack_20'), billing.purchase('ai_pack_20')]);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  it('allows another purchase after a failure', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchaseProduct.mockRejectedValueOnce(buildStoreError('networkError'));
    await billing.purchase('full');

    expect(await billing.purchase('full')).toMatchObject({ status: 'success' });
  });
});

describe('currentEntitlements', () => {
  it.each([
    { productId: 'full', isAcknowledged: true, isFinished: true },
    { productId: 'ai_monthly', isAcknowledged: false, isFinished: false },
    { productId: 'ai_pack_20', isAcknowledged: true, isFinished: false },
  ])('lists %j', async ({ productId, isAcknowledged, isFinished }) => {
    const { billing } = setUpBilling([buildTransaction({ productId, isAcknowledged })]);

    expect(await billing.currentEntitlements()).toMatchObject([{ productId, isFinished }]);
  });

  it.each([{ state: 'pending' }, { state: 'revoked' }, { state: 'unverified' }, { productId: 'ai_yearly' }])(
    'omits a transaction with %j',
    async overrides => {
      const { billing } = setUpBilling([buildTransaction(overrides)]);

      expect(await billing.currentEntitlements()).toEqual([]);
    },
  );

  it('finishes a refunded transaction and no other', async () => {
    const refund = buildTransaction({ receipt: 'refunded', state: 'revoked' });
    const { billing, nativeModule } = setUpBilling([buildTransaction(), refund]);

    await billing.currentEntitlements();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['refunded', false]]);
  });
});

describe('restore', () => {
  it('lists a transaction that the sync brings', async () => {
    const transactions = [];
    const { billing, nativeModule } = setUpBilling(transactions);
    nativeModule.syncTransactions.mockImplementation(async () => transactions.push(buildTransaction()));

    expect(await billing.restore()).toMatchObject([{ productId: 'full' }]);
  });

  it('lists cached transactions when the password prompt is cancelled', async () => {
    const { billing, nativeModule } = setUpBilling([buildTransaction()]);
    nativeModule.syncTransactions.mockRejectedValue(buildStoreError('userCancelled'));

    expect(await billing.restore()).toHaveLength(1);
  });
});

describe('finishTransaction', () => {
  it.each([
    ['story_slot', true],
    ['ai_pack_20', true],
    ['ai_pack_100', true],
    ['finish_first', false],
    ['full', false],
    ['ai_monthly', false],
  ])('finishes %s with isConsumable %s', async (productId, isConsumable) => {
    const { billing, nativeModule } = setUpBilling();

    await billing.finishTransaction({ productId, receipt: 'receipt-1' });

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('receipt-1', isConsumable);
  });

  it('resolves on ITEM_NOT_OWNED', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.finishTransaction.mockRejectedValue(buildStoreError('8'));

    await expect(billing.finishTransaction({ productId: 'story_slot' })).resolves.toBeUndefined();
  });

  it('rejects on NETWORK_ERROR', async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.finishTransaction.mockRejectedValue(buildStoreError('12'));

    await expect(billing.finishTransaction({ productId: 'story_slot' })).rejects.toThrow('Store error 12');
  });
});
