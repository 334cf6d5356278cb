import type { ReactElement } from 'react';

import { useStoryNavigation } from '../../hooks/useStoryNavigation';
import { Button, EmptyState, ScreenBody } from '../common';

export interface NoChaptersStateProps {
  storyId: string;
  message: string;
}

export function NoChaptersState({ storyId, message }: NoChaptersStateProps): ReactElement {
  const { selectTab } = useStoryNavigation();
  return (
    <ScreenBody>
      <EmptyState artwork="albums-outline" title="No chapters yet" message={message}>
        <Button label="Go to Shape" onPress={() => selectTab(storyId, 'shape', 'chapters')} />
      </EmptyState>
    </ScreenBody>
  );
}
