import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '../../context/StoresContext';
import { useAccount } from '../../hooks/useAccount';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useRefreshAccount } from '../../hooks/useRefreshAccount';

/** Refreshes the account on launch, foreground and reconnect, and opens Sign in after a 401. */
export function useSessionMonitor(isForeground: boolean): void {
  const navigation = useNavigation();
  const { session } = useStores();
  const refreshAccount = useRefreshAccount();
  const isSignedIn = useAccount() !== null;
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    if (isSignedIn && isForeground && isOnline) {
      refreshAccount();
    }
  }, [isForeground, isOnline, isSignedIn, refreshAccount]);

  useEffect(
    () =>
      session.store.subscribe(({ isExpired }, previousSession) => {
        if (isExpired && !previousSession.isExpired) {
          navigation.navigate('SignIn', { isSessionExpired: true });
        }
      }),
    [navigation, session],
  );
}
