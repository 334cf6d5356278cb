import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { accountAPI } from '../api/accountAPI';
import { useStores } from '../context/StoresContext';
import { getAccount, storeAccount } from '../store/actions/sessionActions';
import { useApiClient } from './useApiClient';

/** Returns a function that updates the cached account. It never rejects: a failure leaves the cache as it is. */
export function useRefreshAccount(): () => Promise<void> {
  const queryClient = useQueryClient();
  const client = useApiClient();
  const stores = useStores();

  return useCallback(
    () =>
      queryClient.prefetchQuery({
        queryKey: ['account', getAccount(stores)?.uid],
        async queryFn() {
          const accountBeforeRequest = getAccount(stores);
          const account = await accountAPI.getAccount(client);
          // An account that another route returned in the meantime may be newer than this one.
          if (getAccount(stores) === accountBeforeRequest) {
            storeAccount(stores, account);
          }
          return account;
        },
      }),
    [client, queryClient, stores],
  );
}
