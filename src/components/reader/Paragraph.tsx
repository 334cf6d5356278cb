import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { isSceneBreak } from '../../domain/manuscript';
import type { ChapterItem, ParagraphHighlight } from '../../domain/reader';
import { useProseClass } from '../../hooks/useProseClass';
import { MatchText } from '../search/MatchText';

export interface ParagraphProps {
  item: ChapterItem;
  highlights: ParagraphHighlight[];
}

export function Paragraph({ item: { chapter, paragraphIndex }, highlights }: ParagraphProps): ReactElement {
  const proseClass = useProseClass();
  const text = chapter.paragraphs[paragraphIndex] as string;
  const range = highlights.find(
    highlight => highlight.chapterId === chapter.id && highlight.paragraphIndex === paragraphIndex,
  )?.range;
  return (
    <Text maxFontSizeMultiplier={2} className={`pt-4 ${proseClass} ${isSceneBreak(text) ? 'text-center' : ''}`}>
      {range ? (
        <>
          {text.slice(0, range.start)}
          <MatchText>{text.slice(range.start, range.end)}</MatchText>
          {text.slice(range.end)}
        </>
      ) : (
        text
      )}
    </Text>
  );
}
