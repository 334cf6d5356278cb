import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Chapter } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import { isBlank } from '../../domain/text';
import { useLibrary } from '../../hooks/useLibrary';
import { ListRow, type ListRowProps } from '../common';

export interface ChapterRowProps {
  chapter: Chapter;
  chapterNumber: number;
}

export function ChapterRow({ chapter, chapterNumber }: ChapterRowProps): ReactElement {
  const { id: chapterId, storyId } = chapter;
  const { navigate } = useNavigation();
  const record = useLibrary(library => library[storyId]?.chapters.find(({ entity }) => entity.id === chapterId));
  const wordCountLabel = formatCount(chapter.wordCount, 'word');

  function getStatusProps(): Pick<ListRowProps, 'symbol' | 'tone' | 'subtitle'> {
    if (record?.conflictingDraft) {
      return { symbol: 'copy-outline', tone: 'warning', subtitle: 'Two versions · pick one' };
    }
    if (chapter.done) {
      return { symbol: 'checkmark', tone: 'success', subtitle: `Done · ${wordCountLabel}` };
    }
    return isBlank(chapter.draft)
      ? { symbol: chapterNumber, tone: 'neutral', subtitle: 'Not started' }
      : { symbol: chapterNumber, subtitle: `In progress · ${wordCountLabel}` };
  }

  return (
    <ListRow
      title={chapter.title}
      titleVariant="heading"
      {...getStatusProps()}
      onPress={() => navigate(record?.conflictingDraft ? 'Conflict' : 'ChapterWriter', { storyId, chapterId })}
    />
  );
}
