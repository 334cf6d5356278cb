import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { Account } from '../domain/account';

/** The signed-in account as cached on the device, or null while signed out. */
export function useAccount(): Account | null {
  return useStore(useStores().session.store, session => session.account);
}
