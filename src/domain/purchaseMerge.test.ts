import { buildPurchase, buildReceipt } from '../../test/purchaseBuilders';
import type { ProductId } from './products';
import { getReceiptProblem, hasUnsentAssignment } from './purchase';
import { mergeAccountPurchases, mergeRecordedPurchase, mergeStorePurchase } from './purchaseMerge';

const UID = 'account';
const PURCHASE_ID = 'purchase';

function buildAccount(storyId: string | null, productId: ProductId = 'finish_first') {
  return { uid: UID, purchases: [{ purchaseId: PURCHASE_ID, productId, storyId }] };
}

function buildCachedPurchase(baseStoryId: string | null, storyId: string | null) {
  const serverRecord = { uid: UID, storyId: baseStoryId };
  return buildPurchase('finish_first', { id: PURCHASE_ID, storyId, serverRecord });
}

function buildStorePurchase(productId: ProductId, storyId: string | null = null) {
  return buildPurchase(productId, { storyId, receipt: buildReceipt() });
}

describe('mergeStorePurchase', () => {
  it('ignores a known receipt', () => {
    const purchase = buildStorePurchase('story_slot');

    expect(mergeStorePurchase([purchase], { ...purchase, id: 'other' })).toEqual([purchase]);
  });

  it('adds a second slot', () => {
    expect(mergeStorePurchase([buildStorePurchase('story_slot')], buildStorePurchase('story_slot'))).toHaveLength(2);
  });

  it('keeps one finish_first and its story when a restore brings another receipt', () => {
    const restored = buildStorePurchase('finish_first');

    expect(mergeStorePurchase([buildStorePurchase('finish_first', 'a')], restored)).toMatchObject([
      { storyId: 'a', receipt: restored.receipt },
    ]);
  });
});

describe('mergeAccountPurchases', () => {
  it.each([
    [null, null, 'a', 'a'],
    [null, 'a', null, 'a'],
    ['a', 'a', null, null],
    ['a', null, 'a', null],
    [null, 'a', 'b', 'b'],
    ['a', 'b', null, 'b'],
  ])('merges base %s, local %s and remote %s to %s', (base, local, remote, expected) => {
    const purchases = mergeAccountPurchases([buildCachedPurchase(base, local)], buildAccount(remote));

    expect(purchases).toEqual([buildCachedPurchase(remote, expected)]);
  });

  it('caches a purchase that was made on another device', () => {
    expect(mergeAccountPurchases([], buildAccount('a'))).toEqual([buildCachedPurchase('a', 'a')]);
  });

  it('keeps the purchases of another account', () => {
    const purchases = [buildCachedPurchase('a', 'a')];

    expect(mergeAccountPurchases(purchases, { uid: 'other', purchases: [] })).toEqual(purchases);
  });

  it('removes a cached purchase that its account no longer holds', () => {
    expect(mergeAccountPurchases([buildCachedPurchase('a', 'a')], { uid: UID, purchases: [] })).toEqual([]);
  });

  it('queues a receipt again when its account no longer holds it', () => {
    const purchase = { ...buildCachedPurchase('a', 'a'), receipt: buildReceipt({ sentToUid: UID }) };

    const [merged] = mergeAccountPurchases([purchase], { uid: UID, purchases: [] });

    expect(getReceiptProblem(merged!, UID)).toBe('unsent');
  });
});

describe('mergeRecordedPurchase', () => {
  const buildReply = (storyId: string | null, productId?: ProductId) => ({
    purchaseId: PURCHASE_ID,
    account: buildAccount(storyId, productId),
  });

  it('joins a receipt with the copy that was cached from the account', () => {
    const sent = buildStorePurchase('finish_first');

    const purchases = mergeRecordedPurchase([sent, buildCachedPurchase('a', 'a')], sent, buildReply('a'));

    expect(purchases).toMatchObject([{ storyId: 'a', receipt: { sentToUid: UID } }]);
  });

  it('keeps the account’s story over one that was chosen while signed out', () => {
    const sent = buildStorePurchase('finish_first', 'b');

    expect(mergeRecordedPurchase([sent], sent, buildReply('a'))).toMatchObject([{ storyId: 'a' }]);
  });

  it('queues the local story when the account holds the purchase unassigned', () => {
    const sent = buildStorePurchase('finish_first', 'b');

    const [purchase] = mergeRecordedPurchase([sent], sent, buildReply(null));

    expect([purchase!.storyId, hasUnsentAssignment(purchase!, UID)]).toEqual(['b', true]);
  });

  it('keeps a release that was made while the receipt was being sent', () => {
    const sent = buildStorePurchase('finish_first', 'a');

    const purchases = mergeRecordedPurchase([{ ...sent, storyId: null }], sent, buildReply('a'));

    expect(purchases).toMatchObject([{ storyId: null }]);
  });

  it('removes a recorded pack', () => {
    const sent = buildStorePurchase('ai_pack_20');

    expect(mergeRecordedPurchase([sent], sent, buildReply(null, 'ai_pack_20'))).toEqual([]);
  });
});
