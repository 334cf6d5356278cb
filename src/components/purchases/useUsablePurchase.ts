import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import type { Purchase } from '../../domain/purchase';
import { findUnassignedPurchase, findUsablePurchase } from '../../domain/purchaseRules';
import { useAccount } from '../../hooks/useAccount';
import { useOwnership } from '../../hooks/useStoryAccess';
import type { PaywallParams } from '../../navigation/routes';

/** The purchase that the Paywall offers in place of a sale. */
export function useUsablePurchase({ cause }: PaywallParams): Purchase | undefined {
  const ownership = useOwnership();
  const account = useAccount();
  const hasPulled = useStore(useStores().hasPulled);
  if (cause === 'ai') {
    return undefined;
  }
  // Until a pull completes, an absent story may be an account story that is still to arrive.
  return account && !hasPulled ? findUnassignedPurchase(ownership, cause) : findUsablePurchase(ownership, cause);
}
