import { minutesInHour } from 'date-fns/constants';

import { sumDraftWords } from './chapters';
import { type Manuscript, type ManuscriptChapter, splitParagraphs } from './manuscript';
import type { TextRange } from './searchText';

export interface ReaderPosition {
  chapterId: string;
  paragraphIndex: number;
  /** A point within the paragraph, from 0 to 1, since one can be several screens high. Absent at a heading. */
  paragraphFraction?: number;
}

/** A chapter to open the Reader at, and optionally a range of its draft to highlight. */
export interface ReaderTarget {
  chapterId: string;
  range?: TextRange;
}

export interface ChapterItem {
  type: 'heading' | 'paragraph';
  key: string;
  chapter: ManuscriptChapter;
  /** A heading shares index 0 with the first paragraph. */
  paragraphIndex: number;
}

/** One row of the Reader's virtualised list. */
export type ReaderItem = ChapterItem | { type: 'titlePage' | 'endPage'; key: string; chapter?: undefined };

/** A range of one paragraph, with the position of its start. */
export interface ParagraphHighlight extends ReaderPosition {
  range: TextRange;
}

const WORDS_PER_MINUTE = 230;

function listChapterItems(chapter: ManuscriptChapter): ChapterItem[] {
  const paragraphItems = chapter.paragraphs.map((_, paragraphIndex): ChapterItem => ({
    type: 'paragraph',
    key: `${chapter.id}/${paragraphIndex}`,
    chapter,
    paragraphIndex,
  }));
  return [{ type: 'heading', key: chapter.id, chapter, paragraphIndex: 0 }, ...paragraphItems];
}

export function listReaderItems({ chapters }: Manuscript): ReaderItem[] {
  return [
    { type: 'titlePage', key: 'titlePage' },
    ...chapters.flatMap(listChapterItems),
    { type: 'endPage', key: 'endPage' },
  ];
}

/** Returns null for the title page and the end page, so that a finished book reopens at its start. */
export function getItemPosition(item: ReaderItem | undefined, itemFraction: number): ReaderPosition | null {
  if (!item?.chapter) {
    return null;
  }
  const paragraphFraction = item.type === 'paragraph' ? itemFraction : undefined;
  return { chapterId: item.chapter.id, paragraphIndex: item.paragraphIndex, paragraphFraction };
}

/** Falls back to the chapter's last paragraph when it has shrunk, and to the title page when it is deleted. */
export function findItemIndex(items: ReaderItem[], position: ReaderPosition | null): number {
  const headingIndex = items.findIndex(item => item.key === position?.chapterId);
  const chapter = items[headingIndex]?.chapter;
  if (!position || !chapter) {
    return 0;
  }
  return position.paragraphFraction === undefined
    ? headingIndex
    : headingIndex + Math.min(position.paragraphIndex + 1, chapter.paragraphs.length);
}

/** Maps `range` of `draft` to each paragraph that it touches. */
export function findHighlights(chapterId: string, draft: string, range: TextRange): ParagraphHighlight[] {
  const matchedLines = splitParagraphs(draft.slice(range.start, range.end));
  const linesToMatchEnd = splitParagraphs(draft.slice(0, range.end));
  const paragraphs = splitParagraphs(draft);
  return matchedLines.map((line, lineIndex) => {
    const paragraphIndex = linesToMatchEnd.length - matchedLines.length + lineIndex;
    const end = (linesToMatchEnd[paragraphIndex] as string).length;
    const start = end - line.length;
    const paragraphFraction = start / (paragraphs[paragraphIndex] as string).length;
    return { chapterId, paragraphIndex, range: { start, end }, paragraphFraction };
  });
}

function sumLengths(paragraphs: string[]): number {
  return paragraphs.reduce((total, paragraph) => total + paragraph.length, 0);
}

/** Estimates the words from `item` to its chapter's end by text length, because counting would stall scrolling. */
export function estimateWordsLeft({ chapter: { paragraphs, wordCount }, paragraphIndex }: ChapterItem): number {
  const remainingLength = sumLengths(paragraphs.slice(paragraphIndex));
  return remainingLength === 0 ? 0 : (wordCount * remainingLength) / sumLengths(paragraphs);
}

/** Estimates the number of the book's words that precede `item`. */
export function estimateWordsRead(manuscript: Manuscript, item: ReaderItem): number {
  if (!item.chapter) {
    return item.type === 'titlePage' ? 0 : manuscript.wordCount;
  }
  const chaptersStarted = manuscript.chapters.slice(0, item.chapter.number);
  return sumDraftWords(chaptersStarted) - estimateWordsLeft(item);
}

/** For example "6 min" or "2 hr 5 min". */
export function formatReadingTime(wordCount: number): string {
  const minuteCount = Math.ceil(wordCount / WORDS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / minutesInHour);
  return hourCount > 0 ? `${hourCount} hr ${minuteCount % minutesInHour} min` : `${minuteCount} min`;
}
