import type { ReactElement } from 'react';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { Banner } from '../common';

const MESSAGES = {
  offline: 'You’re offline. Your writing is saved here.',
  unreachable: 'Can’t reach the server. Your writing is saved here.',
};

export function ConnectionBanner(): ReactElement | null {
  const status = useConnectionStatus();
  return status === 'online' ? null : <Banner tone="warning" icon="cloud-offline-outline" message={MESSAGES[status]} />;
}
