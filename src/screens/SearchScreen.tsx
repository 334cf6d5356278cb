import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
