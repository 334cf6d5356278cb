import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The phone's connectivity report can be stale, so a request is always attempted.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
