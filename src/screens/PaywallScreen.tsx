import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function PaywallScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Paywall" />
    </Screen>
  );
}
