import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, type ButtonProps, EmptyState, type EmptyStateProps, ScreenBody, ScreenFooter } from '../common';

export interface RestoreMessageProps extends Omit<EmptyStateProps, 'children'> {
  action: ButtonProps;
}

/** A step that consists of a message and one button. */
export function RestoreMessage({ action, ...stateProps }: RestoreMessageProps): ReactElement {
  useAnnouncement(`${stateProps.title}. ${stateProps.message}`);
  return (
    <>
      <ScreenBody>
        <EmptyState {...stateProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button {...action} />
      </ScreenFooter>
    </>
  );
}
