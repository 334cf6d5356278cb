import type { ProductId } from '../accounts/schemas';

export const PLAN_PRODUCT_ID = 'ai_monthly';
export const PLAN_CREDITS = 100;

interface Product {
  isConsumable: boolean;
  /** Whether the purchase unlocks the one story that it is assigned to. */
  isAssignable: boolean;
  packCredits: number;
}

export const PRODUCTS: Record<ProductId, Product> = {
  finish_first: { isConsumable: false, isAssignable: true, packCredits: 0 },
  story_slot: { isConsumable: true, isAssignable: true, packCredits: 0 },
  full: { isConsumable: false, isAssignable: false, packCredits: 0 },
  ai_monthly: { isConsumable: false, isAssignable: false, packCredits: 0 },
  ai_pack_20: { isConsumable: true, isAssignable: false, packCredits: 20 },
  ai_pack_100: { isConsumable: true, isAssignable: false, packCredits: 100 },
};

/** Lists `full` and `finish_first` if owned, then `story_slot_1` to `story_slot_n`. */
export function listEntitlements(productIds: ProductId[]): string[] {
  return [
    ...(['full', 'finish_first'] as const).filter(productId => productIds.includes(productId)),
    ...productIds
      .filter(productId => productId === 'story_slot')
      .map((productId, index) => `${productId}_${index + 1}`),
  ];
}
