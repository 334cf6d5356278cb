import { createStore } from 'zustand/vanilla';

import type { SoftwareKeyboard } from '../../src/services/types';

export interface FakeKeyboard extends SoftwareKeyboard {
  setVisible(isVisible: boolean): void;
}

export function createFakeKeyboard(): FakeKeyboard {
  const store = createStore<boolean>(() => false);
  return { isVisible: store.getState, subscribe: store.subscribe, setVisible: isVisible => store.setState(isVisible) };
}
