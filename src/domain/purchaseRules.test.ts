import { buildStory, TIMESTAMP } from '../../test/builders';
import { buildPurchase } from '../../test/purchaseBuilders';
import { PRODUCT_IDS } from './products';
import { requiresAccount } from './purchase';
import {
  canCreateStory,
  canWriteStory,
  findPurchaseForNewStory,
  findUsablePurchase,
  followRestoredStories,
  listStoryOffers,
} from './purchaseRules';

const first = buildStory({ id: 'first' });
const second = buildStory({ id: 'second' });
const trashed = buildStory({ id: 'trashed', deletedAt: TIMESTAMP });

it('sells only finish_first and full without an account', () => {
  expect(PRODUCT_IDS.filter(productId => !requiresAccount(productId))).toEqual(['finish_first', 'full']);
});

describe('canWriteStory', () => {
  it.each(['finish_first', 'story_slot'] as const)('unlocks only the story that a %s is assigned to', productId => {
    const ownership = { purchases: [buildPurchase(productId, { storyId: 'first' })], stories: [first, second] };

    expect([canWriteStory(ownership, 'first'), canWriteStory(ownership, 'second')]).toEqual([true, false]);
  });

  it('unlocks any story with full', () => {
    expect(canWriteStory({ purchases: [buildPurchase('full')], stories: [first] }, 'first')).toBe(true);
  });

  it.each(['finish_first', 'story_slot', 'ai_monthly'] as const)('unlocks nothing with an unassigned %s', productId => {
    expect(canWriteStory({ purchases: [buildPurchase(productId)], stories: [first] }, 'first')).toBe(false);
  });
});

describe('canCreateStory', () => {
  it('allows a free story when every story is in Trash', () => {
    expect(canCreateStory({ purchases: [], stories: [trashed] })).toBe(true);
  });

  it.each([
    ['full', null, true],
    ['story_slot', null, true],
    ['story_slot', 'first', false],
    ['story_slot', 'absent', false],
    ['finish_first', null, false],
    ['finish_first', 'first', false],
  ] as const)('with one story and a %s assigned to %s returns %s', (productId, storyId, expected) => {
    expect(canCreateStory({ purchases: [buildPurchase(productId, { storyId })], stories: [first] })).toBe(expected);
  });

  it('allows a story for a released finish_first that has no locked story to unlock', () => {
    const purchases = [buildPurchase('finish_first'), buildPurchase('story_slot', { storyId: 'second' })];

    expect(canCreateStory({ purchases, stories: [second] })).toBe(true);
  });
});

describe('findPurchaseForNewStory', () => {
  it('keeps a slot when the Library is empty', () => {
    expect(findPurchaseForNewStory({ purchases: [buildPurchase('story_slot')], stories: [] })).toBeUndefined();
  });

  it('takes an unassigned finish_first before a slot', () => {
    const purchases = [buildPurchase('story_slot'), buildPurchase('finish_first')];

    expect(findPurchaseForNewStory({ purchases, stories: [] })?.productId).toBe('finish_first');
  });

  it('keeps a slot when full is owned', () => {
    const purchases = [buildPurchase('story_slot'), buildPurchase('full')];

    expect(findPurchaseForNewStory({ purchases, stories: [first] })).toBeUndefined();
  });
});

describe('findUsablePurchase', () => {
  it('offers the purchase of an absent story', () => {
    const purchase = buildPurchase('finish_first', { storyId: 'absent' });

    expect(findUsablePurchase({ purchases: [purchase], stories: [first] }, 'write')).toBe(purchase);
  });

  it('prefers an unassigned purchase to that of an absent story', () => {
    const purchases = [buildPurchase('finish_first', { storyId: 'absent' }), buildPurchase('story_slot')];

    expect(findUsablePurchase({ purchases, stories: [first] }, 'write')?.productId).toBe('story_slot');
  });

  it('does not offer the purchase of a story in Trash', () => {
    const purchases = [buildPurchase('story_slot', { storyId: 'trashed' })];

    expect(findUsablePurchase({ purchases, stories: [first, trashed] }, 'write')).toBeUndefined();
  });

  it('offers the second of two purchases that are assigned to one story', () => {
    const purchases = [
      buildPurchase('finish_first', { storyId: 'first' }),
      buildPurchase('story_slot', { storyId: 'first' }),
    ];

    expect(findUsablePurchase({ purchases, stories: [first, second] }, 'write')).toBe(purchases[1]);
  });
});

describe('listStoryOffers', () => {
  it.each([
    [[], true, ['finish_first', 'story_slot', 'full']],
    [[], false, ['story_slot', 'full']],
    [['finish_first'], true, ['story_slot', 'full']],
    [['full'], true, []],
  ] as const)('with %j owned and hasTargetStory %s lists %j', (productIds, hasTargetStory, expected) => {
    const purchases = productIds.map(productId => buildPurchase(productId));

    expect(listStoryOffers({ purchases, stories: [first] }, hasTargetStory)).toEqual(expected);
  });
});

describe('followRestoredStories', () => {
  const getFormerStoryId = (storyId: string) => (storyId === 'original' ? null : 'original');
  const purchases = [buildPurchase('story_slot', { storyId: 'original' })];

  it('unlocks one of two restored copies of a lost story', () => {
    const ownership = followRestoredStories({ purchases, stories: [first, second] }, getFormerStoryId);

    expect([canWriteStory(ownership, 'first'), canWriteStory(ownership, 'second')]).toEqual([true, false]);
  });

  it.each([null, TIMESTAMP])('leaves the purchase with an original whose deletedAt is %s', deletedAt => {
    const stories = [buildStory({ id: 'original', deletedAt }), first];

    expect(followRestoredStories({ purchases, stories }, getFormerStoryId).purchases).toEqual(purchases);
  });

  it('does not give an unassigned purchase to a story that was not restored', () => {
    const ownership = { purchases: [buildPurchase('story_slot')], stories: [first] };

    expect(followRestoredStories(ownership, () => null)).toEqual(ownership);
  });
});
