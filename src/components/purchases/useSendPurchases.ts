import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useStores } from '../../context/StoresContext';
import { useApiClient } from '../../hooks/useApiClient';
import { sendPurchases } from '../../purchases/sendPurchases';

/** Mutations that share a `scope` run one after another. */
export function useSendPurchases(): UseMutationResult<void, Error, void> {
  const stores = useStores();
  const client = useApiClient();
  return useMutation({ scope: { id: 'sendPurchases' }, mutationFn: () => sendPurchases(stores, client) });
}
