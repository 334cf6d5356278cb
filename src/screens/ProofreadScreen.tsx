import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function ProofreadScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Proofread" />
    </Screen>
  );
}
