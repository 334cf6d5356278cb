import { useState } from 'react';

import { countCredits } from '../../ai/credits';
import { canCreateStory, canWriteStory } from '../../domain/purchaseRules';
import { useAccount } from '../../hooks/useAccount';
import { useOwnership } from '../../hooks/useStoryAccess';
import type { PaywallParams } from '../../navigation/routes';

/** Compares with the lowest balance seen, because the one cached when the Paywall opened may be too high. */
function useHasBalanceIncreased(): boolean {
  const account = useAccount();
  const balance = account ? countCredits(account) : 0;
  const [lowestBalance, setLowestBalance] = useState(balance);
  if (balance < lowestBalance) {
    setLowestBalance(balance);
  }
  return balance > lowestBalance;
}

/** Whether the writer has what the Paywall was opened for, be it by a purchase, a restore or signing in. */
export function useIsPaywallResolved(params: PaywallParams): boolean {
  const ownership = useOwnership();
  const hasBalanceIncreased = useHasBalanceIncreased();
  switch (params.cause) {
    case 'write':
      return canWriteStory(ownership, params.storyId);
    case 'newStory':
      return canCreateStory(ownership);
    case 'ai':
      return hasBalanceIncreased;
  }
}
