import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function RestoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Restore" />
    </Screen>
  );
}
