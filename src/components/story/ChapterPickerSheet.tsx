import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStoryContent } from '../../hooks/useLibrary';
import { type MenuItem, MenuSheet } from '../sheets';
import { NewChapterSheet } from './ChapterSheets';

export interface ChapterPickerSheetProps {
  title: string;
  storyId: string;
  chapterId: string | null;
  onPick(chapterId: string | null): void;
}

export function ChapterPickerSheet({ title, storyId, chapterId, onPick }: ChapterPickerSheetProps): ReactElement {
  const { showSheet } = useSheet();
  const chapters = useStoryContent(storyId)?.chapters ?? [];
  const chapterItems = chapters.map((chapter, index): MenuItem => ({
    symbol: index + 1,
    title: chapter.title,
    selection: { role: 'radio', isChecked: chapter.id === chapterId },
    onPress: () => onPick(chapter.id),
  }));
  const isInChapter = chapters.some(chapter => chapter.id === chapterId);
  return (
    <MenuSheet
      title={title}
      items={[
        ...chapterItems,
        {
          symbol: 'add',
          title: 'New chapter',
          onPress: () => showSheet(<NewChapterSheet storyId={storyId} onCreate={onPick} />),
        },
        isInChapter && { symbol: 'remove', tone: 'neutral', title: 'No chapter', onPress: () => onPick(null) },
      ]}
    />
  );
}
