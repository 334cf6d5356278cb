import type { ReactElement } from 'react';

export function PurchaseSection(): ReactElement | null {
  return null;
}
