import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '../../src/services/types';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean | null): void;
  isOffline(): boolean;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<boolean | null>(() => true);
  return {
    setConnected: isConnected => store.setState(isConnected),
    isOffline: () => store.getState() === false,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(isConnected => listener(isConnected));
    },
  };
}
