import { type ReactElement, type ReactNode, useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { reportConnectivity } from '../../store/actions/connectionActions';

export interface SyncProviderProps {
  children: ReactNode;
}

export function SyncProvider({ children }: SyncProviderProps): ReactElement {
  const { connectivity } = useServices();
  const stores = useStores();
  useEffect(
    () => connectivity.subscribe(isConnected => reportConnectivity(stores, isConnected)),
    [connectivity, stores],
  );
  return <>{children}</>;
}
