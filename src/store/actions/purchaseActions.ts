import type { Stores } from '../stores';

export function isStoryUnlocked(_stores: Stores, _storyId: string): boolean {
  return true;
}

export function assignPurchaseToNewStory(_stores: Stores, _storyId: string): void {}

export function releaseUnusedPurchase(_stores: Stores, _storyId: string): void {}

export function movePurchase(_stores: Stores, _oldStoryId: string, _newStoryId: string): void {}
