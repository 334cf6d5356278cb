import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

export function useIsKeyboardVisible(): boolean {
  const { keyboard } = useServices();
  return useSyncExternalStore(keyboard.subscribe, keyboard.isVisible);
}
