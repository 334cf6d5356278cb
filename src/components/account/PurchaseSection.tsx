import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { isAiProduct, type Purchase } from '../../domain/purchase';
import { getAssignment, type Ownership, ownsProduct } from '../../domain/purchaseRules';
import { useAccount } from '../../hooks/useAccount';
import { useColors } from '../../hooks/useColors';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useOwnership } from '../../hooks/useStoryAccess';
import { ListGroup, ListRow, SectionLabel } from '../common';
import { PRODUCT_LABELS } from '../purchases/productLabels';
import { ReceiptNotices } from '../purchases/ReceiptNotices';
import { useRestorePurchases } from '../purchases/useRestorePurchases';

function describePurchase(ownership: Ownership, purchase: Purchase): string {
  if (purchase.productId === 'full') {
    return PRODUCT_LABELS.full.description;
  }
  const assignment = getAssignment(ownership, purchase);
  switch (assignment.status) {
    case 'unassigned':
      return 'Paid for, and not used yet';
    case 'absent':
      return 'Used for a story that isn’t on this device';
    case 'active':
      return `Unlocks “${assignment.story.title}”`;
    case 'trashed':
      return `Unlocks “${assignment.story.title}”, which is in Trash`;
  }
}

export function PurchaseSection(): ReactElement {
  const { links } = useServices();
  const { primary } = useColors();
  const openLink = useOpenLink();
  const account = useAccount();
  const ownership = useOwnership();
  const isOffline = useConnectionStatus() === 'offline';
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const storyPurchases = ownership.purchases.filter(({ productId }) => !isAiProduct(productId));
  // The store goes on charging for a plan after sign-out or account deletion.
  const hasPlan = account?.planActive || ownsProduct(ownership, 'ai_monthly');

  return (
    <>
      <SectionLabel>Purchases</SectionLabel>
      <ReceiptNotices purchases={ownership.purchases} />
      <ListGroup>
        {storyPurchases.map(purchase => (
          <ListRow
            key={purchase.id}
            symbol="lock-open-outline"
            title={purchase.productId === 'full' ? PRODUCT_LABELS.full.title : 'One story'}
            subtitle={describePurchase(ownership, purchase)}
          />
        ))}
        {hasPlan && (
          <ListRow
            symbol="card-outline"
            title="Manage your plan"
            subtitle="Change or cancel it in your app store"
            onPress={() => openLink(links.manageSubscriptionUrl)}
          />
        )}
        <ListRow
          symbol="refresh-outline"
          tone="success"
          title="Restore purchases"
          subtitle={isOffline ? 'Needs a connection' : undefined}
          trailing={isRestoring ? <ActivityIndicator aria-hidden color={primary} /> : undefined}
          isDisabled={isOffline || isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
    </>
  );
}
