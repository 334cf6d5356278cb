import type { ReactElement } from 'react';

export function ConnectionBanner(): ReactElement | null {
  return null;
}
