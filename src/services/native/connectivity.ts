import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo probes a Google host on iOS. `configure` drops existing listeners, so it runs first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected)),
  };
}
