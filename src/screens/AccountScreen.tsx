import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AiSection } from '../components/account/AiSection';
import { PurchaseSection } from '../components/account/PurchaseSection';
import { SessionSection } from '../components/account/SessionSection';
import { SyncSection } from '../components/account/SyncSection';
import { PROSE_SIZE_LABELS, TextSizeSheet } from '../components/account/TextSizeSheet';
import { Caption, ListGroup, ListRow, Screen, ScreenBody, SectionLabel, TabHeader } from '../components/common';
import { useServices } from '../context/ServicesContext';
import { useSheet } from '../context/SheetContext';
import { useStores } from '../context/StoresContext';
import { formatCount } from '../domain/format';
import { listTrashItems } from '../domain/trash';
import { useLibrary } from '../hooks/useLibrary';
import { useSetting } from '../hooks/useSetting';

export function AccountScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { deviceInfo } = useServices();
  const { settings } = useStores();
  const { showSheet } = useSheet();
  const proseSize = useSetting('proseSize');
  const isAiHidden = useSetting('isAiHidden');
  const trashCount = useLibrary(library => listTrashItems(library).length);

  return (
    <Screen hasTabBar>
      <TabHeader title="Account" />
      <ScreenBody>
        <AiSection />
        <SyncSection />
        <SectionLabel>Your writing</SectionLabel>
        <ListGroup>
          <ListRow symbol="share-outline" title="Export your writing" onPress={() => navigate('Export', {})} />
          <ListRow
            symbol="archive-outline"
            tone="success"
            title="Restore from a backup"
            onPress={() => navigate('Restore')}
          />
          <ListRow
            symbol="trash-outline"
            tone="neutral"
            title="Trash"
            subtitle={trashCount > 0 ? formatCount(trashCount, 'item') : undefined}
            onPress={() => navigate('Trash')}
          />
        </ListGroup>
        <SectionLabel>Settings</SectionLabel>
        <ListGroup>
          <ListRow
            symbol="text-outline"
            title="Text size"
            subtitle={PROSE_SIZE_LABELS[proseSize]}
            onPress={() => showSheet(<TextSizeSheet />)}
          />
          <ListRow
            symbol="eye-off-outline"
            title="Hide AI help"
            selection={{ role: 'switch', isChecked: isAiHidden }}
            onPress={() => settings.updateRow({ isAiHidden: !isAiHidden })}
          />
          <ListRow symbol="lock-closed-outline" title="Your words and privacy" onPress={() => navigate('Privacy')} />
        </ListGroup>
        <PurchaseSection />
        <SessionSection />
        <Caption className="py-2 text-center">{`Quillstep ${deviceInfo.appVersion}`}</Caption>
      </ScreenBody>
    </Screen>
  );
}
