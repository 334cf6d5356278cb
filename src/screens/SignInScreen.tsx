import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="SignIn" />
    </Screen>
  );
}
