import { PLAN_PRODUCT_ID } from '../src/purchases/products';
import type { PurchaseVerifier, Subscription } from '../src/purchases/verifier';

function getCalendarMonthSubscription(): Subscription {
  const now = new Date();
  const expiresAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
  return { periodId: expiresAt.toISOString(), expiresAt };
}

/** Accepts any receipt that starts with `fake-`. Its plans renew on the first of each month. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt({ productId, receipt }) {
    if (!receipt.startsWith('fake-')) {
      return { status: 'invalid' };
    }
    const subscription = productId === PLAN_PRODUCT_ID ? getCalendarMonthSubscription() : undefined;
    return { status: 'purchased', purchaseKey: receipt, subscription };
  },
};
