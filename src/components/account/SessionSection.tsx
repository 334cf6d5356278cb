import type { ReactElement } from 'react';

export function SessionSection(): ReactElement | null {
  return null;
}
