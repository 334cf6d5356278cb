import type { ReactElement } from 'react';

export interface SyncNoticeProps {
  storyId: string;
  entityId: string;
}

export function SyncNotice(_props: SyncNoticeProps): ReactElement | null {
  return null;
}
