import { useMemo, useState } from 'react';

import type { Chapter } from '../../domain/entities';
import { findHighlights, type ParagraphHighlight, type ReaderTarget } from '../../domain/reader';

/** Returns no highlight once the draft has changed, because `target.range` then points at other text. */
export function useHighlights(chapters: Chapter[], target: ReaderTarget | undefined): ParagraphHighlight[] {
  const draft = chapters.find(chapter => chapter.id === target?.chapterId)?.draft ?? '';
  const [initialDraft] = useState(draft);
  return useMemo(
    () => (target?.range && draft === initialDraft ? findHighlights(target.chapterId, draft, target.range) : []),
    [draft, initialDraft, target],
  );
}
