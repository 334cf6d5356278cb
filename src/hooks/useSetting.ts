import { useStore } from 'zustand';

import { useStores } from '../context/StoresContext';
import type { Settings } from '../store/preferenceStores';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings.store, settings => settings[name]);
}
