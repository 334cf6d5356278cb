import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';
import { VersionPreview } from '../components/history/VersionPreview';
import { useStores } from '../context/StoresContext';
import { formatDateTime } from '../domain/format';
import { getRecordText } from '../domain/records';
import { useLibrary } from '../hooks/useLibrary';
import { useToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routes';
import { replaceText } from '../store/actions/textActions';

export function VersionScreen({ route, navigation }: RootScreenProps<'Version'>): ReactElement {
  const { entityId, version } = route.params;
  const stores = useStores();
  const { showToast } = useToast();
  const currentText = useLibrary(() => getRecordText(stores.library.getRecord(entityId)));

  function restoreVersion(): void {
    // Closes History as well.
    navigation.pop(2);
    replaceText(stores, entityId, version.text, 'restore');
    showToast('Earlier version restored');
  }

  return (
    <Screen>
      <ScreenHeader title={formatDateTime(version.createdAt)} />
      <VersionPreview version={version} currentText={currentText} onRestore={restoreVersion} />
    </Screen>
  );
}
