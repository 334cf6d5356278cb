import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ProductId } from '../../domain/products';
import { isAiProduct } from '../../domain/purchase';
import { useToast } from '../../hooks/useToast';
import { buyProduct } from '../../purchases/storeTransactions';
import type { PurchaseResult } from '../../services/billing';
import { useSendPurchases } from './useSendPurchases';

const CHECKOUT_FILTER = { mutationKey: ['checkout'] };

/** True while any purchase is in progress, even one from a Paywall that has since been closed. */
export function useIsBuying(): boolean {
  return useIsMutating(CHECKOUT_FILTER) > 0;
}

export interface Checkout {
  /** The outcome of the last attempt. */
  result: PurchaseResult | undefined;
  startPurchase(productId: ProductId): void;
  clearResult(): void;
}

/** `storyId` is the story that the purchase should unlock. */
export function useCheckout(storyId: string | null): Checkout {
  const stores = useStores();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { mutateAsync: sendPurchases } = useSendPurchases();

  const { data, mutate, reset } = useMutation({
    ...CHECKOUT_FILTER,
    async mutationFn(productId: ProductId) {
      const result = await buyProduct(stores, billing, productId, storyId);
      if (result.status === 'success') {
        if (isAiProduct(productId)) {
          // Only the server can add requests. After a failure the receipt stays queued, and ReceiptNotices says so.
          await sendPurchases().catch(() => {});
        }
        showToast('Thank you for your purchase');
      }
      return result;
    },
  });

  function startPurchase(productId: ProductId): void {
    // A double tap arrives before the button is disabled.
    if (queryClient.isMutating(CHECKOUT_FILTER) === 0) {
      mutate(productId);
    }
  }

  return { result: data, startPurchase, clearResult: reset };
}
