import { Platform } from 'react-native';

import { PRODUCT_IDS, type ProductId } from '../../domain/products';
import { isConsumable } from '../../domain/purchase';
import type { Billing, PurchaseResult, StoreTransaction } from '../billing';
import type { NativeTransaction, Spec } from './specs/NativeStoreBilling';

type ErrorReason = 'cancelled' | 'unavailable' | 'refused' | 'alreadyOwned' | 'notOwned' | 'unknown';

const ERROR_REASONS: Record<string, ErrorReason> = {
  // StoreKit
  userCancelled: 'cancelled',
  networkError: 'unavailable',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  purchaseNotAllowed: 'refused',
  // Play Billing
  '-2': 'unavailable', // FEATURE_NOT_SUPPORTED
  '-1': 'unavailable', // SERVICE_DISCONNECTED
  '1': 'cancelled', // USER_CANCELED
  '2': 'unavailable', // SERVICE_UNAVAILABLE
  '3': 'refused', // BILLING_UNAVAILABLE, which includes a declined payment
  '4': 'unavailable', // ITEM_UNAVAILABLE
  '7': 'alreadyOwned', // ITEM_ALREADY_OWNED
  '8': 'notOwned', // ITEM_NOT_OWNED
  '12': 'unavailable', // NETWORK_ERROR
};

function getErrorReason(error: unknown): ErrorReason {
  return ERROR_REASONS[(error as { code: string }).code] ?? 'unknown';
}

async function ignoreError(reason: ErrorReason, operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (getErrorReason(error) !== reason) {
      throw error;
    }
  }
}

function isSubscription(productId: ProductId): boolean {
  return productId === 'ai_monthly';
}

/** The store account may own a product that only a newer version of the app sells. */
function hasKnownProductId<T extends { productId: string }>(item: T): item is T & { productId: ProductId } {
  return PRODUCT_IDS.some(productId => productId === item.productId);
}

function convertToStoreTransaction(
  productId: ProductId,
  { receipt, isAcknowledged }: NativeTransaction,
): StoreTransaction {
  return {
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    productId,
    receipt,
    // A store lists a consumable only until it is consumed, and will not sell it again before then.
    isFinished: isAcknowledged && !isConsumable(productId),
  };
}

function convertToPurchaseResult(productId: ProductId, transaction: NativeTransaction | null): PurchaseResult {
  if (!transaction || transaction.state === 'pending') {
    return { status: 'pending' };
  }
  if (transaction.state === 'purchased') {
    return { status: 'success', transaction: convertToStoreTransaction(productId, transaction) };
  }
  return { status: 'failed', reason: 'unknown' };
}

function convertToErrorResult(error: unknown): PurchaseResult {
  const reason = getErrorReason(error);
  if (reason === 'cancelled') {
    return { status: 'cancelled' };
  }
  return { status: 'failed', reason: reason === 'unavailable' || reason === 'refused' ? reason : 'unknown' };
}

/** Google Play refuses to sell an owned product, such as one whose purchase a kill interrupted. */
async function purchaseOrFindTransaction(nativeModule: Spec, productId: ProductId): Promise<NativeTransaction | null> {
  try {
    return await nativeModule.purchaseProduct(productId, isSubscription(productId));
  } catch (error) {
    if (getErrorReason(error) === 'alreadyOwned') {
      const transactions = await nativeModule.getTransactions(isSubscription(productId));
      const ownedTransaction = transactions.find(transaction => transaction.productId === productId);
      if (ownedTransaction) {
        return ownedTransaction;
      }
    }
    throw error;
  }
}

async function listTransactions(nativeModule: Spec): Promise<StoreTransaction[]> {
  const results = await Promise.all([nativeModule.getTransactions(false), nativeModule.getTransactions(true)]);
  const transactions = results.flat().filter(hasKnownProductId);

  // A refunded transaction has nothing to deliver, and the App Store lists it until it is finished.
  for (const { state, receipt, productId } of transactions) {
    if (state === 'revoked') {
      await nativeModule.finishTransaction(receipt, isConsumable(productId));
    }
  }

  return transactions
    .filter(transaction => transaction.state === 'purchased')
    .map(transaction => convertToStoreTransaction(transaction.productId, transaction));
}

export function createStoreBilling(nativeModule: Spec): Billing {
  let isPurchaseInProgress = false;

  return {
    async getProducts() {
      const results = await Promise.all([
        nativeModule.getProducts(
          PRODUCT_IDS.filter(productId => !isSubscription(productId)),
          false,
        ),
        nativeModule.getProducts(PRODUCT_IDS.filter(isSubscription), true),
      ]);
      const products = results.flat().filter(hasKnownProductId);
      if (products.length === 0) {
        throw new Error(`The store returned none of the productIds ${PRODUCT_IDS.join(', ')}`);
      }
      return products;
    },

    async purchase(productId) {
      // Play Billing has one listener for every purchase flow, so a double tap must not start a second.
      if (isPurchaseInProgress) {
        return { status: 'cancelled' };
      }
      isPurchaseInProgress = true;
      try {
        return convertToPurchaseResult(productId, await purchaseOrFindTransaction(nativeModule, productId));
      } catch (error) {
        return convertToErrorResult(error);
      } finally {
        isPurchaseInProgress = false;
      }
    },

    async restore() {
      await ignoreError('cancelled', nativeModule.syncTransactions());
      return listTransactions(nativeModule);
    },

    currentEntitlements: () => listTransactions(nativeModule),

    // Google Play reports `notOwned` for a consumable that is already consumed.
    finishTransaction: ({ receipt, productId }) =>
      ignoreError('notOwned', nativeModule.finishTransaction(receipt, isConsumable(productId))),
  };
}
