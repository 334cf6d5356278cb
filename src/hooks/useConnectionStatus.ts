import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { ConnectionStatus } from '../store/syncStores';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useStores().connection, connection => connection.status);
}
