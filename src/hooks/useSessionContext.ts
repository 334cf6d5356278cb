import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import { useSyncEngine } from '../context/SyncEngineContext';
import type { SessionContext } from '../sync/session';
import { useApiClient } from './useApiClient';

export function useSessionContext(): SessionContext {
  return { services: useServices(), stores: useStores(), client: useApiClient(), engine: useSyncEngine() };
}
