import type { ReactElement } from 'react';

import type { Manuscript } from '../../domain/manuscript';
import { estimateWordsLeft, estimateWordsRead, formatReadingTime, type ReaderItem } from '../../domain/reader';
import { Caption, ProgressBar, ScreenFooter, WrappingRow } from '../common';

export interface ReaderFooterProps {
  manuscript: Manuscript;
  item: ReaderItem;
}

function describePosition({ chapters }: Manuscript, item: ReaderItem): string {
  if (item.chapter) {
    return `Chapter ${item.chapter.number} of ${chapters.length}`;
  }
  return item.type === 'titlePage' ? 'Title page' : 'Last page';
}

function describeTimeLeft(manuscript: Manuscript, item: ReaderItem): string {
  const wordCount = item.chapter ? estimateWordsLeft(item) : manuscript.wordCount - estimateWordsRead(manuscript, item);
  return wordCount === 0 ? '' : `${formatReadingTime(wordCount)} ${item.chapter ? 'left in chapter' : 'to read'}`;
}

export function ReaderFooter({ manuscript, item }: ReaderFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <ProgressBar
        label="Position in the book"
        value={estimateWordsRead(manuscript, item)}
        total={manuscript.wordCount}
      />
      <WrappingRow className="justify-between gap-y-0">
        <Caption>{describePosition(manuscript, item)}</Caption>
        <Caption className="max-w-full">{describeTimeLeft(manuscript, item)}</Caption>
      </WrappingRow>
    </ScreenFooter>
  );
}
