import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { getAnswerHeading } from '../../domain/answers';
import { formatDateTime } from '../../domain/format';
import { getRecordText } from '../../domain/records';
import { getOpeningWords } from '../../domain/text';
import type { TrashItem } from '../../domain/trash';
import { useToast } from '../../hooks/useToast';
import { purgeStory } from '../../store/actions/syncActions';
import { purgeEntity, restoreFromTrash } from '../../store/actions/trashActions';
import { AppText, BookCover, Button, Caption, Card, IconTile, WrappingRow } from '../common';
import { ConfirmSheet } from '../sheets';

const TYPE_LABELS = { story: 'Story', chapter: 'Chapter', answer: 'Answer' };

export interface TrashCardProps {
  item: TrashItem;
}

export function TrashCard({ item: { record, story, deletedAt } }: TrashCardProps): ReactElement {
  const { entityType, entity } = record;
  const stores = useStores();
  const { showSheet } = useSheet();
  const { showToast } = useToast();
  const title = entityType === 'answer' ? getAnswerHeading(entity) : entity.title;
  const typeLabel = TYPE_LABELS[entityType];
  const excerpt = getOpeningWords(getRecordText(record));

  function restoreItem(): void {
    restoreFromTrash(stores, entityType, entity.id);
    showToast(`${typeLabel} restored`);
  }

  function confirmPurge(): void {
    showSheet(
      <ConfirmSheet
        isDestructive
        title={`Delete this ${entityType} for good?`}
        message={`Everything written in “${title}” will be erased, along with its History. This can’t be undone.`}
        confirmLabel="Delete for good"
        onConfirm={() =>
          entityType === 'story' ? purgeStory(stores, entity.id) : purgeEntity(stores, entityType, entity.id)
        }
      />,
    );
  }

  return (
    <Card>
      <View className="flex-row items-start gap-3">
        {entityType === 'story' ? (
          <BookCover kind={story.kind} width={40} />
        ) : (
          <IconTile symbol={entityType === 'chapter' ? 'document-text-outline' : 'chatbubble-outline'} />
        )}
        <View className="flex-1">
          <AppText variant="heading">{title}</AppText>
          <Caption>{entityType === 'story' ? 'A whole story' : `${typeLabel} in ${story.title}`}</Caption>
          <Caption>{`Deleted: ${formatDateTime(deletedAt)}`}</Caption>
        </View>
      </View>
      {excerpt !== '' && (
        <AppText variant="excerpt" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
      <WrappingRow>
        <Button
          variant="neutral"
          size="small"
          label="Delete for good"
          accessibilityLabel={`Delete for good: ${title}`}
          className="grow"
          onPress={confirmPurge}
        />
        <Button
          variant="tonal"
          size="small"
          icon="arrow-undo-outline"
          label="Restore"
          accessibilityLabel={`Restore: ${title}`}
          className="grow"
          onPress={restoreItem}
        />
      </WrappingRow>
    </Card>
  );
}
