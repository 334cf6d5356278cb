import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function ReaderScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Reader" />
    </Screen>
  );
}
