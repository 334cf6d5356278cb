import type { ReactElement } from 'react';

import type { ManuscriptChapter } from '../../domain/manuscript';
import { formatReadingTime, type ReaderItem, type ReaderPosition } from '../../domain/reader';
import { type MenuItem, MenuSheet } from '../sheets';

export interface ContentsSheetProps {
  chapters: ManuscriptChapter[];
  currentItem: ReaderItem;
  /** Receives null for the title page. */
  onSelect(position: ReaderPosition | null): void;
}

export function ContentsSheet({ chapters, currentItem, onSelect }: ContentsSheetProps): ReactElement {
  const titlePageItem: MenuItem = {
    symbol: 'book-outline',
    title: 'Title page',
    selection: { role: 'radio', isChecked: currentItem.type === 'titlePage' },
    onPress: () => onSelect(null),
  };
  const chapterItems = chapters.map(({ id, number, title, wordCount }): MenuItem => ({
    symbol: number,
    tone: wordCount > 0 ? 'primary' : 'neutral',
    title,
    subtitle: wordCount > 0 ? formatReadingTime(wordCount) : 'Not written yet',
    selection: { role: 'radio', isChecked: id === currentItem.chapter?.id },
    onPress: () => onSelect({ chapterId: id, paragraphIndex: 0 }),
  }));
  return <MenuSheet title="Contents" items={[titlePageItem, ...chapterItems]} />;
}
