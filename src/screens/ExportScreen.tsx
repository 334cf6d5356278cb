import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" />
    </Screen>
  );
}
