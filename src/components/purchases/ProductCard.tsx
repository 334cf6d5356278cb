import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { StoreProduct } from '../../services/billing';
import { AppText, Caption, getChoiceFrameClass, SelectionMark } from '../common';
import { formatPrice, PRODUCT_LABELS } from './productLabels';

export interface ProductCardProps {
  product: StoreProduct;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Unlike a `ChoiceCard`, it moves the price under the title when large text leaves no room beside it. */
export function ProductCard({ product, isSelected, isDisabled, onPress }: ProductCardProps): ReactElement {
  const { title, description } = PRODUCT_LABELS[product.productId];
  const price = formatPrice(product);
  return (
    <Pressable
      role="radio"
      aria-label={`${title}, ${price}, ${description}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 p-3 active:opacity-70 ${getChoiceFrameClass(isSelected)}`}
    >
      <SelectionMark role="radio" isChecked={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="bodyStrong">{price}</AppText>
        </View>
        <Caption>{description}</Caption>
      </View>
    </Pressable>
  );
}
