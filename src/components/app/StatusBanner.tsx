import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { Banner, IconButton } from '../common';
import { ConnectionBanner } from '../sync/ConnectionBanner';

/** Shows at most one banner. A failed save matters more than a missing connection. */
export function StatusBanner(): ReactElement {
  const { writeQueue } = useStores();
  const hasFailed = useStore(writeQueue.status, status => status.hasFailed);
  if (!hasFailed) {
    return <ConnectionBanner />;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message="Couldn’t save. Free up some space, and don’t close Quillstep."
      trailing={<IconButton icon="refresh" color="danger" label="Retry" onPress={writeQueue.retryWrites} />}
    />
  );
}
