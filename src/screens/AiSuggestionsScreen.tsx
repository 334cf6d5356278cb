import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';

export function AiSuggestionsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="AiSuggestions" />
    </Screen>
  );
}
