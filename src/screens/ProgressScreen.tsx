import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function ProgressScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Progress" />
    </Screen>
  );
}
