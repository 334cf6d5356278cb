import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import type { ProductId } from '../../domain/products';
import { isAiProduct, isAwaitingApproval, requiresAccount } from '../../domain/purchase';
import { useAccount } from '../../hooks/useAccount';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { PurchaseResult, StoreProduct } from '../../services/billing';
import { Button, Caption } from '../common';
import { CheckoutNotice, type CheckoutState } from './CheckoutNotice';
import { ProductCard } from './ProductCard';
import { formatPrice, PRODUCT_LABELS } from './productLabels';
import { useCheckout, useIsBuying } from './useCheckout';

function getCheckoutState(result: PurchaseResult | undefined, pendingSince: number | null): CheckoutState | null {
  if (result?.status === 'failed') {
    return result.reason;
  }
  if (isAwaitingApproval(pendingSince, Date.now())) {
    return 'pending';
  }
  return result?.status === 'cancelled' ? 'cancelled' : null;
}

function getTerms({ productId, displayPrice }: StoreProduct, storyId: string | null): string {
  if (productId === 'ai_monthly') {
    return `Renews automatically at ${displayPrice} a month until you cancel it in your app store, at least a day before it renews. Unused requests don’t carry over.`;
  }
  if (productId === 'story_slot') {
    return `${storyId ? 'It unlocks this story, and is' : 'It’s'} kept with your account so you can’t lose it.`;
  }
  return isAiProduct(productId)
    ? 'A request that fails is given back.'
    : 'You can always export your writing for free.';
}

export interface ProductPickerProps {
  /** The first is selected until the writer chooses another. */
  products: [StoreProduct, ...StoreProduct[]];
  /** The story that a purchase should unlock. */
  storyId: string | null;
}

export function ProductPicker({ products, storyId }: ProductPickerProps): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const connectionStatus = useConnectionStatus();
  const isBuying = useIsBuying();
  const { result, startPurchase, clearResult } = useCheckout(storyId);
  const [selectedId, setSelectedId] = useState<ProductId>();
  const selectedProduct = products.find(product => product.productId === selectedId) ?? products[0];
  const { productId } = selectedProduct;
  const pendingSince = useStore(useStores().purchaseRequests.store, rows => rows[productId]?.pendingSince ?? null);
  const isOnline = connectionStatus === 'online';
  const state = isOnline ? getCheckoutState(result, pendingSince) : connectionStatus;
  const buyLabel = `${PRODUCT_LABELS[productId].title} · ${formatPrice(selectedProduct)}`;

  function selectProduct(product: StoreProduct): void {
    setSelectedId(product.productId);
    clearResult();
  }

  return (
    <>
      <View role="radiogroup" aria-label="What to buy" className="gap-2">
        {products.map(product => (
          <ProductCard
            key={product.productId}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={isBuying}
            onPress={() => selectProduct(product)}
          />
        ))}
      </View>
      {state && <CheckoutNotice state={state} />}
      {requiresAccount(productId) && !account ? (
        <Button label="Sign in to buy" isDisabled={!isOnline} onPress={() => navigate('SignIn')} />
      ) : (
        <Button
          label={isBuying ? 'Completing your purchase…' : buyLabel}
          isLoading={isBuying}
          isDisabled={!isOnline}
          onPress={() => startPurchase(productId)}
        />
      )}
      <Caption className="text-center">{getTerms(selectedProduct, storyId)}</Caption>
    </>
  );
}
