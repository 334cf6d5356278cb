import { QueryClient } from '@tanstack/react-query';

// react-query polls a pending mutation at this interval once its component has unmounted.
const MUTATION_GC_TIME_MS = 1_000;

export function createQueryClient(): QueryClient {
  // The phone's connectivity report can be stale, so a request is always attempted.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
