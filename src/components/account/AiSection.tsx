import type { ReactElement } from 'react';

export function AiSection(): ReactElement | null {
  return null;
}
