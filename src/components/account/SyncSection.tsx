import type { ReactElement } from 'react';

export function SyncSection(): ReactElement | null {
  return null;
}
