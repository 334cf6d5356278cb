import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '../components/common';
import { VersionList } from '../components/history/VersionList';
import type { RootScreenProps } from '../navigation/routes';

export function HistoryScreen({ route, navigation }: RootScreenProps<'History'>): ReactElement {
  const { entityId } = route.params;
  return (
    <Screen>
      <ScreenHeader title="History" />
      <VersionList entityId={entityId} onSelect={version => navigation.navigate('Version', { entityId, version })} />
    </Screen>
  );
}
