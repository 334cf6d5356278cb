import type { ReactElement } from 'react';

import { Button, EmptyState, Screen, ScreenBody } from '../common';

export interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState artwork="alert-circle-outline" tone="warning" title={title} message={message}>
          <Button icon="refresh" label="Retry" onPress={onRetry} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
