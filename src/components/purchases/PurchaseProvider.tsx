import type { ReactElement, ReactNode } from 'react';

export interface PurchaseProviderProps {
  children: ReactNode;
}

export function PurchaseProvider({ children }: PurchaseProviderProps): ReactElement | null {
  return <>{children}</>;
}
