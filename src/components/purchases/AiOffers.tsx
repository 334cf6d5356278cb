import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AI_PRODUCT_IDS } from '../../domain/products';
import { isAiPack, isAiProduct } from '../../domain/purchase';
import { useAccount } from '../../hooks/useAccount';
import { useOwnership } from '../../hooks/useStoryAccess';
import { Button, Notice } from '../common';
import { ManagePlanButton } from './ManagePlanButton';
import { ProductOffers } from './ProductOffers';
import { ReceiptNotices } from './ReceiptNotices';

export function AiOffers(): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const { purchases } = useOwnership();
  const [arePricesShown, setArePricesShown] = useState(false);

  if (!account && !arePricesShown) {
    return (
      <>
        <Notice
          icon="gift-outline"
          tone="success"
          message="Every account starts with 3 free AI requests. All you need is an email address."
        />
        <Button label="Sign in for 3 free requests" onPress={() => navigate('SignIn')} />
        <Button variant="tonal" label="See the plan and packs" onPress={() => setArePricesShown(true)} />
      </>
    );
  }
  return (
    <>
      {account?.planActive && (
        <Notice
          icon="checkmark-circle"
          tone="success"
          message="You’re on the monthly plan. A pack adds extra requests."
        >
          <ManagePlanButton />
        </Notice>
      )}
      <ReceiptNotices purchases={purchases.filter(({ productId }) => isAiProduct(productId))} />
      <ProductOffers productIds={AI_PRODUCT_IDS.filter(id => isAiPack(id) || !account?.planActive)} storyId={null} />
    </>
  );
}
