import type { ReactElement, ReactNode } from 'react';

export interface SyncProviderProps {
  children: ReactNode;
}

export function SyncProvider({ children }: SyncProviderProps): ReactElement | null {
  return <>{children}</>;
}
