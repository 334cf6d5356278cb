import { sumDraftWords } from './chapters';
import type { BookKind, Chapter, StoryContent } from './entities';

export interface ManuscriptChapter {
  id: string;
  /** The position in the book, from 1. */
  number: number;
  /** The line above the title, such as "Chapter 4". Null when the title already starts with a chapter number. */
  label: string | null;
  title: string;
  paragraphs: string[];
  wordCount: number;
}

/** The book as a reader gets it: what the Reader shows and what every export format typesets. */
export interface Manuscript {
  storyId: string;
  title: string;
  authorName: string | null;
  kind: BookKind;
  chapters: ManuscriptChapter[];
  wordCount: number;
}

// Unicode's mandatory line breaks. Text pasted from a word processor holds the rarer ones.
const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;
const SCENE_BREAK_PATTERN = /^[-*#~•⁂–—_\s]+$/;
const NUMBER_WORDS =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|twenty|thirty|forty|fifty';
const NUMBERED_TITLE_PATTERN = new RegExp(`^chapter\\s+(\\d+|[ivx]+|${NUMBER_WORDS})\\b`, 'i');

/** Every line break starts a paragraph. Blank lines and the white space around a line are dropped. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map(line => line.trim())
    .filter(line => line !== '');
}

export function joinLines(text: string): string {
  return splitParagraphs(text).join(' ');
}

function createManuscriptChapter(chapter: Chapter, index: number): ManuscriptChapter {
  const number = index + 1;
  const label = `Chapter ${number}`;
  const title = joinLines(chapter.title) || label;
  return {
    id: chapter.id,
    number,
    label: NUMBERED_TITLE_PATTERN.test(title) ? null : label,
    title,
    paragraphs: splitParagraphs(chapter.draft),
    wordCount: chapter.wordCount,
  };
}

export function createManuscript({ story, chapters }: Pick<StoryContent, 'story' | 'chapters'>): Manuscript {
  return {
    storyId: story.id,
    title: joinLines(story.title) || 'Untitled',
    authorName: joinLines(story.authorName ?? '') || null,
    kind: story.kind,
    chapters: chapters.map(createManuscriptChapter),
    wordCount: sumDraftWords(chapters),
  };
}

/** The label and title on one line, such as "Chapter 4: A Room of Our Own". */
export function formatChapterHeading({ label, title }: ManuscriptChapter): string {
  return label === null ? title : `${label}: ${title}`;
}

/** True for a line of ornaments, such as `* * *`, which is typeset centred. */
export function isSceneBreak(paragraph: string): boolean {
  return SCENE_BREAK_PATTERN.test(paragraph);
}
