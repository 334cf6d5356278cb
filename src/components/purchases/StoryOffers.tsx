import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useStores } from '../../context/StoresContext';
import { findPaidStoryInTrash, getAssignment, listStoryOffers } from '../../domain/purchaseRules';
import { useOwnership } from '../../hooks/useStoryAccess';
import type { PaywallParams } from '../../navigation/routes';
import { assignPurchase } from '../../store/actions/purchaseActions';
import { Button, Notice } from '../common';
import { ProductOffers } from './ProductOffers';
import { useIsBuying } from './useCheckout';
import { useUsablePurchase } from './useUsablePurchase';

const UNASSIGNED_MESSAGE = 'You’ve already paid for a story and haven’t used that purchase yet.';
const ABSENT_MESSAGE =
  'You’ve already paid for a story that isn’t on this device. You can use that purchase here instead. If that story is still in your account or on another device, its chapters become read-only.';

export interface StoryOffersProps {
  params: PaywallParams;
}

export function StoryOffers({ params }: StoryOffersProps): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const ownership = useOwnership();
  const isBuying = useIsBuying();
  const [isReuseDeclined, setIsReuseDeclined] = useState(false);
  const storyId = params.cause === 'write' ? params.storyId : null;
  const productIds = listStoryOffers(ownership, storyId !== null);
  const usablePurchase = useUsablePurchase(params);
  const trashedStory = findPaidStoryInTrash(ownership);

  if (productIds.length === 0) {
    return (
      <Notice
        icon="checkmark-circle"
        tone="success"
        message="You own the full unlock, so every story is yours to write."
      />
    );
  }
  if (usablePurchase && !isReuseDeclined && !isBuying) {
    const isAbsent = getAssignment(ownership, usablePurchase).status === 'absent';
    return (
      <>
        <Notice icon="checkmark-circle" tone="success" message={isAbsent ? ABSENT_MESSAGE : UNASSIGNED_MESSAGE} />
        <Button label="Use this purchase" onPress={() => assignPurchase(stores, usablePurchase, storyId)} />
        <Button variant="tonal" label="Buy another instead" onPress={() => setIsReuseDeclined(true)} />
      </>
    );
  }
  return (
    <>
      {trashedStory && (
        <Notice
          icon="trash-outline"
          message={`You’ve paid for “${trashedStory.title}”, which is in Trash. Bring it back to carry on writing it.`}
        >
          <Button
            variant="text"
            size="small"
            label="Open Trash"
            onPress={() => navigation.dispatch(StackActions.replace('Trash'))}
          />
        </Notice>
      )}
      <ProductOffers productIds={productIds} storyId={storyId} />
    </>
  );
}
