import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function ConflictScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Conflict" />
    </Screen>
  );
}
