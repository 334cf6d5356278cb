import { useMutation } from '@tanstack/react-query';

import { describeFailure } from '../../api/failures';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { getRestoreOutcome, type RestoreOutcome } from '../../domain/purchase';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';
import { useToast } from '../../hooks/useToast';
import { restoreTransactions } from '../../purchases/storeTransactions';
import { cacheAccountPurchases, listPurchases } from '../../store/actions/purchaseActions';
import { getAccount } from '../../store/actions/sessionActions';
import { STORE_UNAVAILABLE_MESSAGE } from './CheckoutNotice';
import { useSendPurchases } from './useSendPurchases';

const OUTCOME_MESSAGES: Record<RestoreOutcome, string> = {
  restored: 'Your purchases are restored',
  incomplete: 'Some purchases couldn’t be added to your account.',
  empty: 'No earlier purchases were found.',
  signInRequired: 'No story purchases were found. Sign in to bring back extra stories and AI requests.',
};

export interface PurchaseRestorer {
  isRestoring: boolean;
  restorePurchases(): void;
}

export function useRestorePurchases(): PurchaseRestorer {
  const stores = useStores();
  const { billing } = useServices();
  const { showToast, showErrorToast } = useToast();
  const refreshAccount = useRefreshAccount();
  const { mutateAsync: sendPurchases } = useSendPurchases();

  const { isPending, mutate } = useMutation({
    async mutationFn() {
      await Promise.all([restoreTransactions(stores, billing), refreshAccount()]);
      cacheAccountPurchases(stores);
      await sendPurchases();
      return getRestoreOutcome(listPurchases(stores), getAccount(stores));
    },
    onSuccess: outcome => (outcome === 'restored' ? showToast : showErrorToast)(OUTCOME_MESSAGES[outcome]),
    onError: error => showErrorToast(describeFailure(error, { unknown: STORE_UNAVAILABLE_MESSAGE })),
  });

  return { isRestoring: isPending, restorePurchases: mutate };
}
