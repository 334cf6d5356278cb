import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { ProductId } from '../../domain/products';
import { useColors } from '../../hooks/useColors';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { Button, Caption } from '../common';
import { CheckoutNotice } from './CheckoutNotice';
import { ProductPicker, type ProductPickerProps } from './ProductPicker';

export interface ProductOffersProps extends Pick<ProductPickerProps, 'storyId'> {
  productIds: ProductId[];
}

/** Sells those of `productIds` that the store has a price for. */
export function ProductOffers({ productIds, storyId }: ProductOffersProps): ReactElement {
  const { billing } = useServices();
  const { primary } = useColors();
  const isOffline = useConnectionStatus() === 'offline';
  const { data = [], isFetching, refetch } = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const [firstProduct, ...otherProducts] = productIds.flatMap(id => data.filter(({ productId }) => productId === id));

  if (firstProduct) {
    return <ProductPicker products={[firstProduct, ...otherProducts]} storyId={storyId} />;
  }
  if (isFetching) {
    return (
      <View className="min-h-[288px] items-center justify-center gap-3">
        <ActivityIndicator aria-hidden color={primary} />
        <Caption>Fetching prices…</Caption>
      </View>
    );
  }
  return (
    <>
      <CheckoutNotice state={isOffline ? 'offline' : 'unavailable'} />
      <Button label="Try again" onPress={refetch} />
    </>
  );
}
