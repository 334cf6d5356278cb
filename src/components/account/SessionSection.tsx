import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { ListGroup, ListRow } from '../common';
import { DeleteAccountSheet, SignOutSheet } from '../sync/SessionSheets';

export function SessionSection(): ReactElement | null {
  const { showSheet } = useSheet();
  const { account, email } = useStore(useStores().session.store);
  if (!account) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        symbol="log-out-outline"
        tone="neutral"
        title="Sign out"
        subtitle={email}
        onPress={() => showSheet(<SignOutSheet account={account} />)}
      />
      <ListRow
        symbol="trash-outline"
        tone="danger"
        title="Delete account"
        onPress={() => showSheet(<DeleteAccountSheet account={account} />)}
      />
    </ListGroup>
  );
}
