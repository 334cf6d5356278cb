import type { Story } from './entities';
import { compareStrings } from './ordering';
import { type ProductId, STORY_PRODUCT_IDS } from './products';
import { isAssignable, type Purchase } from './purchase';

/** The purchases and the stories on a device, including the stories in Trash. */
export interface Ownership {
  purchases: Purchase[];
  stories: Story[];
}

/** What an assignable purchase unlocks. An `absent` story may be lost, deleted for good, or on another device. */
type Assignment = { status: 'unassigned' | 'absent' } | { status: 'active' | 'trashed'; story: Story };

type StoryAction = 'write' | 'newStory';

export function ownsProduct({ purchases }: Ownership, productId: ProductId): boolean {
  return purchases.some(purchase => purchase.productId === productId);
}

export function canWriteStory(ownership: Ownership, storyId: string): boolean {
  return ownsProduct(ownership, 'full') || ownership.purchases.some(purchase => purchase.storyId === storyId);
}

export function listLockedStories(ownership: Ownership): Story[] {
  return ownership.stories.filter(story => story.deletedAt === null && !canWriteStory(ownership, story.id));
}

function isLibraryEmpty({ stories }: Ownership): boolean {
  return stories.every(story => story.deletedAt !== null);
}

export function getAssignment({ purchases, stories }: Ownership, { id, storyId }: Purchase): Assignment {
  // Two devices can each assign a purchase to the same story, which needs only the first.
  if (storyId === null || purchases.find(purchase => purchase.storyId === storyId)?.id !== id) {
    return { status: 'unassigned' };
  }
  const story = stories.find(candidate => candidate.id === storyId);
  if (!story) {
    return { status: 'absent' };
  }
  return { status: story.deletedAt === null ? 'active' : 'trashed', story };
}

/** Lists the assignable purchases of the products that allow `action`, with `finish_first` before the slots. */
function listEligiblePurchases(ownership: Ownership, action: StoryAction): Purchase[] {
  // With no free story left to unlock, a `finish_first` would be worthless unless it allowed a new one.
  const isSlotRequired = action === 'newStory' && listLockedStories(ownership).length > 0;
  return ownership.purchases
    .filter(({ productId }) => (isSlotRequired ? productId === 'story_slot' : isAssignable(productId)))
    .sort((first, second) => compareStrings(first.productId, second.productId));
}

export function findUnassignedPurchase(ownership: Ownership, action: StoryAction): Purchase | undefined {
  return listEligiblePurchases(ownership, action).find(
    purchase => getAssignment(ownership, purchase).status === 'unassigned',
  );
}

/** Finds the purchase to offer in place of a sale: an unassigned one, or else one whose story is absent. */
export function findUsablePurchase(ownership: Ownership, action: StoryAction): Purchase | undefined {
  return (
    findUnassignedPurchase(ownership, action) ??
    listEligiblePurchases(ownership, action).find(purchase => getAssignment(ownership, purchase).status === 'absent')
  );
}

/** Finds the purchase that the next story takes without asking. */
export function findPurchaseForNewStory(ownership: Ownership): Purchase | undefined {
  const purchase = findUnassignedPurchase(ownership, 'newStory');
  if (!purchase || ownsProduct(ownership, 'full')) {
    return undefined;
  }
  // Creating the only story is free, so it does not use up a slot.
  return purchase.productId === 'story_slot' && isLibraryEmpty(ownership) ? undefined : purchase;
}

export function isNextStoryUnlocked(ownership: Ownership): boolean {
  return ownsProduct(ownership, 'full') || findPurchaseForNewStory(ownership) !== undefined;
}

export function canCreateStory(ownership: Ownership): boolean {
  return isLibraryEmpty(ownership) || isNextStoryUnlocked(ownership);
}

export function findPaidStoryInTrash({ purchases, stories }: Ownership): Story | undefined {
  return stories.find(story => story.deletedAt !== null && purchases.some(({ storyId }) => storyId === story.id));
}

/** Lists the story products that would do something. `finish_first` needs a locked story to apply to. */
export function listStoryOffers(ownership: Ownership, hasTargetStory: boolean): ProductId[] {
  if (ownsProduct(ownership, 'full')) {
    return [];
  }
  const isFinishOffered = hasTargetStory && !ownsProduct(ownership, 'finish_first');
  return STORY_PRODUCT_IDS.filter(productId => productId !== 'finish_first' || isFinishOffered);
}

/** Assigns the purchase of each absent story to a locked copy of it that was restored from a backup. */
export function followRestoredStories(
  ownership: Ownership,
  getFormerStoryId: (storyId: string) => string | null,
): Ownership {
  const purchases = ownership.purchases.map(purchase => {
    if (getAssignment(ownership, purchase).status !== 'absent') {
      return purchase;
    }
    const restoredStory = listLockedStories(ownership).find(story => getFormerStoryId(story.id) === purchase.storyId);
    return restoredStory ? { ...purchase, storyId: restoredStory.id } : purchase;
  });
  return { ...ownership, purchases };
}
