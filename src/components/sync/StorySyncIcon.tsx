import type { ReactElement } from 'react';

export interface StorySyncIconProps {
  storyId: string;
}

export function StorySyncIcon(_props: StorySyncIconProps): ReactElement | null {
  return null;
}
