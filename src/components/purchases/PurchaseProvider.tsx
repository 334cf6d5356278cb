import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { isQueued } from '../../domain/purchase';
import { useAccount } from '../../hooks/useAccount';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { refreshTransactions } from '../../purchases/storeTransactions';
import { cacheAccountPurchases, saveRestoredAssignments } from '../../store/actions/purchaseActions';
import { useSendPurchases } from './useSendPurchases';

const RETRY_INTERVAL_MS = 60_000;

function useStoreRefresh(): void {
  const stores = useStores();
  const { billing } = useServices();
  const { mutate: startRefresh } = useMutation({ mutationFn: () => refreshTransactions(stores, billing) });

  useEffect(() => startRefresh(), [startRefresh]);
  useAppStateChange(isForeground => {
    if (isForeground) {
      startRefresh();
    }
  });
}

function usePurchaseQueue(): void {
  const stores = useStores();
  const account = useAccount();
  const isOnline = useConnectionStatus() === 'online';
  const purchases = Object.values(useStore(stores.purchases.store));
  const hasUnsentPurchases = account !== null && purchases.some(purchase => isQueued(purchase, account.uid));
  const { mutate: startSending } = useSendPurchases();

  useEffect(() => cacheAccountPurchases(stores), [account, stores]);

  // `isOnline` is a dependency so that a reconnection does not wait for the interval.
  useEffect(() => {
    if (!hasUnsentPurchases) {
      return undefined;
    }
    startSending();
    const timer = setInterval(() => startSending(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsentPurchases, isOnline, startSending]);
}

/** Waits for a complete pull, because until then an absent original may be an account story that is still to arrive. */
function useRestoredAssignments(): void {
  const stores = useStores();
  const hasPulled = useStore(stores.hasPulled);
  const purchases = useStore(stores.purchases.store);
  const storyCount = useStore(stores.library.store, library => Object.keys(library).length);

  useEffect(() => {
    if (hasPulled) {
      saveRestoredAssignments(stores);
    }
  }, [hasPulled, purchases, storyCount, stores]);
}

export interface PurchaseProviderProps {
  children: ReactNode;
}

/** Keeps the device's purchases consistent with the store and the account. Failures are retried, not shown. */
export function PurchaseProvider({ children }: PurchaseProviderProps): ReactElement {
  useStoreRefresh();
  usePurchaseQueue();
  useRestoredAssignments();
  return <>{children}</>;
}
