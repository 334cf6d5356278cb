import type { ReactElement } from 'react';

import { Caption, EmptyState, Screen, ScreenBody, ScreenHeader, ScreenList } from '../components/common';
import { TrashCard } from '../components/trash/TrashCard';
import { listTrashItems } from '../domain/trash';
import { useLibrary } from '../hooks/useLibrary';

export function TrashScreen(): ReactElement {
  const items = useLibrary(listTrashItems);
  return (
    <Screen>
      <ScreenHeader title="Trash" />
      {items.length === 0 ? (
        <ScreenBody>
          <EmptyState
            artwork="trash-outline"
            tone="neutral"
            title="Trash is empty"
            message="Stories, chapters and answers you delete wait here, in case you change your mind."
          />
        </ScreenBody>
      ) : (
        <ScreenList
          items={items}
          getKey={item => item.record.entity.id}
          renderItem={item => <TrashCard item={item} />}
          header={<Caption className="px-1">These stay here until you restore them or delete them for good.</Caption>}
        />
      )}
    </Screen>
  );
}
