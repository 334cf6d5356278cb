import type { ProductId } from '../src/domain/products';
import { purchaseSchema } from '../src/domain/purchase';
import { createId } from '../src/store/actions/entityActions';
import type { Stores } from '../src/store/stores';

/** The purchase has no receipt and no account, so it is never sent and no refresh removes it. */
export function seedPurchase({ purchases }: Stores, productId: ProductId, storyId: string | null = null): void {
  const purchase = purchaseSchema.parse({ id: createId(), productId, storyId });
  purchases.setRow(purchase.id, purchase);
}

export function seedFullUnlock(stores: Stores): void {
  seedPurchase(stores, 'full');
}
