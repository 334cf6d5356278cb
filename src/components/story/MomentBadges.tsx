import type { ReactElement } from 'react';

import type { Moment } from '../../domain/entities';
import { Badge } from '../common';

export interface MomentBadgesProps {
  moments: Moment[];
}

/** Place it in a `WrappingRow`. */
export function MomentBadges({ moments }: MomentBadgesProps): ReactElement[] {
  return moments.map(moment => <Badge key={moment.id} tone="warning" icon="star" label={moment.title} />);
}
