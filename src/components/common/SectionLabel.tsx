import type { ReactElement } from 'react';

import { Caption } from './AppText';

export interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <Caption role="heading" variant="captionStrong" className="px-1 pt-1">
      {children}
    </Caption>
  );
}
