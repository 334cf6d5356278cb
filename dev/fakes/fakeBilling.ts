import { v4 as createUuid } from 'uuid';

import { PRODUCT_IDS, type ProductId } from '../../src/domain/products';
import { isConsumable } from '../../src/domain/purchase';
import type { Billing, StoreTransaction } from '../../src/services/billing';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'failed',
  'slow',
  'refused',
  'pending',
  'unavailable',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const SLOW_DELAY_MS = 5_000;
const PRICES: Record<ProductId, string> = {
  finish_first: '£9.99',
  story_slot: '£12.99',
  full: '£29.99',
  ai_monthly: '£4.99',
  ai_pack_20: '£2.99',
  ai_pack_100: '£9.99',
};

export interface FakeBilling extends Billing {
  setOutcome(outcome: BillingOutcome): void;
  /** Completes the purchases that ended as `pending`, as a parent's or a bank's approval does. */
  approvePendingPurchases(): void;
  /** Replaces the plan's transaction with a new one, as the App Store does each month. */
  renewPlan(): void;
}

export function createFakeBilling(): FakeBilling {
  let outcome: BillingOutcome = 'success';
  const transactions = new Map<string, StoreTransaction>();
  const pendingProductIds: ProductId[] = [];

  function addTransaction(productId: ProductId): StoreTransaction {
    const receipt = `fake-${createUuid()}`;
    const transaction: StoreTransaction = { store: 'apple', productId, receipt, isFinished: false };
    transactions.set(receipt, transaction);
    return transaction;
  }

  function findOwnedTransaction(productId: ProductId): StoreTransaction | undefined {
    return [...transactions.values()].find(owned => owned.productId === productId && !isConsumable(productId));
  }

  async function contactStore(): Promise<void> {
    if (outcome === 'unavailable') {
      throw new Error('The fake store has outcome "unavailable"');
    }
    if (outcome === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  async function listTransactions(): Promise<StoreTransaction[]> {
    await contactStore();
    return [...transactions.values()].filter(({ productId, isFinished }) => !isFinished || !isConsumable(productId));
  }

  return {
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    approvePendingPurchases: () => pendingProductIds.splice(0).forEach(addTransaction),
    renewPlan() {
      const currentPeriod = findOwnedTransaction('ai_monthly');
      if (currentPeriod) {
        transactions.delete(currentPeriod.receipt);
        addTransaction('ai_monthly');
      }
    },
    async getProducts() {
      await contactStore();
      return PRODUCT_IDS.map(productId => ({ productId, displayPrice: PRICES[productId] }));
    },
    async purchase(productId) {
      switch (outcome) {
        case 'cancelled':
          return { status: 'cancelled' };
        case 'failed':
          return { status: 'failed', reason: 'unknown' };
        case 'refused':
        case 'unavailable':
          return { status: 'failed', reason: outcome };
        case 'pending':
          pendingProductIds.push(productId);
          return { status: 'pending' };
        case 'slow':
        case 'success':
          await contactStore();
          return { status: 'success', transaction: findOwnedTransaction(productId) ?? addTransaction(productId) };
      }
    },
    restore: listTransactions,
    currentEntitlements: listTransactions,
    async finishTransaction({ store, productId, receipt }) {
      transactions.set(receipt, { store, productId, receipt, isFinished: true });
    },
  };
}
