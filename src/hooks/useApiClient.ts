import { useMemo } from 'react';

import { type ApiClient, createApiClient } from '../api/apiClient';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';

export function useApiClient(): ApiClient {
  const services = useServices();
  const stores = useStores();
  return useMemo(() => createApiClient(services, stores), [services, stores]);
}
